import { randomUUID } from 'node:crypto';
import { addDays, formatDate, getIndiaDate } from '@shuttle-adda/domain';
import type { Page } from '@playwright/test';
import { createUser } from '../../packages/server/tests/support/users';
import {
  createBooking,
  createPublishedVenue,
  getSlotStart,
} from '../../packages/server/tests/support/venues';
import { getField, getText, pressButton, selectOption, selectTab } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureState,
  captureWhenShown,
  signInAsSeedUser,
  test,
} from '../support/screenshots';

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName);
  await captureState(page, name);
  await pressButton(page, 'Close');
}

test('booking a court', async ({ server, openApp }) => {
  const page = await openApp('/me/bookings', await signInAsSeedUser(server, 'ananya'));
  await getText(page, 'Confirmed').waitFor();
  await captureScreen(page, 'my-bookings');
  await selectTab(page, 'Past');
  await captureWhenShown(page, 'Completed', 'my-bookings-past');
  await selectTab(page, 'Upcoming');
  await pressButton(page, /^Lakeview Shuttle Arena/);
  await captureScreen(page, 'booking');
  await pressButton(page, 'Cancel booking');
  await captureState(page, 'booking-cancel');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Lakeview Shuttle Arena');
  await getText(page, 'Pick a day').waitFor();
  await captureScreen(page, 'venue');
  await selectOption(page, formatDate(addDays(getIndiaDate(new Date()), 1)));
  await captureWhenShown(page, 'Afternoon', 'venue-times');
  await selectOption(page, /^10:00 pm/);
  await pressButton(page, 'Increase length');
  await captureWhenShown(page, 'is not available', 'venue-unavailable');
  await pressButton(page, 'Decrease length');
  await selectOption(page, /^9:30 pm/);
  await pressButton(page, /^Booking for/);
  await getField(page, 'Mobile number (optional)').fill('98765 01234');
  await captureState(page, 'venue-contact');
  await pressButton(page, 'Done');
  await captureScreen(page, 'venue-selected');
  await captureSheet(page, 'Hours and prices', 'venue-prices');
  await captureSheet(page, 'Courts', 'venue-courts');
  await captureFetchStates(page, 'venue');
});

test('a cancelled booking', async ({ server, openApp }) => {
  const [owner, player] = [await createUser(server), await createUser(server)];
  const venue = await createPublishedVenue(owner, {
    name: 'Sri Venkateswara Indoor Badminton Academy and Sports Complex',
    city: 'Warangal',
  });
  const { id } = await createBooking(player, venue, { start: getSlotStart(server, '11:30') });
  await owner.post(`/bookings/${id}/cancel`, { reason: 'Power cut until 2 pm. Sorry!' });
  const page = await openApp(`/bookings/${id}`, player);
  await getText(page, 'Booking cancelled').waitFor();
  await captureScreen(page, 'booking-cancelled');
  await captureFetchStates(page, 'booking');
});

test("a new booking, as its venue's owner", async ({ server, openApp }) => {
  const owner = await createUser(server);
  const venue = await createPublishedVenue(owner, {
    name: 'ஸ்ரீ முருகன் Indoor Badminton Academy',
    city: 'Warangal',
    courtCount: 1,
  });
  const start = getSlotStart(server, '06:00');
  const contact = { contactName: 'प्रिया वेंकटरमण सुब्रमण्यम', contactPhone: '9876501234' };
  const { id } = await createBooking(await createUser(server), venue, { start, ...contact });
  const page = await openApp(`/bookings/${id}`, owner);
  await captureWhenShown(page, 'Court booked', 'booking-owner');
  await pressButton(page, 'Open the day sheet');
  await captureSheet(page, /^प्रिया/, 'venue-desk-booking-with-number');
  await pressButton(page, 'Add walk-in');
  await getText(page, 'Every court is taken').waitFor();
  await captureScreen(page, 'venue-desk-walk-in-full');
  await captureFetchStates(page, 'venue-desk-walk-in');
});

test('the desk of a new venue', async ({ server, openApp }) => {
  const page = await openApp('/venues/new', await createUser(server));
  await getField(page, 'Venue name').fill('Drop Shot Den');
  await pressButton(page, 'Save and continue');
  await captureWhenShown(page, '0 of 5 steps done', 'venue-desk-setup-new');
  for (const [tabName, name] of [
    ['Day sheet', 'sheet'],
    ['Courts', 'courts'],
    ['Hours', 'hours'],
  ] as const) {
    await selectTab(page, tabName);
    await captureWhenShown(page, /^No .* yet$/, `venue-desk-${name}-empty`);
  }
  await pressButton(page, 'Set opening hours');
  await pressButton(page, 'Add a session');
  await page.setViewportSize({ width: 320, height: 640 });
  await captureState(page, 'venue-desk-sessions-narrow');
});

