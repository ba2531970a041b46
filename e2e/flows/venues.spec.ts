import { addDays, formatDate, getIndiaDate } from '@shuttle-adda/domain';
import { createImage } from '../../packages/server/tests/support/images';
import { createUser } from '../../packages/server/tests/support/users';
import {
  createBooking,
  createPublishedVenue,
  getSlotStart,
} from '../../packages/server/tests/support/venues';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton, selectOption, selectTab } from '../support/locators';

test('a player books a court on another day in five taps from Play', async ({
  server,
  openApp,
}) => {
  const city = { city: 'Warangal', state: 'Telangana' } as const;
  await createPublishedVenue(await createUser(server), { name: 'Kakatiya Courts', ...city });
  const page = await openApp('/', await createUser(server, city));
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

  await selectTab(page, 'Courts');
  await pressButton(page, /^Kakatiya Courts/);
  await selectOption(page, formatDate(addDays(getIndiaDate(new Date()), 2)));
  await selectOption(page, '5:00 pm, ₹500');
  await pressButton(page, 'Book court');

  await expect(getText(page, 'Court booked')).toBeVisible();
  await expect(getText(page, '5:00 – 6:00 pm')).toBeVisible();
  expect(tapCount).toBe(5);
});

test("a player's number is filled in for the next booking, on another device", async ({
  server,
  openApp,
}) => {
  const venue = await createPublishedVenue(await createUser(server));
  const player = await createUser(server);
  async function chooseTime(name: RegExp) {
    const page = await openApp(`/venues/${venue.id}`, player);
    await selectOption(page, formatDate(addDays(getIndiaDate(new Date()), 2)));
    await selectOption(page, name);
    return page;
  }

  const firstPage = await chooseTime(/^7:00 am/);
  await pressButton(firstPage, /^Booking for/);
  await getField(firstPage, 'Mobile number (optional)').fill('+91 98765-01234');
  await pressButton(firstPage, 'Done');
  await pressButton(firstPage, 'Book court');
  await getText(firstPage, 'Court booked').waitFor();

  const secondPage = await chooseTime(/^9:00 am/);
  await expect(getText(secondPage, 'The venue gets your number, 98765 01234')).toBeInViewport();
});

test("a booking appears on the owner's open day sheet, and leaves it when cancelled", async ({
  server,
  openApp,
}) => {
  const [owner, player] = [await createUser(server), await createUser(server)];
  const venue = await createPublishedVenue(owner);
  const start = getSlotStart(server, '18:00');
  const desk = await openApp(`/venues/${venue.id}/desk?at=${start}`, owner);
  await getText(desk, 'To collect').waitFor();

  await createBooking(player, venue, { start });
  const bookingBlock = desk.getByRole('button', { name: /^Priya Menon, Court 1, 6:00 – 7:00 pm/ });
  await expect(bookingBlock).toBeInViewport();

  const page = await openApp('/me/bookings', player);
  await pressButton(page, /^Lakeview Shuttle Arena/);
  await pressButton(page, 'Cancel booking');
  await getText(page, 'Cancel this booking?').waitFor();
  await pressButton(page, 'Cancel booking');
  await expect(getText(page, 'You cancelled this booking.')).toBeVisible();
  await expect(bookingBlock).toHaveCount(0);
});

test('an owner lists a venue, publishes it, and takes a walk-in and its payment', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/me/venues', await createUser(server), {
    permissions: ['geolocation'],
    geolocation: { latitude: 17.4968, longitude: 78.3614 },
  });
  await pressButton(page, 'List a venue');
  await getField(page, 'Venue name').fill('Drop Shot Den');
  await pressButton(page, /Use my location$/);
  await expect(getField(page, 'Latitude')).toHaveValue('17.4968');
  await pressButton(page, 'Save and continue');

  await pressButton(page, /^Courts, /);
  await pressButton(page, 'Add courts');
  await pressButton(page, 'Add 1 court');
  await pressButton(page, 'Next: Opening hours');
  await pressButton(page, 'Set opening hours');
  await pressButton(page, 'Save');
  await pressButton(page, 'Next: Price rule');
  await pressButton(page, 'Add a price rule');
  await getField(page, 'Price per hour').fill('350');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back to the checklist');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (
    await fileChooser
  ).setFiles({ name: 'hall.png', mimeType: 'image/png', buffer: await createImage() });
  await pressButton(page, 'Publish');
  await getText(page, 'Venue desk · Published').waitFor();

  await pressButton(page, 'Next day');
  await pressButton(page, 'Free: Court 1, 7:00 am');
  await getField(page, 'Name').fill('Ramesh');
  await pressButton(page, 'Add to day sheet');
  await expect(
    page.getByRole('button', { name: 'Ramesh, Court 1, 7:00 – 8:00 am, ₹350 · Due' }),
  ).toBeInViewport();

  await pressButton(page, '1 to collect');
  await pressButton(page, /^Mark paid: Ramesh/);
  await expect(getText(page, 'Everyone has paid')).toBeVisible();
});

test('the headers of a 20-court day sheet stay in view while it scrolls', async ({
  server,
  openApp,
}) => {
  const owner = await createUser(server);
  const venue = await createPublishedVenue(owner, { courtCount: 20 });
  const page = await openApp(`/venues/${venue.id}/desk?at=${getSlotStart(server, '06:00')}`, owner);

  await page.getByRole('button', { name: 'Free: Court 1, 7:00 am' }).hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByText('10 pm', { exact: true })).toBeInViewport();
  await page.getByTestId('court-scroll').evaluate((element) => (element.scrollLeft = 3000));

  await expect(page.getByRole('button', { name: 'Free: Court 20, 10:00 pm' })).toBeInViewport();
  await expect(page.getByText('Court 20')).toBeInViewport();
  await expect(page.getByText('10 pm', { exact: true })).toBeInViewport();
});
