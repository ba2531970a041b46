import { getItemAt, ROUNDS, type DrawEdit, type PlayEvent, type Side } from '@shuttle-adda/domain';
import type { Context } from '../../packages/server/src/context';
import { editDraw } from '../../packages/server/src/modules/draws/draw-edits.service';
import { getDraw } from '../../packages/server/src/modules/draws/draws.service';
import type { Match } from '../../packages/server/src/modules/matches/matches.schemas';
import { listMatches } from '../../packages/server/src/modules/matches/matches.service';
import { assignMatch } from '../../packages/server/src/modules/schedule/assignments.service';
import type { DeviceBatch } from '../../packages/server/src/modules/scoring/batch-rules';
import { recordBatch } from '../../packages/server/src/modules/scoring/scoring.service';
import { generateRallies } from './match-rallies';
import { addDeskEntries, type Entrant } from './tournament-entries';
import { shiftClock, type SeedTournament } from './tournament-setup';

const SEED_DEVICE_ID = '00000000-0000-4000-8000-000000000000';
const RALLY_MINUTES = 0.4;
const CHANGEOVER_MINUTES = 3;

export interface DrawnCategory {
  tournament: SeedTournament;
  categoryId: string;
  /** In seed order. The better seed wins every match. */
  entryIds: string[];
}

export type ReadyMatch = Match & { entryA: string; entryB: string };

export async function applyEdit(
  context: Context,
  { tournament, categoryId }: DrawnCategory,
  edit: DrawEdit,
): Promise<void> {
  const { version } = await getDraw(context, categoryId);
  await editDraw(context, tournament.organiserId, categoryId, { version, edit });
}

/** Enters and checks in `entrants`, and makes the draw with them seeded in the given order. */
export async function drawCategory(
  context: Context,
  tournament: SeedTournament,
  categoryIndex: number,
  entrants: Entrant[],
): Promise<DrawnCategory> {
  const category = {
    tournament,
    categoryId: getItemAt(tournament.categories, categoryIndex).id,
    entryIds: await addDeskEntries(context, tournament, categoryIndex, entrants, {
      checkedIn: true,
    }),
  };
  await applyEdit(context, category, { type: 'generate', seededEntryIds: category.entryIds });
  return category;
}

/** The matches that have both entries and have not started, in playing order. */
export async function listReadyMatches(
  context: Context,
  { categoryId, entryIds }: DrawnCategory,
): Promise<ReadyMatch[]> {
  const matches = await listMatches(context, { categoryId });
  return matches
    .filter(
      (match): match is ReadyMatch =>
        match.status === 'scheduled' && match.entryA !== null && match.entryB !== null,
    )
    .sort(
      (first, second) =>
        ROUNDS.indexOf(second.round) - ROUNDS.indexOf(first.round) ||
        first.order - second.order ||
        entryIds.indexOf(first.entryA) - entryIds.indexOf(second.entryA),
    );
}

async function sendEvents(
  context: Context,
  { organiserId }: SeedTournament,
  match: ReadyMatch,
  batch: Pick<DeviceBatch, 'firstSequence' | 'events'>,
): Promise<void> {
  await recordBatch(context, match.id, {
    ...batch,
    userId: organiserId,
    deviceId: SEED_DEVICE_ID,
    entryAId: match.entryA,
    entryBId: match.entryB,
    scoring: match.scoring,
  });
}

export function startMatch(
  context: Context,
  tournament: SeedTournament,
  match: ReadyMatch,
  rallies: Side[],
): Promise<void> {
  const events = rallies.map((side): PlayEvent => ({ type: 'rally', side }));
  return sendEvents(context, tournament, match, { firstSequence: 1, events });
}

/** Plays and confirms `match`, and returns its duration in minutes. */
async function playMatch(
  context: Context,
  { tournament, entryIds }: DrawnCategory,
  match: ReadyMatch,
  courtIndex: number,
): Promise<number> {
  const [seedA, seedB] = [entryIds.indexOf(match.entryA), entryIds.indexOf(match.entryB)];
  const key = [tournament.name, entryIds.length, match.round, seedA, seedB].join();
  const rallies = generateRallies(match.scoring, seedA < seedB ? 'A' : 'B', key);
  const durationMinutes = Math.round(rallies.length * RALLY_MINUTES);
  const courtId = getItemAt(tournament.courts, courtIndex).id;
  await assignMatch(context, tournament.organiserId, match.id, { courtId });
  await startMatch(context, tournament, match, rallies);
  await sendEvents(shiftClock(context, durationMinutes), tournament, match, {
    firstSequence: rallies.length + 1,
    events: [{ type: 'confirm' }],
  });
  return durationMinutes;
}

/** Plays the category's matches on the given courts, as long as `shouldPlay` accepts one. */
export async function playCategory(
  context: Context,
  category: DrawnCategory,
  courtIndexes: number[],
  shouldPlay: (match: ReadyMatch) => boolean = () => true,
): Promise<void> {
  const readyMatches = (await listReadyMatches(context, category)).filter(shouldPlay);
  if (readyMatches.length === 0) return;
  const durations: number[] = [];
  for (const [index, match] of readyMatches.slice(0, courtIndexes.length).entries()) {
    durations.push(await playMatch(context, category, match, getItemAt(courtIndexes, index)));
  }
  const laterContext = shiftClock(context, Math.max(...durations) + CHANGEOVER_MINUTES);
  await playCategory(laterContext, category, courtIndexes, shouldPlay);
}
