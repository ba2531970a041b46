import type { DeviceEvent, MatchLog } from '@shuttle-adda/domain';
import { onlineManager } from '@tanstack/react-query';
import { announceMessage } from '@/platform/announce';
import { playLightHaptic, playSuccessHaptic } from '@/platform/haptics';
import { showErrorToast } from '@/platform/toast';
import { formatScoreAnnouncement } from './court-labels';
import { getMatchState, useScoringStore } from './scoring-store';

/** Shows `event` at once, then stores and sends it. */
export function recordEvent(log: MatchLog, event: DeviceEvent): void {
  const { queue } = useScoringStore.getState();
  if (!queue) return;
  const problem = queue.recordEvent(log, event);
  if (problem !== null) {
    showErrorToast(problem);
    return;
  }
  // Sending starts after the next frame, so that it does not delay the new score.
  if (onlineManager.isOnline()) requestAnimationFrame(() => setTimeout(() => void queue.sync()));

  const state = getMatchState(log);
  const hasGameEnded = state.winner !== null || state.playBreak?.type === 'betweenGames';
  if (hasGameEnded && event.type !== 'undo') playSuccessHaptic();
  else playLightHaptic();
  announceMessage(formatScoreAnnouncement(log, state));
}
