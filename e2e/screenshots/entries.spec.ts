import type { Page } from '../../packages/server/src/http/pagination';
import type { Entry } from '../../packages/server/src/modules/entries/entries.schemas';
import type { TournamentSummary } from '../../packages/server/src/modules/tournaments/tournaments.schemas';
import {
  approveEntry,
  createApprovedEntry,
  createEntry,
  createSubmittedEntry,
  rejectEntry,
} from '../../packages/server/tests/support/entries';
import { createEntryFixture } from '../../packages/server/tests/support/entry-fixture';
import { createDeskEntry } from '../../packages/server/tests/support/tournaments';
import { createUser } from '../../packages/server/tests/support/users';
import { installCamera, pickScreenshot } from '../support/entries';
import type { AppServer } from '../support/fixtures';
import { getField, getText, pressButton, selectOption, selectTab } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureState,
  captureWhenShown,
  signInAsSeedUser,
  test,
} from '../support/screenshots';

async function findSeedDesk(server: AppServer) {
  const organiser = await signInAsSeedUser(server, 'ravi');
  const { body } = await organiser.get<Page<TournamentSummary>>('/me/tournaments');
  const { id } = body.items.find(({ name }) => name.startsWith('Golconda Cup'))!;
  return { organiser, tournamentPath: `/tournaments/${id}` };
}

