import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { playLightHaptic, playSuccessHaptic } from '@/platform/haptics';
import { buildMatch, buildPage } from '@/tests/builders';
import {
  addRallies,
  advanceTime,
  buildSetScore,
  CONFIRM,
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
import { buildScoresheet } from '@/tests/scoring-builders';
import { MatchesToScoreScreen } from './matches-to-score-screen';

jest.mock('@/platform/haptics', () => ({
  playLightHaptic: jest.fn(),
  playSuccessHaptic: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const DOUBLES_NAMES = { A: ['Arjun R', 'Kiran S'], B: ['Manoj J', 'Tarun D'] };

beforeEach(setUpCourtMode);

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
    expect(getRequestBodies(RALLIES)).toMatchObject([
      {
        entryAId: 'entry-1',
        entryBId: 'entry-2',
        firstSequence: 2,
        events: [{ type: 'rally', side: 'B' }],
      },
    ]);
  });

  it('undoes across a game boundary', async () => {
    await openCourt({ events: [buildSetScore([20, 5])] });
    await addRallies('Arjun');
    await pressButton('Undo');
    expect(getScore()).toBe('20–5');
  });

  it('plays a light haptic for a rally and a success haptic for a game', async () => {
    await openCourt({ events: [buildSetScore([19, 5])] });
    await addRallies('Arjun', 2);
    expect(playLightHaptic).toHaveBeenCalledTimes(1);
    expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it('keeps the screen awake', async () => {
    await openCourt();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('shows game point and match point', async () => {
    await openCourt({ events: [buildSetScore([21, 5], [29, 29])] });
    expect(getRallyButton('Arjun')).toHaveTextContent(/Match point/);
    expect(getRallyButton('Manoj')).toHaveTextContent(/Game point/);
  });

  it("counts down the deciding game's interval", async () => {
    await openCourt({ events: [buildSetScore([21, 5], [5, 21], [10, 4])] });
    await addRallies('Arjun');
    await advanceTime(15_000);
    expect(screen.getByText('Interval · Change ends')).toBeOnTheScreen();
    expect(screen.getByText('0:45')).toBeOnTheScreen();
  });

  it('swaps ends', async () => {
    await openCourt();
    await pressButton('Swap ends');
    expect(screen.getAllByRole('button', { name: /rally for/ })[0]).toHaveTextContent(/Manoj J/);
  });

  it('keeps the ends swapped when the scorer returns', async () => {
    const app = await openCourt();
    await pressButton('Swap ends');
    app.unmount();
    await openCourt();
    expect(screen.getAllByRole('button', { name: /rally for/ })[0]).toHaveTextContent(/Manoj J/);
  });

  it('locks the rally buttons when the match is decided', async () => {
    await openCourt({ events: [buildSetScore([21, 5], [20, 5])] });
    await addRallies('Arjun');
    expect(getRallyButton('Manoj')).toBeDisabled();
  });

  it('confirms the result', async () => {
    await openCourt({ events: [buildSetScore([21, 5], [21, 5])] });
    await pressButton('Confirm result');
    expect(await screen.findByText('Result confirmed')).toBeOnTheScreen();
    expect(getRequestBodies(CONFIRM)).toMatchObject([{ lastSequence: 1 }]);
  });
});

describe('match options', () => {
  it('shows who serves to whom in doubles', async () => {
    await openCourt({ playerNames: DOUBLES_NAMES });
    await pressButton('Choose server');
    fireEvent.press(screen.getByRole('radio', { name: 'Server: Kiran S' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Receiver: Tarun D' }));
    await addRallies('Arjun');
    expect(screen.getByText('Kiran S serves from the left, to Manoj J')).toBeOnTheScreen();
  });

  async function enterScore(pointsA, pointsB) {
    await openCourt();
    await pressButton('More');
    await pressButton(/Set score/);
    fireEvent.changeText(screen.getByLabelText('Game 1, Arjun R'), pointsA);
    fireEvent.changeText(screen.getByLabelText('Game 1, Manoj J'), pointsB);
    await pressButton('Save score');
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
    expect(getRequestBodies(RALLIES)).toEqual([]);
  });

  it('asks before a typed score is lost', async () => {
    await openCourt();
    await pressButton('More');
    await pressButton(/Set score/);
    fireEvent.changeText(screen.getByLabelText('Game 1, Arjun R'), '14');
    await pressButton('Close');
    expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
  });

  it('retires a side after showing the result', async () => {
    await openCourt({ events: [buildSetScore([21, 18], [5, 9])] });
    await pressButton('More');
    await pressButton(/Record a retirement/);
    fireEvent.press(screen.getByLabelText('Arjun R'));
    expect(await screen.findByText(/Manoj J: 18–21, 21–5, 21–0/)).toBeOnTheScreen();
    await pressButton('Retire');
    expect(getRallyButton('Arjun')).toHaveTextContent(/Retired/);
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

  it('an empty list shows a called match within 5 seconds', async () => {
    renderWithSync(<MatchesToScoreScreen />);
    await screen.findByText('No matches to score');
    mockApi({ 'GET /me/scoresheets': buildPage([buildScoresheet()]) });
    await advanceTime(5100);
    expect(screen.getByText('Arjun R')).toBeOnTheScreen();
  });

  it('the list says when nothing is assigned', async () => {
    renderWithSync(<MatchesToScoreScreen />);
    expect(await screen.findByText('No matches to score')).toBeOnTheScreen();
  });
});
