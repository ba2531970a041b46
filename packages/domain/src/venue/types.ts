export const COURT_SURFACES = ['wood', 'synthetic', 'concrete'] as const;
export type CourtSurface = (typeof COURT_SURFACES)[number];

export const BOOKING_SOURCES = ['app', 'walkin', 'weekly', 'block'] as const;
export type BookingSource = (typeof BOOKING_SOURCES)[number];

export const MAX_VENUE_NAME_LENGTH = 80;
export const MAX_VENUE_ADDRESS_LENGTH = 200;
export const MAX_VENUE_AREA_LENGTH = 60;
export const MAX_VENUE_COURTS = 40;
export const MAX_VENUE_COURT_NAME_LENGTH = 30;
export const MAX_PERIODS_PER_DAY = 3;
export const MAX_PRICE_RULES = 30;
export const MAX_PRICE_PRIORITY = 99;
export const MAX_HOURLY_PRICE_PAISE = 10_000_000;

/** Times are `HH:MM`. A `close` at or before `open` is on the next day. */
export interface OpeningPeriod {
  weekday: number;
  open: string;
  close: string;
}

/** Times are `HH:MM`. A `to` at or before `from` is on the next day. The larger priority wins. */
export interface PriceRule {
  weekdays: number[];
  from: string;
  to: string;
  pricePaisePerHour: number;
  priority: number;
}

/** What decides whether a court can be booked, and at what price. */
export interface VenueSetup {
  hours: OpeningPeriod[];
  priceRules: PriceRule[];
  courts: { id: string; active: boolean }[];
}

/** Includes `start` and excludes `end`. */
export interface TimeInterval {
  start: Date;
  end: Date;
}

export interface CourtInterval extends TimeInterval {
  courtId: string;
}

/** Minutes after one day's midnight; values past 1440 are on the next day. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}
