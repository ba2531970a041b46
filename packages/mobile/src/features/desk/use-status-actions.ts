import { hasTournamentEnded } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { Tournament } from '@/api/schema';
import { confirmAction } from '@/components/confirm-dialog';
import type { MenuItem } from '@/components/menu-sheet';
import {
  useCancelTournament,
  useChangeTournamentStatus,
  useFinishTournament,
} from '@/features/tournaments/tournament-queries';
import { showToast } from '@/platform/toast';

/** The menu items that move the tournament on from its current status. */
export function useStatusActions({
  id,
  name,
  status,
  categories,
}: Tournament): (MenuItem | false)[] {
  const changeStatus = useChangeTournamentStatus();
  const finishTournament = useFinishTournament(id);
  const cancelTournament = useCancelTournament(id);

  async function confirmFinish(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Finish ${name}?`,
      message: 'Results become final and ranking points are awarded. This cannot be undone.',
      confirmTitle: 'Finish tournament',
    });
    if (!isConfirmed) return;
    finishTournament.mutate(undefined, {
      onSuccess: () => {
        showToast('Tournament finished');
        router.push(`/tournaments/${id}?tab=podium`);
      },
    });
  }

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
