import { parseClockTime, toClockTime, toMinuteRange } from '@shuttle-adda/domain';
import type { TimeRange } from './time-range-fields';

export const DEFAULT_PERIOD: TimeRange = ['06:00', '22:00'];

const [BREAK_START, BREAK_END] = ['11:00', '16:00'];
const HOUR_MINUTES = 60;

/** Splits the last period around an afternoon break if it spans one, and otherwise adds a later one. */
export function addPeriod(periods: TimeRange[]): TimeRange[] {
  const [open, close] = periods.at(-1) ?? DEFAULT_PERIOD;
  const { startMinute, endMinute } = toMinuteRange(open, close);
  const breakEndMinute = parseClockTime(BREAK_END);
  if (startMinute < parseClockTime(BREAK_START) && endMinute > breakEndMinute) {
    return [...periods.slice(0, -1), [open, BREAK_START], [BREAK_END, close]];
  }
  const openMinute = Math.max(endMinute + HOUR_MINUTES, breakEndMinute);
  const closeMinute = Math.max(openMinute + HOUR_MINUTES, parseClockTime(DEFAULT_PERIOD[1]));
  return [...periods, [toClockTime(openMinute), toClockTime(closeMinute)]];
}