test('entry flow', async ({ server, openApp }) => {
  const { organiser, player, tournament, doublesId } = await createEntryFixture(server);
  const page = await openApp(`/tournaments/${tournament.id}/enter?categoryId=${doublesId}`, player);
  await getText(page, 'Pick a category').waitFor();
  await captureScreen(page, 'enter-category');
  await pressButton(page, 'Continue');
  await getField(page, 'Partner’s username').fill('kiran7');
  await captureScreen(page, 'enter-partner');
  await pressButton(page, 'Continue to payment');
  await getText(page, 'Pay entry fee').waitFor();
  await captureScreen(page, 'entry-payment');
  await pressButton(page, 'Entry options');
  await captureState(page, 'entry-menu');
  await pressButton(page, 'Close');

  await pickScreenshot(page);
  await getField(page, 'Transaction reference (optional)').fill('401522338871');
  await page.route('**/screenshot', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Submit entry');
  await captureState(page, 'entry-upload-failed');
  await pressButton(page, 'Retry');
  await getText(page, 'Payment submitted').waitFor();
  await captureScreen(page, 'entry-submitted');

  const entryId = page.url().split('/').at(-1)!;
  await rejectEntry(organiser, entryId, 'The screenshot shows ₹30, not ₹300.');
  await getText(page, 'Resubmit payment').waitFor();
  await captureScreen(page, 'entry-rejected');
  await pickScreenshot(page);
  await pressButton(page, 'Resubmit entry');
  await getText(page, 'Payment submitted').waitFor();
  await approveEntry(organiser, entryId);
  await getText(page, 'Show this pass').waitFor();
  await captureScreen(page, 'entry-pass');
  await pressButton(page, 'Change partner');
  await captureState(page, 'entry-partner-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Withdraw entry');
  await captureState(page, 'entry-withdraw-dialog');
  await pressButton(page, 'Keep entry');
  await captureFetchStates(page, 'entry');
});

test('my entries', async ({ server, openApp }) => {
  const player = await signInAsSeedUser(server, 'ananya');
  const { body } = await player.get<Page<Entry>>('/me/entries');
  const invitation = body.items.find(({ viewerRole }) => viewerRole === 'invitee')!;
  const invitationPage = await openApp(`/entries/${invitation.id}`, player);
  await getText(invitationPage, 'Invitation').waitFor();
  await captureScreen(invitationPage, 'entry-invitation');
  await pressButton(invitationPage, 'Decline');
  await captureState(invitationPage, 'entry-decline-dialog');
  const signedOutPage = await openApp(`/entries/${invitation.id}`);
  await captureWhenShown(signedOutPage, 'Sign in to continue', 'entry-signed-out');

  const page = await openApp('/me/entries', player);
  await getText(page, 'Invitation').waitFor();
  await captureScreen(page, 'my-entries');
  await captureFetchStates(page, 'my-entries');

  const emptyPage = await openApp('/me/entries', await createUser(server));
  await getText(emptyPage, 'No upcoming entries').waitFor();
  await captureState(emptyPage, 'my-entries-empty');
  const guestPage = await openApp('/me/entries');
  await getText(guestPage, 'Sign in to continue').waitFor();
  await captureState(guestPage, 'my-entries-signed-out');
});

test('desk payments, check-in and money', async ({ server, openApp }) => {
  const { organiser, tournamentPath } = await findSeedDesk(server);
  const page = await openApp(`${tournamentPath}/desk`, organiser);
  await getText(page, /^Same reference/).waitFor();
  await captureScreen(page, 'desk-payments');
  await pressButton(page, /^Same reference/);
  await captureState(page, 'desk-duplicate-sheet');
  await pressButton(page, /^View the screenshot/);
  await captureState(page, 'desk-duplicate-viewer');
  await pressButton(page, 'Close screenshot');
  await pressButton(page, 'Close');
  await pressButton(page, /^View the screenshot/);
  await pressButton(page, 'Zoom in');
  await captureState(page, 'desk-screenshot-viewer');
  await pressButton(page, 'Close screenshot');
  await pressButton(page, /^Reject /);
  await captureState(page, 'desk-reject-sheet');
  await pressButton(page, 'Close');

  await selectTab(page, 'Check-in');
  await captureScreen(page, 'desk-check-in');
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await captureState(page, 'desk-entry-menu');
  await pressButton(page, 'Paid in cash');
  await captureState(page, 'desk-cash-dialog');
  await pressButton(page, 'Go back');
  await selectTab(page, 'Money');
  await captureScreen(page, 'desk-money');
  await captureFetchStates(page, 'desk');
});

test('empty desk', async ({ server, openApp }) => {
  const { organiser, tournament } = await createEntryFixture(server);
  const page = await openApp(`/tournaments/${tournament.id}/desk`, organiser);
  for (const [tab, title] of [
    ['Payments', 'No payments to review'],
    ['Check-in', 'No entries yet'],
    ['Staff', 'No scorers'],
    ['Money', 'No refunds are due'],
  ] as const) {
    await selectTab(page, tab);
    await getText(page, title).waitFor();
    await captureState(page, `desk-${tab.toLowerCase()}-empty`);
  }
});

test('cancelled tournament', async ({ server, openApp }) => {
  const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
  const { id } = await createApprovedEntry(organiser, player, singlesId);
  await organiser.post(`/tournaments/${tournament.id}/cancel`);
  const entryPage = await openApp(`/entries/${id}`, player);
  await getText(entryPage, 'The organiser cancelled').waitFor();
  await captureState(entryPage, 'entry-cancelled');
  const enterPage = await openApp(`/tournaments/${tournament.id}/enter`, player);
  await getText(enterPage, 'Entries are closed').waitFor();
  await captureState(enterPage, 'enter-closed');
});

test('entry form without a connection', async ({ server, openApp }) => {
  const { player, tournament } = await createEntryFixture(server);
  const page = await openApp(`/tournaments/${tournament.id}/enter`, player);
  await getText(page, 'Pick a category').waitFor();
  await captureFetchStates(page, 'enter');
});

test('full category', async ({ server, openApp }) => {
  const { organiser, player, tournament, singlesId } = await createEntryFixture(server, { cap: 2 });
  const { id } = await createEntry(player, singlesId);
  await createSubmittedEntry(await createUser(server, { name: 'प्रिया देशपांडे' }), singlesId);
  for (const name of ['Dev', 'Jai']) await createDeskEntry(organiser, singlesId, name);
  const entryPage = await openApp(`/entries/${id}`, player);
  await captureWhenShown(entryPage, 'so do not pay', 'entry-payment-full');
  const page = await openApp(`/tournaments/${tournament.id}/desk`, organiser);
  await captureWhenShown(page, 'is full', 'desk-payments-full');
  await pressButton(page, 'Desk entry');
  await selectOption(page, 'Open Singles');
  await captureWhenShown(page, 'is full', 'desk-entry-full');
});

test('desk entry', async ({ server, openApp }) => {
  const { organiser, tournamentPath } = await findSeedDesk(server);
  const page = await openApp(`${tournamentPath}/desk-entry`, organiser);
  await selectOption(page, /Doubles/);
  await captureScreen(page, 'desk-entry');
  await pressButton(page, /^Add entry/);
  await captureState(page, 'desk-entry-invalid');
  await getText(page, 'Some details need another look').waitFor({ state: 'hidden' });
  await captureFetchStates(page, 'desk-entry');
});

test('scan and joint check-in', async ({ server, openApp }) => {
  const { organiser, player, tournament, singlesId, doublesId } = await createEntryFixture(server);
  const { id } = await createApprovedEntry(organiser, player, singlesId);
  await createApprovedEntry(organiser, player, doublesId, 'முருகன்');
  const page = await openApp(`/tournaments/${tournament.id}/desk?tab=check-in`, organiser);
  await pressButton(page, 'Check in Arjun Rao, Open Singles');
  await captureState(page, 'desk-check-in-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, /^Options for .* Open Doubles/);
  await pressButton(page, /^Link or rename/);
  await captureState(page, 'desk-link-sheet');
  await pressButton(page, 'Close');

  await pressButton(page, 'Scan check-in');
  await getText(page, 'The camera is not allowed').waitFor();
  await captureState(page, 'scan-denied');
  const passPage = await openApp(`/entries/${id}`, player);
  await installCamera(
    page,
    await passPage.getByRole('img', { name: /Check-in pass/ }).screenshot(),
  );
  await page.reload();
  await getText(page, /^Also in Open Doubles/).waitFor();
  await captureScreen(page, 'scan');
});
