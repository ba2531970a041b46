import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/api/query-client';
import { Text } from '@/components/text';
import { press } from '@/tests/interactions';
import { AppProviders } from './app-providers';
import { AppCrashScreen } from './crash-screen';
import { RootStack } from './root-stack';

function NameScreen() {
  const { data } = useQuery({ queryKey: ['name'], queryFn: async () => ({ name: 'Ananya' }) });
  return data ? <Text>{data.name.toUpperCase()}</Text> : null;
}

function renderApp(initialUrl: string, layoutContent = <Text>Background work</Text>) {
  queryClient.setQueryData(['name'], { name: null });
  const Layout = () => (
    <AppProviders>
      <RootStack />
      {layoutContent}
    </AppProviders>
  );
  const routes = {
    _layout: { default: Layout, ErrorBoundary: AppCrashScreen },
    index: () => null,
    settings: () => null,
    inbox: NameScreen,
  };
  return renderRouter(routes, { initialUrl });
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));

describe('a screen that crashes', () => {
  it('goes back to the previous screen', async () => {
    const app = renderApp('/settings');
    act(() => router.push('/inbox'));
    await press('Back');
    expect(app.getPathname()).toBe('/settings');
  });

  it('goes back to Play after a link', async () => {
    const app = renderApp('/inbox');
    await press('Back');
    expect(app.getPathname()).toBe('/');
  });

  it('leaves the rest of the root layout mounted', async () => {
    renderApp('/inbox');
    await screen.findByText('Something went wrong');
    expect(screen.getByText('Background work')).toBeOnTheScreen();
  });

  it('retries without the cached read that caused the crash', async () => {
    renderApp('/inbox');
    await press('Try again');
    expect(await screen.findByText('ANANYA')).toBeOnTheScreen();
  });

  it('keeps the cached reads when it is retried offline', async () => {
    renderApp('/inbox');
    act(() => onlineManager.setOnline(false));
    await press('Try again');
    expect(queryClient.getQueryData(['name'])).toBeDefined();
  });
});

describe('a root layout that crashes', () => {
  it('starts again on a retry', async () => {
    renderApp('/', <NameScreen />);
    await press('Try again');
    expect(await screen.findByText('ANANYA')).toBeOnTheScreen();
  });
});
