import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CrashScreen } from './crash-screen';

export function RootStack(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen} />
  );
}
