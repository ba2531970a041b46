import { getMatchOrder, MAX_SEEDS, type Scoring } from '@shuttle-adda/domain';
import type { Match } from '../../src/modules/matches/matches.schemas';
import type { Tournament } from '../../src/modules/tournaments/tournaments.schemas';
import { generateDraw, listMatches } from './draws';
import { buildCategoryInput, createDeskEntry, createTournament } from './tournaments';
import type { TestUser } from './users';

export interface Knockout {
  tournament: Tournament;
  /** In playing order. */
  matches: Match[];
}

/** A knockout with one checked-in entry for each list of players, in seed order. */
export async function createKnockout(
  organiser: TestUser,
  entries: (string | TestUser)[][],
  scoring: Scoring = { bestOf: 1, points: 21 },
): Promise<Knockout> {
  const isDoubles = entries[0]?.length === 2;
  const category = buildCategoryInput({
    name: isDoubles ? 'Open Doubles' : 'Open Singles',
    type: isDoubles ? 'doubles' : 'singles',
    format: 'knockout',
    cap: entries.length,
    roundScoring: [{ round: 'final', ...scoring }],
  });
  const tournament = await createTournament(organiser, { categories: [category] });
  const categoryId = tournament.categories[0]!.id;
  const entryIds: string[] = [];
  for (const players of entries)
    entryIds.push(await createDeskEntry(organiser, categoryId, ...players));
  await generateDraw(organiser, categoryId, entryIds.slice(0, MAX_SEEDS));
  const matches = await listMatches(organiser, tournament.id);
  const getOrder = ({ round, order }: Match) => getMatchOrder({ round, position: order });
  return {
    tournament,
    matches: matches.sort((first, second) => getOrder(first) - getOrder(second)),
  };
}

export function buildSinglesEntries(entryCount: number): string[][] {
  return Array.from({ length: entryCount }, (_, index) => [`Player ${index + 1}`]);
}

/** The only match of a new two-player tournament. */
export async function createFinal(organiser: TestUser, scoring?: Scoring): Promise<Match> {
  const { matches } = await createKnockout(organiser, [['Arjun R'], ['Manoj J']], scoring);
  return matches[0]!;
}
