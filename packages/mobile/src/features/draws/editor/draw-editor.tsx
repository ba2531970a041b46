import {
  formatCount,
  isDrawGenerated,
  isMatchStarted,
  MIN_DRAW_ENTRIES,
} from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import type { CategoryProps } from '../category-tab';
import { getRoster } from '../draw-roster';
import type { PreviewedEdit } from '../edit-labels';
import { IncompletePairsNotice } from '../incomplete-pairs-notice';
import { getDeskHref } from '../organiser-category-gate';
import type { DrawView } from '../use-draw-view';
import { Board } from './board';
import { buildBoardSections } from './board-model';
import { DrawSetup } from './draw-setup';
import { EditorFooter } from './editor-footer';
import { EditorHeader } from './editor-header';
import { EditorSheetView, type EditorSheet } from './editor-sheets';
import { LockButton } from './lock-button';

export const EDITOR_TITLE = 'Draw editor';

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
              <EditorHeader draw={draw} />
              <IncompletePairsNotice pairs={roster.incompletePairs} />
            </>
          }
          footer={<EditorFooter view={view} />}
          onDrop={previewEdit}
          onOpenMenu={(row) => setSheet({ kind: 'entryMenu', row })}
          onAddPool={() => setSheet({ kind: 'newPool' })}
          onRemovePool={(poolIndex) => previewEdit({ type: 'removePool', poolIndex })}
        />
      ) : (
        <DrawSetup
          category={category}
          entries={presentEntries}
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
