import { useCallback } from 'react';
import { combineQueries, type QueryView } from '@/api/query-view';
import type { CategoryDraw, Match } from '@/api/schema';
import { useMatches } from '@/features/tournaments/match-queries';
import { useNamedEntries, type EntriesById } from '@/features/tournaments/named-entry-queries';
import { useDraw, type CategoryScope } from './draw-queries';

export type DrawView = { draw: CategoryDraw; matches: Match[]; entries: EntriesById };

/** A category's draw with its matches and the entries' names, kept current by live events. */
export function useDrawView(scope: CategoryScope): QueryView<DrawView> {
  const { tournamentId, categoryId } = scope;
  const selectMatches = useCallback(
    (matches: Match[]) => matches.filter((match) => match.categoryId === categoryId),
    [categoryId],
  );
  return combineQueries<DrawView>({
    draw: useDraw(scope),
    matches: useMatches(tournamentId, selectMatches),
    entries: useNamedEntries(tournamentId),
  });
}
