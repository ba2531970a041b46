import { hasTournamentEnded, isCategoryFull } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import type { DeskEntry, Tournament } from '@/api/schema';
import { StateMessage } from '@/components/state-message';
import { ScreenshotViewer, type Screenshot } from '@/features/entries/screenshot/screenshot-viewer';
import { useInviteAction } from '@/features/tournaments/use-invite-action';
import { useNow } from '@/platform/use-now';
import { DeskList } from '../desk-list';
import { useDeskEntries } from '../desk-queries';
import { PaymentCard } from './payment-card';
import { RejectSheet } from './reject-sheet';
import { ReviewButtons, type ReviewButtonsProps } from './review-buttons';
import { useApprovals } from './use-approvals';

/** Submitted entries, the longest waiting first. */
function listQueue(entries: DeskEntry[], approvingIds: string[]): DeskEntry[] {
  return entries
    .filter((entry) => entry.status === 'submitted' || approvingIds.includes(entry.id))
    .sort((first, second) => (first.submittedAt ?? '').localeCompare(second.submittedAt ?? ''));
}

export function DeskPaymentsTab({ tournament }: { tournament: Tournament }): ReactElement {
  const query = useDeskEntries(tournament.id);
  const now = useNow();
  const inviteAction = useInviteAction(tournament);
  const { approvingIds, approveEntry } = useApprovals(tournament.id);
  const [entryToReject, setEntryToReject] = useState<DeskEntry | null>(null);
  const [viewed, setViewed] = useState<{ entry: DeskEntry; screenshot: Screenshot } | null>(null);
  const hasEnded = hasTournamentEnded(tournament.status);

  /** A decision closes the viewer, which would cover its toast or sheet. */
  function getReviewProps(entry: DeskEntry): ReviewButtonsProps {
    return {
      name: entry.name,
      isApproving: approvingIds.includes(entry.id),
      isCategoryFull: tournament.categories.some(
        (category) => category.id === entry.categoryId && isCategoryFull(category),
      ),
      onApprove() {
        setViewed(null);
        void approveEntry(entry.id);
      },
      onReject() {
        setViewed(null);
        setEntryToReject(entry);
      },
    };
  }

  return (
    <>
      <DeskList
        query={query}
        items={hasEnded ? [] : listQueue(query.data ?? [], approvingIds)}
        renderItem={(entry) => (
          <PaymentCard
            entry={entry}
            now={now}
            review={getReviewProps(entry)}
            onOpenScreenshot={(screenshot) => setViewed({ entry, screenshot })}
          />
        )}
        empty={
          <StateMessage
            icon="checkCircleOutline"
            title="No payments to review"
            message={
              hasEnded
                ? 'This tournament has ended. Any refunds are on the Money tab.'
                : 'A player’s screenshot appears here as soon as they send it.'
            }
            action={inviteAction}
          />
        }
      />
      {viewed && (
        <ScreenshotViewer
          screenshot={viewed.screenshot}
          footer={<ReviewButtons {...getReviewProps(viewed.entry)} />}
          onClose={() => setViewed(null)}
        />
      )}
      {entryToReject && (
        <RejectSheet
          tournamentId={tournament.id}
          entry={entryToReject}
          onClose={() => setEntryToReject(null)}
        />
      )}
    </>
  );
}
