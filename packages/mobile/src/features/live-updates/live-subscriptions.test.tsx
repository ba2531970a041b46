import { focusManager } from '@tanstack/react-query';
import { act, renderHook, screen } from '@testing-library/react-native';
import { LiveScreen } from '@/features/live/live-screen';
import { failWithNetworkError, mockApi } from '@/tests/mock-api';
import { emitLiveEvent, MockWebSocket } from '@/tests/mock-web-socket';
import { renderScreen } from '@/tests/render-screen';
import { LIVE_MATCH, LIVE_TOURNAMENT, mockTournamentDay } from '@/tests/schedule-builders';
import { useLiveEvents } from './live-subscriptions';

const TOURNAMENT = 'GET /tournaments/tournament-1';
const MATCHES = `${TOURNAMENT}/matches`;
const READS_PER_LOAD = 4;
const LATER_MATCH = { ...LIVE_MATCH, games: [{ a: 20, b: 15 }], version: 2 };

const getSocket = () => MockWebSocket.instances.at(-1);
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const countReads = () => mockApi({}).filter(({ route }) => route.startsWith(TOURNAMENT)).length;

function delayReply(reply: object) {
  return () => new Promise((resolve) => setTimeout(resolve, 2000, reply));
}

async function renderLive() {
  renderScreen(<LiveScreen tournamentId="tournament-1" />);
  // The reads start once the stored cache is restored.
  await advanceTime(0);
  await advanceTime(300);
}

async function openSocket() {
  act(() => getSocket().onopen());
  await advanceTime(0);
}

async function reconnectSocket() {
  act(() => getSocket().onclose());
  await advanceTime(500);
  await openSocket();
}

beforeEach(() => {
  mockTournamentDay();
});

describe('the first connection', () => {
  it('does not delay the first view', async () => {
    await renderLive();
    expect(screen.getByText('17')).toBeOnTheScreen();
  });

  it('repeats no read', async () => {
    await renderLive();
    await openSocket();
    expect(countReads()).toBe(READS_PER_LOAD);
  });

  it('asks for the events since the reads started', async () => {
    await renderLive();
    await openSocket();
    expect(getSocket().send).toHaveBeenCalledWith('replay 300');
  });

  it('refetches if it opens long after the reads', async () => {
    await renderLive();
    await advanceTime(11_000);
    await openSocket();
    expect(countReads()).toBe(2 * READS_PER_LOAD);
  });

  it('refetches if a read has failed', async () => {
    mockApi({ [MATCHES]: failWithNetworkError });
    await renderLive();
    await advanceTime(5000);
    mockApi({ [MATCHES]: [LATER_MATCH] });
    await openSocket();
    expect(await screen.findByText('20')).toBeOnTheScreen();
  });

  it('retries a read that fails after it has opened', async () => {
    mockApi({ [MATCHES]: failWithNetworkError });
    await renderLive();
    await openSocket();
    await advanceTime(5000);
    mockApi({ [MATCHES]: [LATER_MATCH] });
    await advanceTime(15_000);
    expect(screen.getByText('20')).toBeOnTheScreen();
  });
});

describe('an event that overtakes the first response', () => {
  it('updates its match without another read', async () => {
    mockApi({ [MATCHES]: delayReply([LIVE_MATCH]) });
    await renderLive();
    await openSocket();
    await emitLiveEvent({ type: 'match.updated', record: LATER_MATCH });
    expect(await screen.findByText('20')).toBeOnTheScreen();
    expect(countReads()).toBe(READS_PER_LOAD);
  });

  it('updates the tournament', async () => {
    mockApi({ [TOURNAMENT]: delayReply(LIVE_TOURNAMENT) });
    await renderLive();
    await openSocket();
    mockApi({ [TOURNAMENT]: { ...LIVE_TOURNAMENT, status: 'cancelled' } });
    const record = { id: 'tournament-1', status: 'cancelled', version: 9 } as const;
    await emitLiveEvent({ type: 'tournament.updated', record });
    expect(await screen.findByText('This tournament was cancelled')).toBeOnTheScreen();
  });
});

describe('returning from the background', () => {
  beforeEach(async () => {
    await renderLive();
    await openSocket();
    act(() => focusManager.setFocused(false));
  });

  it('pings a socket that looks open', () => {
    act(() => focusManager.setFocused(true));
    expect(getSocket().send).toHaveBeenLastCalledWith('ping');
  });

  it('reopens a closed socket at once', () => {
    act(() => getSocket().onclose());
    act(() => focusManager.setFocused(true));
    expect(MockWebSocket.instances).toHaveLength(2);
  });
});

describe('a reconnection', () => {
  beforeEach(async () => {
    await renderLive();
    await openSocket();
  });

  it('refetches', async () => {
    await reconnectSocket();
    expect(countReads()).toBe(2 * READS_PER_LOAD);
  });

  it('retries a refetch that failed', async () => {
    mockApi({ [MATCHES]: failWithNetworkError });
    await reconnectSocket();
    await advanceTime(5000);
    mockApi({ [MATCHES]: [LATER_MATCH] });
    await advanceTime(15_000);
    expect(screen.getByText('20')).toBeOnTheScreen();
  });
});

it('keeps applying events for a subscriber that left while the socket stays open', async () => {
  const leavingHandler = jest.fn();
  const stayingHandler = jest.fn();
  renderHook(() => useLiveEvents('tournament-1', stayingHandler));
  renderHook(() => useLiveEvents('tournament-1', leavingHandler)).unmount();

  await emitLiveEvent({ type: 'match.updated', record: LATER_MATCH });

  expect(leavingHandler).toHaveBeenCalledTimes(1);
});
