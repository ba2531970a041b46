import { DAY_MS } from '@shuttle-adda/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setItem } from 'expo-secure-store';
import { queryClient } from '@/api/query-client';
import { endSession } from '@/api/session';
import { Button } from '@/components/button';
import { useCancelTournament } from '@/features/tournaments/tournament-queries';
import { TournamentsScreen } from '@/features/tournaments/tournaments-screen';
import { buildPage, buildTournament } from '@/tests/builders';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { CrashScreen } from './crash-screen';
import { NotFoundScreen } from './not-found-screen';

const CACHE_WRITE_DELAY_MS = 5000;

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

describe('the query cache', () => {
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

describe('fallback screens', () => {
  it('offers a retry after a crash', async () => {
    const retry = jest.fn();
    renderScreen(<CrashScreen error={new Error('render failed')} retry={retry} />);
    fireEvent.press(await screen.findByText('Try again'));
    expect(retry).toHaveBeenCalled();
  });

  it('offers Play after an unknown link', async () => {
    renderScreen(<NotFoundScreen />);
    expect(await screen.findByText('Go to Play')).toBeOnTheScreen();
  });
});
