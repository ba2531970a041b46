import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { queryClient } from '@/api/query-client';
import { buildMatch, buildPage } from '@/tests/builders';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { emitLiveEvent } from '@/tests/mock-web-socket';
import { renderScreen, signIn } from '@/tests/render-screen';
import { buildScoresheet } from '@/tests/scoring-builders';
import { CourtModeScreen } from './court-mode-screen';
import { MatchesToScoreScreen } from './matches-to-score-screen';
import { ScoringSync } from './scoring-sync';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const SCORESHEET = 'GET /matches/match-1/scoresheet';
const RALLIES = 'POST /matches/match-1/rallies';
const CONFIRM = 'POST /matches/match-1/confirm';
const ACKNOWLEDGEMENT = { lastSequence: 1, match: buildMatch() };
const DOUBLES_NAMES = { A: ['Arjun R', 'Kiran S'], B: ['Manoj J', 'Tarun D'] };
const COURT_MODE = <CourtModeScreen matchId="match-1" />;

let requests;

const setScore = (...games) => ({ type: 'setScore', games: games.map(([a, b]) => ({ a, b })) });
const getRallyButton = (name) =>
  screen.getByRole('button', { name: new RegExp(`rally for ${name}`) });
const getScore = () =>
  ['A', 'B'].map((side) => screen.getByTestId(`points-${side}`).props.children).join('–');
const getBodies = (route) =>
  requests.filter((request) => request.route === route).map(({ body }) => body);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

async function addRallies(name, count = 1) {
  for (let index = 0; index < count; index++) await press(new RegExp(`rally for ${name}`));
}

function renderWithSync(element, routes?) {
  return renderScreen(
    <>
      {element}
      <ScoringSync />
    </>,
    routes,
  );
}

async function openCourt(overrides = {}) {
  mockApi({ [SCORESHEET]: buildScoresheet(overrides) });
  const app = renderWithSync(COURT_MODE);
  await screen.findByTestId('points-A');
  return app;
}

beforeEach(() => {
  signIn();
  requests = mockApi({
    'GET /me/scoresheets': buildPage([]),
    [RALLIES]: ACKNOWLEDGEMENT,
    [CONFIRM]: ACKNOWLEDGEMENT,
  });
});

describe('scoring', () => {
  it('shows a rally before the server answers', async () => {
    mockApi({ [RALLIES]: () => new Promise(() => undefined) });
    await openCourt();
    await addRallies('Arjun', 2);
    expect(getScore()).toBe('2–0');
  });

  it('sends a rally with its sequence number and entries', async () => {
    await openCourt({ events: [{ type: 'rally', side: 'A' }] });
    await addRallies('Manoj');
    expect(getBodies(RALLIES)).toMatchObject([
      {
        entryAId: 'entry-1',
        entryBId: 'entry-2',
        firstSequence: 2,
        events: [{ type: 'rally', side: 'B' }],
      },
    ]);
  });

  it('undoes across a game boundary', async () => {
    await openCourt({ events: [setScore([20, 5])] });
    await addRallies('Arjun');
    await press('Undo');
    expect(getScore()).toBe('20–5');
  });

  it('plays a light haptic for a rally and a success haptic for a game', async () => {
    await openCourt({ events: [setScore([19, 5])] });
    await addRallies('Arjun', 2);
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps the screen awake, without re-rendering it for a rally', async () => {
    await openCourt();
    await advanceTime(100);
    const renderCount = useKeepAwake.mock.calls.length;
    await addRallies('Arjun', 3);
    expect(renderCount).toBeGreaterThan(0);
    expect(useKeepAwake).toHaveBeenCalledTimes(renderCount);
  });

  it('shows game point and match point', async () => {
    await openCourt({ events: [setScore([21, 5], [29, 29])] });
    expect(getRallyButton('Arjun')).toHaveTextContent(/Match point/);
    expect(getRallyButton('Manoj')).toHaveTextContent(/Game point/);
  });

  it("counts down the deciding game's interval", async () => {
    await openCourt({ events: [setScore([21, 5], [5, 21], [10, 4])] });
    await addRallies('Arjun');
    await advanceTime(15_000);
    expect(screen.getByText('Interval · Change ends')).toBeOnTheScreen();
    expect(screen.getByText('0:45')).toBeOnTheScreen();
  });

  it('swaps ends', async () => {
    await openCourt();
    await press('Swap ends');
    expect(screen.getAllByRole('button', { name: /rally for/ })[0]).toHaveTextContent(/Manoj J/);
  });

  it('locks the rally buttons when the match is decided', async () => {
    await openCourt({ events: [setScore([21, 5], [20, 5])] });
    await addRallies('Arjun');
    expect(getRallyButton('Manoj')).toBeDisabled();
  });

  it('confirms the result', async () => {
    await openCourt({ events: [setScore([21, 5], [21, 5])] });
    await press('Confirm result');
    expect(await screen.findByText('Result confirmed')).toBeOnTheScreen();
    expect(getBodies(CONFIRM)).toMatchObject([{ lastSequence: 1 }]);
  });
});

