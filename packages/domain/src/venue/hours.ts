import {
  addDays,
  createIndiaInstant,
  getIndiaDate,
  getWeekday,
  MINUTES_PER_DAY,
  parseClockTime,
  WEEKDAY_NAMES,
  type PlainDate,
} from '../common';
import {
  coversMinuteOfWeek,
  doWeeklyRangesOverlap,
  floorToSlot,
  getMinuteOfWeek,
  listSlotMinutes,
  listSlotStarts,
  toMinuteRange,
} from './slots';
import type { MinuteRange, OpeningPeriod, TimeInterval } from './types';

function toWeeklyRange({ weekday, open, close }: OpeningPeriod): MinuteRange & { weekday: number } {
  return { weekday, ...toMinuteRange(open, close) };
}

/** The periods that open on `weekday`, earliest first. */
export function listOpenRanges(hours: OpeningPeriod[], weekday: number): MinuteRange[] {
  return hours
    .filter((period) => period.weekday === weekday)
    .map(({ open, close }) => toMinuteRange(open, close))
    .sort((first, second) => first.startMinute - second.startMinute);
}

/** The first minute of each slot in the periods that open on `weekday`. */
export function listOpenMinutes(hours: OpeningPeriod[], weekday: number): number[] {
  return listOpenRanges(hours, weekday).flatMap(listSlotMinutes);
}

export function isOpenDuring(hours: OpeningPeriod[], interval: TimeInterval): boolean {
  const ranges = hours.map(toWeeklyRange);
  return listSlotStarts(interval)
    .map(getMinuteOfWeek)
    .every((minute) => ranges.some((range) => coversMinuteOfWeek(range.weekday, range, minute)));
}

/** The index of the first period that overlaps an earlier one, with a message for the owner. */
export function findHoursOverlap(
  hours: OpeningPeriod[],
): { index: number; message: string } | null {
  const ranges = hours.map(toWeeklyRange);
  for (const [index, range] of ranges.entries()) {
    const other = ranges.slice(0, index).find((other) => doWeeklyRangesOverlap(range, other));
    if (other) {
      const weekdayName = WEEKDAY_NAMES[other.weekday];
      return { index, message: `These hours overlap other hours set for ${weekdayName}.` };
    }
  }
  return null;
}

function getBusinessDayStart(hours: OpeningPeriod[], date: PlainDate): Date {
  const previousDate = addDays(date, -1);
  const closingMinute = listOpenRanges(hours, getWeekday(previousDate)).at(-1)?.endMinute ?? 0;
  return createIndiaInstant(previousDate, Math.max(closingMinute, MINUTES_PER_DAY));
}

/** A business day ends at midnight, or at closing time if that is later. */
export function getBusinessDay(hours: OpeningPeriod[], date: PlainDate): TimeInterval {
  return {
    start: getBusinessDayStart(hours, date),
    end: getBusinessDayStart(hours, addDays(date, 1)),
  };
}

/** The date of the business day that includes `instant`. */
export function getBusinessDate(hours: OpeningPeriod[], instant: Date): PlainDate {
  const date = getIndiaDate(instant);
  return instant < getBusinessDayStart(hours, date) ? addDays(date, -1) : date;
}

/** The instant of `clockTime` on business day `date`, which may be after midnight. */
export function getBusinessInstant(
  hours: OpeningPeriod[],
  date: PlainDate,
  clockTime: string,
): Date {
  const minuteOfDay = parseClockTime(clockTime);
  const nextDayInstant = createIndiaInstant(date, minuteOfDay + MINUTES_PER_DAY);
  const isAfterMidnight = nextDayInstant < getBusinessDay(hours, date).end;
  return isAfterMidnight ? nextDayInstant : createIndiaInstant(date, minuteOfDay);
}

/** The slot of `instant` if the venue is open then, and otherwise its next opening within a week. */
export function findOpeningSlot(hours: OpeningPeriod[], instant: Date): Date {
  const currentSlot = floorToSlot(instant);
  const firstDate = getBusinessDate(hours, instant);
  const openSlots = Array.from({ length: 8 }, (_item, dayOffset) =>
    addDays(firstDate, dayOffset),
  ).flatMap((date) =>
    listOpenMinutes(hours, getWeekday(date)).map((minute) => createIndiaInstant(date, minute)),
  );
  return openSlots.find((slot) => slot >= currentSlot) ?? currentSlot;
}

/** The last closing time of business day `date`, or null if the venue does not open on it. */
export function findClosingInstant(hours: OpeningPeriod[], date: PlainDate): Date | null {
  const lastRange = listOpenRanges(hours, getWeekday(date)).at(-1);
  return lastRange ? createIndiaInstant(date, lastRange.endMinute) : null;
}
