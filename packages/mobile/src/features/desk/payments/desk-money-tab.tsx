import {
  computeEntryTotals,
  formatCount,
  formatRupees,
  type EntryTotals,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { DeskEntry, Tournament } from '@/api/schema';
import { IconCircle } from '@/components/icon-circle';
import { ListGroup, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { DeskList } from '../desk-list';
import { useDeskEntries } from '../desk-queries';
import { RefundCard } from './refund-card';

const TOTAL_ROWS = [
  { total: 'upiPaise', title: 'Collected by UPI', icon: 'phoneDevice', tone: 'primary' },
  { total: 'cashPaise', title: 'Collected in cash', icon: 'cash', tone: 'success' },
  { total: 'submittedPaise', title: 'Awaiting review', icon: 'clock', tone: 'blue' },
  { total: 'refundedPaise', title: 'Refunded', icon: 'refund', tone: 'neutral' },
] as const;

function MoneyTotals({ totals }: { totals: EntryTotals }): ReactElement {
  const dueText = `${formatCount(totals.refundDueCount, 'refund')} due · ${formatRupees(totals.refundDuePaise)}`;
  return (
    <>
      <ListGroup>
        {TOTAL_ROWS.map(({ total, title, icon, tone }) => (
          <ListRow
            key={total}
            title={title}
            leading={<IconCircle icon={icon} tone={tone} size={36} />}
            trailing={
              <Text variant="cardTitle" isTabular>
                {formatRupees(totals[total])}
              </Text>
            }
          />
        ))}
      </ListGroup>
      <Section
        title="Refunds"
        action={totals.refundDueCount > 0 && <Tag text={dueText} tone="warning" />}
      />
    </>
  );
}

/** The refunds that are due, then the settled ones. */
function listRefunds(entries: DeskEntry[]): DeskEntry[] {
  const refunds = entries.filter((entry) => entry.refundReason);
  return [
    ...refunds.filter((entry) => !entry.refundOutcome),
    ...refunds.filter((entry) => entry.refundOutcome),
  ];
}

export function DeskMoneyTab({ tournament }: { tournament: Tournament }): ReactElement {
  const query = useDeskEntries(tournament.id);
  const entries = query.data ?? [];
  return (
    <DeskList
      query={query}
      items={listRefunds(entries)}
      renderItem={(entry) => <RefundCard tournamentId={tournament.id} entry={entry} />}
      header={<MoneyTotals totals={computeEntryTotals(entries)} />}
      empty={
        <Notice
          icon="checkCircleOutline"
          title="No refunds are due"
          text="A paid entry is listed here if it is withdrawn or cancelled, or its category fills first."
        />
      }
    />
  );
}
