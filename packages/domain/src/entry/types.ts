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
