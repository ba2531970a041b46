import { getItemAt } from '../common';
import { findFixedSlotIndexes, growBracket, listFreeSlotIndexes } from './bracket';
import { findDrawnEntryIds, requireActiveEntry } from './entries';
import { DrawRefusalError } from './refusal';
import type { Draw } from './types';

/** Gives a late entry the bye of the lowest seed that has one, adding a round if none is left. */
export function addToBracket(draw: Draw, entryId: string): Draw {
  requireActiveEntry(draw, entryId);
  if (findDrawnEntryIds(draw).has(entryId)) {
    throw new DrawRefusalError('entryAlreadyDrawn', 'This entry is already in the draw.');
  }
  const slots = [...growBracket(draw, 1)];
  slots[getItemAt(listFreeSlotIndexes({ ...draw, slots }), 0)] = { qualifier: null, entryId };
  return { ...draw, slots };
}

/** The index of the slot that `slotIndex` meets in the first round. */
function getOpponentSlotIndex(slotIndex: number): number {
  return slotIndex % 2 === 0 ? slotIndex + 1 : slotIndex - 1;
}

export function swapSlots(draw: Draw, firstIndex: number, secondIndex: number): Draw {
  const firstSlot = draw.slots[firstIndex];
  const secondSlot = draw.slots[secondIndex];
  if (firstSlot === undefined || secondSlot === undefined || firstSlot === secondSlot) {
    throw new DrawRefusalError('invalidSwap', 'Choose two different places in the bracket.');
  }
  const fixedIndexes = findFixedSlotIndexes(draw);
  if (fixedIndexes.has(firstIndex) || fixedIndexes.has(secondIndex)) {
    throw new DrawRefusalError(
      'matchStarted',
      'Only places whose match has not started can be swapped.',
    );
  }

  const slots = [...draw.slots];
  slots[firstIndex] = secondSlot;
  slots[secondIndex] = firstSlot;
  const hasEmptyPair = [firstIndex, secondIndex].some(
    (index) => !slots[index] && !slots[getOpponentSlotIndex(index)],
  );
  if (hasEmptyPair) {
    throw new DrawRefusalError('invalidSwap', 'This swap would put two byes against each other.');
  }
  return { ...draw, slots };
}
