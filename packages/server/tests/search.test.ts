import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { SearchResults } from '../src/modules/search/search.schemas';
import { buildTypedVenue, createGame } from './support/games';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';
import { createDraftVenue, createPublishedVenue } from './support/venues';

const server = await useTestServer();
const owner = await createUser(server);
const HYDERABAD = { city: 'Hyderabad', state: 'Telangana' } as const;
const BENGALURU = { city: 'Bengaluru', state: 'Karnataka' } as const;
for (const venue of [
  { name: 'Lakeview Shuttle Arena', area: 'Madhapur', ...HYDERABAD },
  { name: "St. Mary's Hall", area: 'Kondapur', ...HYDERABAD },
  { name: 'Garden City Arena', area: 'Indiranagar', ...BENGALURU },
  { name: 'शिवाजी क्रीडा संकुल', area: 'Naupada', city: 'Thāne', state: 'Maharashtra' } as const,
]) {
  await createPublishedVenue(owner, venue);
}
await createDraftVenue(owner, { name: 'Secret Courts', area: 'Uppal' });
const typedVenueGame = await createGame(owner, {
  venue: buildTypedVenue({ name: 'Colony Club', area: 'Kukatpally' }),
});

const search = async (q: string, query = {}) =>
  (await server.guest.get<SearchResults>(`/search?${new URLSearchParams({ q, ...query })}`)).body;
const findVenueNames = async (q: string, query?: object) =>
  (await search(q, query)).venues.map(({ name }) => name);

describe('GET /search', () => {
  it.each([
    ['a name in capitals', 'LAKEVIEW', 'Lakeview Shuttle Arena'],
    ['the start of a word', 'lak', 'Lakeview Shuttle Arena'],
    ['words in any order', ' madhapur,  arena ', 'Lakeview Shuttle Arena'],
    ['a word typed as two', 'lake view', 'Lakeview Shuttle Arena'],
    ['a name without its punctuation', 'st marys', "St. Mary's Hall"],
    ['a former city name', 'Bangalore', 'Garden City Arena'],
    ['a misspelt former city name', 'banglore', 'Garden City Arena'],
    ['a misspelt area', 'madapur', 'Lakeview Shuttle Arena'],
    ['a misspelt name', 'lakeveiw shutle', 'Lakeview Shuttle Arena'],
    ['a city without its accent', 'thane', 'शिवाजी क्रीडा संकुल'],
    ['a name in Devanagari', 'क्रीडा', 'शिवाजी क्रीडा संकुल'],
    ['a typed venue with an upcoming game', 'colony', 'Colony Club'],
  ])('matches %s', async (_description, q, expected) => {
    expect(await findVenueNames(q)).toEqual([expected]);
  });

  it('lists a city before its areas', async () => {
    const { places } = await search('hyd');
    expect(places.map(({ area }) => area)).toEqual(['', 'Kondapur', 'Kukatpally', 'Madhapur']);
  });

  it('finds an area', async () => {
    expect((await search('indira')).places).toEqual([{ ...BENGALURU, area: 'Indiranagar' }]);
  });

  it('lists venues in the given city first', async () => {
    expect(await findVenueNames('arena', { city: 'Hyderabad' })).toEqual([
      'Lakeview Shuttle Arena',
      'Garden City Arena',
    ]);
  });

  it('says when the results are for a similar spelling', async () => {
    const results = await Promise.all([search('hyderabad'), search('hydrabad')]);
    expect(results.map(({ isApproximate }) => isApproximate)).toEqual([false, true]);
  });

  it.each(['secret', 'uppal', 'zzzz', '%', ''])('finds nothing for "%s"', async (q) => {
    expect(await search(q)).toMatchObject({ places: [], venues: [] });
  });

  it('omits a typed venue whose game is cancelled', async () => {
    const game = await createGame(owner, { venue: buildTypedVenue({ name: 'Railway Institute' }) });
    await owner.post(`/games/${game.id}/cancel`);
    expect(await findVenueNames('railway')).toEqual([]);
  });

  it('keeps a removed venue that has an upcoming game', async () => {
    const { id } = await createPublishedVenue(owner, { name: 'Gymkhana Courts' });
    await createGame(await createUser(server), { venue: { kind: 'existing', id } });
    await owner.delete(`/venues/${id}`);
    expect((await search('gymkhana')).venues).toMatchObject([{ id, isListed: false }]);
  });

  it('omits a typed venue and its area once its game has started', async () => {
    server.clock.set(new Date(typedVenueGame.startsAt));
    expect(await search('kukatpally')).toMatchObject({ places: [], venues: [] });
  });

  it('answers any text without a server error', async () => {
    const text = fc.oneof(fc.string({ size: 'medium' }), fc.string({ unit: 'grapheme' }));
    await fc.assert(
      fc.asyncProperty(text, async (q) => {
        const { status } = await server.guest.get(`/search?${new URLSearchParams({ q })}`);
        expect(status).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});
