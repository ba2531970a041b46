import { act, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { AppProviders } from '@/features/shell/app-providers';
import { press } from '@/tests/interactions';
import { Button } from './button';
import { NotFoundState } from './error-state';
import { useLeaveGuard } from './form/use-leave-guard';
import { Screen } from './screen';
import { Sheet } from './sheet';

function FormScreen() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDirty, setIsDirty] = useState(false);
  useLeaveGuard(isDirty);
  return (
    <Screen title="Form" parentHref="/live">
      <Button title="Type" onPress={() => setIsDirty(true)} />
      <Button title="Open sheet" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Options" onClose={() => setIsSheetOpen(false)}>
          {null}
        </Sheet>
      )}
    </Screen>
  );
}

function openLink(initialUrl: string) {
  const routes = {
    _layout: () => (
      <AppProviders>
        <Stack screenOptions={{ headerShown: false }} />
      </AppProviders>
    ),
    '(tabs)/_layout': () => <Tabs backBehavior="history" tabBar={() => null} />,
    '(tabs)/index': () => null,
    '(tabs)/live': () => <NotFoundState message="No such tournament." />,
    inbox: FormScreen,
  };
  return renderRouter(routes, { initialUrl });
}

describe('navigation', () => {
  it('opens the route of a link under the base path of the web app', () => {
    process.env.EXPO_BASE_URL = '/app';
    openLink('/app/inbox');
    delete process.env.EXPO_BASE_URL;
    expect(screen.getByText('Form')).toBeOnTheScreen();
  });

  it('opens Play from a tab whose record is not found', async () => {
    const app = openLink('/live');
    await press('Go to Play');
    expect(app.getPathname()).toBe('/');
  });

  it('returns from a tab to the stack screen that pushed it', () => {
    const app = openLink('/inbox');
    act(() => router.push('/live'));
    act(() => router.back());
    expect(app.getPathname()).toBe('/inbox');
  });

  it('asks before a back gesture discards input', async () => {
    openLink('/');
    act(() => router.push('/inbox'));
    await press('Type');
    act(() => router.back());
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the Android back button', () => {
    let handlers: (() => unknown)[] = [];
    const pressBack = () => act(() => void [...handlers].reverse().some((handle) => handle()));

    beforeEach(() => {
      jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
        handlers.push(handler as () => unknown);
        return { remove: () => void (handlers = handlers.filter((other) => other !== handler)) };
      });
    });

    it('opens the parent screen after a link', () => {
      const app = openLink('/inbox');
      pressBack();
      expect(app.getPathname()).toBe('/live');
    });

    it('closes an open sheet and stays on the screen', async () => {
      const app = openLink('/inbox');
      await press('Open sheet');
      pressBack();
      expect(screen.queryByText('Options')).toBeNull();
      expect(app.getPathname()).toBe('/inbox');
    });
  });
}
