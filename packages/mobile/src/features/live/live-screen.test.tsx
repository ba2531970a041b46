import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPage, buildTournament } from '@/tests/builders';
import { mockApi, refuse } from '@/tests/mock-api';
import { emitLiveEvent, MockWebSocket } from '@/tests/mock-web-socket';
import { renderScreen, signIn } from '@/tests/render-screen';
import {
  buildPlayerTournament,
  buildQuarterfinal,
  buildQueuedMatch,
  buildSchedule,
  LIVE_MATCH,
  LIVE_TOURNAMENT,
  mockTournamentDay,
} from '@/tests/schedule-builders';
import { CourtSummary } from './court-summary';
import { computeDisplayLayout } from './display/display-layout';
import { DisplayScreen } from './display/display-screen';
import { LiveBoard } from './live-board';
import { LiveScoresScreen } from './live-scores-screen';
import { LiveScreen } from './live-screen';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
// The real components, with a count of their renders.
jest.mock('./court-summary', () => {
  const actual = jest.requireActual('./court-summary');
  return { ...actual, CourtSummary: jest.fn(actual.CourtSummary) };
});
jest.mock('./live-board', () => ({
  LiveBoard: jest.fn(jest.requireActual('./live-board').LiveBoard),
}));

async function renderLive() {
  const app = renderScreen(<LiveScreen tournamentId="tournament-1" />);
  await screen.findByText('Deccan Open');
  await act(() => jest.advanceTimersByTimeAsync(100));
  jest.mocked(CourtSummary).mockClear();
  jest.mocked(LiveBoard).mockClear();
  return app;
}

function listRenderedCourts() {
  return jest.mocked(CourtSummary).mock.calls.map(([{ court }]) => court.name);
}

function emitScore(a: number, b: number, version = 2) {
  return emitLiveEvent({
    type: 'match.updated',
    record: { ...LIVE_MATCH, games: [{ a, b }], version },
  });
}

beforeEach(() => {
  mockTournamentDay();
});

