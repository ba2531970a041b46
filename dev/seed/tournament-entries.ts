import { getItemAt } from '@shuttle-adda/domain';
import type { Context } from '../../packages/server/src/context';
import type { PlayerChoice } from '../../packages/server/src/modules/entries/entries.schemas';
import {
  createDeskEntry,
  createEntry,
} from '../../packages/server/src/modules/entries/entries.service';
import { acceptInvitation } from '../../packages/server/src/modules/entries/partners.service';
import { submitScreenshot } from '../../packages/server/src/modules/entries/payments.service';
import type { Category } from '../../packages/server/src/modules/tournaments/categories.schemas';
import { drawPaymentScreenshot } from './payment-screenshot';
import type { SeedTournament } from './tournament-setup';
import type { SeedUser } from './users';

/** A string is a player without an account. */
export type Entrant = SeedUser | string;

function toPlayerChoice(entrant: Entrant): PlayerChoice {
  return typeof entrant === 'string'
    ? { kind: 'typed', name: entrant }
    : { kind: 'account', username: entrant.username };
}

/** Adds approved desk entries and returns their ids. In doubles, neighbours in `entrants` pair up. */
export async function addDeskEntries(
  context: Context,
  tournament: SeedTournament,
  categoryIndex: number,
  entrants: Entrant[],
  { checkedIn }: { checkedIn: boolean },
): Promise<string[]> {
  const category = getItemAt(tournament.categories, categoryIndex);
  const teamSize = category.type === 'singles' ? 1 : 2;
  const entryIds: string[] = [];
  for (let index = 0; index < entrants.length; index += teamSize) {
    const team = entrants.slice(index, index + teamSize);
    const input = { categoryId: category.id, players: team.map(toPlayerChoice), checkedIn };
    const entryId = await createDeskEntry(context, { userId: tournament.organiserId }, input);
    for (const entrant of team) {
      if (typeof entrant !== 'string') await acceptInvitation(context, entrant.id, entryId);
    }
    entryIds.push(entryId);
  }
  return entryIds;
}

/** Enters from the app and uploads a payment screenshot. The partner is left invited. */
export async function submitPaidEntry(
  context: Context,
  category: Category,
  { player, partner, txnRef }: { player: SeedUser; partner?: Entrant; txnRef: string },
): Promise<string> {
  const input = { categoryId: category.id, partner: partner ? toPlayerChoice(partner) : undefined };
  const entryId = await createEntry(context, { userId: player.id }, input);
  const file = await drawPaymentScreenshot({
    payerName: player.name,
    amountPaise: category.feePaise,
    paidAt: context.clock.now(),
    txnRef,
  });
  await submitScreenshot(context, player.id, entryId, { file, txnRef });
  return entryId;
}
