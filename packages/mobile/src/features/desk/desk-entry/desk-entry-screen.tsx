import type { ReactElement } from 'react';
import { DeskTaskScreen } from '../desk-task-screen';
import { DeskEntryForm } from './desk-entry-form';

interface DeskEntryScreenProps {
  tournamentId: string;
  /** The category that starts selected. */
  categoryId?: string;
}

export function DeskEntryScreen({ tournamentId, categoryId }: DeskEntryScreenProps): ReactElement {
  return (
    <DeskTaskScreen tournamentId={tournamentId} title="Desk entry">
      {(tournament) => <DeskEntryForm tournament={tournament} initialCategoryId={categoryId} />}
    </DeskTaskScreen>
  );
}
