import { createUser } from '../../packages/server/tests/support/users';
import { createDraftVenue } from '../../packages/server/tests/support/venues';
import { expect, test } from '../support/fixtures';
import { getText } from '../support/locators';

test('the desk of a venue without a price rule lists it and disables Publish', async ({
  server,
  openApp,
}) => {
  const owner = await createUser(server);
  const venue = await createDraftVenue(owner, { priceRules: [] });

  const page = await openApp(`/venues/${venue.id}/desk`, owner);

  await expect(getText(page, 'Before players can book, add a price rule.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Price rule, Add at least one price rule' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
});
