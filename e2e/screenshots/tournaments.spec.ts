import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '../../packages/server/tests/support/api-client';
import { getField, getText, pressButton, selectOption } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureState,
  captureWhenShown,
  signInAsSeedUser,
  test,
} from '../support/screenshots';
import { advanceToStep, fillBasics } from '../support/wizard';

test('tournament list', async ({ openApp }) => {
  const page = await openApp('/tournaments');
  await page
    .getByRole('button', { name: 'See finished tournaments' })
    .waitFor({ state: 'attached' });
  await captureScreen(page, 'tournaments');
  for (const group of ['Date', 'Category', 'Fee', 'Prize', 'City']) {
    await pressButton(page, `${group}: Any`);
    await captureState(page, `tournaments-filter-${group.toLowerCase()}`);
    await pressButton(page, 'Close');
  }
  await pressButton(page, 'Fee: Any');
  await selectOption(page, 'Free');
  await pressButton(page, 'Apply');
  await pressButton(page, 'Category: Any');
  await selectOption(page, 'Elite');
  await pressButton(page, 'Apply');
  await captureWhenShown(page, 'No matches for these filters', 'tournaments-no-matches');
  await pressButton(page, 'Clear filters');
  await captureFetchStates(page, 'tournaments');
});

async function findTournamentId(client: ApiClient, namePrefix: string): Promise<string> {
  const { body } = await client.get<{ items: { id: string; name: string }[] }>('/tournaments');
  return body.items.find(({ name }) => name.startsWith(namePrefix))!.id;
}

test('tournament', async ({ server, openApp }) => {
  const player = await signInAsSeedUser(server, 'ananya');
  const page = await openApp(`/tournaments/${await findTournamentId(player, 'Golconda')}`, player);
  await getText(page, 'places taken').waitFor();
  await captureScreen(page, 'tournament');
  await captureFetchStates(page, 'tournament');

  const livePage = await openApp(
    `/tournaments/${await findTournamentId(player, 'Deccan')}`,
    player,
  );
  await getText(livePage, 'places taken').waitFor();
  await captureScreen(livePage, 'tournament-live');

  const missingPage = await openApp(`/tournaments/${randomUUID()}`);
  await getText(missingPage, 'Not found').waitFor();
  await captureState(missingPage, 'tournament-not-found');
});

test('organiser desk', async ({ server, openApp }) => {
  const organiser = await signInAsSeedUser(server, 'ravi');
  const deskPath = `/tournaments/${await findTournamentId(organiser, 'Deccan')}/desk?tab=staff`;
  const page = await openApp(deskPath, organiser);
  await getText(page, 'Meena').waitFor();
  await captureScreen(page, 'desk-staff');
  await pressButton(page, 'Tournament actions');
  await captureState(page, 'desk-menu');
  await pressButton(page, 'Print or export');
  await captureState(page, 'desk-exports');
  await pressButton(page, 'Close');
  await pressButton(page, 'Tournament actions');
  await pressButton(page, 'Cancel tournament');
  await captureState(page, 'desk-cancel');
  await pressButton(page, 'Go back');
  await pressButton(page, /^Remove Meena/);
  await captureState(page, 'desk-staff-remove-dialog');

  const guestPage = await openApp(deskPath);
  await getText(guestPage, 'Sign in to continue').waitFor();
  await captureState(guestPage, 'desk-signed-out');
  const playerPage = await openApp(deskPath, await signInAsSeedUser(server, 'ananya'));
  await getText(playerPage, 'You do not have access').waitFor();
  await captureState(playerPage, 'desk-not-allowed');
});

test('my tournaments', async ({ server, openApp }) => {
  const page = await openApp('/me/tournaments', await signInAsSeedUser(server, 'ravi'));
  await getText(page, 'Draft').waitFor();
  await captureScreen(page, 'my-tournaments');
  await captureFetchStates(page, 'my-tournaments');
  const emptyPage = await openApp('/me/tournaments', await signInAsSeedUser(server, 'meena'));
  await getText(emptyPage, 'You have not run').waitFor();
  await captureState(emptyPage, 'my-tournaments-empty');
  const guestPage = await openApp('/me/tournaments');
  await captureWhenShown(guestPage, 'Sign in to continue', 'my-tournaments-signed-out');
});

