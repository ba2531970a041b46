import { sumBy } from '../common/collections';
import type { TournamentStatus } from '../tournament/types';
import { isCategoryFull, type CategoryCapacity } from './actions';
import type { EntryStatus, PaymentMethod, RefundOutcome, RefundReason } from './types';

/** The label that a UPI app or a bank's SMS puts before a 12-digit reference. */
const TXN_REF_LABEL_PATTERN =
  /^(?:UPI|UTR|RRN|REFERENCE|REF|TRANSACTION|TXN|NUMBER|NO|ID|[.:#-])+(?=\d{12}$)/;

/** People copy references with spaces, labels and in either case; equal ones must compare equal. */
export function normaliseTxnRef(text: string): string {
  return text
    .replace(/[\s\p{Cf}]/gu, '')
    .toUpperCase()
    .replace(TXN_REF_LABEL_PATTERN, '');
}

interface EntryPayment {
  status: EntryStatus;
  feePaise: number;
  /** Null until the organiser confirms the payment. */
  paymentMethod: PaymentMethod | null;
  /** Null while no payment is claimed: before the first screenshot, and after a rejection. */
  submittedAt: Date | null;
}

/** Why a paid entry belongs on the refunds list; null if it does not. */
export function getRefundReason(
  entry: EntryPayment,
  category: CategoryCapacity,
  tournamentStatus: TournamentStatus,
): RefundReason | null {
  const isPaid = entry.feePaise > 0 && (entry.paymentMethod ?? entry.submittedAt) !== null;
  if (!isPaid) return null;
  if (entry.status === 'withdrawn') return 'withdrawn';
  if (tournamentStatus === 'cancelled') return 'cancelled';
  if (entry.status !== 'submitted') return null;
  if (isCategoryFull(category)) return 'overCap';
  return tournamentStatus === 'finished' ? 'notReviewed' : null;
}

interface CountedEntry extends Omit<EntryPayment, 'submittedAt'> {
  checkedIn: boolean;
  refundReason: RefundReason | null;
  refundOutcome: RefundOutcome | null;
}

export interface EntryTotals {
  approvedCount: number;
  checkedInCount: number;
  submittedCount: number;
  refundDueCount: number;
  /** Confirmed payments that were not refunded: `upiPaise` plus `cashPaise`. */
  collectedPaise: number;
  upiPaise: number;
  cashPaise: number;
  submittedPaise: number;
  refundDuePaise: number;
  refundedPaise: number;
}

export function computeEntryTotals(entries: readonly CountedEntry[]): EntryTotals {
  const sumFees = (subset: CountedEntry[]): number => sumBy(subset, (entry) => entry.feePaise);
  const approved = entries.filter((entry) => entry.status === 'approved');
  const submitted = entries.filter((entry) => entry.status === 'submitted');
  const refundsDue = entries.filter((entry) => entry.refundReason && !entry.refundOutcome);
  const collected = entries.filter(
    (entry) => entry.paymentMethod && entry.refundOutcome !== 'refunded',
  );
  return {
    approvedCount: approved.length,
    checkedInCount: approved.filter((entry) => entry.checkedIn).length,
    submittedCount: submitted.length,
    refundDueCount: refundsDue.length,
    collectedPaise: sumFees(collected),
    upiPaise: sumFees(collected.filter((entry) => entry.paymentMethod === 'upi')),
    cashPaise: sumFees(collected.filter((entry) => entry.paymentMethod === 'cash')),
    submittedPaise: sumFees(submitted),
    refundDuePaise: sumFees(refundsDue),
    refundedPaise: sumFees(entries.filter((entry) => entry.refundOutcome === 'refunded')),
  };
}