test('a venue that cannot be opened or managed', async ({ server, openApp }) => {
  const { id } = await createPublishedVenue(await createUser(server), { city: 'Warangal' });
  const page = await openApp(`/venues/${id}/desk`, await createUser(server));
  await getText(page, 'Only the owner of this venue').waitFor();
  await captureState(page, 'venue-desk-not-allowed');
  await page.goto(`/app/venues/${randomUUID()}`);
  await getText(page, 'Not found').waitFor();
  await captureState(page, 'venue-not-found');
  const guestPage = await openApp(`/venues/${id}/desk`);
  await getText(guestPage, 'Sign in to continue').waitFor();
  await captureState(guestPage, 'venue-desk-signed-out');
  await guestPage.goto('/app/venues/new');
  await captureWhenShown(guestPage, 'Sign in to continue', 'venue-new-signed-out');
  await guestPage.goto(`/app/bookings/${randomUUID()}`);
  await captureWhenShown(guestPage, 'Sign in to continue', 'booking-signed-out');
});

test('lists without items', async ({ server, openApp }) => {
  const user = await createUser(server);
  for (const name of ['bookings', 'venues']) {
    const page = await openApp(`/me/${name}`, user);
    await getText(page, /^(Find a court|List a venue)$/).waitFor();
    await captureState(page, `my-${name}-empty`);
    await captureFetchStates(page, `my-${name}`);
    const guestPage = await openApp(`/me/${name}`);
    await getText(guestPage, 'Sign in to continue').waitFor();
    await captureState(guestPage, `my-${name}-signed-out`);
  }
});

test('venue setup', async ({ server, openApp }) => {
  const page = await openApp('/me/venues', await signInAsSeedUser(server, 'suresh'));
  await getText(page, 'Lakeview Annexe').waitFor();
  await captureScreen(page, 'my-venues');
  await pressButton(page, 'List a venue');
  await getField(page, 'Latitude').waitFor();
  await captureScreen(page, 'venue-new');
  await pressButton(page, 'Back');
  await pressButton(page, /^Lakeview Annexe/);
  await getText(page, 'steps done').waitFor();
  await captureScreen(page, 'venue-desk-setup');
  await selectTab(page, 'Prices');
  await captureState(page, 'venue-desk-prices-empty');
  await pressButton(page, 'Venue settings');
  await pressButton(page, 'Remove venue');
  await captureState(page, 'venue-desk-remove');
  await pressButton(page, 'Go back');
  await selectTab(page, 'Setup');
  await pressButton(page, /^Location/);
  await getField(page, 'Latitude').waitFor();
  await captureScreen(page, 'venue-edit');
  await captureFetchStates(page, 'venue-edit');
});

test('the day sheet', async ({ server, openApp }) => {
  const page = await openApp('/me/venues', await signInAsSeedUser(server, 'suresh'));
  await pressButton(page, /^Lakeview Shuttle Arena/);
  await getText(page, 'To collect').waitFor();
  await captureScreen(page, 'venue-desk-sheet');
  await captureSheet(page, /Go to a date$/, 'venue-desk-date');
  await captureSheet(page, 'Venue settings', 'venue-desk-menu');
  await pressButton(page, 'Venue settings');
  await pressButton(page, 'Unpublish');
  await captureState(page, 'venue-desk-unpublish');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Next day');
  await pressButton(page, /^\d+ to collect$/);
  await pressButton(page, /^Mark paid: Morning members/);
  await getText(page, 'Undo').waitFor();
  await captureScreen(page, 'venue-desk-collect');
  await pressButton(page, 'Close');
  await pressButton(page, /, Court 1, 8:00 – 10:00 pm/);
  await captureState(page, 'venue-desk-booking');
  await pressButton(page, 'Move');
  await captureState(page, 'venue-desk-move');
  await pressButton(page, 'Go back');
  await captureSheet(page, 'Cancel booking', 'venue-desk-cancel');

  await pressButton(page, 'Free: Court 1, 7:00 pm');
  await captureScreen(page, 'venue-desk-walk-in');
  await selectTab(page, 'Weekly');
  await pressButton(page, 'Increase length');
  await getText(page, 'is skipped').waitFor();
  await captureState(page, 'venue-desk-weekly');
  await selectTab(page, 'Block');
  await captureState(page, 'venue-desk-block');
  await pressButton(page, 'Back');
  await captureFetchStates(page, 'venue-desk');
});

test('the editors of the desk', async ({ server, openApp }) => {
  const page = await openApp('/me/venues', await signInAsSeedUser(server, 'suresh'));
  await pressButton(page, /^Lakeview Shuttle Arena/);
  await selectTab(page, 'Courts');
  await captureScreen(page, 'venue-desk-courts');
  await captureSheet(page, 'Add courts', 'venue-desk-add-courts');
  await captureSheet(page, 'Court 1, Wood', 'venue-desk-court');
  await selectTab(page, 'Prices');
  await captureScreen(page, 'venue-desk-prices');
  await pressButton(page, /^₹600 an hour/);
  await captureState(page, 'venue-desk-price-rule');
  await pressButton(page, 'Delete');
  await captureWhenShown(page, 'Delete this price rule?', 'venue-desk-delete-rule');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Close');
  await selectTab(page, 'Hours');
  await captureScreen(page, 'venue-desk-hours');
  await pressButton(page, 'Change the whole week');
  await getField(page, 'Closes').fill('22:00');
  await captureState(page, 'venue-desk-hours-sheet');
  await pressButton(page, 'Save');
  await getText(page, 'This affects').waitFor();
  await captureState(page, 'venue-desk-affected');
});
