import { DAY_MS } from '@shuttle-adda/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setItem } from 'expo-secure-store';
import { queryClient } from '@/api/query-client';
import { CACHE_WRITE_DELAY_MS } from '@/api/query-persister';
import { endSession, startSession } from '@/api/session';
import { Button } from '@/components/button';
import { useCancelTournament } from '@/features/tournaments/tournament-queries';
import { TournamentsScreen } from '@/features/tournaments/tournaments-screen';
import { buildAccount, buildPage, buildTournament } from '@/tests/builders';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { NotFoundScreen } from './not-found-screen';

function WriteButton() {
  const cancelTournament = useCancelTournament('tournament-1');
  return <Button title="Write" onPress={() => cancelTournament.mutate()} />;
}

async function cacheTournamentList() {
  mockApi({
    'GET /tournaments': ({ query }) => buildPage(query.phase === 'live' ? [] : [buildTournament()]),
  });
  const app = renderScreen(<TournamentsScreen />);
  await screen.findByText('Deccan Open');
  await act(() => jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS));
  app.unmount();
  mockApi({ 'GET /tournaments': failWithNetworkError });
}

function restartApp() {
  queryClient.clear();
  renderScreen(<TournamentsScreen />);
}

async function startWithUnsavedRead() {
  renderScreen(<NotFoundScreen />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  queryClient.setQueryData(['score'], 'unsaved read');
}

async function moveToBackgroundAndBack() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

describe('the query cache', () => {
  it('is written once for 30 seconds of rallies', async () => {
    await startWithUnsavedRead();
    for (let rallyCount = 1; rallyCount <= 15; rallyCount++) {
      queryClient.setQueryData(['score'], rallyCount);
      await act(() => jest.advanceTimersByTimeAsync(2000));
    }
    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  });

  it('is written at once when the app leaves the foreground', async () => {
    await startWithUnsavedRead();
    await moveToBackgroundAndBack();
    expect(await AsyncStorage.getItem('query-cache')).toContain('unsaved read');
  });

  it('frees its space when the storage is full', async () => {
    await cacheTournamentList();
    await startWithUnsavedRead();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
    await moveToBackgroundAndBack();
    expect(await AsyncStorage.getItem('query-cache')).toBeNull();
  });

  it('leaves the device at once when another user signs in', async () => {
    signIn();
    await startWithUnsavedRead();
    await moveToBackgroundAndBack();
    await act(async () =>
      startSession({ token: 'other-token', account: buildAccount({ id: 'user-2' }) }),
    );
    expect(await AsyncStorage.getItem('query-cache')).toBeNull();
  });

  it('shows saved reads after a cold start without a connection', async () => {
    await cacheTournamentList();
    restartApp();
    expect(await screen.findByText('Deccan Open')).toBeOnTheScreen();
  });

  it('drops a read after 7 days, although the app was used meanwhile', async () => {
    renderScreen(<NotFoundScreen />);
    await act(() => jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS));
    queryClient.setQueryData(['old'], 'old read', { updatedAt: Date.now() - 8 * DAY_MS });
    queryClient.setQueryData(['new'], 'new read');
    await act(() => jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS));
    const storedCache = await AsyncStorage.getItem('query-cache');
    expect(storedCache).toContain('new read');
    expect(storedCache).not.toContain('old read');
  });

  it('is cleared by sign-out', async () => {
    signIn();
    await cacheTournamentList();
    await endSession();
    restartApp();
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('a return from the background', () => {
  it('refreshes the open screen', async () => {
    await cacheTournamentList();
    renderScreen(<TournamentsScreen />);
    await act(() => jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS));
    mockApi({ 'GET /tournaments': buildPage([buildTournament({ name: 'Golconda Cup' })]) });
    await moveToBackgroundAndBack();
    expect(await screen.findAllByText('Golconda Cup')).not.toEqual([]);
  });
});

describe('the session', () => {
  it('keeps its token in secure storage', () => {
    signIn();
    expect(setItem).toHaveBeenLastCalledWith('session', expect.stringContaining('test-token'));
  });

  it('opens sign-in when a write is refused with 401', async () => {
    signIn();
    mockApi({ 'POST /tournaments/tournament-1/cancel': refuse(401, 'Sign in to continue.') });
    renderScreen(<WriteButton />, {
      'sign-in': () => <Button title="Sign-in screen" onPress={jest.fn()} />,
    });
    fireEvent.press(await screen.findByText('Write'));
    expect(await screen.findByText('Sign-in screen')).toBeOnTheScreen();
  });
});

describe('NotFoundScreen', () => {
  it('offers Play after an unknown link', async () => {
    renderScreen(<NotFoundScreen />);
    expect(await screen.findByText('Go to Play')).toBeOnTheScreen();
  });
});
