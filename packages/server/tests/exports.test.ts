import { describe, expect, it } from 'vitest';
import { createDrawnTournament, generateDraw } from './support/draws';
import { createApprovedEntry, createSubmittedEntry } from './support/entries';
import { recordResult } from './support/scoring';
import { buildCategoryInput, createDeskEntry, createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);

async function exportEntryRow(playerName: string) {
  const { id, categories } = await createTournament(organiser);
  await createDeskEntry(organiser, categories[0].id, playerName);
  return (await organiser.get(`/tournaments/${id}/entries.csv`)).body.split('\r\n')[1];
}

describe('CSV exports', () => {
  it('starts with a UTF-8 byte order mark', async () => {
    const { id } = await createTournament(organiser);
    const response = await fetch(`${server.url}/tournaments/${id}/entries.csv`, {
      headers: { authorization: `Bearer ${organiser.token}` },
    });
    expect([...new Uint8Array(await response.arrayBuffer()).slice(0, 3)]).toEqual([
      0xef, 0xbb, 0xbf,
    ]);
  });

  it.each(['प्रिया', 'முருகன்', "D'Souza"])('keeps the name %s unchanged', async (name) => {
    expect(await exportEntryRow(name)).toBe(`1,Open Singles,${name},Approved,300,Cash,,No,Yes,No`);
  });

  it('escapes a name that is a formula', async () => {
    expect(await exportEntryRow('=1+1')).toContain(",'=1+1,");
  });

  it('writes a numeric reference as text', async () => {
    const { id, categories } = await createTournament(organiser);
    await createSubmittedEntry(await createUser(server), categories[0].id, {
      txnRef: '401522338871',
    });
    expect((await organiser.get(`/tournaments/${id}/entries.csv`)).body).toContain(
      ',Ref 401522338871,',
    );
  });

  it('lists a result with its score and winner', async () => {
    const { tournament, matches } = await createDrawnTournament(organiser, ['Asha', 'Bela'], {
      format: 'knockout',
    });
    await recordResult(organiser, matches[0], [{ a: 18, b: 21 }]);
    const { body } = await organiser.get(`/tournaments/${tournament.id}/results.csv`);
    expect(body.split('\r\n')[1]).toBe('Open Singles,Final,Asha,Bela,18–21,Bela,Finished,No');
  });

  it.each(['entries', 'results'])('refuses %s.csv to anyone but the organiser', async (table) => {
    const { id } = await createTournament(organiser);
    const stranger = await createUser(server);
    expect((await stranger.get(`/tournaments/${id}/${table}.csv`)).status).toBe(403);
  });
});

describe.each(['pools', 'brackets', 'order-of-play'])('the %s sheet', (sheet) => {
  const categoryOverrides = { format: sheet === 'pools' ? 'groupsKnockout' : 'knockout' };

  it('escapes markup in a name', async () => {
    const { tournament } = await createDrawnTournament(
      organiser,
      ['<b>Asha</b>', 'Bela', 'Charu'],
      categoryOverrides,
    );
    const { body } = await server.guest.get(`/tournaments/${tournament.id}/sheets/${sheet}`);
    expect(body).toContain('&lt;b&gt;Asha&lt;/b&gt;');
  });

  it('hides a private player from the organiser too', async () => {
    const { id, categories } = await createTournament(organiser, {
      categories: [buildCategoryInput(categoryOverrides)],
    });
    await createApprovedEntry(
      organiser,
      await createUser(server, { visibility: 'private' }),
      categories[0].id,
    );
    await createDeskEntry(organiser, categories[0].id, 'Bela');
    await generateDraw(organiser, categories[0].id);
    expect((await organiser.get(`/tournaments/${id}/sheets/${sheet}`)).body).toContain(
      'Hidden player #1',
    );
  });
});

describe('a bracket of more than 32 entries', () => {
  it('is printed in parts', async () => {
    const { tournament } = await createDrawnTournament(organiser, 40, {
      format: 'knockout',
      cap: 64,
    });
    const { body } = await server.guest.get(`/tournaments/${tournament.id}/sheets/brackets`);
    expect(body.match(/Knockout[^<]*/g)).toEqual([
      'Knockout, part 1 of 2',
      'Knockout, part 2 of 2',
      'Knockout',
    ]);
  });
});
