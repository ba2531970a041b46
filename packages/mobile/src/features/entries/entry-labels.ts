import { formatRupees, type EntryStatus, type PaymentMethod } from '@shuttle-adda/domain';
import type { Category, DuplicatePayment, Entry } from '@/api/schema';
import type { TagProps } from '@/components/tag';

const STATUS_TAGS: Record<EntryStatus, TagProps> = {
  pending: { text: 'Payment due', tone: 'warning' },
  submitted: { text: 'Payment submitted', tone: 'blue' },
  approved: { text: 'Approved', tone: 'success' },
  rejected: { text: 'Rejected', tone: 'danger' },
  withdrawn: { text: 'Withdrawn' },
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = { upi: 'UPI', cash: 'Cash' };

export function getEntryStatusTag({
  status,
  feePaise,
  checkedIn,
  noShow,
}: Pick<Entry, 'status' | 'feePaise' | 'checkedIn' | 'noShow'>): TagProps {
  if (status === 'submitted' && feePaise === 0) return { text: 'Awaiting approval', tone: 'blue' };
  if (status === 'approved' && noShow) return { text: 'No-show', tone: 'danger' };
  if (status === 'approved' && checkedIn) return { text: 'Checked in', tone: 'success' };
  return STATUS_TAGS[status];
}

/** For a player, the tournament's end or an open invitation matters more than the status. */
export function getOwnEntryTag(entry: Entry): TagProps {
  if (entry.tournament.status === 'cancelled') return { text: 'Cancelled', tone: 'danger' };
  if (entry.actions.includes('accept')) return { text: 'Invitation', tone: 'info' };
  if (entry.tournament.status === 'finished' && entry.status === 'pending')
    return { text: 'Not paid' };
  return getEntryStatusTag(entry);
}

/** `22 of 24 places taken · 1 awaiting review` */
export function formatSlots({ approvedCount, cap, submittedCount }: Category): string {
  const takenText = `${approvedCount} of ${cap} places taken`;
  return submittedCount > 0 ? `${takenText} · ${submittedCount} awaiting review` : takenText;
}

/** The viewer's partner, or null if they play alone. */
export function getPartnerName({ members }: Entry): string | null {
  return members.find(({ player }) => !player.isViewer)?.player.name ?? null;
}

export function formatRefundState({ feePaise, payment }: Entry): string | null {
  if (!payment?.refundReason) return null;
  if (payment.refundOutcome === 'declined')
    return 'The organiser has recorded that no refund is due.';
  return payment.refundOutcome === 'refunded'
    ? `The organiser has refunded ${formatRupees(feePaise)}.`
    : `${formatRupees(feePaise)} is on the organiser’s refunds list.`;
}

/** `₹300 · Ref 401522338871` */
export function formatPaymentClaim(feePaise: number, txnRef: string | null): string {
  return `${formatRupees(feePaise)} · ${formatTxnRef(txnRef)}`;
}

export function formatTxnRef(txnRef: string | null): string {
  return txnRef ? `Ref ${txnRef}` : 'No reference given';
}

export function formatDuplicateKind({
  isSameReference,
  isSameScreenshot,
}: DuplicatePayment): string {
  if (isSameReference && isSameScreenshot) return 'Same reference and screenshot';
  return isSameReference ? 'Same reference' : 'Same screenshot';
}
