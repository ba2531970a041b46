import { requireSuccess } from '../../packages/server/tests/support/api-client';
import { acceptInvitation } from '../../packages/server/tests/support/entries';
import { playMatch } from '../../packages/server/tests/support/scoring';
import { createKnockout } from '../../packages/server/tests/support/scoring-setup';
import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton, selectTab } from '../support/locators';

const HOME = { city: 'Aizawl', state: 'Mizoram' } as const;

test('a finished tournament puts its players in the rankings', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const winner = await createUser(server, { ...HOME, name: 'Lalrin Sanga' });
  const runnerUp = await createUser(server, {
    ...HOME,
    name: 'Zothan Puii',
    visibility: 'private',
  });
  const { tournament, matches } = await createKnockout(organiser, [[winner], [runnerUp]]);
  const final = matches[0]!;
  await acceptInvitation(winner, final.entryA!);
  await acceptInvitation(runnerUp, final.entryB!);
  await playMatch(organiser, final, 'A');

  const ownPage = await openApp('/rankings', runnerUp);
  await expect(getText(ownPage, 'No Open rankings in Aizawl yet')).toBeVisible();
  await requireSuccess(organiser.post(`/tournaments/${tournament.id}/finish`));
  await ownPage.reload();
  await expect(ownPage.getByLabel(/^Rank 2, You, 70 points, 30 points to move up/)).toBeVisible();

  const guestPage = await openApp('/rankings');
  await pressButton(guestPage, 'Choose a city');
  await getField(guestPage, 'Search city or town').fill('aizawl');
  await pressButton(guestPage, 'Aizawl, Mizoram');
  await expect(guestPage.getByRole('button', { name: /^Aizawl, selected/ })).toBeVisible();
  await expect(guestPage.getByLabel('Rank 2, Hidden player, 70 points')).toBeVisible();

  await pressButton(guestPage, 'Rank 1, Lalrin Sanga, 100 points');
  await expect(getText(guestPage, /Champion · Open Singles\s2 entries · Expires/)).toBeVisible();
  await selectTab(guestPage, 'Results');
  await expect(getText(guestPage, 'vs Hidden player #2')).toBeVisible();
  await pressButton(guestPage, 'Back');
  await expect(guestPage.getByRole('button', { name: /^Aizawl, selected/ })).toBeVisible();
});

test('an inbox item opens its screen and leaves the unread count', async ({ server, openApp }) => {
  const player = await createUser(server);
  const { tournament } = await createKnockout(await createUser(server), [[player], ['Walk-in']]);
  const page = await openApp('/me', player);

  await pressButton(page, 'Inbox, 2 unread');
  await pressButton(page, /^Unread: .*draw/i);
  await expect(page).toHaveURL(`/app/tournaments/${tournament.id}?tab=draw`);
  await pressButton(page, 'Back');
  await expect(getText(page, '1 unread')).toBeVisible();

  await pressButton(page, 'Mark all read');
  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(0);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});
