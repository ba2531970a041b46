import {
  findDrawnEntryIds,
  formatCount,
  formatPoolName,
  getNextPoolIndex,
  isDrawGenerated,
  type Draw,
  type DrawEdit,
} from '@shuttle-adda/domain';
import type { HistoryInput } from './history.schemas';

type EditDescription = Pick<HistoryInput, 'kind' | 'summary' | 'entryIds'>;

function describeMove(draw: Draw, entryId: string, poolIndex: number): string {
  const sourcePool = draw.pools.find((pool) => pool.entryIds.includes(entryId));
  return sourcePool
    ? `Moved from ${formatPoolName(sourcePool.index)} to ${formatPoolName(poolIndex)}`
    : `Added to ${formatPoolName(poolIndex)} as a late entry`;
}

/** The history item for `edit`, which turned `previous` into `next`. */
export function describeEdit(edit: DrawEdit, previous: Draw, next: Draw): EditDescription {
  switch (edit.type) {
    case 'generate': {
      const action = isDrawGenerated(previous) ? 'Redrew' : 'Drew';
      const summary = `${action} ${formatCount(findDrawnEntryIds(next).size, 'entry', 'entries')}`;
      const seedIds = edit.seededEntryIds ?? [];
      return {
        kind: 'draw',
        summary: seedIds.length > 0 ? `${summary} with seeds` : summary,
        entryIds: seedIds,
      };
    }
    case 'moveEntry':
      return {
        kind: 'draw',
        summary: describeMove(previous, edit.entryId, edit.poolIndex),
        entryIds: [edit.entryId],
      };
    case 'addPool':
      return {
        kind: 'draw',
        summary: `Added ${formatPoolName(getNextPoolIndex(previous.pools))}`,
        entryIds: edit.entryIds,
      };
    case 'removePool':
      return { kind: 'draw', summary: `Removed ${formatPoolName(edit.poolIndex)}`, entryIds: [] };
    case 'addToBracket':
      return { kind: 'draw', summary: 'Added as a late entry', entryIds: [edit.entryId] };
    case 'swapSlots': {
      const entryIds = [edit.firstSlotIndex, edit.secondSlotIndex].flatMap(
        (index) => previous.slots[index]?.entryId ?? [],
      );
      return {
        kind: 'draw',
        summary: entryIds.length === 2 ? 'Swapped places' : 'Swapped with a bye',
        entryIds,
      };
    }
    case 'markNoShow':
      return { kind: 'absence', summary: 'Marked as a no-show', entryIds: [edit.entryId] };
    case 'withdraw':
      return { kind: 'absence', summary: 'Withdrawn', entryIds: [edit.entryId] };
    case 'reinstate': {
      const hasRetired = previous.entries.some(
        ({ id, absence }) => id === edit.entryId && absence === 'retired',
      );
      return {
        kind: 'absence',
        summary: hasRetired ? 'Kept in after retiring' : 'No-show cleared',
        entryIds: [edit.entryId],
      };
    }
    case 'lock':
      return { kind: 'lock', summary: 'Locked the draw', entryIds: [] };
    case 'unlock':
      return { kind: 'lock', summary: 'Unlocked the draw', entryIds: [] };
  }
}
