import type { CategoryFormat } from '../tournament';
import { addToBracket, swapSlots } from './bracket-edits';
import { deriveDraw, isDrawGenerated } from './derive';
import { markNoShow, setAbsence } from './entries';
import { generateDraw } from './generate';
import { addPool, moveEntry, removePool } from './pool-edits';
import { DrawRefusalError } from './refusal';
import type { Draw, DrawEdit } from './types';

function requireUnlocked(draw: Draw): Draw {
  if (draw.isLocked) throw new DrawRefusalError('locked', 'The draw is locked. Unlock it first.');
  return draw;
}

function requireGenerated(draw: Draw): Draw {
  if (!isDrawGenerated(draw)) throw new DrawRefusalError('notGenerated', 'Make the draw first.');
  return draw;
}

function requireEditable(draw: Draw, format: CategoryFormat): Draw {
  if (draw.format !== format) {
    throw new DrawRefusalError('wrongFormat', "This change does not fit the category's format.");
  }
  return requireUnlocked(requireGenerated(draw));
}

function changeDrawInputs(draw: Draw, edit: DrawEdit): Draw {
  switch (edit.type) {
    case 'generate':
      return generateDraw(requireUnlocked(draw), edit.seededEntryIds);
    case 'moveEntry':
      return moveEntry(requireEditable(draw, 'groupsKnockout'), edit.entryId, edit.poolIndex);
    case 'addPool':
      return addPool(requireEditable(draw, 'groupsKnockout'), edit.entryIds);
    case 'removePool':
      return removePool(requireEditable(draw, 'groupsKnockout'), edit.poolIndex);
    case 'addToBracket':
      return addToBracket(requireEditable(draw, 'knockout'), edit.entryId);
    case 'swapSlots':
      return swapSlots(
        requireEditable(draw, 'knockout'),
        edit.firstSlotIndex,
        edit.secondSlotIndex,
      );
    case 'markNoShow':
      return markNoShow(draw, edit.entryId);
    case 'withdraw':
      return setAbsence(draw, edit.entryId, 'withdrawn');
    case 'reinstate':
      return setAbsence(draw, edit.entryId, null);
    case 'lock':
      return { ...requireGenerated(draw), isLocked: true };
    case 'unlock':
      return { ...draw, isLocked: false };
  }
}

/**
 * The draw after `edit`, with its unplayed matches derived again.
 *
 * @throws DrawRefusalError if the rules do not allow `edit`.
 */
export function applyDrawEdit(draw: Draw, edit: DrawEdit): Draw {
  return deriveDraw(changeDrawInputs(draw, edit));
}
