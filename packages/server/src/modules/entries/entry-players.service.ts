import { normaliseSearchText } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { InvalidFieldsError } from '../../http/errors';
import { getUserIdByUsername } from '../players/players.service';
import type { PlayerChoice } from './entries.schemas';
import { getEntryRole, type EntryAccess } from './entry-access.service';
import { notifyAboutEntry } from './entry-notifications.service';
import * as queries from './entry-players.queries';
import { listEntryRecords, type EntryPlayerRecord } from './entry-records.service';

type PlayerIdentity = Pick<EntryPlayerRecord, 'userId' | 'placeholderId'>;

export async function createPlaceholder(
  context: Context,
  tournamentId: string,
  name: string,
): Promise<PlayerIdentity> {
  const { id } = await queries.insertPlaceholder(context.db, tournamentId, name);
  return { userId: null, placeholderId: id };
}

/** The players on the entries that the user made in this tournament. */
async function listOwnPlayers(
  context: Context,
  { userId, tournament }: EntryAccess,
): Promise<EntryPlayerRecord[]> {
  return (await listEntryRecords(context, { userId }))
    .filter(
      (entry) => entry.tournamentId === tournament.id && getEntryRole(entry, userId) === 'entrant',
    )
    .flatMap((entry) => entry.players);
}

async function resolvePlayerChoice(
  context: Context,
  access: EntryAccess,
  choice: PlayerChoice,
  fieldPath: string,
): Promise<PlayerIdentity> {
  const { tournament, userId } = access;
  if (choice.kind === 'account') {
    return {
      userId: await getUserIdByUsername(context, choice.username, fieldPath),
      placeholderId: null,
    };
  }
  if (choice.kind === 'typed') {
    // The partner of another category is the same person, who cannot be on two courts at once.
    const name = normaliseSearchText(choice.name);
    const knownPartner = (await listOwnPlayers(context, access)).find(
      (player) => normaliseSearchText(player.placeholderName ?? '') === name,
    );
    return knownPartner ?? createPlaceholder(context, tournament.id, choice.name);
  }
  const candidates =
    tournament.organiserId === userId
      ? (await listEntryRecords(context, { tournamentId: tournament.id })).flatMap(
          (entry) => entry.players,
        )
      : await listOwnPlayers(context, access);
  const player = candidates.find(({ placeholderId }) => placeholderId === choice.placeholderId);
  if (!player) throw new InvalidFieldsError({ [fieldPath]: 'Type this player’s name again.' });
  return player;
}

interface PlayerSlot {
  position: number;
  /** The form field under which a refusal is shown. */
  fieldPath: string;
}

/**
 * Takes `userId` off the undrawn pair in this category to which another player invited them, if
 * they have not accepted. A desk entry or a linked name is the organiser's own record, and stays.
 */
async function cancelPartnerInvitation(
  context: Context,
  access: EntryAccess,
  userId: string,
): Promise<void> {
  const entry = (await listEntryRecords(context, { userId })).find(
    ({ categoryId, status }) => categoryId === access.category.id && status !== 'withdrawn',
  );
  if (entry?.source !== 'app' || entry.isDrawn) return;
  const [entrant, partner] = entry.players;
  if (partner?.userId !== userId || partner.isAccepted || partner.placeholderId) return;

  await queries.deleteEntryPlayers(context.db, entry.id, [1]);
  const recipientIds = entrant?.userId ? [entrant.userId] : [];
  await notifyAboutEntry(context, { ...access, entry }, 'invitationDeclined', recipientIds);
}

/** Anyone with an account, other than the user who adds them, is invited. */
export async function insertEntryPlayer(
  context: Context,
  access: EntryAccess,
  { userId, placeholderId }: PlayerIdentity,
  { position, fieldPath }: PlayerSlot,
): Promise<void> {
  if (userId && access.userId === access.tournament.organiserId)
    await cancelPartnerInvitation(context, access, userId);
  const player = { userId, placeholderId, isAccepted: userId === access.userId };
  if (!(await queries.insertEntryPlayer(context.db, access.entry.id, position, player))) {
    const subject = player.isAccepted ? 'You are' : 'This player is';
    throw new InvalidFieldsError({ [fieldPath]: `${subject} already in ${access.category.name}.` });
  }
  if (userId) await notifyAboutEntry(context, access, 'entryInvitation', [userId]);
}

/** The caller must hold the tournament's lock. */
export async function addEntryPlayer(
  context: Context,
  access: EntryAccess,
  choice: PlayerChoice,
  slot: PlayerSlot,
): Promise<void> {
  if (slot.position > 0 && access.category.type === 'singles') {
    throw new InvalidFieldsError({ [slot.fieldPath]: 'A singles entry has one player.' });
  }
  const identity = await resolvePlayerChoice(context, access, choice, slot.fieldPath);
  await insertEntryPlayer(context, access, identity, slot);
}
