import { router } from 'expo-router';
import { create } from 'zustand';
import type { Category, Tournament } from '@/api/schema';
import { useNamedEntries } from '@/features/tournaments/named-entry-queries';
import type { CategoryScope } from './draw-queries';

// By tournament id, so that the choice carries over between the Draw, Standings and Podium tabs.
const useSelectedCategoryIds = create<Record<string, string>>(() => ({}));

/** The chosen category; until then the viewer's own, or the first that has a draw. */
export function useSelectedCategory({ id, categories }: Tournament): Category | undefined {
  const selectedId = useSelectedCategoryIds((selectedIds) => selectedIds[id]);
  const ownEntries = [...(useNamedEntries(id).data?.values() ?? [])].filter(
    (entry) => entry.isMine,
  );
  const drawnCategories = categories.filter((category) => category.isDrawn);
  return (
    categories.find((category) => category.id === selectedId) ??
    drawnCategories.find((category) =>
      ownEntries.some((entry) => entry.categoryId === category.id),
    ) ??
    drawnCategories[0] ??
    categories[0]
  );
}

export function selectCategory({ tournamentId, categoryId }: CategoryScope): void {
  useSelectedCategoryIds.setState({ [tournamentId]: categoryId });
}

export function openCategoryTab(scope: CategoryScope, tab: 'draw' | 'podium'): void {
  selectCategory(scope);
  router.push(`/tournaments/${scope.tournamentId}?tab=${tab}`);
}
