import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { queryClient } from '@/api/query-client';
import { useSessionStore } from '@/api/session-store';
import { buildMatch, buildPage } from '@/tests/builders';
import {
  ACKNOWLEDGEMENT,
  addRallies,
  advanceTime,
  buildSetScore,
  COURT_MODE,
  getRallyButton,
  getRequestBodies,
  getScore,
  openCourt,
  pressButton,
  RALLIES,
  renderWithSync,
  SCORESHEET,
  setUpCourtMode,
} from '@/tests/court-mode-helpers';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { emitLiveEvent, MockWebSocket } from '@/tests/mock-web-socket';
import { signIn } from '@/tests/render-screen';
import { buildScoresheet } from '@/tests/scoring-builders';
import { MatchesToScoreScreen } from './matches-to-score-screen';
import { scoresheetKeys } from './scoresheet-queries';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

beforeEach(setUpCourtMode);

describe('offline', () => {
  async function scoreOffline() {
    mockApi({ [RALLIES]: failWithNetworkError });
    const app = await openCourt();
    act(() => onlineManager.setOnline(false));
    await addRallies('Arjun', 3);
    return app;
  }

  it('counts the saved events', async () => {
    await scoreOffline();
    expect(screen.getByText('Offline · 3 saved')).toBeOnTheScreen();
  });

  it('continues after a restart, even without the query cache', async () => {
    (await scoreOffline()).unmount();
    queryClient.clear();
    mockApi({ [SCORESHEET]: failWithNetworkError });
    renderWithSync(COURT_MODE);
    await addRallies('Manoj');
    expect(getScore()).toBe('3–1');
  });

  it('sends the events from another screen after reconnecting', async () => {
    (await scoreOffline()).unmount();
    mockApi({ [RALLIES]: ACKNOWLEDGEMENT });
    renderWithSync(null);
    act(() => onlineManager.setOnline(true));
    await waitFor(() => expect(getRequestBodies(RALLIES).at(-1)?.events).toHaveLength(3));
  });

  it('keeps the events through an expired session', async () => {
    await openCourt();
    mockApi({ [RALLIES]: refuse(401, 'Sign in to continue.') });
    await addRallies('Arjun');
    await screen.findByText('Sign in to continue');
    mockApi({ [RALLIES]: ACKNOWLEDGEMENT });
    act(() => void signIn());
    await waitFor(() => expect(getRequestBodies(RALLIES)).toHaveLength(2));
    expect(getScore()).toBe('1–0');
  });

  it('starts a listed match that was never opened', async () => {
    mockApi({
      'GET /me/scoresheets': buildPage([buildScoresheet()]),
      [SCORESHEET]: failWithNetworkError,
    });
    renderWithSync(<MatchesToScoreScreen />, { 'matches/[id]/court': () => COURT_MODE });
    await pressButton(/Arjun R vs Manoj J/);
    await addRallies('Manoj');
    expect(getScore()).toBe('0–1');
  });

  it('caches a match that is assigned while court mode is open', async () => {
    renderWithSync(null);
    act(() => router.push('/matches/match-2/court'));
    await advanceTime(100);
    mockApi({ 'GET /me/scoresheets': buildPage([buildScoresheet()]) });
    await advanceTime(30_000);
    expect(queryClient.getQueryData(scoresheetKeys.detail('match-1'))).toBeDefined();
  });
});

describe('a corrupt stored record', () => {
  beforeEach(() => {
    const { cachedUserId } = useSessionStore.getState();
    return AsyncStorage.setItem(`scoring-queue/v1/${cachedUserId}/match-1`, '{"matchId":"mat');
  });

  it('leaves court mode to continue from the official score', async () => {
    await openCourt({ events: [buildSetScore([7, 4])] });
    await addRallies('Manoj');
    expect(getScore()).toBe('7–5');
  });

  it('is reported to the scorer', async () => {
    await openCourt();
    expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();
  });
});

describe('another device', () => {
  it('makes this one read-only when it takes over', async () => {
    await openCourt();
    const match = buildMatch({ version: 2 });
    mockApi({ [SCORESHEET]: buildScoresheet({ match, isScoredElsewhere: true }) });
    await emitLiveEvent({ type: 'match.updated', record: match });
    await screen.findByText('Another phone is scoring this match');
    expect(getRallyButton('Arjun')).toBeDisabled();
  });

  it('makes this one read-only when it took over while the socket was down', async () => {
    await openCourt();
    mockApi({ [SCORESHEET]: buildScoresheet({ isScoredElsewhere: true }) });
    act(() => MockWebSocket.instances.at(-1).onopen());
    expect(await screen.findByText('Another phone is scoring this match')).toBeOnTheScreen();
  });

  it('can be taken over from', async () => {
    mockApi({
      'POST /matches/match-1/takeover': buildScoresheet({ events: [buildSetScore([7, 4])] }),
    });
    await openCourt({ isScoredElsewhere: true });
    await pressButton('Take over');
    await pressButton('Take over scoring');
    await addRallies('Manoj');
    expect(getScore()).toBe('7–5');
  });
});

describe('refused events', () => {
  async function scoreRefusedRally() {
    mockApi({ [RALLIES]: refuse(409, 'The draw changed who plays in this match.') });
    const app = await openCourt();
    await addRallies('Arjun');
    await screen.findByText('Score not accepted');
    return app;
  }

  it('are shown with the reason', async () => {
    await scoreRefusedRally();
    expect(screen.getByText('The draw changed who plays in this match.')).toBeOnTheScreen();
    expect(screen.getByText('1. Rally for Arjun R')).toBeOnTheScreen();
  });

  it('stay listed after the match has left the server', async () => {
    (await scoreRefusedRally()).unmount();
    renderWithSync(<MatchesToScoreScreen />);
    expect(await screen.findByText('Not accepted')).toBeOnTheScreen();
  });

  it('are reported on any screen', async () => {
    (await scoreRefusedRally()).unmount();
    renderWithSync(null);
    expect(await screen.findByText(/A score on this phone was not accepted/)).toBeOnTheScreen();
  });

  it('can be sent again', async () => {
    await scoreRefusedRally();
    mockApi({ [RALLIES]: ACKNOWLEDGEMENT });
    await pressButton('Send again');
    expect(getRequestBodies(RALLIES)).toHaveLength(2);
    expect(getScore()).toBe('1–0');
  });

  it('are discarded only after a question', async () => {
    await scoreRefusedRally();
    await pressButton('Discard');
    await pressButton('Discard score');
    expect(getScore()).toBe('0–0');
  });
});
