import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildMatch, buildPage } from '@/tests/builders';
import {
  addRallies,
  buildSetScore,
  CONFIRM,
  COURT_MODE,
  getRallyButton,
  getRequestBodies,
  openCourt,
  pressButton,
  renderWithSync,
  SCORESHEET,
  setUpCourtMode,
} from '@/tests/court-mode-helpers';
import { mockApi } from '@/tests/mock-api';
import { buildScoresheet } from '@/tests/scoring-builders';
import { MatchesToScoreScreen } from './matches-to-score-screen';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const getLastAnnouncement = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibility).mock.lastCall?.[0];

beforeEach(setUpCourtMode);

describe('with a screen reader', () => {
  // `pressButton` and `addRallies` find a control by its role and accessible name.
  it('a whole doubles match is scored by roles and labels alone', async () => {
    const scoresheet = buildScoresheet({
      match: buildMatch({ scoring: { bestOf: 3, points: 11 } }),
      playerNames: { A: ['Arjun', 'Kiran'], B: ['Manoj', 'Tarun'] },
    });
    mockApi({ 'GET /me/scoresheets': buildPage([scoresheet]), [SCORESHEET]: scoresheet });
    renderWithSync(<MatchesToScoreScreen />, { 'matches/[id]/court': () => COURT_MODE });
    await pressButton(/^Arjun \/ Kiran vs Manoj \/ Tarun/);

    await pressButton('Choose server');
    fireEvent.press(screen.getByRole('radio', { name: 'Server: Kiran' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Receiver: Tarun' }));
    await addRallies('Manoj');
    await pressButton('Undo');
    expect(getRallyButton('Arjun')).toHaveAccessibleName(
      'Add a rally for Arjun / Kiran. 0 points. 0 games won. Kiran serves from the right, to Tarun',
    );

    await addRallies('Arjun', 11);
    await pressButton('Swap ends');
    await addRallies('Manoj', 11);
    await addRallies('Arjun', 11);
    expect(getLastAnnouncement()).toBe('Won by Arjun / Kiran, 11–0, 0–11, 11–0');

    await pressButton('Confirm result');
    expect(getLastAnnouncement()).toBe('Result saved');
    expect(getRequestBodies(CONFIRM)).toMatchObject([{ lastSequence: 36 }]);
    expect(screen.getByRole('button', { name: 'Next match' })).toBeEnabled();
  });

  it.each([
    ['Arjun R 4, Manoj J 2', buildSetScore([3, 2])],
    ['Arjun R 11, Manoj J 2. Interval', buildSetScore([10, 2])],
    ['Arjun R 20, Manoj J 2. Game point for Arjun R', buildSetScore([19, 2])],
    ['Game 1 to Arjun R, 21–2. Change ends', buildSetScore([20, 2])],
    ['Arjun R 11, Manoj J 2. Interval. Change ends', buildSetScore([21, 2], [2, 21], [10, 2])],
  ])('a rally is announced as "%s"', async (expected, event) => {
    await openCourt({ events: [event] });
    await addRallies('Arjun');
    expect(getLastAnnouncement()).toBe(expected);
  });
});
