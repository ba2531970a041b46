import {
  addDays,
  createIndiaInstant,
  formatMinuteOfDay,
  formatRupees,
  formatWeekday,
  getItemAt,
  getWeekday,
  MINUTES_PER_DAY,
} from '../common';
import { getBusinessDate, listOpenRanges } from './hours';
import { toMinuteRange } from './slots';
import type { MinuteRange, OpeningPeriod, PriceRule } from './types';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** `5 pm` or `5:30 pm`. */
export function formatShortTime(minuteOfDay: number): string {
  return formatMinuteOfDay(minuteOfDay).replace(':00', '');
}

/** The part of a business day that includes `minute`, which can be past midnight. */
export function formatDayPart(minute: number): string {
  if (minute < 5 * 60) return 'Early morning';
  if (minute < 12 * 60) return 'Morning';
  if (minute < 17 * 60) return 'Afternoon';
  return minute < MINUTES_PER_DAY ? 'Evening' : 'After midnight';
}

/** `6 am – 5:30 pm`, or `24 hours`. */
export function formatMinuteRange({ startMinute, endMinute }: MinuteRange): string {
  if (startMinute === 0 && endMinute === MINUTES_PER_DAY) return '24 hours';
  return `${formatShortTime(startMinute)} – ${formatShortTime(endMinute)}`;
}

/** `Every day`, `Mon–Fri` or `Sat, Sun`. */
export function formatWeekdays(weekdays: number[]): string {
  const runs: string[][] = [[]];
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    if (weekdays.includes(weekday)) getItemAt(runs, runs.length - 1).push(formatWeekday(weekday));
    else runs.push([]);
  }
  if (runs.length === 1) return 'Every day';
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}

/** `Mon–Fri, 5:30 pm – 11 pm` */
export function formatRuleTimes({ weekdays, from, to }: PriceRule): string {
  return `${formatWeekdays(weekdays)}, ${formatMinuteRange(toMinuteRange(from, to))}`;
}

export function describeRuleTie(tiedRule: PriceRule): string {
  const price = formatRupees(tiedRule.pricePaisePerHour);
  return `This overlaps the ${price} rule (${formatRuleTimes(tiedRule)}) at the same priority. Give one a higher priority, or change the times.`;
}

/** `Open till 11 pm`, `Opens at 4 pm` or `Opens Mon 6 am`. */
export function getOpenStatus(
  hours: OpeningPeriod[],
  now: Date,
): { isOpen: boolean; label: string } {
  const today = getBusinessDate(hours, now);
  for (let dayOffset = 0; dayOffset <= 7; dayOffset++) {
    const date = addDays(today, dayOffset);
    const range = listOpenRanges(hours, getWeekday(date)).find(
      ({ endMinute }) => createIndiaInstant(date, endMinute) > now,
    );
    if (!range) continue;
    if (createIndiaInstant(date, range.startMinute) > now) {
      const day = dayOffset === 0 ? 'at' : formatWeekday(getWeekday(date));
      return { isOpen: false, label: `Opens ${day} ${formatShortTime(range.startMinute)}` };
    }
    const isAllDay = range.endMinute - range.startMinute === MINUTES_PER_DAY;
    const label = isAllDay ? 'Open 24 hours' : `Open till ${formatShortTime(range.endMinute)}`;
    return { isOpen: true, label };
  }
  return { isOpen: false, label: 'Closed' };
}
