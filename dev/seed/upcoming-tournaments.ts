import { addDays, getIndiaDate, getItemAt } from '@shuttle-adda/domain';
import type { Context } from '../../packages/server/src/context';
import { acceptInvitation } from '../../packages/server/src/modules/entries/partners.service';
import { reviewEntry } from '../../packages/server/src/modules/entries/payments.service';
import { withdrawEntry } from '../../packages/server/src/modules/entries/withdrawals.service';
import { addDeskEntries, submitPaidEntry } from './tournament-entries';
import {
  buildCategory,
  buildVenue,
  createDraft,
  publishTournament,
  selectPlayers,
  shiftClock,
  type SeedTournament,
} from './tournament-setup';
import type { SeedUser, SeedUsers } from './users';

const REUSED_TXN_REF = '401599120446';

/** Approved entries, then four payments to review, of which one reuses a reference. */
async function fillPaymentsQueue(
  context: Context,
  tournament: SeedTournament,
  users: SeedUsers,
): Promise<void> {
  const singles = getItemAt(tournament.categories, 0);
  const doubles = getItemAt(tournament.categories, 1);
  const getUser = (index: number): SeedUser => getItemAt(users.community, index);
  const earlierContext = shiftClock(context, -180);

  await addDeskEntries(
    earlierContext,
    tournament,
    0,
    [...selectPlayers(users, 0, 1, 2, 3, 4), 'Ramesh Gupta'],
    { checkedIn: false },
  );
  await addDeskEntries(earlierContext, tournament, 1, selectPlayers(users, 0, 1, 7, 8), {
    checkedIn: false,
  });
  for (const payment of [
    { player: getUser(13), txnRef: REUSED_TXN_REF },
    { player: users.player, txnRef: '401577015532' },
  ]) {
    const entryId = await submitPaidEntry(earlierContext, singles, payment);
    await reviewEntry(shiftClock(context, -50), tournament.organiserId, entryId, {
      decision: 'approve',
    });
  }

  const pair = { player: getUser(5), partner: getUser(6), txnRef: '401522338871' };
  const pairEntryId = await submitPaidEntry(shiftClock(context, -40), doubles, pair);
  await acceptInvitation(context, pair.partner.id, pairEntryId);
  await submitPaidEntry(shiftClock(context, -25), singles, {
    player: getUser(14),
    txnRef: REUSED_TXN_REF,
  });
  await submitPaidEntry(shiftClock(context, -18), singles, {
    player: getUser(24),
    txnRef: '401644870219',
  });
  await submitPaidEntry(shiftClock(context, -12), doubles, {
    player: getUser(2),
    partner: users.player,
    txnRef: '401688204417',
  });
}

/** One rejected payment, and one paid entry that was withdrawn and awaits a refund. */
async function addUnsettledEntries(
  context: Context,
  tournament: SeedTournament,
  users: SeedUsers,
): Promise<void> {
  const { organiserId, categories } = tournament;
  const category = getItemAt(categories, 2);
  const rejectedEntryId = await submitPaidEntry(context, category, {
    player: getItemAt(users.community, 17),
    txnRef: '401410093358',
  });
  await reviewEntry(context, organiserId, rejectedEntryId, {
    decision: 'reject',
    reason: 'This payment has not reached our account.',
  });

  const player = getItemAt(users.community, 18);
  const withdrawnEntryId = await submitPaidEntry(context, category, {
    player,
    txnRef: '401433761902',
  });
  await reviewEntry(context, organiserId, withdrawnEntryId, { decision: 'approve' });
  await withdrawEntry(context, player.id, withdrawnEntryId);
}

export async function seedUpcomingTournaments(context: Context, users: SeedUsers): Promise<void> {
  const today = getIndiaDate(context.clock.now());
  const otherOrganiser = getItemAt(users.community, 31);

  const cup = await publishTournament(context, users.organiser, {
    name: 'Golconda Cup',
    startDate: addDays(today, 14),
    endDate: addDays(today, 15),
    venue: buildVenue('Northside Indoor Courts', 'Kondapur'),
    categories: [
      buildCategory('Open', 'singles', { format: 'groupsKnockout' }),
      buildCategory('Open', 'doubles', { format: 'groupsKnockout' }),
      buildCategory('Advanced', 'singles'),
    ],
  });
  await addUnsettledEntries(shiftClock(context, -200), cup, users);
  await fillPaymentsQueue(context, cup, users);

  const masters = await publishTournament(context, otherOrganiser, {
    name: 'Twin City Masters',
    startDate: addDays(today, 28),
    venue: buildVenue('Parade Indoor Stadium', 'Marredpally'),
    prizePaise: 10_000_000,
    categories: [buildCategory('Elite', 'doubles', { feePaise: 100_000, cap: 6 })],
  });
  await addDeskEntries(context, masters, 0, selectPlayers(users, 12, 19, 16, 20, 5, 6), {
    checkedIn: false,
  });

  await publishTournament(context, otherOrganiser, {
    name: 'Weekend Smash',
    startDate: addDays(today, 35),
    venue: buildVenue('Green Park Clubhouse', 'Miyapur'),
    prizeText: 'Medals for the top four',
    prizePaise: null,
    categories: [buildCategory('Other', 'singles', { name: 'Beginner Singles', feePaise: 0 })],
  });
  await publishTournament(context, otherOrganiser, {
    name: 'Silicon City Open',
    startDate: addDays(today, 49),
    venue: buildVenue('Cubbon Shuttle Hall', 'Indiranagar', 'Bengaluru', 'Karnataka'),
    prizePaise: 6_000_000,
    categories: [
      buildCategory('Open', 'singles', { feePaise: 50_000 }),
      buildCategory('Elite', 'singles', { feePaise: 80_000 }),
    ],
  });
  await createDraft(context, users.organiser, {
    name: 'Corporate Shuttle League',
    startDate: addDays(today, 63),
    venue: buildVenue('Lakeview Shuttle Arena', 'Madhapur'),
    categories: [buildCategory('Other', 'doubles', { name: 'Mixed Doubles' })],
  });
}
