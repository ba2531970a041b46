import { getItemAt } from './collections';
import {
  countDaysBetween,
  getIndiaDate,
  getIndiaMinuteOfDay,
  getWeekday,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type PlainDate,
} from './india-time';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;
const MONTH_ABBREVIATIONS = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
];

/** `Sat` for weekday 6. */
export function formatWeekday(weekday: number): string {
  return getItemAt(WEEKDAY_NAMES, weekday).slice(0, 3);
}

/** `Jan` */
export function formatMonth(date: PlainDate): string {
  return getItemAt(MONTH_ABBREVIATIONS, new Date(date).getUTCMonth());
}

export function getDayOfMonth(date: PlainDate): number {
  return new Date(date).getUTCDate();
}

/** `16 Jan` */
export function formatDayMonth(date: PlainDate): string {
  return `${getDayOfMonth(date)} ${formatMonth(date)}`;
}

/** `Sat 16 Jan` */
export function formatDate(date: PlainDate): string {
  return `${formatWeekday(getWeekday(date))} ${formatDayMonth(date)}`;
}

/** `16 Jan 2027` */
export function formatDateWithYear(date: PlainDate): string {
  return `${formatDayMonth(date)} ${date.slice(0, 4)}`;
}

/** `16 Jan`, `16–17 Jan` or `31 Jan – 1 Feb`. */
export function formatDateRange(startDate: PlainDate, endDate: PlainDate): string {
  if (startDate === endDate) return formatDayMonth(startDate);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return isSameMonth
    ? `${getDayOfMonth(startDate)}–${formatDayMonth(endDate)}`
    : `${formatDayMonth(startDate)} – ${formatDayMonth(endDate)}`;
}

/** `Yesterday`, `Today`, `Tomorrow` or `Sat 16 Jan`. */
export function formatRelativeDate(date: PlainDate, now: Date): string {
  const dayOffset = countDaysBetween(getIndiaDate(now), date);
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1] ?? formatDate(date);
}

/** `5:00 pm` for minute 1020, wrapping at 24 hours. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor((minuteOfDay % MINUTES_PER_DAY) / 60);
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}`;
}

/** `5:00 pm`, in India time. */
export function formatTime(instant: Date): string {
  return formatMinuteOfDay(getIndiaMinuteOfDay(instant));
}

/** `7:00 – 8:30 pm` or `11:00 am – 1:00 pm`. */
export function formatTimeRange(start: Date, end: Date): string {
  const startText = formatTime(start);
  const endText = formatTime(end);
  const isSamePeriod =
    startText.slice(-2) === endText.slice(-2) && getIndiaDate(start) === getIndiaDate(end);
  return `${isSamePeriod ? startText.slice(0, -3) : startText} – ${endText}`;
}

/** `45 min`, `1 hr` or `1 hr 30 min`. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** `Just now`, `12 min ago`, `3 hr ago`, then the relative date. */
export function formatTimeAgo(instant: Date, now: Date): string {
  const elapsedMinutes = Math.floor((now.getTime() - instant.getTime()) / MINUTE_MS);
  if (elapsedMinutes < 1) return 'Just now';
  if (elapsedMinutes < 60) return `${elapsedMinutes} min ago`;
  if (elapsedMinutes < MINUTES_PER_DAY) return `${Math.floor(elapsedMinutes / 60)} hr ago`;
  return formatRelativeDate(getIndiaDate(instant), now);
}