describe('match options', () => {
  it('shows who serves to whom in doubles', async () => {
    await openCourt({ playerNames: DOUBLES_NAMES });
    await press('Choose server');
    fireEvent.press(screen.getByRole('radio', { name: 'Server: Kiran S' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Receiver: Tarun D' }));
    await addRallies('Arjun');
    expect(screen.getByText('Kiran S serves from the left, to Manoj J')).toBeOnTheScreen();
  });

  async function enterScore(pointsA, pointsB) {
    await openCourt();
    await press('More');
    await press(/Set score/);
    fireEvent.changeText(screen.getByLabelText('Game 1, Arjun R'), pointsA);
    fireEvent.changeText(screen.getByLabelText('Game 1, Manoj J'), pointsB);
    await press('Save score');
  }

  it('sets the score', async () => {
    await enterScore('14', '9');
    expect(getScore()).toBe('14–9');
  });

  it.each([
    ['22', /22–19 is not a possible score/],
    ['1.', /whole numbers/],
  ])('refuses to set %s–19', async (points, expected) => {
    await enterScore(points, '19');
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(getBodies(RALLIES)).toEqual([]);
  });

  it('retires a side after showing the result', async () => {
    await openCourt({ events: [setScore([21, 18], [5, 9])] });
    await press('More');
    await press(/Record a retirement/);
    await press('Arjun R');
    expect(screen.getByText(/Manoj J: 18–21, 21–5, 21–0/)).toBeOnTheScreen();
    await press('Retire');
    expect(getRallyButton('Arjun')).toHaveTextContent(/Retired/);
  });
});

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
    await waitFor(() => expect(getBodies(RALLIES).at(-1)?.events).toHaveLength(3));
  });

  it('keeps the events through an expired session', async () => {
    await openCourt();
    mockApi({ [RALLIES]: refuse(401, 'Sign in to continue.') });
    await addRallies('Arjun');
    await screen.findByText('Sign in to continue');
    mockApi({ [RALLIES]: ACKNOWLEDGEMENT });
    act(() => void signIn());
    await waitFor(() => expect(getBodies(RALLIES)).toHaveLength(2));
    expect(getScore()).toBe('1–0');
  });

  it('starts a listed match that was never opened', async () => {
    mockApi({
      'GET /me/scoresheets': buildPage([buildScoresheet()]),
      [SCORESHEET]: failWithNetworkError,
    });
    renderWithSync(<MatchesToScoreScreen />, { 'matches/[id]/court': () => COURT_MODE });
    await press(/Arjun R vs Manoj J/);
    await addRallies('Manoj');
    expect(getScore()).toBe('0–1');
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

  it('can be taken over from', async () => {
    mockApi({ 'POST /matches/match-1/takeover': buildScoresheet({ events: [setScore([7, 4])] }) });
    await openCourt({ isScoredElsewhere: true });
    await press('Take over');
    await press('Take over scoring');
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

  it('are discarded only after a question', async () => {
    await scoreRefusedRally();
    await press('Discard');
    await press('Discard score');
    expect(getScore()).toBe('0–0');
  });
});

describe('other states', () => {
  it.each([
    ['You do not have access', refuse(403, 'This match is not assigned to you.')],
    ['Not found', refuse(404, 'We could not find this match.')],
    ['Needs connection', failWithNetworkError],
    ['Decided by walkover', buildScoresheet({ match: buildMatch({ status: 'walkover' }) })],
    ['Waiting for the players', buildScoresheet({ match: buildMatch({ entryB: null }) })],
  ])('court mode shows "%s"', async (expected, reply) => {
    mockApi({ [SCORESHEET]: reply });
    renderWithSync(COURT_MODE);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('the list says when nothing is assigned', async () => {
    renderWithSync(<MatchesToScoreScreen />);
    expect(await screen.findByText('No matches to score')).toBeOnTheScreen();
  });
});
