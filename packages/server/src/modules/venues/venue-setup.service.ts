import {
  findLowestPrice,
  formatChecklistItems,
  MAX_VENUE_COURTS,
  normaliseSearchText,
  type OpeningPeriod,
  type PriceRule,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { createOnce, type Creator } from '../../database/idempotency';
import { runInTransaction } from '../../database/transaction';
import { ConflictError, InvalidFieldsError, NotFoundError } from '../../http/errors';
import type { VenueEdit } from '../bookings/desk.schemas';
import { findAffectedBookings } from '../bookings/day-sheet.service';
import { resolveCity } from '../cities/cities.service';
import * as queries from './venues.queries';
import type { NewCourt, Venue, VenueCourt, VenueInput } from './venues.schemas';
import { getOwnVenue, lockOwnVenue } from './venues.service';

function withListedCityName(input: VenueInput): VenueInput {
  return { ...input, city: resolveCity(input.city, input.state).city };
}

/** Creates a draft and returns its id. */
export function createVenue(
  context: Context,
  creator: Creator,
  input: VenueInput,
): Promise<string> {
  return createOnce(context, 'venue', creator, async (context) => {
    const { id } = await queries.insertVenue(context.db, {
      ...withListedCityName(input),
      ownerId: creator.userId,
      createdAt: context.clock.now(),
    });
    return id;
  });
}

/** Applies `change` under the venue's lock, unless it leaves a published venue incomplete. */
function editVenue(
  context: Context,
  userId: string,
  venueId: string,
  change: (context: Context, venue: Venue) => Promise<void>,
): Promise<VenueEdit> {
  return runInTransaction(context, async (context) => {
    const before = await lockOwnVenue(context, userId, venueId);
    await change(context, before);
    const venue = await getOwnVenue(context, userId, venueId);
    if (venue.status === 'published' && venue.missingItems.length > 0) {
      const message = `A published venue needs ${formatChecklistItems(venue.missingItems)}.`;
      const details = { missingItems: venue.missingItems };
      throw new ConflictError('checklist_incomplete', message, { details });
    }
    const lowestPrice = findLowestPrice(venue.hours, venue.priceRules);
    await queries.updatePriceFrom(context.db, venueId, lowestPrice);
    return { venue, ...(await findAffectedBookings(context, before, venue)) };
  });
}

export function updateVenueDetails(
  context: Context,
  userId: string,
  venueId: string,
  input: VenueInput,
): Promise<VenueEdit> {
  return editVenue(context, userId, venueId, ({ db }) =>
    queries.updateDetails(db, venueId, withListedCityName(input)),
  );
}

export function changeVenueStatus(
  context: Context,
  userId: string,
  venueId: string,
  status: Venue['status'],
): Promise<VenueEdit> {
  return editVenue(context, userId, venueId, ({ db }) => queries.updateStatus(db, venueId, status));
}

export function replaceHours(
  context: Context,
  userId: string,
  venueId: string,
  hours: OpeningPeriod[],
): Promise<VenueEdit> {
  return editVenue(context, userId, venueId, ({ db }) => queries.updateHours(db, venueId, hours));
}

export function replacePriceRules(
  context: Context,
  userId: string,
  venueId: string,
  rules: PriceRule[],
): Promise<VenueEdit> {
  return editVenue(context, userId, venueId, ({ db }) =>
    queries.replacePriceRules(db, venueId, rules),
  );
}

function requireUnusedName(court: NewCourt, otherCourts: NewCourt[], fieldPath: string): void {
  const name = normaliseSearchText(court.name);
  if (otherCourts.some((other) => normaliseSearchText(other.name) === name)) {
    throw new InvalidFieldsError({ [fieldPath]: `There is already a court named ${court.name}.` });
  }
}

export function addCourts(
  context: Context,
  userId: string,
  venueId: string,
  newCourts: NewCourt[],
): Promise<VenueEdit> {
  return editVenue(context, userId, venueId, ({ db }, { courts }) => {
    if (courts.length + newCourts.length > MAX_VENUE_COURTS) {
      throw new ConflictError('too_many_courts', `A venue has at most ${MAX_VENUE_COURTS} courts.`);
    }
    newCourts.forEach((court, index) =>
      requireUnusedName(court, [...courts, ...newCourts.slice(0, index)], `courts.${index}.name`),
    );
    const rows = newCourts.map((court, index) => ({ ...court, position: courts.length + index }));
    return queries.insertCourts(db, venueId, rows);
  });
}

export function updateCourt(
  context: Context,
  userId: string,
  venueId: string,
  court: VenueCourt,
): Promise<VenueEdit> {
  return editVenue(context, userId, venueId, ({ db }, { courts }) => {
    const otherCourts = courts.filter(({ id }) => id !== court.id);
    if (otherCourts.length === courts.length) throw new NotFoundError('court');
    requireUnusedName(court, otherCourts, 'name');
    return queries.updateCourt(db, court);
  });
}
