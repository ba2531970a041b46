import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { QueryProvider } from '@/api/query-provider';
import { ConfirmDialogHost } from '@/components/confirm-dialog';
import { ToastHost } from '@/components/toast-host';
import { PlatformProviders } from '@/platform/platform-providers';
import { darkColors, lightColors, useIsDark } from '@/theme';

const LIGHT_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightColors.background },
};
const DARK_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkColors.background },
};

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeProvider value={useIsDark() ? DARK_THEME : LIGHT_THEME}>
      <QueryProvider>
        <PlatformProviders>{children}</PlatformProviders>
        <ConfirmDialogHost />
        <ToastHost />
      </QueryProvider>
    </ThemeProvider>
  );
}
