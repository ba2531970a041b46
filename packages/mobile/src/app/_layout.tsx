import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScoringSync } from '@/features/court-mode/scoring-sync';
import { PaymentResume } from '@/features/entries/payment/payment-resume';
import { GameReminders } from '@/features/games/game-reminders';
import { CallBanner } from '@/features/schedule/call-banner';
import { AppProviders } from '@/features/shell/app-providers';
import { RootStack } from '@/features/shell/root-stack';

export { AppCrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

function preloadScoringRoutes(): Promise<unknown> {
  return Promise.all([import('./me/scoring'), import('./matches/[id]/court')]);
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StatusBar style="auto" />
      <RootStack />
      <CallBanner />
      <ScoringSync preloadRoutes={preloadScoringRoutes} />
      <GameReminders />
      <PaymentResume />
    </AppProviders>
  );
}
