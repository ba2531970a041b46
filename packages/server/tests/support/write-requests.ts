import type { ApiRequest } from './api-operations';
import { buildGameInput } from './games';
import { createImage } from './images';
import { ROLES, SIGNED_IN_ROLES, type Role, type RoleScenario } from './role-scenario';
import { TEST_PASSCODE } from './users';
import {
  buildBookingInput,
  buildDailyHours,
  buildDeskInput,
  buildPriceRule,
  buildVenueInput,
  getSlotStart,
} from './venues';

/** A valid request, and the roles that may send it. */
export interface WriteRequest extends ApiRequest {
  roles: readonly Role[];
}

type WriteRow = [operation: string, body?: unknown];

export const IMAGE_FILE = new Blob([new Uint8Array(await createImage(32, 32))], {
  type: 'image/png',
});

/** Declares the writes that `roles` may send to the record at `path`. */
export function allowWrites(
  roles: readonly Role[],
  path: ApiRequest['path'],
  ...rows: WriteRow[]
): WriteRequest[] {
  return rows.map(([operation, body]) => ({ operation, roles, path, body }));
}

export function listAccountWrites(scenario: RoleScenario, idToken: string): WriteRequest[] {
  const { users, emailProof, newEmailProof } = scenario;
  const { username, name, city, state, level, visibility } = users.player;
  const passcode = 'new-passcode';
  return [
    ...allowWrites(
      ROLES,
      {},
      ['POST /auth/password', { mode: 'login', username, passcode: TEST_PASSCODE }],
      ['POST /auth/password', { mode: 'register', username: 'newcomer', passcode }],
      ['POST /auth/password/reset', { ...emailProof, passcode }],
      ['POST /auth/email/start', { email: 'newcomer@mail.example' }],
      ['POST /auth/email/verify', emailProof],
      ['POST /auth/google', { idToken }],
    ),
    ...allowWrites(
      SIGNED_IN_ROLES,
      {},
      ['POST /auth/sign-out'],
      ['PUT /me', { username: 'renamed', name, city, state, level, visibility }],
      ['DELETE /me'],
      ['PUT /me/passcode', { currentPasscode: TEST_PASSCODE, passcode }],
      ['PUT /me/email', newEmailProof],
      ['PUT /me/photo', { photo: IMAGE_FILE }],
      ['DELETE /me/photo'],
      ['POST /me/notifications/read', { firstId: 1, lastId: 1000 }],
    ),
  ];
}

export function listGameWrites({ server, records }: RoleScenario): WriteRequest[] {
  const { game, joinedGame, venue } = records;
  const input = buildGameInput(server.clock.now());
  const path = { id: game.id };
  return [
    ...allowWrites(SIGNED_IN_ROLES, {}, ['POST /games', input]),
    ...allowWrites(SIGNED_IN_ROLES, path, ['POST /games/{id}/join']),
    // Leaving has no effect for a user who has not joined, so that it can be repeated.
    ...allowWrites(SIGNED_IN_ROLES, { id: joinedGame.id }, ['POST /games/{id}/leave']),
    ...allowWrites(
      ['host'],
      path,
      ['PUT /games/{id}', { ...input, venue: { kind: 'existing', id: venue.id } }],
      ['POST /games/{id}/cancel'],
    ),
  ];
}

export function listVenueWrites({ server, records }: RoleScenario): WriteRequest[] {
  const { venue, unbookedVenue, booking } = records;
  const start = getSlotStart(server, '10:00');
  const courtId = venue.courts[0]!.id;
  const deskInput = buildDeskInput(venue, { start });
  const court = { name: 'Show court', surface: 'wood' };
  return [
    ...allowWrites(
      SIGNED_IN_ROLES,
      {},
      ['POST /venues', buildVenueInput()],
      ['POST /bookings', buildBookingInput(venue, { start })],
    ),
    ...allowWrites(['venueOwner'], { id: unbookedVenue.id }, ['DELETE /venues/{id}']),
    ...allowWrites(
      ['venueOwner'],
      { id: venue.id, courtId },
      ['PUT /venues/{id}', buildVenueInput({ name: 'Renamed Arena' })],
      ['POST /venues/{id}/photo', { photo: IMAGE_FILE }],
      ['PUT /venues/{id}/status', { status: 'draft' }],
      ['PUT /venues/{id}/hours', { hours: buildDailyHours('07:00', '22:00') }],
      ['PUT /venues/{id}/price-rules', { priceRules: [buildPriceRule()] }],
      ['POST /venues/{id}/courts', { courts: [court] }],
      ['PUT /venues/{id}/courts/{courtId}', { ...court, active: true }],
      ['POST /venues/{id}/walk-ins', deskInput],
      [
        'POST /venues/{id}/blocks',
        { start, durationMin: 60, courtIds: [courtId], reason: 'Repairs' },
      ],
      ['POST /venues/{id}/weekly-bookings', { ...deskInput, weekCount: 2, skippedStarts: [start] }],
      ['POST /venues/{id}/weekly-bookings/preview', { ...deskInput, weekCount: 2 }],
    ),
    ...allowWrites(
      ['venueOwner'],
      { id: booking.id },
      ['PUT /bookings/{id}/slot', { courtId, start }],
      ['PUT /bookings/{id}/payment', { isPaid: true }],
    ),
    ...allowWrites(['venueOwner', 'player'], { id: booking.id }, [
      'POST /bookings/{id}/cancel',
      { reason: 'Power cut' },
    ]),
  ];
}
