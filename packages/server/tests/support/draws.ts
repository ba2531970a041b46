import { MAX_SEEDS, type DrawEdit } from '@shuttle-adda/domain';
import type { CategoryDraw } from '../../src/modules/draws/draws.schemas';
import type { Match } from '../../src/modules/matches/matches.schemas';
import type { CategoryInput } from '../../src/modules/tournaments/categories.schemas';
import type { Tournament } from '../../src/modules/tournaments/tournaments.schemas';
import { requireSuccess, type ApiClient, type ApiResponse } from './api-client';
import { buildCategoryInput, createTournament } from './tournaments';
import type { TestUser } from './users';

export interface DrawnTournament {
  tournament: Tournament;
  categoryId: string;
  /** In seed order. */
  entryIds: string[];
  draw: CategoryDraw;
  matches: Match[];
}

export function getDraw(client: ApiClient, categoryId: string): Promise<CategoryDraw> {
  return requireSuccess(client.get<CategoryDraw>(`/categories/${categoryId}/draw`));
}

export function listMatches(client: ApiClient, tournamentId: string): Promise<Match[]> {
  return requireSuccess(client.get<Match[]>(`/tournaments/${tournamentId}/matches`));
}

/** Sends `edit` with the draw's current version. */
export async function sendDrawEdit(
  user: ApiClient,
  categoryId: string,
  edit: DrawEdit,
): Promise<ApiResponse<CategoryDraw>> {
  const { version } = await getDraw(user, categoryId);
  return user.put<CategoryDraw>(`/categories/${categoryId}/draw`, { version, edit });
}

export function editDraw(
  organiser: ApiClient,
  categoryId: string,
  edit: DrawEdit,
): Promise<CategoryDraw> {
  return requireSuccess(sendDrawEdit(organiser, categoryId, edit));
}

/** Entries that `seededEntryIds` omits are ordered by ranking points and then at random. */
export function generateDraw(
  organiser: ApiClient,
  categoryId: string,
  seededEntryIds?: string[],
): Promise<CategoryDraw> {
  return editDraw(organiser, categoryId, { type: 'generate', seededEntryIds });
}

/** Adds approved entries that are not checked in. `A / B` is a pair. */
export async function createUncheckedEntries(
  organiser: ApiClient,
  categoryId: string,
  names: string[],
): Promise<string[]> {
  const entryIds: string[] = [];
  for (const entryName of names) {
    const players = entryName.split(' / ').map((name) => ({ kind: 'typed', name }));
    const entry = await requireSuccess(
      organiser.post<{ id: string }>('/desk-entries', { categoryId, players }),
    );
    entryIds.push(entry.id);
  }
  return entryIds;
}

/** A tournament with one drawn category. `entries` is a count, or names of which the first 32 are seeded. */
export async function createDrawnTournament(
  organiser: TestUser,
  entries: number | string[],
  categoryOverrides?: Partial<CategoryInput>,
): Promise<DrawnTournament> {
  const category = buildCategoryInput({ cap: 256, ...categoryOverrides });
  const tournament = await createTournament(organiser, { categories: [category] });
  const categoryId = tournament.categories[0]!.id;
  const names = Array.isArray(entries)
    ? entries
    : Array.from({ length: entries }, (_, index) => `Entrant ${index + 1}`);
  const entryIds = await createUncheckedEntries(organiser, categoryId, names);
  const draw = await generateDraw(organiser, categoryId, entryIds.slice(0, MAX_SEEDS));
  return {
    tournament,
    categoryId,
    entryIds,
    draw,
    matches: await listMatches(organiser, tournament.id),
  };
}
