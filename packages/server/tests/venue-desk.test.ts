import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';
import {
  buildDailyHours,
  buildDeskInput,
  createBooking,
  createPublishedVenue,
  createWalkIn,
  getSlotStart,
} from './support/venues';

const server = await useTestServer();
const owner = await createUser(server);
const player = await createUser(server);
const SIX_PM = getSlotStart(server, '18:00');

let venue;
beforeEach(async () => {
  venue = await createPublishedVenue(owner);
});

const postToDesk = (path, options) =>
  owner.post(`/venues/${venue.id}/${path}`, buildDeskInput(venue, options));
const getSheet = async (date = '2027-01-11') =>
  (await owner.get(`/venues/${venue.id}/day-sheet?date=${date}`)).body;

describe('the day sheet', () => {
  it('is for the owner only', async () => {
    expect((await player.get(`/venues/${venue.id}/day-sheet?date=2027-01-11`)).status).toBe(403);
  });

  it("shows a player's contact details", async () => {
    await createBooking(player, venue, {
      start: SIX_PM,
      contactName: 'प्रिया',
      contactPhone: '+91 98765 43210',
    });
    expect((await getSheet()).bookings).toMatchObject([
      { source: 'app', label: 'प्रिया', contactPhone: '9876543210' },
    ]);
  });

  it('keeps a booking after midnight on the day that it belongs to', async () => {
    await owner.put(`/venues/${venue.id}/hours`, { hours: buildDailyHours('18:00', '02:00') });
    await createWalkIn(owner, venue, { start: getSlotStart(server, '01:00', 2) });
    const sheets = [await getSheet('2027-01-11'), await getSheet('2027-01-12')];
    expect(sheets.map((sheet) => sheet.bookings.length)).toEqual([1, 0]);
  });

  it('moves an amount from to-collect to paid', async () => {
    const { id } = await createBooking(player, venue, { start: SIX_PM });
    await createWalkIn(owner, venue, { start: getSlotStart(server, '07:00'), amountPaise: 35_000 });
    await owner.put(`/bookings/${id}/payment`, { isPaid: true });
    expect((await getSheet()).totals).toEqual({
      occupancyPercent: 6,
      paidPaise: 60_000,
      toCollectPaise: 35_000,
    });
  });

  it('does not let players mark their own booking as paid', async () => {
    const { id } = await createBooking(player, venue, { start: SIX_PM });
    expect((await player.put(`/bookings/${id}/payment`, { isPaid: true })).status).toBe(403);
  });
});

describe('walk-ins and blocks', () => {
  it('names the booking that a walk-in overlaps', async () => {
    await createBooking(player, venue, { start: SIX_PM });
    const { status, body } = await postToDesk('walk-ins', { start: getSlotStart(server, '18:30') });
    expect([status, body.message]).toEqual([
      409,
      'That overlaps Priya Menon’s booking on Court 1, 6:00 – 7:00 pm.',
    ]);
  });

  it('starts a walk-in in the current half hour', async () => {
    server.clock.set(new Date(getSlotStart(server, '10:20', 0)));
    expect((await postToDesk('walk-ins', { start: getSlotStart(server, '10:00', 0) })).status).toBe(
      201,
    );
  });

  it('blocks none of the courts if one of them is booked', async () => {
    await createWalkIn(owner, venue, { start: SIX_PM, courtIndex: 1 });
    const courtIds = venue.courts.map((court) => court.id);
    const { status } = await postToDesk('blocks', {
      start: SIX_PM,
      courtIds,
      reason: 'Floor repair',
    });
    expect([status, (await getSheet()).bookings.length]).toEqual([409, 1]);
  });

  it('refuses a walk-in on a blocked court', async () => {
    await postToDesk('blocks', {
      start: SIX_PM,
      courtIds: [venue.courts[0].id],
      reason: 'Floor repair',
    });
    expect((await postToDesk('walk-ins', { start: SIX_PM })).body.code).toBe('booking_overlap');
  });
});

describe('moving a booking', () => {
  const move = (id, clockTime, courtIndex = 0) =>
    owner.put(`/bookings/${id}/slot`, {
      courtId: venue.courts[courtIndex].id,
      start: getSlotStart(server, clockTime),
    });

  it('keeps its length and amount', async () => {
    const { id } = await createBooking(player, venue, { start: SIX_PM });
    await move(id, '07:00', 1);
    expect((await player.get(`/bookings/${id}`)).body).toMatchObject({
      courtName: 'Court 2',
      end: getSlotStart(server, '08:00'),
      amountPaise: 60_000,
    });
  });

  it('lets it overlap its own former time', async () => {
    const { id } = await createWalkIn(owner, venue, { start: SIX_PM });
    expect((await move(id, '18:30')).status).toBe(204);
  });

  it('refuses a taken slot', async () => {
    const { id } = await createWalkIn(owner, venue, { start: SIX_PM });
    await createWalkIn(owner, venue, { start: SIX_PM, courtIndex: 1 });
    expect((await move(id, '18:30', 1)).body.code).toBe('booking_overlap');
  });
});

describe('weekly bookings', () => {
  const series = { start: SIX_PM, weekCount: 3 };
  const SECOND_WEEK = getSlotStart(server, '18:00', 8);

  async function listWeeklyCounts() {
    const sheets = await Promise.all(['2027-01-11', '2027-01-18', '2027-01-25'].map(getSheet));
    return sheets.map(
      ({ bookings }) => bookings.filter(({ source }) => source === 'weekly').length,
    );
  }

  it('previews the weeks that conflict', async () => {
    await createWalkIn(owner, venue, { start: SECOND_WEEK });
    const { body } = await postToDesk('weekly-bookings/preview', series);
    expect(body.map((week) => week.conflict)).toEqual([
      null,
      expect.stringContaining('Ramesh'),
      null,
    ]);
  });

  it('saves nothing if a week that was not skipped conflicts', async () => {
    await createWalkIn(owner, venue, { start: SECOND_WEEK });
    expect((await postToDesk('weekly-bookings', series)).body.message).toMatch(/^Mon 18 Jan: /);
    expect(await listWeeklyCounts()).toEqual([0, 0, 0]);
  });

  it('leaves out skipped weeks', async () => {
    await postToDesk('weekly-bookings', { ...series, skippedStarts: [SECOND_WEEK] });
    expect(await listWeeklyCounts()).toEqual([1, 0, 1]);
  });

  it('refuses more than 26 weeks', async () => {
    const { body } = await postToDesk('weekly-bookings', { ...series, weekCount: 27 });
    expect(body.fields).toHaveProperty('weekCount');
  });

  it.each([
    [false, [1, 0, 1]],
    [true, [1, 0, 0]],
  ])(
    'cancels the second week with includeFollowing=%s',
    async (includeFollowing, expectedCounts) => {
      await postToDesk('weekly-bookings', series);
      const [secondWeek] = (await getSheet('2027-01-18')).bookings;
      await owner.post(`/bookings/${secondWeek.id}/cancel`, { includeFollowing });
      expect(await listWeeklyCounts()).toEqual(expectedCounts);
    },
  );
});
