import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { FirstRoundSummary } from '../first-round-summary';
import { openCategoryTab } from '../selected-category';
import type { DrawView } from '../use-draw-view';

/** The knockout that the pools lead to, below the cards. Without pools, the cards already show it. */
export function EditorFooter({ view: { draw, entries } }: { view: DrawView }): ReactElement {
  const viewButton = (
    <Button
      isCompact
      variant="tonal"
      icon="bracket"
      title="View the draw"
      onPress={() => openCategoryTab(draw, 'draw')}
    />
  );
  if (draw.pools.length === 0) return viewButton;
  return (
    <Card>
      <Text variant="overline" color="textSecondary" role="heading">
        Knockout
      </Text>
      <FirstRoundSummary slots={draw.slots} entries={entries} />
      {viewButton}
    </Card>
  );
}
