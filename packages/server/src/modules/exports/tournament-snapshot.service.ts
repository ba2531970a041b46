import { createMatchConverter, formatMatchName, indexById, ROUNDS } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import type { CategoryDraw, CategoryStandings } from '../draws/draws.schemas';
import { getDraw, getStandings } from '../draws/draws.service';
import { listNamedEntries } from '../entries/entry-names.service';
import type { Match } from '../matches/matches.schemas';
import { listMatches } from '../matches/matches.service';
import type { Category } from '../tournaments/categories.schemas';
import type { Tournament } from '../tournaments/tournaments.schemas';
import { getTournament } from '../tournaments/tournaments.service';

export type NamedMatch = Match & { name: string; categoryName: string };

export interface DrawnCategory {
  category: Category;
  draw: CategoryDraw;
  standings: CategoryStandings;
  /** From the groups to the final. */
  matches: NamedMatch[];
}

export interface TournamentSnapshot {
  tournament: Tournament;
  drawnCategories: DrawnCategory[];
  /** Empty for an undecided side. */
  getEntryName(entryId: string | null): string;
}

/** Everything that a sheet or a results table shows, with the names that `viewerId` may see. */
export async function loadSnapshot(
  context: Context,
  viewerId: string | null,
  tournamentId: string,
): Promise<TournamentSnapshot> {
  const tournament = await getTournament(context, viewerId, tournamentId);
  const entriesById = indexById(await listNamedEntries(context, viewerId, tournamentId));
  const drawnCategories: DrawnCategory[] = [];
  for (const category of tournament.categories.filter(({ isDrawn }) => isDrawn)) {
    const draw = await getDraw(context, category.id);
    const toDrawMatch = createMatchConverter(draw.pools);
    const matches = (await listMatches(context, { categoryId: category.id }))
      .map((match) => ({
        ...match,
        name: formatMatchName(toDrawMatch(match)),
        categoryName: category.name,
      }))
      .sort((first, second) => ROUNDS.indexOf(second.round) - ROUNDS.indexOf(first.round));
    drawnCategories.push({
      category,
      draw,
      matches,
      standings: await getStandings(context, category.id),
    });
  }
  return {
    tournament,
    drawnCategories,
    getEntryName: (entryId) => entriesById.get(entryId ?? '')?.name ?? '',
  };
}