describe('LiveScreen', () => {
  it('opens the only running tournament', async () => {
    renderScreen(<LiveScreen />);
    expect(await screen.findByText('Court 1')).toBeOnTheScreen();
  });

  it('lists several running tournaments', async () => {
    mockApi({
      'GET /tournaments': buildPage([
        LIVE_TOURNAMENT,
        buildTournament({ id: 'tournament-2', name: 'Pune Cup' }),
      ]),
    });
    renderScreen(<LiveScreen />);
    expect(await screen.findByLabelText('Watch Pune Cup live')).toBeOnTheScreen();
  });

  it("opens the viewer's own tournament, with their next match", async () => {
    signIn();
    mockApi({
      'GET /tournaments': buildPage([]),
      'GET /me/next-matches': [buildPlayerTournament()],
    });
    renderScreen(<LiveScreen />);
    expect(await screen.findByText('Court 2 · about 11:40 am')).toBeOnTheScreen();
  });

  it('says when nothing is running', async () => {
    mockApi({ 'GET /tournaments': buildPage([]) });
    renderScreen(<LiveScreen />);
    expect(await screen.findByText('No tournament is on right now')).toBeOnTheScreen();
  });

  it('opens a tournament that starts while the viewer waits', async () => {
    mockApi({ 'GET /tournaments': buildPage([]) });
    renderScreen(<LiveScreen />);
    await screen.findByText('No tournament is on right now');
    mockTournamentDay();
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    expect(await screen.findByText('Court 1')).toBeOnTheScreen();
  });

  it('says when the tournament does not exist', async () => {
    mockApi({ 'GET /tournaments/tournament-1': refuse(404, 'We could not find this tournament.') });
    renderScreen(<LiveScreen tournamentId="tournament-1" />);
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });

  it("shows a court's match, score and up next", async () => {
    await renderLive();
    expect(
      screen.getByLabelText(
        'Court 1, Arjun R vs Manoj J, 17–15, In play, Up next: Priya M vs Sneha I',
      ),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Pool B', 'Open Singles · Pool B'],
    // The previous release cached matches without the field.
    [undefined, 'Open Singles · Groups'],
  ])('labels a pool match with poolName %s as "%s"', async (poolName, expected) => {
    mockTournamentDay({ matches: [{ ...LIVE_MATCH, round: 'groups', poolName }], queue: [] });
    await renderLive();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the state of the connection', async () => {
    await renderLive();
    await act(async () => MockWebSocket.instances.at(-1).onopen());
    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it('marks a match point', async () => {
    await renderLive();
    await emitScore(20, 15);
    expect(screen.getByText('Match point')).toBeOnTheScreen();
  });

  it('re-renders only the court of a rally', async () => {
    await renderLive();
    await emitScore(18, 15);
    expect(listRenderedCourts()).toEqual(['Court 1']);
    expect(LiveBoard).not.toHaveBeenCalled();
  });

  it('re-renders only the court of a call', async () => {
    await renderLive();
    const record = buildQuarterfinal(2, {
      courtId: 'court-2',
      calledAt: '2027-01-10T04:30:00Z',
      version: 2,
    });
    await emitLiveEvent({ type: 'match.updated', record });
    expect(new Set(listRenderedCourts())).toEqual(new Set(['Court 2']));
  });

  it('re-renders only the court whose up next changes', async () => {
    await renderLive();
    const queue = [
      buildQueuedMatch('match-4', { upNextCourtId: 'court-2' }),
      buildQueuedMatch('match-3', { upNextCourtId: 'court-1' }),
    ];
    await emitLiveEvent({ type: 'schedule.updated', record: buildSchedule({ queue, version: 2 }) });
    expect(listRenderedCourts()).toEqual(['Court 2']);
  });

  it('discards an older schedule', async () => {
    await renderLive();
    await emitLiveEvent({ type: 'schedule.updated', record: buildSchedule({ version: 0 }) });
    expect(screen.getAllByText('Up next')).toHaveLength(2);
  });

  it('shows a match that is scored without a court, and no free courts', async () => {
    mockTournamentDay({ matches: [{ ...LIVE_MATCH, courtId: null }], queue: [] });
    await renderLive();
    expect(screen.getByLabelText('Arjun R vs Manoj J, 17–15, In play')).toBeOnTheScreen();
    expect(screen.queryByText('Free')).toBeNull();
  });

  it('leads to the podium once every match is played', async () => {
    mockTournamentDay({
      matches: [buildQuarterfinal(1, { status: 'done', winner: 'entry-1' })],
      queue: [],
    });
    const app = await renderLive();
    fireEvent.press(screen.getByText('See the podium'));
    expect(app.getPathnameWithParams()).toBe('/tournaments/tournament-1?tab=podium');
  });
});

describe('LiveScoresScreen', () => {
  it('returns to the tournament after a deep link', async () => {
    const app = renderScreen(<LiveScoresScreen tournamentId="tournament-1" />);
    await screen.findByText('Court 1');
    fireEvent.press(screen.getByLabelText('Back'));
    expect(app.getPathname()).toBe('/tournaments/tournament-1');
  });
});

describe('DisplayScreen', () => {
  it('follows the score', async () => {
    renderScreen(<DisplayScreen tournamentId="tournament-1" />);
    await screen.findByText('17');
    await emitScore(18, 15);
    expect(screen.getByText('18')).toBeOnTheScreen();
  });

  it('announces no upcoming matches once every match has been played', async () => {
    mockTournamentDay({ matches: [{ ...LIVE_MATCH, status: 'done' }], queue: [] });
    renderScreen(<DisplayScreen tournamentId="tournament-1" />);
    await screen.findByText('Every match has been played');
    expect(screen.queryByText('Coming up')).toBeNull();
  });

  it('reads the names as a guest, whoever is signed in', async () => {
    signIn();
    const requests = mockTournamentDay();
    renderScreen(<DisplayScreen tournamentId="tournament-1" />);
    await screen.findByText('Arjun R');
    const nameRequests = requests.filter(({ route }) => route.endsWith('/entries'));
    expect(nameRequests.map(({ headers }) => headers.get('authorization'))).toEqual([null]);
  });

  it.each([
    [2, 1],
    [6, 1],
    [8, 2],
    [30, 5],
  ])('fits %i courts on a TV in %i pages', (courtCount, expectedPageCount) => {
    const { pageCount, rowCount, columnCount } = computeDisplayLayout(
      { width: 1920, height: 1080 },
      courtCount,
    );
    expect(pageCount).toBe(expectedPageCount);
    expect(pageCount * rowCount * columnCount).toBeGreaterThanOrEqual(courtCount);
  });
});
