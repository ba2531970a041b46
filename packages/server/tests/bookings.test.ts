import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';
import {
  buildBookingInput,
  buildPriceRule,
  createBooking,
  createPublishedVenue,
  getSlotStart,
} from './support/venues';

const server = await useTestServer();
const owner = await createUser(server);
const rival = await createUser(server);
const SIX_PM = getSlotStart(server, '18:00');

let venue, player;
beforeEach(async () => {
  [venue, player] = await Promise.all([createPublishedVenue(owner), createUser(server)]);
});

const requestBooking = (user, options, headers?) =>
  user.post('/bookings', buildBookingInput(venue, options), headers);
const book = (clockTime) =>
  createBooking(player, venue, { start: getSlotStart(server, clockTime) });

describe('POST /bookings', () => {
  it('books a court at the price of its half hours', async () => {
    expect(await book('17:00')).toMatchObject({
      status: 'booked',
      courtName: 'Court 1',
      amountPaise: 50_000,
    });
  });

  it("gives the venue's position", async () => {
    expect((await book('17:00')).position).toEqual({ latitude: 17.4483, longitude: 78.3915 });
  });

  it('refuses a guest', async () => {
    expect((await requestBooking(server.guest, { start: SIX_PM })).status).toBe(401);
  });

  it('admits a booking that starts as another ends', async () => {
    await book('18:00');
    expect((await requestBooking(rival, { start: getSlotStart(server, '19:00') })).status).toBe(
      201,
    );
  });

  it('tells a player only the time of an overlapping booking', async () => {
    await book('18:00');
    const { status, body } = await requestBooking(rival, { start: getSlotStart(server, '18:30') });
    expect([status, body.message]).toEqual([
      409,
      'That overlaps a booking on Court 1, 6:00 – 7:00 pm.',
    ]);
  });

  it('gives a slot to exactly one of 20 concurrent requests', async () => {
    const players = await Promise.all(Array.from({ length: 20 }, () => createUser(server)));
    const responses = await Promise.all(
      players.map((user) => requestBooking(user, { start: SIX_PM })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  });

  it('is guarded against overlaps by the database itself', async () => {
    const [, second] = [await book('18:00'), await book('19:00')];
    const overlap = server.context.db.query(
      `UPDATE bookings SET starts_at = starts_at - interval '30 minutes' WHERE id = $1`,
      [second.id],
    );
    await expect(overlap).rejects.toMatchObject({ constraint: 'bookings_no_overlap' });
  });

  it('returns the same booking for a repeated idempotency key', async () => {
    const sendRequest = () =>
      requestBooking(player, { start: SIX_PM }, { 'idempotency-key': 'tap-1' });
    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
    expect([second.status, second.body.id]).toEqual([201, first.body.id]);
  });

  it('allows three upcoming bookings at a venue, also under concurrency', async () => {
    const starts = ['08:00', '09:00', '10:00', '11:00'].map((time) => getSlotStart(server, time));
    const responses = await Promise.all(starts.map((start) => requestBooking(player, { start })));
    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['booking_limit']);
  });

  it('refuses a changed quote and names the new price', async () => {
    const { status, body } = await requestBooking(player, { start: SIX_PM, amountPaise: 40_000 });
    expect([status, body.code, body.details]).toEqual([
      409,
      'price_changed',
      { amountPaise: 60_000 },
    ]);
  });

  it.each([
    [{ start: getSlotStart(server, '09:00', 0) }, 'slot_in_past'],
    [{ start: getSlotStart(server, '09:00', 31) }, 'slot_too_far_ahead'],
    [{ start: getSlotStart(server, '22:30') }, 'outside_hours'],
    [{ start: getSlotStart(server, '18:10') }, 'invalid_fields'],
    [{ start: SIX_PM, durationMin: 30 }, 'invalid_fields'],
    [{ start: SIX_PM, contactPhone: '12345' }, 'invalid_fields'],
    [{ start: SIX_PM, courtId: owner.id }, 'court_unavailable'],
  ])('refuses %j as %s', async (options, expectedCode) => {
    expect((await requestBooking(player, options)).body.code).toBe(expectedCode);
  });

  it('refuses a slot that no price rule covers', async () => {
    const priceRules = [buildPriceRule({ to: '18:30' })];
    await owner.put(`/venues/${venue.id}/price-rules`, { priceRules });
    expect((await requestBooking(player, { start: SIX_PM })).body.code).toBe('no_price');
  });
});

describe('reading bookings', () => {
  it('shows guests the taken times and nothing else', async () => {
    const { courtId, start, end } = await book('18:00');
    const { body } = await server.guest.get(`/venues/${venue.id}/availability?date=2027-01-11`);
    expect(body).toEqual({ taken: [{ courtId, start, end }] });
  });

  it("hides a booking from all but its player and the venue's owner", async () => {
    const { id } = await book('18:00');
    const responses = await Promise.all(
      [player, owner, rival].map((user) => user.get(`/bookings/${id}`)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404]);
  });

  it('pages upcoming bookings, earliest first', async () => {
    const [evening, morning] = [await book('18:00'), await book('07:00')];
    const firstPage = (await player.get('/me/bookings?limit=1')).body;
    const secondPage = (await player.get(`/me/bookings?limit=1&cursor=${firstPage.nextCursor}`))
      .body;
    expect([...firstPage.items, ...secondPage.items]).toEqual([morning, evening]);
  });

  it('lists an ended booking as completed', async () => {
    const { id, end } = await book('18:00');
    server.clock.set(new Date(end));
    const { body } = await player.get('/me/bookings?period=past');
    expect(body.items).toMatchObject([{ id, status: 'completed' }]);
  });
});

describe('POST /bookings/:id/cancel', () => {
  it('frees the slot', async () => {
    const { id } = await book('18:00');
    await player.post(`/bookings/${id}/cancel`);
    expect((await requestBooking(rival, { start: SIX_PM })).status).toBe(201);
  });

  it('refuses the player once the booking has started', async () => {
    const { id, start } = await book('18:00');
    server.clock.set(new Date(start));
    expect((await player.post(`/bookings/${id}/cancel`)).body.code).toBe('booking_started');
  });

  it('needs a reason from the owner', async () => {
    const { id } = await book('18:00');
    expect((await owner.post(`/bookings/${id}/cancel`)).body.fields).toHaveProperty('reason');
  });

  it("shows the player the owner's reason", async () => {
    const { id } = await book('18:00');
    await owner.post(`/bookings/${id}/cancel`, { reason: 'Power cut' });
    const { body } = await player.get(`/bookings/${id}`);
    expect(body).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'owner',
      cancelReason: 'Power cut',
    });
  });

  it('notifies the player once, however often the owner repeats it', async () => {
    const { id } = await book('18:00');
    const cancel = () => owner.post(`/bookings/${id}/cancel`, { reason: 'Power cut' });
    await Promise.all([cancel(), cancel()]);
    const { body } = await player.get('/me/notifications');
    expect(body.items).toMatchObject([{ kind: 'bookingCancelled', targetId: id }]);
  });
});
