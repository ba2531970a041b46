import { describe, expect, it } from 'vitest';
import { requireSuccess } from './support/api-client';
import {
  buildCategoryInput,
  buildTournamentInput,
  createDraftTournament,
  createTournament,
} from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';
import { buildVenueInput, createPublishedVenue } from './support/venues';

const server = await useTestServer();
const organiser = await createUser(server);
await createDraftTournament(organiser, { name: 'Draft' });
await createTournament(organiser, {
  name: 'February',
  startDate: '2027-02-07',
  prizePaise: 10_000_000,
  categories: [
    buildCategoryInput({ feePaise: 20_000 }),
    buildCategoryInput({
      name: 'Elite Doubles',
      level: 'Elite',
      type: 'doubles',
      feePaise: 100_000,
    }),
  ],
});
await createTournament(organiser, { name: 'January', startDate: '2027-01-24', prizePaise: null });

async function listNames(query: string) {
  const { body } = await server.guest.get(`/tournaments?${query}`);
  return body.items.map(({ name }) => name);
}

describe('GET /tournaments', () => {
  it.each([
    ['', ['January', 'February']],
    ['from=2027-01-25&to=2027-01-31', ['January']],
    ['type=doubles', ['February']],
    ['maxFeePaise=25000', ['February']],
    ['minPrizePaise=100', ['February']],
    ['phase=live', []],
    ['city=Hyderabad', ['January', 'February']],
    ['city=Pune', []],
  ])('answers the filter "%s" with %j', async (query, expected) => {
    expect(await listNames(query)).toEqual(expected);
  });

  it('requires level and fee to match the same category', async () => {
    expect(await listNames('level=Elite&maxFeePaise=25000')).toEqual([]);
  });

  it('continues after a cursor', async () => {
    const { body } = await server.guest.get('/tournaments?limit=1');
    expect(await listNames(`cursor=${body.nextCursor}`)).toEqual(['February']);
  });

  it('refuses a malformed cursor', async () => {
    expect((await server.guest.get('/tournaments?cursor=abc')).status).toBe(400);
  });

  it('leaves out a tournament after its last day in India', async () => {
    server.clock.set(new Date('2027-01-25T18:30:00Z'));
    expect(await listNames('')).toEqual(['February']);
  });
});

describe('GET /me/tournaments', () => {
  it('includes drafts', async () => {
    const { body } = await organiser.get('/me/tournaments');
    expect(body.items.map(({ name }) => name)).toEqual(['February', 'January', 'Draft']);
  });
});

describe('the city filter', () => {
  async function createVenue(owner, city: string) {
    const { id } = await createPublishedVenue(owner, { city, state: 'Maharashtra' });
    return { kind: 'existing', id } as const;
  }

  it('follows a tournament to its new venue', async () => {
    const owner = await createUser(server);
    const { id } = await createTournament(owner);
    const venue = await createVenue(owner, 'Mumbai');
    const input = buildTournamentInput(server.clock.now(), { name: 'Moved', venue });
    await requireSuccess(owner.put(`/tournaments/${id}`, input));
    expect(await listNames('city=Mumbai')).toEqual(['Moved']);
  });

  it("follows a correction of the venue's city", async () => {
    const owner = await createUser(server);
    const venue = await createVenue(owner, 'Thane');
    await createTournament(owner, { name: 'Corrected', venue });
    const input = buildVenueInput({ city: 'Nagpur', state: 'Maharashtra' });
    await requireSuccess(owner.put(`/venues/${venue.id}`, input));
    expect(await listNames('city=Nagpur')).toEqual(['Corrected']);
  });
});