test('wizard', async ({ server, openApp }) => {
  const page = await openApp('/tournaments/new', await signInAsSeedUser(server, 'suresh'));
  await pressButton(page, 'Next');
  await captureState(page, 'wizard-errors');
  await fillBasics(page, 'राज्यस्तरीय बॅडमिंटन स्पर्धा Monsoon Masters Championship');
  await getText(page, 'Some details need another look').waitFor({ state: 'hidden' });
  await captureScreen(page, 'wizard-basics');
  await advanceToStep(page, 'Categories');
  await pressButton(page, 'Add a category');
  await captureState(page, 'wizard-category-sheet');
  await pressButton(page, 'Save category');
  await captureScreen(page, 'wizard-categories');
  await advanceToStep(page, 'Format');
  await captureScreen(page, 'wizard-format');
  await advanceToStep(page, 'Scoring');
  await captureScreen(page, 'wizard-scoring');
  await pressButton(page, /^Final,/);
  await captureState(page, 'wizard-round-sheet');
  await pressButton(page, 'Save round');
  await advanceToStep(page, 'Review');
  await captureScreen(page, 'wizard-review');
  await pressButton(page, 'Publish');
  await getText(page, 'Get your first entries').waitFor();
  await getText(page, 'Published.').waitFor({ state: 'hidden' });
  await captureScreen(page, 'tournament-published');
});

test('wizard category errors', async ({ server, openApp }) => {
  const page = await openApp('/tournaments/new', await signInAsSeedUser(server, 'suresh'));
  await fillBasics(page, 'Winter Masters');
  await getField(page, 'UPI ID').fill('');
  await advanceToStep(page, 'Categories');
  await pressButton(page, 'Next');
  await captureState(page, 'wizard-categories-empty');
  await pressButton(page, 'Add a category');
  await pressButton(page, 'Save category');
  await pressButton(page, 'Add a category');
  await getField(page, 'Entry fee').fill('three hundred');
  await getField(page, 'Maximum entries').fill('1');
  await pressButton(page, 'Save category');
  await captureState(page, 'wizard-category-invalid');
  await getField(page, 'Entry fee').fill('Rs. 1,200/-');
  await getField(page, 'Maximum entries').fill('8');
  await pressButton(page, 'Save category');
  await captureWhenShown(page, 'Another category has this name.', 'wizard-category-duplicate');
  await getField(page, 'Category name').fill('Veterans Singles');
  await pressButton(page, 'Save category');
  await pressButton(page, 'Next');
  await captureWhenShown(page, /^Add the UPI ID/, 'wizard-upi-id-missing');
  await getText(page, 'An entry fee needs a UPI ID.').waitFor({ state: 'hidden' });
  await pressButton(page, 'Remove Veterans Singles');
  await captureState(page, 'wizard-remove-dialog');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Delete draft');
  await captureState(page, 'wizard-delete-dialog');
});

test('editing a published tournament', async ({ server, openApp }) => {
  const organiser = await signInAsSeedUser(server, 'ravi');
  const tournamentId = await findTournamentId(organiser, 'Golconda');
  const page = await openApp(`/tournaments/${tournamentId}/edit`, organiser);
  await getText(page, 'Save changes').waitFor();
  await captureScreen(page, 'tournament-edit');
  await captureFetchStates(page, 'tournament-edit');
});

test('printed sheets', async ({ server, page }) => {
  const tournamentId = await findTournamentId(createApiClient(server.url), 'Deccan');
  // The printable width of A4 at 96 pixels an inch.
  await page.setViewportSize({ width: 703, height: 1032 });
  for (const sheet of ['pools', 'brackets', 'order-of-play']) {
    await page.goto(`${server.url}/tournaments/${tournamentId}/sheets/${sheet}`);
    await page.screenshot({ path: `screenshots/sheet-${sheet}.png`, fullPage: true });
    await page.pdf({ path: `screenshots/sheet-${sheet}.pdf`, preferCSSPageSize: true });
  }
});
