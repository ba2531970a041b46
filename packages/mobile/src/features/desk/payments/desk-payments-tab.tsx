import { hasTournamentEnded } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import type { DeskEntry, Tournament } from '@/api/schema';
import { StateMessage } from '@/components/state-message';
import { useNow } from '@/platform/use-now';
import { DeskList } from '../desk-list';
import { useDeskEntries } from '../desk-queries';
import { PaymentCard } from './payment-card';
import { RejectSheet } from './reject-sheet';

/** Submitted entries, the longest waiting first. */
function listQueue(entries: DeskEntry[]): DeskEntry[] {
  return entries
    .filter((entry) => entry.status === 'submitted')
    .sort((first, second) => (first.submittedAt ?? '').localeCompare(second.submittedAt ?? ''));
}

export function DeskPaymentsTab({ tournament }: { tournament: Tournament }): ReactElement {
  const query = useDeskEntries(tournament.id);
  const now = useNow();
  const [entryToReject, setEntryToReject] = useState<DeskEntry | null>(null);
  const hasEnded = hasTournamentEnded(tournament.status);
  return (
    <>
      <DeskList
        query={query}
        items={hasEnded ? [] : listQueue(query.data ?? [])}
        renderItem={(entry) => (
          <PaymentCard
            tournament={tournament}
            entry={entry}
            now={now}
            onReject={() => setEntryToReject(entry)}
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
          />
        }
      />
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
