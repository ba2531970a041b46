import { hasTournamentEnded } from '@shuttle-adda/domain';
import type { Tournament } from '@/api/schema';
import { confirmAction } from '@/components/confirm-dialog';
import type { MenuItem } from '@/components/menu-sheet';
import {
  useCancelTournament,
  useChangeTournamentStatus,
} from '@/features/tournaments/tournament-queries';
import { showToast } from '@/platform/toast';
import { useFinishAction } from './use-finish-action';

/** The menu items that move the tournament on from its current status. */
export function useStatusActions(tournament: Tournament): (MenuItem | false)[] {
  const { id, name, status, categories } = tournament;
  const changeStatus = useChangeTournamentStatus();
  const { confirmFinish } = useFinishAction(tournament);
  const cancelTournament = useCancelTournament(id);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Cancel ${name}?`,
      message:
        'Every player is told, and paid entries go on your refunds list. This cannot be undone.',
      confirmTitle: 'Cancel tournament',
      isDestructive: true,
    });
    if (isConfirmed)
      cancelTournament.mutate(undefined, { onSuccess: () => showToast('Tournament cancelled') });
  }

  if (hasTournamentEnded(status) || status === 'draft') return [];
  return [
    status === 'open' && {
      title: 'Close entries',
      subtitle: 'Desk entries stay possible',
      icon: 'lock',
      onPress: () =>
        changeStatus.mutate(
          { id, status: 'closed' },
          { onSuccess: () => showToast('Entries closed') },
        ),
    },
    status === 'closed' && {
      title: 'Reopen entries',
      icon: 'unlock',
      onPress: () =>
        changeStatus.mutate(
          { id, status: 'open' },
          { onSuccess: () => showToast('Entries reopened') },
        ),
    },
    categories.some((category) => category.isDrawn) && {
      title: 'Finish tournament',
      icon: 'flag',
      onPress: () => void confirmFinish(),
    },
    {
      title: 'Cancel tournament',
      icon: 'block',
      isDestructive: true,
      onPress: () => void confirmCancellation(),
    },
  ];
}
