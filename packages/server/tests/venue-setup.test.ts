import { describe, expect, it } from 'vitest';
import { createImage, createUploadForm } from './support/images';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';
import {
  buildDailyHours,
  buildPriceRule,
  buildVenueInput,
  createBooking,
  createDraftVenue,
  createPublishedVenue,
  getSlotStart,
} from './support/venues';

const server = await useTestServer();
const owner = await createUser(server);
const player = await createUser(server);
const draft = await createDraftVenue(owner);

describe('a draft venue', () => {
  it('starts with a checklist of everything that it lacks', async () => {
    const { body } = await owner.post('/venues', buildVenueInput({ location: null }));
    expect(body.missingItems).toEqual(['location', 'court', 'hours', 'priceRule', 'photo']);
  });

  it.each(['', '/photo', '/availability?date=2027-01-11'])(
    'hides "%s" from others',
    async (path) => {
      const responses = await Promise.all(
        [owner, player, server.guest].map((client) => client.get(`/venues/${draft.id}${path}`)),
      );
      expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
    },
  );

  it('cannot be published without a price rule', async () => {
    const { id } = await createDraftVenue(owner, { priceRules: [] });
    const { status, body } = await owner.put(`/venues/${id}/status`, { status: 'published' });
    expect([status, body.message]).toEqual([409, 'A published venue needs a price rule.']);
  });

  it("is listed among its owner's venues", async () => {
    const newOwner = await createUser(server);
    const { id } = await createDraftVenue(newOwner);
    expect((await newOwner.get('/me/venues')).body.items).toMatchObject([{ id, status: 'draft' }]);
  });
});

describe('venue input', () => {
  const overlappingHours = [
    ...buildDailyHours('06:00', '22:00'),
    { weekday: 1, open: '21:00', close: '23:00' },
  ];

  it.each([
    ['', buildVenueInput({ location: { latitude: 95, longitude: 78 } }), 'location.latitude'],
    ['/hours', { hours: [{ weekday: 1, open: '06:00', close: '22:15' }] }, 'hours.0.close'],
    ['/hours', { hours: overlappingHours }, 'hours.7'],
    ['/price-rules', { priceRules: [buildPriceRule(), buildPriceRule()] }, 'priceRules.1.priority'],
    ['/price-rules', { priceRules: [buildPriceRule({ weekdays: [] })] }, 'priceRules.0.weekdays'],
    [`/courts/${draft.courts[1].id}`, { name: 'court 1', surface: 'wood', active: true }, 'name'],
  ])('refuses case %# under its field', async (path, input, fieldPath) => {
    const { status, body } = await owner.put(`/venues/${draft.id}${path}`, input);
    expect([status, Object.keys(body.fields)]).toEqual([400, [fieldPath]]);
  });

  it('refuses a 41st court', async () => {
    const { id } = await createDraftVenue(owner, { courtCount: 40 });
    const courts = [{ name: 'Extra', surface: 'wood' }];
    expect((await owner.post(`/venues/${id}/courts`, { courts })).body.code).toBe(
      'too_many_courts',
    );
  });
});

describe('a published venue', () => {
  const deactivateCourt = (venue, courtIndex) => {
    const court = venue.courts[courtIndex];
    return owner.put(`/venues/${venue.id}/courts/${court.id}`, { ...court, active: false });
  };

  it('refuses edits by anyone but its owner', async () => {
    const { id } = await createPublishedVenue(owner);
    expect((await player.put(`/venues/${id}/hours`, { hours: [] })).status).toBe(403);
  });

  it('keeps its last active court', async () => {
    const venue = await createPublishedVenue(owner, { courtCount: 1 });
    expect((await deactivateCourt(venue, 0)).body.code).toBe('checklist_incomplete');
    expect((await server.guest.get(`/venues/${venue.id}`)).body.courts).toHaveLength(1);
  });

  it('shows players its active courts only', async () => {
    const venue = await createPublishedVenue(owner);
    await deactivateCourt(venue, 0);
    expect((await player.get(`/venues/${venue.id}`)).body.courts).toMatchObject([
      { name: 'Court 2' },
    ]);
  });

  it('gets a new photo URL with a new photo', async () => {
    const venue = await createPublishedVenue(owner);
    const form = createUploadForm('photo', await createImage());
    const { body } = await owner.post(`/venues/${venue.id}/photo`, form);
    expect(body.photoUrl).not.toBe(venue.photoUrl);
    expect((await server.guest.get(body.photoUrl)).headers.get('content-type')).toBe('image/webp');
  });

  it.each([
    [
      'outsideHours',
      (venue) =>
        owner.put(`/venues/${venue.id}/hours`, { hours: buildDailyHours('06:00', '18:30') }),
    ],
    [
      'priceChanged',
      (venue) => owner.put(`/venues/${venue.id}/price-rules`, { priceRules: [buildPriceRule()] }),
    ],
    ['courtInactive', (venue) => deactivateCourt(venue, 0)],
  ])('lists a booking as %s after an edit, and leaves it unchanged', async (impact, edit) => {
    const venue = await createPublishedVenue(owner);
    const booking = await createBooking(player, venue, { start: getSlotStart(server, '18:00') });
    await createBooking(player, venue, { start: getSlotStart(server, '07:00'), courtIndex: 1 });

    const { body } = await edit(venue);
    expect(body.affectedBookings).toMatchObject([{ impact, booking: { id: booking.id } }]);
    expect((await player.get(`/bookings/${booking.id}`)).body).toEqual(booking);
  });

  it('keeps its bookings when it is unpublished', async () => {
    const venue = await createPublishedVenue(owner);
    const { id } = await createBooking(player, venue, { start: getSlotStart(server, '18:00') });
    await owner.put(`/venues/${venue.id}/status`, { status: 'draft' });
    const { body } = await player.get(`/bookings/${id}`);
    expect(body).toMatchObject({ status: 'booked', venue: { isListed: false } });
  });
});
