import { computeEntryTotals, formatRupees } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { StatRow } from '@/components/stat-row';
import { useDeskEntries } from './desk-queries';

const UNKNOWN_FIGURE = '–';

export function DeskSummary({ tournament }: { tournament: Tournament }): ReactElement {
  const { data: entries } = useDeskEntries(tournament.id);
  const { approvedCount, collectedPaise, checkedInCount } = computeEntryTotals(entries ?? []);
  const stats = [
    { label: 'Approved', value: String(approvedCount) },
    { label: 'Collected', value: formatRupees(collectedPaise) },
    { label: 'Checked in', value: `${checkedInCount} / ${approvedCount}` },
  ];
  return (
    <StatRow
      stats={entries ? stats : stats.map(({ label }) => ({ label, value: UNKNOWN_FIGURE }))}
    />
  );
}
