import { randomBytes } from 'node:crypto';
import type { DeskEntry } from '../../src/modules/entries/desk.schemas';
import type { Entry, PlayerChoice } from '../../src/modules/entries/entries.schemas';
import { requireSuccess, type ApiResponse } from './api-client';
import { createImage, createUploadForm } from './images';
import type { TestUser } from './users';

/** A string is a player without an account. */
export function toPlayerChoice(player: string | TestUser): PlayerChoice {
  return typeof player === 'string'
    ? { kind: 'typed', name: player }
    : { kind: 'account', username: player.username };
}

/** Creates a pending entry, or a submitted one in a free category. */
export function createEntry(
  player: TestUser,
  categoryId: string,
  partner?: string | TestUser,
): Promise<Entry> {
  return requireSuccess(
    player.post<Entry>('/entries', { categoryId, partner: partner && toPlayerChoice(partner) }),
  );
}

export interface PaymentProof {
  image?: Buffer;
  txnRef?: string;
}

/** The default image has a random colour, so that it is no duplicate of another. */
export async function uploadScreenshot(
  player: TestUser,
  entryId: string,
  { image, txnRef }: PaymentProof = {},
): Promise<ApiResponse<Entry>> {
  const file = image ?? (await createImage(40, 80, `#${randomBytes(3).toString('hex')}`));
  return player.post(
    `/entries/${entryId}/screenshot`,
    createUploadForm('screenshot', file, txnRef ? { txnRef } : {}),
  );
}

export async function createSubmittedEntry(
  player: TestUser,
  categoryId: string,
  { partner, ...proof }: PaymentProof & { partner?: string | TestUser } = {},
): Promise<Entry> {
  const entry = await createEntry(player, categoryId, partner);
  return entry.status === 'submitted'
    ? entry
    : requireSuccess(uploadScreenshot(player, entry.id, proof));
}

export function approveEntry(organiser: TestUser, entryId: string): Promise<ApiResponse<Entry>> {
  return organiser.patch(`/entries/${entryId}/review`, { decision: 'approve' });
}

export function rejectEntry(
  organiser: TestUser,
  entryId: string,
  reason: string,
): Promise<ApiResponse<Entry>> {
  return organiser.patch(`/entries/${entryId}/review`, { decision: 'reject', reason });
}

export function getEntry(viewer: TestUser, entryId: string): Promise<Entry> {
  return requireSuccess(viewer.get<Entry>(`/entries/${entryId}`));
}

/** Enters, pays and approves. A partner with an account accepts. The entry is not checked in. */
export async function createApprovedEntry(
  organiser: TestUser,
  player: TestUser,
  categoryId: string,
  partner?: string | TestUser,
): Promise<Entry> {
  const { id } = await createSubmittedEntry(player, categoryId, { partner });
  if (typeof partner === 'object') await acceptInvitation(partner, id);
  await requireSuccess(approveEntry(organiser, id));
  return getEntry(player, id);
}

export async function acceptInvitation(player: TestUser, entryId: string): Promise<void> {
  await requireSuccess(player.post(`/entries/${entryId}/accept`));
}

export async function checkInEntries(
  organiser: TestUser,
  tournamentId: string,
  entryIds: string[],
): Promise<void> {
  await requireSuccess(organiser.post(`/tournaments/${tournamentId}/check-ins`, { entryIds }));
}

export function listDeskEntries(organiser: TestUser, tournamentId: string): Promise<DeskEntry[]> {
  return requireSuccess(organiser.get<DeskEntry[]>(`/tournaments/${tournamentId}/desk-entries`));
}
