import type { Page } from '@playwright/test';
import { playMatch } from '../../packages/server/tests/support/scoring';
import {
  buildSinglesEntries,
  createFinal,
  createKnockout,
} from '../../packages/server/tests/support/scoring-setup';
import { createUser } from '../../packages/server/tests/support/users';
import { addRallies, expectPoints } from '../support/court-mode';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton } from '../support/locators';

/** Cuts the API but still serves the app's files, which a phone has installed. */
function blockApi(page: Page): Promise<unknown> {
  return page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
}

test('offline rallies survive a restart', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const match = await createFinal(organiser);
  const court = await openApp(`/matches/${match.id}/court`, organiser);
  await addRallies(court, 'Arjun R');
  await blockApi(court);
  await addRallies(court, 'Manoj J', 2);

  await court.reload();
  await addRallies(court, 'Manoj J');
  await court.unrouteAll();

  await expectPoints(await openApp(`/matches/${match.id}`), 1, 3);
});

test('swapped ends survive a restart', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const court = await openApp(`/matches/${(await createFinal(organiser)).id}/court`, organiser);
  await pressButton(court, 'Swap ends');

  await court.reload();

  await expect(court.getByRole('button', { name: /^Add a rally/ }).first()).toContainText(
    'Manoj J',
  );
});

test("a browser's screen reader hears the score", async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const court = await openApp(`/matches/${(await createFinal(organiser)).id}/court`, organiser);

  await addRallies(court, 'Manoj J');

  await expect(court.getByRole('log')).toHaveText('Arjun R 0, Manoj J 1');
});

test('an undone stray tap leaves the match to the other phone', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const courtPath = `/matches/${(await createFinal(organiser)).id}/court`;
  const strayPhone = await openApp(courtPath, organiser);
  const scorerPhone = await openApp(courtPath, organiser);
  await addRallies(strayPhone, 'Arjun R');
  await getText(scorerPhone, 'Take over').waitFor();

  await pressButton(strayPhone, 'Undo');
  await addRallies(scorerPhone, 'Manoj J');

  await expectPoints(strayPhone, 0, 1);
});

test('a paper result and the next match are scored offline', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { matches } = await createKnockout(organiser, buildSinglesEntries(4));
  const court = await openApp('/me/scoring', organiser);
  await pressButton(court, /^Player 1 vs Player 4/);
  await blockApi(court);

  await pressButton(court, 'More');
  await pressButton(court, /^Set score/);
  await getField(court, 'Game 1, Player 1').fill('21');
  await getField(court, 'Game 1, Player 4').fill('17');
  await pressButton(court, 'Save score');
  await pressButton(court, 'Confirm result');
  await pressButton(court, 'Next match');
  await pressButton(court, /^Player 2 vs Player 3/);
  await addRallies(court, 'Player 3', 2);
  await pressButton(court, 'Back');
  await court.unrouteAll();

  await expectPoints(await openApp(`/matches/${matches[1]!.id}`), 0, 2);
  await expect(getText(await openApp(`/matches/${matches[2]!.id}`), 'Player 1')).toBeVisible();
});

test('a listed match starts offline before court mode was opened', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  await createFinal(organiser);
  const page = await openApp('/me/scoring', organiser);
  await getText(page, 'Arjun R').waitFor();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await pressButton(page, /^Arjun R vs Manoj J/);
  await addRallies(page, 'Manoj J');

  await expectPoints(page, 0, 1);
});

test('the list opens offline from a link to court mode', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const page = await openApp(`/matches/${(await createFinal(organiser)).id}/court`, organiser);
  await addRallies(page, 'Arjun R');
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await pressButton(page, 'Back');

  await expect(getText(page, 'Matches to score')).toBeVisible();
});

test("a takeover refuses the first phone's unsent rallies", async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const courtPath = `/matches/${(await createFinal(organiser)).id}/court`;
  const firstPhone = await openApp(courtPath, organiser);
  const secondPhone = await openApp(courtPath, organiser);
  await addRallies(firstPhone, 'Arjun R', 2);
  await expectPoints(secondPhone, 2, 0);
  await expect(getText(firstPhone, 'Online')).toBeVisible();
  await firstPhone.context().setOffline(true);
  await addRallies(firstPhone, 'Arjun R', 3);

  await pressButton(secondPhone, 'Take over');
  await pressButton(secondPhone, 'Take over scoring');
  await addRallies(secondPhone, 'Manoj J');
  await firstPhone.context().setOffline(false);

  await expect(getText(firstPhone, '3 changes from this phone did not count')).toBeVisible();
  await pressButton(firstPhone, 'Discard');
  await pressButton(firstPhone, 'Discard score');
  await expectPoints(firstPhone, 2, 1);
  await expect(getText(firstPhone, 'Another phone is scoring this match')).toBeVisible();
});

test('a correction replaces the finalist', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { matches } = await createKnockout(organiser, buildSinglesEntries(4));
  await playMatch(organiser, matches[0]!, 'A');
  const finalViewer = await openApp(`/matches/${matches[2]!.id}`);
  const page = await openApp(`/matches/${matches[0]!.id}`, organiser);

  await pressButton(page, 'Correct result');
  await getField(page, 'Game 1, Player 4').fill('23');
  await getField(page, 'Reason').fill('The sheet was misread');
  await pressButton(page, 'Save correction');

  await expectPoints(page, 21, 23);
  await expect(getText(page, /^Corrected$/)).toBeVisible();
  await expect(getText(finalViewer, 'Player 4')).toBeVisible();
  await expect(finalViewer.getByText('Player 1')).toHaveCount(0);
});
