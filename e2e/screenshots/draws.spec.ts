import type { Page } from '@playwright/test';
import type { Page as ResultPage } from '../../packages/server/src/http/pagination';
import type { TournamentSummary } from '../../packages/server/src/modules/tournaments/tournaments.schemas';
import type { ApiClient } from '../../packages/server/tests/support/api-client';
import {
  createDrawnTournament,
  createUncheckedEntries,
} from '../../packages/server/tests/support/draws';
import { playMatch } from '../../packages/server/tests/support/scoring';
import {
  buildCategoryInput,
  createTournament,
} from '../../packages/server/tests/support/tournaments';
import { createUser } from '../../packages/server/tests/support/users';
import { moveMouseTo, pickUpEntry } from '../support/drag';
import { getText, pressButton, selectOption, selectTab } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureState,
  captureWhenShown,
  signInAsSeedUser,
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

async function findTournament(
  client: ApiClient,
  phase: string,
  name: string,
): Promise<TournamentSummary> {
  const { body } = await client.get<ResultPage<TournamentSummary>>(`/tournaments?phase=${phase}`);
  return body.items.find((tournament) => tournament.name.startsWith(name))!;
}

test('draw, standings and podium', async ({ server, openApp }) => {
  const player = await signInAsSeedUser(server, 'ananya');
  const { id } = await findTournament(player, 'live', 'Deccan Open');
  const page = await openApp(`/tournaments/${id}?tab=draw`, player);
  await getText(page, 'Quarterfinals').waitFor();
  await captureScreen(page, 'draw-knockout');
  await selectTab(page, 'Pools');
  await captureScreen(page, 'draw-pools');
  await selectOption(page, 'Elite Doubles');
  await captureWhenShown(page, 'Semifinals', 'draw-doubles');
  await selectTab(page, 'Podium');
  await captureWhenShown(page, 'No places decided yet', 'podium-empty');
  await selectTab(page, 'Standings');
  await selectOption(page, 'Advanced Singles');
  await captureScreen(page, 'standings');
  await captureFetchStates(page, 'standings');

  const finished = await findTournament(player, 'finished', 'Pearl City');
  const podiumPage = await openApp(`/tournaments/${finished.id}?tab=podium`);
  await getText(podiumPage, 'Runner-up').waitFor();
  await captureScreen(podiumPage, 'podium');
});

test('large bracket', async ({ server, openApp }) => {
  const { tournament } = await createDrawnTournament(await createUser(server), 200, {
    format: 'knockout',
  });
  await captureWhenShown(
    await openApp(`/tournaments/${tournament.id}?tab=draw`),
    'Bye',
    'draw-large',
  );
});

test('desk draws and history', async ({ server, openApp }) => {
  const organiser = await signInAsSeedUser(server, 'ravi');
  const { id } = await findTournament(organiser, 'live', 'Deccan Open');
  const page = await openApp(`/tournaments/${id}/desk?tab=draws`, organiser);
  await getText(page, 'Edit draw').waitFor();
  await captureScreen(page, 'desk-draws');
  await pressButton(page, 'History of Advanced Singles');
  await getText(page, 'Marked as a no-show').waitFor();
  await captureScreen(page, 'draw-history');
  await captureFetchStates(page, 'draw-history');
});

test('draw editor', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { categoryId, matches } = await createDrawnTournament(organiser, NAMES);
  await playMatch(
    organiser,
    matches.find(({ round }) => round === 'groups')!,
  );
  await createUncheckedEntries(organiser, categoryId, ['Dev Chauhan']);
  const page = await openApp(`/categories/${categoryId}/draw-editor`, organiser);
  await getText(page, 'Not in the draw').waitFor();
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
  await pressButton(page, 'Move to another pool');
  await captureWhenShown(page, 'A new pool', 'draw-editor-destination');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add a pool');
  await captureWhenShown(page, 'Continue with', 'draw-editor-new-pool');
  await pressButton(page, 'Close');
  await pressButton(page, 'Lock draw');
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
  await captureWhenShown(await openApp(`/tournaments/${id}?tab=draw`), 'not out yet', 'draw-empty');
  const schedulePage = await openApp(`/tournaments/${id}?tab=schedule`);
  await captureWhenShown(schedulePage, 'No schedule yet', 'schedule-empty');
  const deskPage = await openApp(`/tournaments/${id}/desk?tab=courts`, organiser);
  await captureWhenShown(deskPage, 'No matches to call yet', 'desk-courts-empty');

  const page = await openApp(`/categories/${categories[0]!.id}/draw-editor`, organiser);
  await captureWhenShown(page, '7 entries are ready', 'draw-editor-setup');
  await pressButton(page, 'Set seeds');
  await pressButton(page, 'Jai Varma, not seeded');
  await captureState(page, 'draw-editor-seeds');
  await pressButton(page, 'Preview draw');
  await captureWhenShown(page, 'Knockout after this change', 'draw-editor-generate');
  await pressButton(page, 'Save draw');
  await captureWhenShown(page, 'Quarterfinal 1', 'draw-editor-knockout');
  await pressButton(page, 'Redraw');
  await captureWhenShown(page, 'Draw new lots', 'draw-editor-redraw');
  const standingsPage = await openApp(`/tournaments/${id}?tab=standings`);
  await captureWhenShown(standingsPage, 'Knockout only', 'standings-empty');
});
