import {
  addMinutes,
  getIndiaDate,
  getIndiaMinuteOfDay,
  getWeekday,
  MINUTE_MS,
  MINUTES_PER_DAY,
  parseClockTime,
} from '../common';
import type { MinuteRange, TimeInterval } from './types';

/** Hours, prices and bookings all use slots of this length. */
export const SLOT_MINUTES = 30;
export const SLOT_TIME_PATTERN = /^([01]\d|2[0-3]):[03]0$/;
export const SLOT_TIME_MESSAGE = 'Use a full or half hour, such as 10:00 or 10:30.';

const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Converts two `HH:MM` times to a range. An end at or before the start is on the next day. */
export function toMinuteRange(startTime: string, endTime: string): MinuteRange {
  const startMinute = parseClockTime(startTime);
  const endMinute = parseClockTime(endTime);
  return {
    startMinute,
    endMinute: endMinute > startMinute ? endMinute : endMinute + MINUTES_PER_DAY,
  };
}

/** The first minute of each slot in `range`. */
export function listSlotMinutes({ startMinute, endMinute }: MinuteRange): number[] {
  const length = Math.ceil((endMinute - startMinute) / SLOT_MINUTES);
  return Array.from({ length }, (_item, index) => startMinute + index * SLOT_MINUTES);
}

/** Minutes after Sunday's midnight. Saturday night wraps to Sunday morning. */
export function toMinuteOfWeek(weekday: number, minuteOfDay: number): number {
  return (weekday * MINUTES_PER_DAY + minuteOfDay) % MINUTES_PER_WEEK;
}

export function getMinuteOfWeek(instant: Date): number {
  return toMinuteOfWeek(getWeekday(getIndiaDate(instant)), getIndiaMinuteOfDay(instant));
}

/** Whether `range`, repeated every week on `weekday`, includes `minuteOfWeek`. */
export function coversMinuteOfWeek(
  weekday: number,
  { startMinute, endMinute }: MinuteRange,
  minuteOfWeek: number,
): boolean {
  const offset = minuteOfWeek - toMinuteOfWeek(weekday, startMinute);
  return (offset + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < endMinute - startMinute;
}

/** Whether two weekly ranges share a minute. */
export function doWeeklyRangesOverlap(
  first: MinuteRange & { weekday: number },
  second: MinuteRange & { weekday: number },
): boolean {
  return (
    coversMinuteOfWeek(first.weekday, first, toMinuteOfWeek(second.weekday, second.startMinute)) ||
    coversMinuteOfWeek(second.weekday, second, toMinuteOfWeek(first.weekday, first.startMinute))
  );
}

/** India's offset from UTC is a whole number of slots, so both share their slot boundaries. */
export function floorToSlot(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / SLOT_MS) * SLOT_MS);
}

export function createInterval(start: Date, durationMin: number): TimeInterval {
  return { start, end: addMinutes(start, durationMin) };
}

export function getIntervalMinutes({ start, end }: TimeInterval): number {
  return (end.getTime() - start.getTime()) / MINUTE_MS;
}

export function listSlotStarts(interval: TimeInterval): Date[] {
  const offsets = listSlotMinutes({ startMinute: 0, endMinute: getIntervalMinutes(interval) });
  return offsets.map((offset) => addMinutes(interval.start, offset));
}

export function doIntervalsOverlap(first: TimeInterval, second: TimeInterval): boolean {
  return first.start < second.end && second.start < first.end;
}
