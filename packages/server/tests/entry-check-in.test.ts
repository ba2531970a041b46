import { describe, expect, it } from 'vitest';
import {
  checkInEntries,
  createApprovedEntry,
  createSubmittedEntry,
  getEntry,
  listDeskEntries,
} from './support/entries';
import { createEntryFixture } from './support/entry-fixture';
import { createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';

const server = await useTestServer();

async function createCheckInFixture() {
  const fixture = await createEntryFixture(server);
  const { organiser, player, tournament, singlesId } = fixture;
  return {
    ...fixture,
    entry: await createApprovedEntry(organiser, player, singlesId),
    checkInPath: `/tournaments/${tournament.id}/check-ins`,
    scanText: (text: string | null, tournamentId = tournament.id) =>
      organiser.post(`/tournaments/${tournamentId}/pass-scans`, { text }),
  };
}

describe('check-in from the list', () => {
  it('shows the list to the organiser only', async () => {
    const { player, tournament } = await createCheckInFixture();
    expect((await player.get(`/tournaments/${tournament.id}/desk-entries`)).status).toBe(403);
  });

  it("offers the same player's other approved entries", async () => {
    const { organiser, player, tournament, doublesId, mixedId } = await createCheckInFixture();
    const doubles = await createApprovedEntry(organiser, player, doublesId, 'Kiran');
    await createSubmittedEntry(player, mixedId);
    const [singles] = await listDeskEntries(organiser, tournament.id);
    expect(singles!.relatedEntryIds).toEqual([doubles.id]);
  });

  it('checks in none of the entries if one is not approved', async () => {
    const { organiser, player, entry, doublesId, checkInPath } = await createCheckInFixture();
    const submitted = await createSubmittedEntry(player, doublesId);
    const { body } = await organiser.post(checkInPath, { entryIds: [entry.id, submitted.id] });
    expect(body.message).toBe('Entry #2 is not approved yet.');
    expect((await getEntry(player, entry.id)).checkedIn).toBe(false);
  });

  it("refuses another organiser's entry", async () => {
    const { entry } = await createCheckInFixture();
    const other = await createCheckInFixture();
    expect((await other.organiser.post(other.checkInPath, { entryIds: [entry.id] })).status).toBe(
      404,
    );
  });

  it('undoes a check-in', async () => {
    const { organiser, tournament, entry, checkInPath } = await createCheckInFixture();
    await checkInEntries(organiser, tournament.id, [entry.id]);
    await organiser.post(checkInPath, { entryIds: [entry.id], checkedIn: false });
    expect((await getEntry(organiser, entry.id)).checkedIn).toBe(false);
  });
});

describe('check-in by pass', () => {
  it('gives no pass before approval', async () => {
    const { player, doublesId } = await createCheckInFixture();
    expect((await createSubmittedEntry(player, doublesId)).passText).toBeNull();
  });

  it('gives no pass once the tournament is cancelled', async () => {
    const { organiser, player, tournament, entry } = await createCheckInFixture();
    await organiser.post(`/tournaments/${tournament.id}/cancel`);
    expect((await getEntry(player, entry.id)).passText).toBeNull();
  });

  it('checks the entry in, and says so on a second scan', async () => {
    const { entry, scanText } = await createCheckInFixture();
    expect((await scanText(entry.passText)).body).toMatchObject({
      wasCheckedIn: false,
      entry: { id: entry.id, checkedIn: true },
    });
    expect((await scanText(entry.passText)).body.wasCheckedIn).toBe(true);
  });

  it('names a pass from another tournament', async () => {
    const { organiser, entry, scanText } = await createCheckInFixture();
    const other = await createTournament(organiser);
    expect((await scanText(entry.passText, other.id)).body.message).toBe(
      'This pass is for another tournament.',
    );
  });

  it('names the pass of a withdrawn entry', async () => {
    const { player, entry, scanText } = await createCheckInFixture();
    await player.post(`/entries/${entry.id}/withdraw`);
    expect((await scanText(entry.passText)).body.message).toBe('Entry #1 was withdrawn.');
  });

  it.each(['', 'upi://pay?pa=ravi@bank', 'shuttleadda:pass:\u0000'])(
    'names the unreadable code %j',
    async (text) => {
      const { scanText } = await createCheckInFixture();
      expect((await scanText(text)).body.code).toBe('pass_unreadable');
    },
  );

  it('does not accept the public entry id as a pass', async () => {
    const { entry, scanText } = await createCheckInFixture();
    expect((await scanText(`shuttleadda:pass:${entry.id}`)).body.code).toBe('pass_unreadable');
  });
});
