import { SIGNED_IN_ROLES, type RoleScenario } from './role-scenario';
import { buildBatchHeader, OTHER_DEVICE_ID } from './scoring';
import { buildCategoryInput, buildTournamentInput } from './tournaments';
import { allowWrites, IMAGE_FILE, type WriteRequest } from './write-requests';

export function listTournamentWrites({ server, users, records }: RoleScenario): WriteRequest[] {
  const { draft, open, live, played, venue } = records;
  const now = server.clock.now();
  const update = buildTournamentInput(now, {
    venue: { kind: 'existing', id: venue.id },
    categories: live.categories.map(({ id, name, format }) =>
      buildCategoryInput({ id, name, format }),
    ),
  });
  return [
    ...allowWrites(SIGNED_IN_ROLES, {}, ['POST /tournaments', buildTournamentInput(now)]),
    ...allowWrites(['organiser'], { id: draft.id }, ['DELETE /tournaments/{id}']),
    ...allowWrites(['organiser'], { id: played.id }, ['POST /tournaments/{id}/finish']),
    ...allowWrites(
      ['organiser'],
      { id: open.id, staffId: open.staffId },
      ['PUT /tournaments/{id}/status', { status: 'closed' }],
      ['POST /tournaments/{id}/cancel'],
      ['POST /tournaments/{id}/staff', { username: users.stranger.username }],
      ['DELETE /tournaments/{id}/staff/{staffId}'],
      ['POST /tournaments/{id}/check-ins', { entryIds: [open.approvedEntry.id] }],
      ['POST /tournaments/{id}/pass-scans', { text: open.approvedEntry.passText }],
    ),
    ...allowWrites(
      ['organiser'],
      { id: live.id, courtId: live.courts[0]!.id },
      ['PUT /tournaments/{id}', update],
      ['PATCH /tournaments/{id}/courts/{courtId}', { staffId: live.staffId, isClosed: true }],
      ['PATCH /tournaments/{id}/schedule', { minRestMinutes: 5, isAutoCalling: true }],
      ['DELETE /tournaments/{id}/schedule/order'],
    ),
  ];
}

export function listEntryWrites({ users, records: { open } }: RoleScenario): WriteRequest[] {
  const categoryId = open.emptyCategoryId;
  const typedPlayer = { kind: 'typed', name: 'Meera Nair' };
  const accountPlayer = { kind: 'account', username: users.stranger.username };
  const placeholder = { kind: 'placeholder', placeholderId: open.placeholderId };
  const path = { id: open.submittedEntry.id };
  return [
    ...allowWrites(SIGNED_IN_ROLES, {}, ['POST /entries', { categoryId, partner: typedPlayer }]),
    ...allowWrites(['organiser'], {}, [
      'POST /desk-entries',
      { categoryId, players: [placeholder, accountPlayer] },
    ]),
    ...allowWrites(
      ['player', 'organiser'],
      path,
      ['PUT /entries/{id}/partner', { partner: accountPlayer }],
      ['POST /entries/{id}/withdraw'],
    ),
    ...allowWrites(['player'], path, [
      'POST /entries/{id}/screenshot',
      { txnRef: '401522338871', screenshot: IMAGE_FILE },
    ]),
    // The player is on the entry already, so their acceptance has no effect.
    ...allowWrites(['invitee', 'player'], path, ['POST /entries/{id}/accept']),
    ...allowWrites(['invitee'], path, ['POST /entries/{id}/decline']),
    ...allowWrites(
      ['organiser'],
      path,
      ['PATCH /entries/{id}/review', { decision: 'approve' }],
      ['PATCH /entries/{id}/review', { decision: 'reject', reason: 'The amount is short' }],
      ['POST /entries/{id}/cash-payment'],
    ),
    ...allowWrites(['player'], { id: open.rejectedFreeEntry.id }, ['POST /entries/{id}/resubmit']),
    ...allowWrites(['organiser'], { id: open.withdrawnEntry.id }, [
      'PUT /entries/{id}/refund',
      { outcome: 'refunded' },
    ]),
    ...allowWrites(
      ['organiser'],
      { id: open.placeholderId },
      ['PUT /placeholders/{id}/account', { username: users.stranger.username }],
      ['PATCH /placeholders/{id}', { name: 'Ravi K' }],
    ),
  ];
}

export function listDrawWrites({ records: { live } }: RoleScenario): WriteRequest[] {
  const { id, version, entryIds } = live.pools;
  const entryId = entryIds[0];
  const edits = [
    { type: 'generate', seededEntryIds: entryIds.slice(0, 2) },
    { type: 'moveEntry', entryId, poolIndex: 1 },
    { type: 'addPool', entryIds: entryIds.slice(0, 2) },
    { type: 'markNoShow', entryId },
    { type: 'withdraw', entryId },
    { type: 'lock' },
  ];
  const swap = { type: 'swapSlots', firstSlotIndex: 0, secondSlotIndex: 2 };
  return [
    ...edits.flatMap((edit) =>
      allowWrites(['organiser'], { id }, ['PUT /categories/{id}/draw', { edit, version }]),
    ),
    ...allowWrites(['organiser'], { id: live.knockout.id }, [
      'POST /categories/{id}/draw/preview',
      { edit: swap },
    ]),
  ];
}

export function listMatchWrites({ records: { live } }: RoleScenario): WriteRequest[] {
  const { waitingMatch, decidedMatch, doneMatch, staffId } = live;
  const courtId = live.courts[0]!.id;
  const events = [
    { type: 'service', side: 'A', serverIndex: 0, receiverIndex: 0 },
    { type: 'rally', side: 'A' },
    { type: 'undo' },
    { type: 'setScore', games: [{ a: 5, b: 3 }] },
    { type: 'retire', side: 'B' },
  ];
  return [
    ...allowWrites(['scorer', 'organiser'], { id: waitingMatch.id }, [
      'POST /matches/{id}/rallies',
      { ...buildBatchHeader(waitingMatch), firstSequence: 1, events },
    ]),
    ...allowWrites(
      ['scorer', 'organiser'],
      { id: decidedMatch.id },
      ['POST /matches/{id}/confirm', { ...buildBatchHeader(decidedMatch), lastSequence: 1 }],
      ['POST /matches/{id}/takeover', { deviceId: OTHER_DEVICE_ID }],
    ),
    ...allowWrites(['organiser'], { id: doneMatch.id }, [
      'POST /matches/{id}/corrections',
      { games: [{ a: 15, b: 21 }], reason: 'Sides swapped' },
    ]),
    ...allowWrites(
      ['organiser'],
      { id: waitingMatch.id },
      ['PATCH /matches/{id}/assignment', { courtId, staffId }],
      ['POST /matches/{id}/call', { courtId }],
      ['PUT /matches/{id}/hold', { isHeld: true }],
      ['PUT /matches/{id}/queue-index', { index: 1 }],
    ),
  ];
}
