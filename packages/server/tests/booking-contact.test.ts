import { addMinutes } from '@shuttle-adda/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';
import { createBooking, createPublishedVenue, getSlotStart } from './support/venues';

const server = await useTestServer();
const owner = await createUser(server);
const CONTACT = { contactName: 'प्रिया', contactPhone: '9876501234' };
const NO_CONTACT = { contactName: null, contactPhone: null };

let venue, player;
beforeEach(async () => {
  [venue, player] = await Promise.all([createPublishedVenue(owner), createUser(server)]);
});

function bookWithContact(clockTime, contact) {
  server.clock.set(addMinutes(server.clock.now(), 1));
  return createBooking(player, venue, { start: getSlotStart(server, clockTime), ...contact });
}

const getContact = async (user) => (await user.get('/me/booking-contact')).body;

describe('GET /me/booking-contact', () => {
  it('is empty before the first booking', async () => {
    expect(await getContact(player)).toEqual(NO_CONTACT);
  });

  it('gives the details of the booking made last, whichever starts last', async () => {
    await bookWithContact('18:00', { contactName: 'Priya', contactPhone: '9000000000' });
    await bookWithContact('07:00', CONTACT);
    expect(await getContact(player)).toEqual(CONTACT);
  });

  it('has no number after a booking without one', async () => {
    await bookWithContact('07:00', CONTACT);
    await bookWithContact('18:00', { ...CONTACT, contactPhone: '' });
    expect((await getContact(player)).contactPhone).toBeNull();
  });

  it("does not give the owner a player's details", async () => {
    await bookWithContact('07:00', CONTACT);
    expect(await getContact(owner)).toEqual(NO_CONTACT);
  });

  it('is empty once the removal of the venue has erased the details', async () => {
    await bookWithContact('07:00', CONTACT);
    await owner.delete(`/venues/${venue.id}`);
    expect(await getContact(player)).toEqual(NO_CONTACT);
  });
});

describe('GET /bookings/:id', () => {
  it('tells the owner who booked', async () => {
    const { id } = await bookWithContact('07:00', CONTACT);
    expect((await owner.get(`/bookings/${id}`)).body).toMatchObject(CONTACT);
  });
});
