import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, ReactElement } from 'react';
import type { Account } from '@/api/schema';
import { startSession } from '@/api/session';
import { AppProviders } from '@/features/shell/app-providers';
import { buildAccount } from './builders';
import { mockApi } from './mock-api';

function TestLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}

/** Renders `element` at `/` with the real providers and router. Other paths are blank unless given. */
export function renderScreen(element: ReactElement, routes: Record<string, ComponentType> = {}) {
  return renderRouter({
    _layout: TestLayout,
    index: () => element,
    '[...path]': () => null,
    ...routes,
  });
}

export function signIn(overrides?: Partial<Account>): Account {
  const account = buildAccount(overrides);
  mockApi({ 'GET /me': account });
  startSession({ token: 'test-token', account });
  return account;
}
