import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { hasUsableData } from '@/api/query-view';
import { NotFoundState } from '@/components/error-state';
import { MissingDataState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { OrganiserGate } from '@/features/tournaments/organiser-gate';
import type { CategoryProps } from './category-tab';
import { useCategoryScope } from './draw-queries';

interface OrganiserCategoryGateProps {
  categoryId: string;
  title: string;
  skeleton?: ReactElement;
  children: (props: CategoryProps) => ReactElement;
}

export function getDeskHref(tournamentId: string): Href {
  return `/tournaments/${tournamentId}/desk?tab=draws`;
}

/** `OrganiserGate` for a route that names only a category. */
export function OrganiserCategoryGate({
  categoryId,
  title,
  skeleton,
  children,
}: OrganiserCategoryGateProps): ReactElement {
  const scopeQuery = useCategoryScope(categoryId);
  const renderState = (state: ReactElement): ReactElement => (
    <Screen title={title} parentHref="/tournaments">
      {state}
    </Screen>
  );
  if (!hasUsableData(scopeQuery))
    return renderState(<MissingDataState query={scopeQuery} skeleton={skeleton} />);

  const scope = scopeQuery.data;
  return (
    <OrganiserGate tournamentId={scope.tournamentId} title={title} skeleton={skeleton}>
      {(tournament) => {
        const category = tournament.categories.find(({ id }) => id === categoryId);
        return category
          ? children({ tournament, category, scope })
          : renderState(<NotFoundState message="We could not find this category." />);
      }}
    </OrganiserGate>
  );
}
