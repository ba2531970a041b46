import { deriveDraw } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { lockDrawState, runDrawRule, toDraw } from './draw-state.service';
import { publishDrawEvent, saveDraw } from './draw-storage.service';

/**
 * Saves and publishes what follows from the category's stored results: walkovers after a
 * retirement, qualifiers and the next round. It refuses a correction that would change who plays in
 * a started match. The caller must hold the tournament's lock.
 */
export async function reconcileDraw(context: Context, categoryId: string): Promise<void> {
  const state = await lockDrawState(context, categoryId);
  const draw = runDrawRule(() => deriveDraw(toDraw(state)));
  for (const match of await saveDraw(context, state, draw, 'result')) {
    await publishDrawEvent(context, state, 'match.updated', match.id);
  }
}
