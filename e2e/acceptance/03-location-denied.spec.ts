import { createUser } from '../../packages/server/tests/support/users';
import { createPublishedVenue } from '../../packages/server/tests/support/venues';
import { expect, test } from '../support/fixtures';
import { pressButton, selectTab } from '../support/locators';

const MYSURU = { city: 'Mysuru', state: 'Karnataka' } as const;

test("with location denied, Courts lists the profile city's venues", async ({
  server,
  openApp,
}) => {
  const owner = await createUser(server);
  await createPublishedVenue(owner, { name: 'Agra Indoor', city: 'Agra', state: 'Uttar Pradesh' });
  await createPublishedVenue(owner, { name: 'Palace Courts', ...MYSURU });
  const page = await openApp('/', await createUser(server, MYSURU), { permissions: [] });

  await pressButton(page, 'Share location');
  await expect(page.getByRole('button', { name: 'Share location' })).toBeHidden();
  await selectTab(page, 'Courts');

  await expect(page.getByRole('button', { name: /an hour$/ }).first()).toContainText(
    'Palace Courts',
  );
  await expect(page.getByRole('button', { name: 'Location: Mysuru' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
