import type { ReactElement } from 'react';
import { WizardScreen } from '@/features/wizard/wizard-screen';

export default function NewTournamentRoute(): ReactElement {
  return <WizardScreen />;
}
