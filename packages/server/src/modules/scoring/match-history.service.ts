import {
  formatGames,
  formatMatchRound,
  getMatchEntryIds,
  removeUnplayedGames,
  type DeviceEvent,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { recordHistory } from '../draws/history.service';
import type { Match } from '../matches/matches.schemas';

export function recordMatchHistory(
  context: Context,
  actorId: string,
  match: Match,
  change: { summary: string; reason?: string },
): Promise<void> {
  return recordHistory(context, {
    categoryId: match.categoryId,
    actorId,
    kind: 'result',
    summary: `${formatMatchRound(match)}: ${change.summary}`,
    reason: change.reason,
    entryIds: getMatchEntryIds(match),
  });
}

/** `21–18, 5–21, 0–21 (retired)` */
export function formatResult(match: Match): string {
  return formatGames(match.games) + (match.retiredSide ? ' (retired)' : '');
}

/** Records the events that an organiser may have to trace. Rallies stay in the match's log only. */
export async function recordEventHistory(
  context: Context,
  actorId: string,
  savedMatch: Match,
  events: DeviceEvent[],
): Promise<void> {
  for (const event of events) {
    if (event.type === 'setScore') {
      const summary = `score set to ${formatGames(removeUnplayedGames(event.games)) || '0–0'}`;
      await recordMatchHistory(context, actorId, savedMatch, { summary });
    } else if (event.type === 'confirm') {
      const summary = `confirmed ${formatResult(savedMatch)}`;
      await recordMatchHistory(context, actorId, savedMatch, { summary });
    }
  }
}
