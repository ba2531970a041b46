// Installs the gesture-handler and reanimated mocks, so it must load before either library.
import 'expo-router/testing-library';
import type { Draw } from '@shuttle-adda/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildPage, buildPlayer } from '@/tests/builders';
import {
  buildDraw,
  buildNamedEntries,
  buildUngeneratedDraw,
  mockDrawApi,
} from '@/tests/draw-builders';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { HistoryScreen } from '../history-screen';
import { DrawEditorScreen } from './draw-editor-screen';

// Positions are computed from the text size, which the presets set to 200%.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

const PREVIEW_ROUTE = 'POST /categories/category-1/draw/preview';
const SAVE_ROUTE = 'PUT /categories/category-1/draw';

async function openEditor(draw: Draw, entryCount = draw.entries.length) {
  signIn();
  mockDrawApi(draw, buildNamedEntries(entryCount), { viewerRole: 'organiser' });
  const app = renderScreen(<DrawEditorScreen categoryId="category-1" />);
  await screen.findByLabelText('History');
  return app;
}

async function pressInTurn(...labels: (string | RegExp)[]) {
  for (const label of labels) fireEvent.press(await screen.findByRole('button', { name: label }));
}

async function dragEntry(entryNumber: number, distance: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`drag-handle-${entryNumber}`), [
      { state: State.BEGAN, absoluteY: 0 },
      { state: State.ACTIVE, absoluteY: distance },
      { state: State.END, absoluteY: distance },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

function listSavedInputs() {
  return mockApi({})
    .filter(({ route }) => route === SAVE_ROUTE)
    .map(({ body }) => body);
}

async function expectSavedEdit(edit: object) {
  await waitFor(() => expect(listSavedInputs()).toEqual([{ version: 1, edit }]));
}

describe('DrawEditorScreen', () => {
  it('asks a guest to sign in', async () => {
    mockDrawApi(buildDraw(6));
    renderScreen(<DrawEditorScreen categoryId="category-1" />);
    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  });

  it('lists the entries before the draw is made', async () => {
    await openEditor(buildUngeneratedDraw(6));
    expect(await screen.findByText('Anil')).toBeOnTheScreen();
  });

  it('leads to a desk entry while there are too few entries', async () => {
    const app = await openEditor(buildUngeneratedDraw(2), 1);
    await pressInTurn('Add a desk entry');
    expect(app.getPathname()).toBe('/tournaments/tournament-1/desk-entry');
  });

  it('keeps the chosen seeds after going back from their preview', async () => {
    await openEditor(buildUngeneratedDraw(6));
    await pressInTurn('Set seeds', 'Jai, not seeded', 'Preview draw', 'Go back');
    expect(await screen.findByRole('button', { name: 'Jai, seed 1' })).toBeOnTheScreen();
  });

  it('asks before dropping the chosen seeds', async () => {
    await openEditor(buildUngeneratedDraw(6));
    await pressInTurn('Set seeds', 'Jai, not seeded', 'Close');
    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('previews a move from the menu without saving it', async () => {
    await openEditor(buildDraw(6));
    await pressInTurn('Options for Anil', 'Move to another pool', /^Pool B/);
    expect(await screen.findByText('3 matches added')).toBeOnTheScreen();
    expect(listSavedInputs()).toEqual([]);
  });

  it('moves an entry that is dragged to another pool', async () => {
    await openEditor(buildDraw(6));
    await dragEntry(5, 130);
    await pressInTurn('Save move');
    await expectSavedEdit({ type: 'moveEntry', entryId: 'entry-5', poolIndex: 1 });
  });

  it('ignores a drop within the same pool', async () => {
    await openEditor(buildDraw(6));
    await dragEntry(5, -50);
    expect(screen.queryByText('Nothing changes until you save')).not.toBeOnTheScreen();
  });

  it('swaps the slots of a knockout by dragging', async () => {
    await openEditor(buildDraw(4, 'knockout'));
    await dragEntry(4, 152);
    await pressInTurn('Save swap');
    await expectSavedEdit({ type: 'swapSlots', firstSlotIndex: 1, secondSlotIndex: 3 });
  });

  it('previews the walkovers of a no-show', async () => {
    await openEditor(buildDraw(6));
    await pressInTurn('Options for Anil', 'Mark as no-show');
    expect(await screen.findByText('2 walkovers')).toBeOnTheScreen();
  });

  it('shows why an edit is refused, with nothing to save', async () => {
    await openEditor(buildDraw(6));
    mockApi({ [PREVIEW_ROUTE]: refuse(409, 'Pool B is closed.') });
    await dragEntry(5, 130);
    expect(await screen.findByText('Pool B is closed.')).toBeOnTheScreen();
    expect(screen.queryByText('Save move')).not.toBeOnTheScreen();
  });

  it('keeps the preview open when saving needs a connection', async () => {
    await openEditor(buildDraw(6));
    mockApi({ [SAVE_ROUTE]: failWithNetworkError });
    await pressInTurn('Options for Anil', 'Withdraw', 'Withdraw entry');
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByText('Withdraw Anil')).toBeOnTheScreen();
  });

  it('says why a late entry cannot be added to a locked draw', async () => {
    await openEditor({ ...buildDraw(6), isLocked: true }, 7);
    await pressInTurn('Options for Omkar');
    expect(screen.getByText('Entry #7 · Unlock the draw to add it')).toBeOnTheScreen();
  });

  it('offers a no-show but no move in a locked draw', async () => {
    await openEditor({ ...buildDraw(6), isLocked: true });
    await pressInTurn('Options for Anil');
    expect(screen.getByText('Mark as no-show')).toBeOnTheScreen();
    expect(screen.queryByText('Move to another pool')).not.toBeOnTheScreen();
  });
});

describe('HistoryScreen', () => {
  it('says who changed what and when', async () => {
    signIn();
    mockDrawApi(buildDraw(3), undefined, { viewerRole: 'organiser' });
    const item = {
      id: 1,
      kind: 'result',
      summary: 'Corrected the result',
      reason: 'Sides were swapped',
      entryNames: ['Sameer', 'Rohit'],
      actor: buildPlayer('Ravi Kumar'),
      createdAt: '2027-01-10T04:00:00Z',
    };
    mockApi({ 'GET /categories/category-1/history': buildPage([item]) });
    renderScreen(<HistoryScreen categoryId="category-1" />);
    expect(await screen.findByText('Ravi Kumar · Today, 9:30 am')).toBeOnTheScreen();
    expect(screen.getByText('Sameer vs Rohit')).toBeOnTheScreen();
  });
});
