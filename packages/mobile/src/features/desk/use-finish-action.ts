import { MIN_DRAW_ENTRIES } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { Category, Tournament } from '@/api/schema';
import { confirmAction } from '@/components/confirm-dialog';
import { useFinishTournament } from '@/features/tournaments/tournament-queries';
import { showToast } from '@/platform/toast';

interface FinishAction {
  confirmFinish: () => Promise<void>;
  isFinishing: boolean;
}

/** Names the categories that have enough entries but no draw, or returns null if there are none. */
export function formatUndrawnWarning(categories: Category[]): string | null {
  const names = categories
    .filter(({ isDrawn, approvedCount }) => !isDrawn && approvedCount >= MIN_DRAW_ENTRIES)
    .map(({ name }) => name);
  if (names.length === 0) return null;
  return `${names.join(', ')} ${names.length === 1 ? 'has' : 'have'} entries but no draw.`;
}

export function useFinishAction({ id, name, categories }: Tournament): FinishAction {
  const { mutateAsync, isPending } = useFinishTournament(id);

  function openPodium(): void {
    showToast('Tournament finished');
    router.push(`/tournaments/${id}?tab=podium`);
  }

  async function confirmFinish(): Promise<void> {
    const sentences = [
      formatUndrawnWarning(categories),
      'Results become final and ranking points are awarded. This cannot be undone.',
    ];
    const isConfirmed = await confirmAction({
      title: `Finish ${name}?`,
      message: sentences.filter(Boolean).join(' '),
      confirmTitle: 'Finish tournament',
    });
    // The live event can unmount the caller before the response, which would drop a `mutate`
    // callback. The query client shows a failure.
    if (isConfirmed) await mutateAsync().then(openPodium, () => undefined);
  }

  return { confirmFinish, isFinishing: isPending };
}
