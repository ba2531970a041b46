import { hasTournamentEnded } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { StateMessage } from '@/components/state-message';
import type { CategoryProps } from '../category-tab';
import { getDeskHref, OrganiserCategoryGate } from '../organiser-category-gate';
import { openCategoryTab } from '../selected-category';
import { useDrawView } from '../use-draw-view';
import { DrawEditor, EDITOR_TITLE } from './draw-editor';

function CategoryEditor(props: CategoryProps): ReactElement {
  const { tournament, category, scope } = props;
  const query = useDrawView(scope);
  if (query.data && !hasTournamentEnded(tournament.status))
    return <DrawEditor {...props} view={query.data} />;
  return (
    <Screen title={EDITOR_TITLE} subtitle={category.name} parentHref={getDeskHref(tournament.id)}>
      <QueryState query={query} skeleton={<RowsSkeleton />}>
        {() => (
          <StateMessage
            icon="lock"
            tone="neutral"
            title={`This tournament is ${tournament.status}`}
            message="Its draws can no longer be changed."
            action={{ title: 'View the draw', onPress: () => openCategoryTab(scope, 'draw') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

export function DrawEditorScreen({ categoryId }: { categoryId: string }): ReactElement {
  return (
    <OrganiserCategoryGate categoryId={categoryId} title={EDITOR_TITLE} skeleton={<RowsSkeleton />}>
      {(props) => <CategoryEditor {...props} />}
    </OrganiserCategoryGate>
  );
}
