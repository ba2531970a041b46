import { findDrawnEntryIds, formatPoolName } from '@shuttle-adda/domain';
import type { DrawEdit } from '@/api/schema';
import type { DrawView } from './use-draw-view';

/** Locking changes no match, so it is saved without a preview. */
export type PreviewedEdit = Exclude<DrawEdit, { type: 'lock' | 'unlock' }>;

interface EditLabels {
  title: string;
  action: string;
  success: string;
  note?: string;
}

export function getEditLabels(edit: PreviewedEdit, { draw, entries }: DrawView): EditLabels {
  const getName = (entryId: string | null | undefined): string =>
    entries.get(entryId ?? '')?.name ?? 'a bye';
  switch (edit.type) {
    case 'generate':
      return {
        title: draw.slots.length > 0 ? 'Replace the draw' : 'Make the draw',
        action: 'Save draw',
        success: 'Draw saved',
        note: 'Players see the draw as soon as you save it.',
      };
    case 'moveEntry':
      return findDrawnEntryIds(draw).has(edit.entryId)
        ? {
            title: `Move ${getName(edit.entryId)} to ${formatPoolName(edit.poolIndex)}`,
            action: 'Save move',
            success: 'Entry moved',
          }
        : {
            title: `Add ${getName(edit.entryId)} to ${formatPoolName(edit.poolIndex)}`,
            action: 'Add to pool',
            success: 'Entry added',
          };
    case 'addPool':
      return edit.entryIds.length > 0
        ? {
            title: `Add a pool with ${edit.entryIds.map(getName).join(', ')}`,
            action: 'Add pool',
            success: 'Pool added',
          }
        : {
            title: 'Add an empty pool',
            action: 'Add pool',
            success: 'Pool added',
            note: 'It joins the knockout once it has an entry.',
          };
    case 'removePool':
      return {
        title: `Remove ${formatPoolName(edit.poolIndex)}`,
        action: 'Remove pool',
        success: 'Pool removed',
      };
    case 'addToBracket':
      return {
        title: `Add ${getName(edit.entryId)} to the draw`,
        action: 'Add to draw',
        success: 'Entry added',
      };
    case 'swapSlots': {
      const names = [edit.firstSlotIndex, edit.secondSlotIndex].map((index) =>
        getName(draw.slots[index]?.entryId),
      );
      return {
        title: `Swap ${names.join(' with ')}`,
        action: 'Save swap',
        success: 'Places swapped',
      };
    }
    case 'markNoShow':
      return {
        title: `Mark ${getName(edit.entryId)} as a no-show`,
        action: 'Mark no-show',
        success: 'No-show marked',
        note: 'Played results stand. You can clear this if they arrive.',
      };
    case 'withdraw':
      return {
        title: `Withdraw ${getName(edit.entryId)}`,
        action: 'Withdraw entry',
        success: 'Entry withdrawn',
        note: 'Played results stand. This cannot be undone.',
      };
    case 'reinstate':
      return {
        title: `Bring ${getName(edit.entryId)} back in`,
        action: 'Bring back in',
        success: 'Entry is back in',
        note: 'A walkover stays if a later match that depends on it has started.',
      };
  }
}
