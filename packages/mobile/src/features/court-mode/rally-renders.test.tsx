import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import {
  addRallies,
  advanceTime,
  buildSetScore,
  openCourt,
  setUpCourtMode,
} from '@/tests/court-mode-helpers';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
// The real components, with a record of their renders. Every part of the screen uses one of them.
jest.mock('@/components/text', () => ({
  Text: jest.fn(jest.requireActual('@/components/text').Text),
}));
jest.mock('@/components/touchable', () => ({
  Touchable: jest.fn(jest.requireActual('@/components/touchable').Touchable),
}));

const listRenderedTexts = () => jest.mocked(Text).mock.calls.map(([{ children }]) => children);
const listRenderedButtons = () => jest.mocked(Touchable).mock.calls.map(([{ label }]) => label);

/** Opens 4–2 with Arjun serving, and records the renders until a rally is acknowledged. */
async function recordRally(name: string) {
  setUpCourtMode();
  await openCourt({ events: [buildSetScore([3, 2]), { type: 'rally', side: 'A' }] });
  await advanceTime(100);
  jest.mocked(Text).mockClear();
  jest.mocked(Touchable).mockClear();
  await addRallies(name);
  await advanceTime(1000);
}

describe('a rally', () => {
  it("renders only the winner's points and service court, once", async () => {
    await recordRally('Arjun');
    expect(listRenderedTexts()).toEqual([5, 'Serving from the left']);
  });

  it('renders no other button', async () => {
    await recordRally('Arjun');
    expect(listRenderedButtons()).toEqual([expect.stringContaining('Arjun R. 5 points')]);
  });

  it("also renders the other side's caption when the serve changes", async () => {
    await recordRally('Manoj');
    expect(listRenderedTexts()).toEqual(['Tap to add a rally', 3, 'Serving from the left']);
  });
});
