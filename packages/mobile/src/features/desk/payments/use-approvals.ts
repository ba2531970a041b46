import { useState } from 'react';
import { useReviewEntry } from '../desk-queries';

/** Longer than a double tap, whose second tap would otherwise approve the card that moves up. */
const MIN_APPROVAL_DISPLAY_MS = 600;

interface Approvals {
  /** The entries whose cards stay in the queue, although they may be approved already. */
  approvingIds: string[];
  approveEntry: (id: string) => Promise<void>;
}

export function useApprovals(tournamentId: string): Approvals {
  const { mutateAsync } = useReviewEntry(tournamentId);
  const [approvingIds, setApprovingIds] = useState<string[]>([]);

  async function approveEntry(id: string): Promise<void> {
    setApprovingIds((ids) => [...ids, id]);
    // The query client shows a failure.
    await Promise.allSettled([
      mutateAsync({ id, review: { decision: 'approve' } }),
      new Promise((resolve) => setTimeout(resolve, MIN_APPROVAL_DISPLAY_MS)),
    ]);
    setApprovingIds((ids) => ids.filter((otherId) => otherId !== id));
  }

  return { approvingIds, approveEntry };
}
