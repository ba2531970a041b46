import type { ReactElement } from 'react';
import type { CategoryDraw, NamedEntry } from '@/api/schema';
import { MenuSheet } from '@/components/menu-sheet';
import { DrawEditSheet } from '../draw-edit-sheet';
import type { CategoryScope } from '../draw-queries';
import type { PreviewedEdit } from '../edit-labels';
import type { BoardRow, BoardSection } from './board-model';
import { DestinationSheet, EntryMenu } from './entry-menu';
import { NewPoolSheet, SeedsSheet } from './entry-selection-sheets';

interface SelectionSheet {
  kind: 'seeds' | 'newPool';
  draftIds?: string[];
}

export type EditorSheet =
  | { kind: 'preview'; edit: PreviewedEdit; previousSheet?: SelectionSheet }
  | { kind: 'entryMenu' | 'destination'; row: BoardRow }
  | { kind: 'redraw' }
  | SelectionSheet;

interface EditorSheetViewProps {
  sheet: EditorSheet;
  scope: CategoryScope;
  draw: CategoryDraw;
  sections: BoardSection[];
  seedableEntries: NamedEntry[];
  onChange: (sheet: EditorSheet | null) => void;
}

/** The one sheet that is open over the editor. Every choice leads to the preview. */
export function EditorSheetView({
  sheet,
  scope,
  draw,
  sections,
  seedableEntries,
  onChange,
}: EditorSheetViewProps): ReactElement | undefined {
  const onClose = (): void => onChange(null);
  const onEdit = (edit: PreviewedEdit): void => onChange({ kind: 'preview', edit });
  switch (sheet.kind) {
    case 'preview': {
      const { edit, previousSheet } = sheet;
      const onBack = previousSheet && (() => onChange(previousSheet));
      return <DrawEditSheet {...scope} edit={edit} onClose={onClose} onBack={onBack} />;
    }
    case 'entryMenu':
      return (
        sheet.row.entry && (
          <EntryMenu
            row={sheet.row}
            entry={sheet.row.entry}
            draw={draw}
            onMove={() => onChange({ ...sheet, kind: 'destination' })}
            onEdit={onEdit}
            onClose={onClose}
          />
        )
      );
    case 'destination':
      return (
        sheet.row.entry && (
          <DestinationSheet
            row={sheet.row}
            entry={sheet.row.entry}
            sections={sections}
            onEdit={onEdit}
            onClose={onClose}
          />
        )
      );
    case 'seeds':
      return (
        <SeedsSheet
          entries={seedableEntries}
          draftIds={sheet.draftIds}
          onContinue={(seededEntryIds) =>
            onChange({
              kind: 'preview',
              edit: { type: 'generate', seededEntryIds },
              previousSheet: { kind: 'seeds', draftIds: seededEntryIds },
            })
          }
          onClose={onClose}
        />
      );
    case 'newPool':
      return (
        <NewPoolSheet
          sections={sections}
          draftIds={sheet.draftIds}
          onContinue={(entryIds) =>
            onChange({
              kind: 'preview',
              edit: { type: 'addPool', entryIds },
              previousSheet: { kind: 'newPool', draftIds: entryIds },
            })
          }
          onClose={onClose}
        />
      );
    case 'redraw':
      return (
        <MenuSheet
          title="Redraw"
          subtitle="This replaces any moves that you have made"
          onClose={onClose}
          items={[
            {
              title: 'Draw new lots',
              subtitle: 'Keeps the seeds',
              icon: 'shuffle',
              onPress: () => onEdit({ type: 'generate' }),
            },
            { title: 'Set seeds', icon: 'star', onPress: () => onChange({ kind: 'seeds' }) },
          ]}
        />
      );
  }
}
