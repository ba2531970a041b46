import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { generateDraw, listMatches } from './support/draws';
import { createApprovedEntry } from './support/entries';
import { createGame } from './support/games';
import { createDeskEntry, createDraftTournament, createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';
import { createPublishedVenue } from './support/venues';

const webDirectory = await mkdtemp(path.join(tmpdir(), 'web-export-'));
await writeFile(path.join(webDirectory, 'index.html'), '<html><head></head><body></body></html>');
afterAll(() => rm(webDirectory, { recursive: true }));

const server = await useTestServer({ settings: { webDirectory, appleTeamId: 'TEAM123456' } });
const organiser = await createUser(server);

async function getPreviewTitle(screenPath: string) {
  const { body } = await organiser.get(`/app${screenPath}`);
  return /og:title" content="([^"]*)"/.exec(body)[1];
}

describe('link previews', () => {
  it("escapes a tournament's name", async () => {
    const { id } = await createTournament(organiser, { name: 'Smash & "Drop" <Cup>' });
    expect(await getPreviewTitle(`/tournaments/${id}`)).toBe(
      'Smash &amp; &quot;Drop&quot; &lt;Cup&gt;',
    );
  });

  it('says nothing about a draft', async () => {
    const { id } = await createDraftTournament(organiser);
    expect(await getPreviewTitle(`/tournaments/${id}`)).toBe('Shuttle Adda');
  });

  it("names a match's players as a guest sees them", async () => {
    const { id, categories } = await createTournament(organiser);
    const hiddenEntry = await createApprovedEntry(
      organiser,
      await createUser(server, { visibility: 'private' }),
      categories[0].id,
    );
    const otherEntryId = await createDeskEntry(organiser, categories[0].id, 'Bela');
    await generateDraw(organiser, categories[0].id, [hiddenEntry.id, otherEntryId]);
    const match = (await listMatches(organiser, id)).find(({ entryA }) => entryA);
    expect(await getPreviewTitle(`/matches/${match.id}`)).toBe('Hidden player #1 vs Bela');
  });

  it("gives a game's time in India", async () => {
    const { id } = await createGame(organiser, {
      startsAt: '2027-01-15T23:30:00Z',
      durationMin: 60,
    });
    expect(await getPreviewTitle(`/games/${id}`)).toBe('Badminton on Sat 16 Jan, 5:00 – 6:00 am');
  });

  it('names a venue', async () => {
    const { id, name } = await createPublishedVenue(organiser);
    expect(await getPreviewTitle(`/venues/${id}`)).toBe(name);
  });

  it('serves the app for a screen without a record', async () => {
    expect(await getPreviewTitle('/tournaments/new')).toBe('Shuttle Adda');
  });
});

describe('app links', () => {
  it('associates the iOS app with the web paths', async () => {
    const { body } = await server.guest.get('/.well-known/apple-app-site-association');
    expect(body.applinks.details).toEqual([
      { appIDs: ['TEAM123456.in.shuttleadda.app'], components: [{ '/': '/app/*' }] },
    ]);
  });

  it('has no Android association without a certificate fingerprint', async () => {
    expect((await server.guest.get('/.well-known/assetlinks.json')).status).toBe(404);
  });
});
