import { describe, expect, it } from 'vitest';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';
import { createDraftVenue, createPublishedVenue } from './support/venues';

const server = await useTestServer();
const owner = await createUser(server);
const at = (latitude, longitude) => ({ location: { latitude, longitude } });
const PUNE = { city: 'Pune', state: 'Maharashtra' };

await createPublishedVenue(owner, { name: 'Lakeview', ...at(17.45, 78.39) });
await createPublishedVenue(owner, { name: 'Lakeview Annexe', ...at(17.45, 78.39) });
await createPublishedVenue(owner, { name: 'Banyan', area: 'Uppal', ...at(17.4, 78.56) });
await createPublishedVenue(owner, { name: 'Deccan', ...PUNE, ...at(18.52, 73.85) });
await createPublishedVenue(owner, {
  name: 'Garden',
  city: 'Bangalore',
  state: 'Karnataka',
  ...at(12.97, 77.59),
});
await createDraftVenue(owner, { name: 'Draft', ...at(17.44, 78.39) });

async function listNames(query: string) {
  const names = [];
  let cursor = '';
  do {
    const { body } = await server.guest.get(`/venues?${query}${cursor && `&cursor=${cursor}`}`);
    names.push(...body.items.map((venue) => venue.name));
    cursor = body.nextCursor;
  } while (cursor);
  return names;
}

describe('GET /venues', () => {
  it('sorts published venues by distance', async () => {
    const names = await listNames('near=17.4,78.55');
    expect([names[0], ...names.slice(3)]).toEqual(['Banyan', 'Garden', 'Deccan']);
  });

  it('gives a card its distance, lowest price and courts', async () => {
    const { body } = await server.guest.get('/venues?near=17.41,78.56&limit=1');
    expect(body.items[0]).toMatchObject({
      distanceKm: expect.closeTo(1.11, 2),
      priceFromPaise: 40_000,
      courtCount: 2,
      surfaces: ['synthetic', 'wood'],
    });
  });

  it("lists the viewer's city first, then the other cities by name", async () => {
    const names = await listNames('city=Hyderabad&state=Telangana');
    expect(names).toEqual(['Banyan', 'Lakeview', 'Lakeview Annexe', 'Garden', 'Deccan']);
  });

  it('knows a city by its former name', async () => {
    expect(await listNames('city=Bangalore&state=Karnataka&onlyCity=true')).toEqual(['Garden']);
  });

  it('keeps one area of a city', async () => {
    expect(await listNames('city=Hyderabad&onlyCity=true&area=uppal')).toEqual(['Banyan']);
  });

  it.each([
    'near=17.4,78.55',
    'city=Hyderabad&state=Telangana',
    'city=Pune&state=Maharashtra',
    'city=Hyderabad&onlyCity=true&near=17.4,78.55',
    '',
  ])('pages through "%s" without gaps or repeats', async (query) => {
    expect(await listNames(`${query}&limit=1`)).toEqual(await listNames(query));
  });

  it.each(['91,78', '17,181', 'Hyderabad', '17.4'])('refuses near=%s', async (near) => {
    const { status, body } = await server.guest.get(`/venues?near=${near}`);
    expect([status, Object.keys(body.fields)]).toEqual([400, ['near']]);
  });
});
