import { createUser } from '../../packages/server/tests/support/users';
import {
  createBooking,
  createPublishedVenue,
  getSlotStart,
} from '../../packages/server/tests/support/venues';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton, selectOption } from '../support/locators';

test('a walk-in at 18:30 is refused on a court booked from 18:00 to 19:00', async ({
  server,
  openApp,
}) => {
  const owner = await createUser(server);
  const venue = await createPublishedVenue(owner);
  await createBooking(await createUser(server), venue, { start: getSlotStart(server, '18:00') });

  const page = await openApp(`/venues/${venue.id}/desk`, owner);
  await pressButton(page, 'Next day');
  await pressButton(page, 'Add walk-in');
  await getField(page, 'Name').fill('Ramesh');
  await getField(page, 'Start').fill('18:30');
  await selectOption(page, 'Court 1 · taken');
  await pressButton(page, 'Add to day sheet');

  await expect(
    getText(page, 'That overlaps Priya Menon’s booking on Court 1, 6:00 – 7:00 pm.'),
  ).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Ramesh');
});
