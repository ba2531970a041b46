import {
  createDrawnTournament,
  createUncheckedEntries,
  editDraw,
} from '../../packages/server/tests/support/draws';
import { playMatch } from '../../packages/server/tests/support/scoring';
import {
  buildCategoryInput,
  createTournament,
} from '../../packages/server/tests/support/tournaments';
import { createUser } from '../../packages/server/tests/support/users';
import { moveMouseTo, pickUpEntry } from '../support/drag';
import type { AppServer, OpenApp } from '../support/fixtures';
import { getText, pressButton } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureState,
  captureWhenShown,
  test,
} from '../support/screenshots';

const NAMES = [
  'Sameer Patil',
  'Rohit Kulkarni',
  'Imran Hussain',
  'Jai Varma',
  'Venkata Subrahmanya Sai Anil Gollapudi',
  'முருகன்',
  'Omkar Lele',
];

/** Two pools with one result and a late entry. */
async function openPoolEditor(server: AppServer, openApp: OpenApp) {
  const organiser = await createUser(server);
  const { categoryId, matches } = await createDrawnTournament(organiser, NAMES);
  await playMatch(
    organiser,
    matches.find(({ round }) => round === 'groups')!,
  );
  await createUncheckedEntries(organiser, categoryId, ['Dev Chauhan']);
  const page = await openApp(`/categories/${categoryId}/draw-editor`, organiser);
  await getText(page, 'Not in the draw').waitFor();
  return { page, organiser, categoryId };
}

test('editing pools', async ({ server, openApp }) => {
  const { page } = await openPoolEditor(server, openApp);
  await captureScreen(page, 'draw-editor');

  await pickUpEntry(page, 8);
  await moveMouseTo(page, page.getByTestId('Pool B'));
  await captureState(page, 'draw-editor-dragging');
  await page.mouse.up();
  await captureWhenShown(page, '4 matches added', 'draw-editor-preview');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Options for Imran Hussain');
  await captureWhenShown(page, 'Withdraw', 'draw-editor-menu');
  await pressButton(page, 'Mark as no-show');
  await captureWhenShown(page, 'walkovers', 'draw-editor-no-show');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Options for Imran Hussain');
  await pressButton(page, 'Withdraw');
  await captureWhenShown(page, 'cannot be undone', 'draw-editor-withdraw');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Options for Imran Hussain');
  await pressButton(page, 'Move to another pool');
  await captureWhenShown(page, 'A new pool', 'draw-editor-destination');
});

test('a new pool, the lock and access', async ({ server, openApp }) => {
  const { page, organiser, categoryId } = await openPoolEditor(server, openApp);
  await pressButton(page, 'Add a pool');
  await captureWhenShown(page, 'Continue with', 'draw-editor-new-pool');
  await page.getByRole('checkbox', { name: 'Dev Chauhan' }).click();
  await pressButton(page, 'Continue with 1 entry');
  await captureWhenShown(page, 'has a bye', 'draw-editor-new-pool-preview');
  await editDraw(organiser, categoryId, { type: 'lock' });
  await captureWhenShown(page, 'Unlock it first', 'draw-editor-refused');
  await pressButton(page, 'Close');
  await captureWhenShown(page, 'Unlock draw', 'draw-editor-locked');
  await captureFetchStates(page, 'draw-editor');

  const editorPath = `/categories/${categoryId}/draw-editor`;
  await captureWhenShown(
    await openApp(editorPath),
    'Sign in to continue',
    'draw-editor-signed-out',
  );
  const strangerPage = await openApp(editorPath, await createUser(server));
  await captureWhenShown(strangerPage, 'You do not have access', 'draw-editor-not-allowed');
});

test('making a knockout draw', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { id, categories } = await createTournament(organiser, {
    categories: [buildCategoryInput({ format: 'knockout' })],
  });
  await createUncheckedEntries(organiser, categories[0]!.id, NAMES);

  const page = await openApp(`/categories/${categories[0]!.id}/draw-editor`, organiser);
  await getText(page, '7 entries are ready').waitFor();
  await captureScreen(page, 'draw-editor-setup');
  await pressButton(page, 'Set seeds');
  await pressButton(page, 'Jai Varma, not seeded');
  await captureState(page, 'draw-editor-seeds');
  await pressButton(page, 'Preview draw');
  await captureWhenShown(page, 'Knockout after this change', 'draw-editor-generate');
  await pressButton(page, 'Save draw');
  await captureWhenShown(page, 'Quarterfinal 1', 'draw-editor-knockout');
  await pressButton(page, 'Options for Omkar Lele');
  await pressButton(page, 'Swap places');
  await captureWhenShown(page, /^Swap places$/, 'draw-editor-swap');
  await pressButton(page, 'Close');
  await pressButton(page, 'Redraw');
  await captureWhenShown(page, 'Draw new lots', 'draw-editor-redraw');
  const standingsPage = await openApp(`/tournaments/${id}?tab=standings`);
  await captureWhenShown(standingsPage, 'Knockout only', 'standings-empty');
});
