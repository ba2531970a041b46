import { beforeEach, describe, expect, it } from 'vitest';
import { eraseUserVenues, previewVenueErasure } from '../src/modules/venues/venues-erasure.service';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';
import { createBooking, createPublishedVenue, getSlotStart } from './support/venues';

const server = await useTestServer();

let owner, player, venue, pastBooking, futureBooking;
beforeEach(async () => {
  [owner, player] = await Promise.all([createUser(server), createUser(server)]);
  venue = await createPublishedVenue(owner);
  const book = (dayOffset) =>
    createBooking(player, venue, {
      start: getSlotStart(server, '18:00', dayOffset),
      contactPhone: '9876543210',
    });
  [pastBooking, futureBooking] = [await book(0), await book(1)];
  server.clock.set(new Date(pastBooking.end));
});

async function listStatuses(user) {
  const responses = await Promise.all(
    [pastBooking, futureBooking].map(({ id }) => user.get(`/bookings/${id}`)),
  );
  return responses.map(({ body }) => body.status);
}

describe('erasing a player', () => {
  it('previews their upcoming bookings', async () => {
    const preview = await previewVenueErasure(server.context, player.id);
    expect(preview).toEqual({ venueCount: 0, bookingCount: 1, venueBookingCount: 0 });
  });

  it('cancels future bookings only', async () => {
    await eraseUserVenues(server.context, player.id);
    expect(await listStatuses(owner)).toEqual(['completed', 'cancelled']);
  });

  it('removes their name and phone number from past day sheets', async () => {
    await eraseUserVenues(server.context, player.id);
    const { body } = await owner.get(`/venues/${venue.id}/day-sheet?date=2027-01-10`);
    expect(body.bookings).toMatchObject([{ label: 'Deleted player', contactPhone: null }]);
  });
});

describe('erasing an owner', () => {
  it('previews their venues and the upcoming bookings there', async () => {
    const preview = await previewVenueErasure(server.context, owner.id);
    expect(preview).toEqual({ venueCount: 1, bookingCount: 0, venueBookingCount: 1 });
  });

  it('takes their venues off the app', async () => {
    await eraseUserVenues(server.context, owner.id);
    expect((await server.guest.get(`/venues/${venue.id}`)).status).toBe(404);
  });
});

describe('DELETE /venues/:id', () => {
  it("cancels players' future bookings", async () => {
    await owner.delete(`/venues/${venue.id}`);
    expect(await listStatuses(player)).toEqual(['completed', 'cancelled']);
  });

  it('refuses anyone but the owner', async () => {
    expect((await player.delete(`/venues/${venue.id}`)).status).toBe(403);
  });
});
