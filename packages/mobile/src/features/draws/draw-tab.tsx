import { isMatchResolved } from '@shuttle-adda/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrawPool, Tournament } from '@/api/schema';
import { List } from '@/components/list';
import { createOptions } from '@/components/option';
import { SegmentedControl } from '@/components/segmented-control';
import { spacing } from '@/theme';
import { BodyQueryState } from './body-query-state';
import { Bracket } from './bracket/bracket';
import type { StageProps } from './bracket/bracket-canvas';
import { CategoryTab, type CategoryProps } from './category-tab';
import { PoolCard } from './pool-card';
import { useDrawView } from './use-draw-view';
import { useMatchCaption } from './use-match-caption';

const STAGE_OPTIONS = createOptions(['Pools', 'Knockout'] as const);

function PoolList({ view, getCaption, onRefresh }: StageProps): ReactElement {
  const [expansionByPool, setExpansionByPool] = useState<Record<string, boolean>>({});
  const { pools } = view.draw;
  const isExpanded = (pool: DrawPool): boolean =>
    expansionByPool[pool.id] ??
    (pools.length === 1 || pool.entryIds.some((id) => view.entries.get(id)?.isMine));
  return (
    <List
      items={pools}
      getKey={(pool) => pool.id}
      onRefresh={onRefresh}
      renderItem={(pool) => (
        <PoolCard
          pool={pool}
          view={view}
          getCaption={getCaption}
          isExpanded={isExpanded(pool)}
          onToggle={() => setExpansionByPool({ ...expansionByPool, [pool.id]: !isExpanded(pool) })}
        />
      )}
    />
  );
}

/** Opens on the pools until all of their matches have a result. */
function Stages(props: StageProps): ReactElement {
  const { draw, matches } = props.view;
  const [stage, setStage] = useState<'Pools' | 'Knockout'>(() =>
    matches.every((match) => match.round !== 'groups' || isMatchResolved(match))
      ? 'Knockout'
      : 'Pools',
  );
  if (draw.pools.length === 0) return <Bracket {...props} />;
  return (
    <>
      <View style={styles.stages}>
        <SegmentedControl options={STAGE_OPTIONS} value={stage} onChange={setStage} />
      </View>
      {stage === 'Pools' ? <PoolList {...props} /> : <Bracket {...props} />}
    </>
  );
}

function CategoryDrawView({ tournament, category, scope }: CategoryProps): ReactNode {
  const query = useDrawView(scope);
  const getCaption = useMatchCaption(tournament);
  return (
    <BodyQueryState query={query}>
      {(view) => (
        <Stages
          view={view}
          getCaption={getCaption}
          isDoubles={category.type === 'doubles'}
          onRefresh={query.refetch}
        />
      )}
    </BodyQueryState>
  );
}

export function DrawTab({ tournament }: { tournament: Tournament }): ReactElement {
  return (
    <CategoryTab tournament={tournament}>{(props) => <CategoryDrawView {...props} />}</CategoryTab>
  );
}

const styles = StyleSheet.create({
  stages: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
