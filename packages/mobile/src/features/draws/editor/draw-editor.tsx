import {
  formatCount,
  isDrawGenerated,
  isMatchStarted,
  MIN_DRAW_ENTRIES,
} from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { CategoryProps } from '../category-tab';
import { getRoster } from '../draw-roster';
import type { PreviewedEdit } from '../edit-labels';
import { FirstRoundSummary } from '../first-round-summary';
import { IncompletePairsNotice } from '../incomplete-pairs-notice';
import { getDeskHref } from '../organiser-category-gate';
import { openCategoryDraw } from '../selected-category';
import type { DrawView } from '../use-draw-view';
import { Board } from './board';
import { buildBoardSections } from './board-model';
import { DrawSetup } from './draw-setup';
import { EditorSheetView, type EditorSheet } from './editor-sheets';
import { LockButton } from './lock-button';

export const EDITOR_TITLE = 'Draw editor';

function KnockoutCard({ view: { draw, entries } }: { view: DrawView }): ReactElement {
  return (
    <Card>
      <Text variant="overline" color="textSecondary" role="heading">
        Knockout
      </Text>
      <FirstRoundSummary slots={draw.slots} entries={entries} />
      <Button
        isCompact
        variant="tonal"
        icon="bracket"
        title="View the draw"
        onPress={() => openCategoryDraw(draw)}
      />
    </Card>
  );
}

function EditorHint({
  isLocked,
  hasPools,
}: {
  isLocked: boolean;
  hasPools: boolean;
}): ReactElement {
  if (isLocked)
    return (
      <Notice icon="lock" text="Locked: entries cannot be moved. No-shows and scoring continue." />
    );
  return (
    <Text variant="caption" color="textSecondary">
      {hasPools
        ? 'Drag an entry to another pool, or use its menu.'
        : 'Drag an entry onto another to swap them, or use its menu.'}
    </Text>
  );
}

export function DrawEditor({
  category,
  scope,
  view,
}: CategoryProps & { view: DrawView }): ReactElement {
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const { draw, matches, entries } = view;
  const isGenerated = isDrawGenerated(draw);
  const { roster, sections } = useMemo(() => {
    const roster = getRoster(category, { draw, matches, entries });
    return {
      roster,
      sections: isGenerated
        ? buildBoardSections({ draw, matches, entries }, roster.undrawnEntries)
        : [],
    };
  }, [category, draw, matches, entries, isGenerated]);
  const presentEntries = roster.eligibleEntries.filter((entry) => !entry.noShow);
  const canRedraw = isGenerated && !draw.isLocked && !matches.some(isMatchStarted);
  const previewEdit = (edit: PreviewedEdit): void => setSheet({ kind: 'preview', edit });

  const lockState = draw.isLocked ? 'locked' : 'not locked';
  const subtitle = [
    category.name,
    formatCount(roster.eligibleEntries.length, 'entry', 'entries'),
    isGenerated ? lockState : 'not drawn',
  ].join(' · ');
  const setupFooter = presentEntries.length >= MIN_DRAW_ENTRIES && (
    <Row>
      <Button
        isFlexible
        variant="outline"
        title="Set seeds"
        onPress={() => setSheet({ kind: 'seeds' })}
      />
      <Button isFlexible title="Generate draw" onPress={() => previewEdit({ type: 'generate' })} />
    </Row>
  );

  return (
    <Screen
      title={EDITOR_TITLE}
      subtitle={subtitle}
      parentHref={getDeskHref(scope.tournamentId)}
      isScrollable={false}
      footer={isGenerated ? <LockButton draw={draw} /> : setupFooter}
      actions={
        <>
          {canRedraw && (
            <IconButton
              icon="refresh"
              label="Redraw"
              onPress={() => setSheet({ kind: 'redraw' })}
            />
          )}
          <IconButton
            icon="history"
            label="History"
            onPress={() => router.push(`/categories/${category.id}/history`)}
          />
        </>
      }
    >
      {isGenerated ? (
        <Board
          sections={sections}
          draw={draw}
          header={
            <>
              <EditorHint isLocked={draw.isLocked} hasPools={draw.pools.length > 0} />
              <IncompletePairsNotice pairs={roster.incompletePairs} />
            </>
          }
          footer={draw.pools.length > 0 && <KnockoutCard view={view} />}
          onDrop={previewEdit}
          onOpenMenu={(row) => setSheet({ kind: 'entryMenu', row })}
          onAddPool={() => setSheet({ kind: 'newPool' })}
          onRemovePool={(poolIndex) => previewEdit({ type: 'removePool', poolIndex })}
        />
      ) : (
        <DrawSetup
          category={category}
          entryCount={presentEntries.length}
          incompletePairs={roster.incompletePairs}
        />
      )}
      {sheet && (
        <EditorSheetView
          sheet={sheet}
          scope={scope}
          draw={draw}
          sections={sections}
          seedableEntries={presentEntries}
          onChange={setSheet}
        />
      )}
    </Screen>
  );
}
