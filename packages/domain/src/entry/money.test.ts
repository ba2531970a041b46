import { describe, expect, it } from 'vitest';
import { computeEntryTotals, getRefundReason, normaliseTxnRef } from './money';

const PAID_ENTRY = {
  status: 'approved',
  feePaise: 30_000,
  paymentMethod: 'upi',
  submittedAt: new Date(0),
  checkedIn: false,
  refundReason: null,
  refundOutcome: null,
} as const;
const SUBMITTED_ENTRY = { ...PAID_ENTRY, status: 'submitted', paymentMethod: null } as const;
const OPEN_CATEGORY = { cap: 8, approvedCount: 7 };
const FULL_CATEGORY = { cap: 8, approvedCount: 8 };

describe('normaliseTxnRef', () => {
  it.each([
    '4015 2233 8871',
    '\u202a401522338871\u202c',
    'UTR: 401522338871',
    'UPI Ref No. 401522338871',
    'UPI transaction ID\n401522338871',
  ])('extracts the reference from %j', (text) =>
    expect(normaliseTxnRef(text)).toBe('401522338871'),
  );

  it('keeps the letters of a reference in another format', () => {
    expect(normaliseTxnRef('t2701101405123456789')).toBe('T2701101405123456789');
  });
});

describe('getRefundReason', () => {
  it('owes nothing to an approved entry in a full category', () => {
    expect(getRefundReason(PAID_ENTRY, FULL_CATEGORY, 'live')).toBeNull();
  });

  it('refunds a submitted entry only once its category is full', () => {
    expect(getRefundReason(SUBMITTED_ENTRY, OPEN_CATEGORY, 'open')).toBeNull();
    expect(getRefundReason(SUBMITTED_ENTRY, FULL_CATEGORY, 'open')).toBe('overCap');
  });

  it('refunds a payment that was never reviewed before the finish', () => {
    expect(getRefundReason(SUBMITTED_ENTRY, OPEN_CATEGORY, 'finished')).toBe('notReviewed');
  });

  it('owes nothing to a free entry', () => {
    expect(getRefundReason({ ...PAID_ENTRY, feePaise: 0 }, OPEN_CATEGORY, 'cancelled')).toBeNull();
  });
});

describe('computeEntryTotals', () => {
  it('splits confirmed payments by method and leaves out unreviewed ones', () => {
    const cashEntry = {
      ...PAID_ENTRY,
      paymentMethod: 'cash',
      feePaise: 50_000,
      checkedIn: true,
    } as const;
    expect(computeEntryTotals([PAID_ENTRY, cashEntry, SUBMITTED_ENTRY])).toMatchObject({
      approvedCount: 2,
      checkedInCount: 1,
      upiPaise: 30_000,
      cashPaise: 50_000,
      collectedPaise: 80_000,
      submittedPaise: 30_000,
    });
  });

  it('counts a withdrawn payment as collected until it is refunded', () => {
    const withdrawn = { ...PAID_ENTRY, status: 'withdrawn', refundReason: 'withdrawn' } as const;
    expect(computeEntryTotals([withdrawn])).toMatchObject({
      collectedPaise: 30_000,
      refundDuePaise: 30_000,
    });
    expect(computeEntryTotals([{ ...withdrawn, refundOutcome: 'refunded' }])).toMatchObject({
      collectedPaise: 0,
      refundDuePaise: 0,
      refundedPaise: 30_000,
    });
  });
});
