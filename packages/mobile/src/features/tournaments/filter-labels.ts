import { formatDateRange, formatDayMonth, formatRupees } from '@shuttle-adda/domain';
import { CATEGORY_TYPE_LABELS } from './tournament-labels';
import type { TournamentFilter } from './tournament-queries';

export const FILTER_GROUPS = ['Date', 'Category', 'Fee', 'Prize', 'City'] as const;
export type FilterGroup = (typeof FILTER_GROUPS)[number];

export const FILTER_FIELDS: Record<FilterGroup, (keyof TournamentFilter)[]> = {
  Date: ['phase', 'from', 'to'],
  Category: ['level', 'type'],
  Fee: ['minFeePaise', 'maxFeePaise'],
  Prize: ['minPrizePaise'],
  City: ['city'],
};

function describeDates({ from, to, phase }: TournamentFilter): string | undefined {
  if (from && to) return formatDateRange(from, to);
  if (from) return `From ${formatDayMonth(from)}`;
  if (to) return `Until ${formatDayMonth(to)}`;
  return phase === 'finished' ? 'Finished' : undefined;
}

export function describeFee({ minFeePaise, maxFeePaise }: TournamentFilter): string | undefined {
  if (maxFeePaise === 0) return 'Free';
  if (minFeePaise && maxFeePaise)
    return `${formatRupees(minFeePaise)} – ${formatRupees(maxFeePaise)}`;
  if (maxFeePaise) return `Up to ${formatRupees(maxFeePaise)}`;
  return minFeePaise ? `${formatRupees(minFeePaise)} or more` : undefined;
}

export function describePrize({ minPrizePaise }: TournamentFilter): string | undefined {
  return minPrizePaise ? `${formatRupees(minPrizePaise)} or more` : undefined;
}

/** What each group currently restricts, or undefined if it restricts nothing. */
export function describeFilter(filter: TournamentFilter): Record<FilterGroup, string | undefined> {
  const { level, type, city } = filter;
  return {
    Date: describeDates(filter),
    Category: [level, type && CATEGORY_TYPE_LABELS[type]].filter(Boolean).join(' · ') || undefined,
    Fee: describeFee(filter),
    Prize: describePrize(filter),
    City: city,
  };
}
