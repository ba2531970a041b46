import type { ReactElement } from 'react';
import type { CategoryDraw, NamedEntry } from '@/api/schema';
import { MenuSheet } from '@/components/menu-sheet';
import type { PreviewedEdit } from '../edit-labels';
import type { BoardRow, BoardSection } from './board-model';
import { ChoiceSheet, type Choice } from './choice-sheet';

interface RowSheetProps {
  row: BoardRow;
  entry: NamedEntry;
  onEdit: (edit: PreviewedEdit) => void;
  onClose: () => void;
}

function getMoveTitle({ slotIndex, isDrawn }: BoardRow): string {
  if (slotIndex !== null) return 'Swap places';
  return isDrawn ? 'Move to another pool' : 'Add to a pool';
}

/** The entry's number and seed, and why it cannot move if it cannot. */
function formatMenuSubtitle(row: BoardRow, entry: NamedEntry, draw: CategoryDraw): string {
  const details = [`Entry #${entry.number}`];
  if (entry.seed !== null) details.push(`Seed ${entry.seed}`);
  if (row.hasPlayed) details.push('Has played, so it cannot be moved');
  else if (draw.isLocked) details.push(`Unlock the draw to ${row.isDrawn ? 'move' : 'add'} it`);
  return details.join(' · ');
}

export function EntryMenu({
  row,
  entry,
  draw,
  onMove,
  onEdit,
  onClose,
}: RowSheetProps & { draw: CategoryDraw; onMove: () => void }): ReactElement {
  const entryId = entry.id;
  const hasRetired = draw.retiredEntryIds.includes(entryId);
  const canJoinBracket = !row.isDrawn && draw.pools.length === 0 && !draw.isLocked;
  return (
    <MenuSheet
      title={entry.name}
      subtitle={formatMenuSubtitle(row, entry, draw)}
      onClose={onClose}
      items={[
        row.isMovable && { title: getMoveTitle(row), icon: 'swap', onPress: onMove },
        canJoinBracket && {
          title: 'Add to the draw',
          icon: 'add',
          onPress: () => onEdit({ type: 'addToBracket', entryId }),
        },
        (entry.noShow || hasRetired) && {
          title: entry.noShow ? 'Clear no-show' : 'Keep in after retiring',
          icon: 'undo',
          onPress: () => onEdit({ type: 'reinstate', entryId }),
        },
        !entry.noShow &&
          !hasRetired &&
          !entry.checkedIn && {
            title: 'Mark as no-show',
            icon: 'accountOff',
            onPress: () => onEdit({ type: 'markNoShow', entryId }),
          },
        {
          title: 'Withdraw',
          icon: 'closeCircle',
          isDestructive: true,
          onPress: () => onEdit({ type: 'withdraw', entryId }),
        },
      ]}
    />
  );
}

function listDestinations({ row, entry, onEdit }: RowSheetProps, section: BoardSection): Choice[] {
  const { key, kind, title, poolIndex, rows } = section;
  const { slotIndex: firstSlotIndex } = row;
  if (kind === 'newPool') {
    return [
      {
        key,
        title: 'A new pool',
        onPress: () => onEdit({ type: 'addPool', entryIds: [entry.id] }),
      },
    ];
  }
  if (poolIndex !== null && poolIndex !== row.poolIndex) {
    const subtitle = rows.map((poolRow) => poolRow.entry?.name).join(', ');
    return [
      {
        key,
        title,
        subtitle,
        onPress: () => onEdit({ type: 'moveEntry', entryId: entry.id, poolIndex }),
      },
    ];
  }
  return rows.flatMap(({ key: rowKey, entry: otherEntry, slotIndex: secondSlotIndex }) => {
    if (firstSlotIndex === null || secondSlotIndex === null || rowKey === row.key) return [];
    const onPress = (): void => onEdit({ type: 'swapSlots', firstSlotIndex, secondSlotIndex });
    return { key: rowKey, title: otherEntry?.name ?? 'Bye', subtitle: title, onPress };
  });
}

/** The alternative to dragging: the pools or slots that the entry can move to. */
export function DestinationSheet({
  sections,
  ...props
}: RowSheetProps & { sections: BoardSection[] }): ReactElement {
  return (
    <ChoiceSheet
      title={getMoveTitle(props.row)}
      subtitle={props.entry.name}
      emptyText="Every other match has started."
      choices={sections
        .filter((section) => !section.isClosed)
        .flatMap((section) => listDestinations(props, section))}
      onClose={props.onClose}
    />
  );
}
