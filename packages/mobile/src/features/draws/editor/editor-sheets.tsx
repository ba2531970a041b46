import type { ReactElement } from 'react';
import type { CategoryDraw, NamedEntry } from '@/api/schema';
import { MenuSheet } from '@/components/menu-sheet';
import { DrawEditSheet } from '../draw-edit-sheet';
import type { CategoryScope } from '../draw-queries';
import type { PreviewedEdit } from '../edit-labels';
import type { BoardRow, BoardSection } from './board-model';
import { DestinationSheet, EntryMenu } from './entry-menu';
import { NewPoolSheet, SeedsSheet } from './entry-selection-sheets';

export type EditorSheet =
  | { kind: 'preview'; edit: PreviewedEdit }
  | { kind: 'entryMenu' | 'destination'; row: BoardRow }
  | { kind: 'redraw' | 'seeds' | 'newPool' };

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
    case 'preview':
      return <DrawEditSheet {...scope} edit={sheet.edit} onClose={onClose} />;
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
      return <SeedsSheet entries={seedableEntries} onEdit={onEdit} onClose={onClose} />;
    case 'newPool':
      return <NewPoolSheet sections={sections} onEdit={onEdit} onClose={onClose} />;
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
