import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  createIndiaInstant,
  getIndiaDate,
  getIndiaMinuteOfDay,
  getWeekday,
  parseClockTime,
  toClockTime,
} from './india-time';

describe('India time', () => {
  it('moves a late UTC evening to the next date', () => {
    expect(getIndiaDate(new Date('2027-01-15T23:30Z'))).toBe('2027-01-16');
  });

  it('numbers Sunday as weekday 0', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
  });

  it('adds days across a year boundary', () => {
    expect(addDays('2026-12-31', 2)).toBe('2027-01-02');
  });

  it('reads back the date and minute that built an instant', () => {
    fc.assert(
      fc.property(fc.nat(3650), fc.nat(1439), (dayOffset, minuteOfDay) => {
        const date = addDays('2027-01-01', dayOffset);
        const instant = createIndiaInstant(date, minuteOfDay);
        expect([getIndiaDate(instant), getIndiaMinuteOfDay(instant)]).toEqual([date, minuteOfDay]);
      }),
    );
  });

  it('wraps a clock time past midnight', () => {
    expect(toClockTime(parseClockTime('23:30') + 90)).toBe('01:00');
  });
});
