export const ENTRY_STATUSES = [
  'pending',
  'submitted',
  'approved',
  'rejected',
  'withdrawn',
] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const MAX_TXN_REF_LENGTH = 40;
export const MAX_REASON_LENGTH = 200;

/** The `entrant` made the entry or accepted its first position. An `invitee` has not accepted yet. */
export const ENTRY_ROLES = ['entrant', 'partner', 'invitee'] as const;
export type EntryRole = (typeof ENTRY_ROLES)[number];

export const PAYMENT_METHODS = ['upi', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const REFUND_REASONS = ['withdrawn', 'overCap', 'cancelled', 'notReviewed'] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

/** `declined` records that the organiser owes nothing, as when the money never arrived. */
export const REFUND_OUTCOMES = ['refunded', 'declined'] as const;
export type RefundOutcome = (typeof REFUND_OUTCOMES)[number];
