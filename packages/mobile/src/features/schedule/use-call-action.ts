import { ApiError, getErrorMessage } from '@/api/errors';
import { confirmAction } from '@/components/confirm-dialog';
import { playLightHaptic } from '@/platform/haptics';
import { showErrorToast } from '@/platform/toast';
import { useCallMatch, type MatchCall } from './schedule-queries';

export interface CallAction {
  callMatch: (call: MatchCall) => void;
  isCalling: boolean;
}

/** Calls a match, and asks the organiser before cutting a player's rest short. */
export function useCallAction(tournamentId: string): CallAction {
  const { mutateAsync, isPending } = useCallMatch(tournamentId);

  async function sendCall(call: MatchCall): Promise<void> {
    try {
      await mutateAsync(call);
      playLightHaptic();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'player_resting'))
        return showErrorToast(getErrorMessage(error));
      const isConfirmed = await confirmAction({
        title: 'Call before the rest is over?',
        message: error.message,
        confirmTitle: 'Call now',
        cancelTitle: 'Let them rest',
      });
      if (isConfirmed) await sendCall({ ...call, overridesRest: true });
    }
  }

  return { callMatch: (call) => void sendCall(call), isCalling: isPending };
}
