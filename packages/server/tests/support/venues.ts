import {
  addDays,
  computeBookingPrice,
  createIndiaInstant,
  createInterval,
  getIndiaDate,
  parseClockTime,
  type OpeningPeriod,
  type PriceRule,
} from '@shuttle-adda/domain';
import type { Booking } from '../../src/modules/bookings/bookings.schemas';
import type { VenueEdit } from '../../src/modules/bookings/desk.schemas';
import type { Venue, VenueInput } from '../../src/modules/venues/venues.schemas';
import { requireSuccess } from './api-client';
import { createImage, createUploadForm } from './images';
import type { ServerHandle } from './test-server';
import type { TestUser } from './users';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export interface VenueOptions extends Partial<VenueInput> {
  courtCount?: number;
  hours?: OpeningPeriod[];
  priceRules?: PriceRule[];
  photo?: Buffer;
}

export function buildDailyHours(open: string, close: string): OpeningPeriod[] {
  return EVERY_DAY.map((weekday) => ({ weekday, open, close }));
}

/** ₹400 an hour at all times. */
export function buildPriceRule(overrides: Partial<PriceRule> = {}): PriceRule {
  const allDay = { weekdays: EVERY_DAY, from: '00:00', to: '00:00' };
  return { ...allDay, pricePaisePerHour: 40_000, priority: 1, ...overrides };
}

export function buildVenueInput(overrides: Partial<VenueInput> = {}): VenueInput {
  return {
    name: 'Lakeview Shuttle Arena',
    address: 'Plot 12, Road 36',
    area: 'Madhapur',
    city: 'Hyderabad',
    state: 'Telangana',
    location: { latitude: 17.4483, longitude: 78.3915 },
    ...overrides,
  };
}

/** A complete draft: two courts, open from 6 am to 11 pm, at ₹400 an hour and ₹600 from 5:30 pm. */
export async function createDraftVenue(
  owner: TestUser,
  options: VenueOptions = {},
): Promise<Venue> {
  const {
    courtCount = 2,
    hours = buildDailyHours('06:00', '23:00'),
    priceRules = [
      buildPriceRule(),
      buildPriceRule({ from: '17:30', pricePaisePerHour: 60_000, priority: 2 }),
    ],
    photo = await createImage(64, 36),
    ...details
  } = options;
  const { id } = await requireSuccess(owner.post<Venue>('/venues', buildVenueInput(details)));
  const courts = Array.from({ length: courtCount }, (_item, index) => ({
    name: `Court ${index + 1}`,
    surface: index % 2 === 0 ? 'wood' : 'synthetic',
  }));
  await requireSuccess(owner.post(`/venues/${id}/courts`, { courts }));
  await requireSuccess(owner.put(`/venues/${id}/hours`, { hours }));
  await requireSuccess(owner.put(`/venues/${id}/price-rules`, { priceRules }));
  return requireSuccess(owner.post<Venue>(`/venues/${id}/photo`, createUploadForm('photo', photo)));
}

export async function createPublishedVenue(
  owner: TestUser,
  options?: VenueOptions,
): Promise<Venue> {
  const { id } = await createDraftVenue(owner, options);
  const publication = owner.put<VenueEdit>(`/venues/${id}/status`, { status: 'published' });
  return (await requireSuccess(publication)).venue;
}

/** `clockTime` in India, `dayOffset` days after the server's today, as an ISO string. */
export function getSlotStart(server: ServerHandle, clockTime: string, dayOffset = 1): string {
  const date = addDays(getIndiaDate(server.clock.now()), dayOffset);
  return createIndiaInstant(date, parseClockTime(clockTime)).toISOString();
}

export interface SlotOptions {
  start: string;
  durationMin?: number;
  courtIndex?: number;
  [field: string]: unknown;
}

/** The body of a desk booking: one hour on the first court, unless `options` says otherwise. */
export function buildDeskInput(venue: Venue, { courtIndex = 0, ...options }: SlotOptions) {
  const courtId = venue.courts[courtIndex]!.id;
  return { courtId, durationMin: 60, contactName: 'Ramesh', ...options };
}

/** The body of a player's booking, at the listed price. */
export function buildBookingInput(venue: Venue, options: SlotOptions) {
  const input = buildDeskInput(venue, { contactName: 'Priya Menon', ...options });
  const { start, end } = createInterval(new Date(input.start), input.durationMin);
  const amountPaise = computeBookingPrice(venue.priceRules, start, end) ?? 0;
  return { venueId: venue.id, amountPaise, ...input };
}

export function createBooking(
  player: TestUser,
  venue: Venue,
  options: SlotOptions,
): Promise<Booking> {
  return requireSuccess(player.post<Booking>('/bookings', buildBookingInput(venue, options)));
}

export function createWalkIn(
  owner: TestUser,
  venue: Venue,
  options: SlotOptions,
): Promise<{ id: string }> {
  const path = `/venues/${venue.id}/walk-ins`;
  return requireSuccess(owner.post<{ id: string }>(path, buildDeskInput(venue, options)));
}
