import {
  CATEGORY_TYPES,
  formatRupees,
  hasTournamentEnded,
  sumBy,
  type CategoryFormat,
  type CategoryType,
  type TournamentStatus,
} from '@shuttle-adda/domain';
import type { Category, TournamentSummary } from '@/api/schema';
import type { TagProps } from '@/components/tag';

const FEW_SLOTS_THRESHOLD = 5;

export const CATEGORY_TYPE_LABELS: Record<CategoryType, string> = {
  singles: 'Singles',
  doubles: 'Doubles',
};

export const CATEGORY_TYPE_OPTIONS = CATEGORY_TYPES.map((value) => ({
  value,
  label: CATEGORY_TYPE_LABELS[value],
}));

export const CATEGORY_FORMAT_LABELS: Record<CategoryFormat, string> = {
  groupsKnockout: 'Groups, then knockout',
  knockout: 'Knockout only',
};

export const STATUS_TAGS: Record<TournamentStatus, TagProps> = {
  draft: { text: 'Draft' },
  open: { text: 'Entries open', tone: 'success' },
  closed: { text: 'Entries closed' },
  live: { text: 'Live', tone: 'danger', hasDot: true },
  finished: { text: 'Finished' },
  cancelled: { text: 'Cancelled', tone: 'danger' },
};

function countFreeSlots(category: Category): number {
  return category.isDrawn ? 0 : category.cap - category.approvedCount;
}

/** While entries are open, few or no free slots are worth more than the status. */
export function getStatusTag({ status, categories }: TournamentSummary): TagProps {
  const freeSlotCount = sumBy(categories, countFreeSlots);
  if (status !== 'open' || freeSlotCount > FEW_SLOTS_THRESHOLD) return STATUS_TAGS[status];
  if (categories.every((category) => category.isDrawn)) return STATUS_TAGS.closed;
  return freeSlotCount === 0
    ? { text: 'Full' }
    : { text: `${freeSlotCount} left`, tone: 'warning' };
}

/** Nothing can be reviewed after the tournament has ended. */
export function countEntriesToReview({ status, categories }: TournamentSummary): number {
  return hasTournamentEnded(status) ? 0 : sumBy(categories, (category) => category.submittedCount);
}

export function formatFee(feePaise: number): string {
  return feePaise === 0 ? 'Free' : formatRupees(feePaise);
}

export function formatFeeRange(categories: Category[]): string {
  const fees = categories.map((category) => category.feePaise);
  return [...new Set([Math.min(...fees), Math.max(...fees)])].map(formatFee).join(' – ');
}
