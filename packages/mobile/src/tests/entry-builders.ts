import type { DeskEntry, Entry, EntryMember } from '@/api/schema';
import { buildCategory, buildPlayer } from './builders';

export function buildMember(name: string, overrides: Partial<EntryMember> = {}): EntryMember {
  return { player: buildPlayer(name), state: 'accepted', placeholderId: null, ...overrides };
}

export function buildPayment(overrides: Partial<NonNullable<Entry['payment']>> = {}) {
  return {
    screenshotUrl: null,
    txnRef: null,
    rejectReason: null,
    submittedAt: null,
    paymentMethod: null,
    refundReason: null,
    refundOutcome: null,
    ...overrides,
  };
}

const UNDRAWN_ENTRY = { feePaise: 30_000, checkedIn: false, noShow: false, isDrawn: false };

/** The signed-in player's own entry, awaiting its payment. */
export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    ...UNDRAWN_ENTRY,
    id: 'entry-1',
    number: 1,
    name: 'Ananya Nair',
    members: [
      buildMember('Ananya Nair', { player: buildPlayer('Ananya Nair', { isViewer: true }) }),
    ],
    status: 'pending',
    actions: ['submit', 'withdraw'],
    tournament: {
      id: 'tournament-1',
      name: 'Deccan Open',
      status: 'open',
      startDate: '2027-01-16',
      endDate: '2027-01-17',
      venueName: 'Lakeview Shuttle Arena',
    },
    category: buildCategory(),
    viewerRole: 'entrant',
    payment: buildPayment(),
    upiId: 'smashclub@examplebank',
    passText: null,
    ...overrides,
  };
}

/** An approved entry, paid by UPI and not checked in. */
export function buildDeskEntry(
  number: number,
  name: string,
  overrides: Partial<DeskEntry> = {},
): DeskEntry {
  return {
    ...UNDRAWN_ENTRY,
    ...buildPayment({
      paymentMethod: 'upi',
      submittedAt: '2027-01-10T04:18:00Z',
      screenshotUrl: `/entries/entry-${number}/screenshot`,
    }),
    id: `entry-${number}`,
    number,
    name,
    members: name.split(' / ').map((playerName) => buildMember(playerName)),
    status: 'approved',
    actions: ['withdraw'],
    categoryId: 'category-1',
    categoryName: 'Open Singles',
    needsPartner: false,
    relatedEntryIds: [],
    duplicates: [],
    ...overrides,
  };
}
