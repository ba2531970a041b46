/** A calendar date in India, as `YYYY-MM-DD`. */
export type PlainDate = string;

export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 24 * 60;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

// India has no daylight saving, and Hermes has no time zone database, so the offset is fixed.
const INDIA_OFFSET_MS = 330 * MINUTE_MS;

export function getIndiaDate(instant: Date): PlainDate {
  return new Date(instant.getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

export function getIndiaMinuteOfDay(instant: Date): number {
  return Math.floor((instant.getTime() + INDIA_OFFSET_MS) / MINUTE_MS) % MINUTES_PER_DAY;
}

/** The instant `minuteOfDay` minutes after midnight in India; values past 1440 reach later days. */
export function createIndiaInstant(date: PlainDate, minuteOfDay = 0): Date {
  return new Date(Date.parse(date) - INDIA_OFFSET_MS + minuteOfDay * MINUTE_MS);
}

/** 0 is Sunday. */
export function getWeekday(date: PlainDate): number {
  return new Date(date).getUTCDay();
}

export function addDays(date: PlainDate, dayCount: number): PlainDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MINUTE_MS);
}

export function countDaysBetween(startDate: PlainDate, endDate: PlainDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Converts `HH:MM` to minutes after midnight. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/** Converts minutes after midnight to `HH:MM`, wrapping at 24 hours. */
export function toClockTime(minuteOfDay: number): string {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}
