import { describe, expect, it } from 'vitest';
import {
  findClosingInstant,
  findHoursOverlap,
  findOpeningSlot,
  getBusinessDate,
  getBusinessInstant,
  isOpenDuring,
} from './hours';
import { formatDayPart, formatWeekdays, getOpenStatus } from './schedule-format';
import { buildHours, buildInstant, buildInterval, FRIDAY, SATURDAY } from './test-venue';

const SPLIT_HOURS = [...buildHours('06:00', '11:00'), ...buildHours('16:00', '22:00')];
const FRIDAY_NIGHT = [{ weekday: 5, open: '18:00', close: '02:00' }];

describe('isOpenDuring', () => {
  it('allows the last hour of a day that closes at midnight', () => {
    expect(isOpenDuring(buildHours('06:00', '00:00'), buildInterval(FRIDAY, '23:00'))).toBe(true);
  });

  it('refuses a booking that ends after closing', () => {
    expect(isOpenDuring(buildHours('06:00', '00:00'), buildInterval(FRIDAY, '23:30'))).toBe(false);
  });

  it('refuses a booking that spans an afternoon break', () => {
    expect(isOpenDuring(SPLIT_HOURS, buildInterval(FRIDAY, '10:00', 420))).toBe(false);
  });

  it('allows a booking across midnight at a 24-hour venue', () => {
    expect(isOpenDuring(buildHours('00:00', '00:00'), buildInterval(FRIDAY, '23:30'))).toBe(true);
  });
});

describe('findHoursOverlap', () => {
  it('finds a day that opens before the previous one closes', () => {
    const hours = [...FRIDAY_NIGHT, { weekday: 6, open: '01:00', close: '09:00' }];
    expect(findHoursOverlap(hours)).toEqual({
      index: 1,
      message: expect.stringContaining('Friday'),
    });
  });

  it('allows two periods on one day', () => {
    expect(findHoursOverlap(SPLIT_HOURS)).toBeNull();
  });
});

describe('getBusinessDate', () => {
  it.each([
    ['01:59', FRIDAY],
    ['02:00', SATURDAY],
  ])('counts Saturday %s towards %s at a venue that closes at 2 am', (clockTime, expected) => {
    expect(getBusinessDate(FRIDAY_NIGHT, buildInstant(SATURDAY, clockTime))).toBe(expected);
  });
});

describe('getBusinessInstant', () => {
  it.each([
    ['01:00', SATURDAY],
    ['19:00', FRIDAY],
  ])('puts %s of a Friday that closes at 2 am on %s', (clockTime, expectedDate) => {
    expect(getBusinessInstant(FRIDAY_NIGHT, FRIDAY, clockTime)).toEqual(
      buildInstant(expectedDate, clockTime),
    );
  });
});

describe('findOpeningSlot', () => {
  it.each([
    ['07:40', FRIDAY, '07:30'],
    ['12:00', FRIDAY, '16:00'],
    ['22:00', SATURDAY, '06:00'],
  ])('moves Friday %s to %s %s', (clockTime, expectedDate, expectedTime) => {
    const slot = findOpeningSlot(SPLIT_HOURS, buildInstant(FRIDAY, clockTime));
    expect(slot).toEqual(buildInstant(expectedDate, expectedTime));
  });
});

describe('getOpenStatus', () => {
  it.each([
    [SPLIT_HOURS, '07:00', 'Open till 11 am'],
    [SPLIT_HOURS, '11:00', 'Opens at 4 pm'],
    [SPLIT_HOURS, '22:00', 'Opens Sun 6 am'],
    [FRIDAY_NIGHT, '01:00', 'Open till 2 am'],
    [buildHours('00:00', '00:00'), '03:00', 'Open 24 hours'],
    [[], '12:00', 'Closed'],
  ])('describes case %# on Saturday', (hours, clockTime, expected) => {
    expect(getOpenStatus(hours, buildInstant(SATURDAY, clockTime)).label).toBe(expected);
  });
});

describe('formatDayPart', () => {
  it.each([
    [4.5, 'Early morning'],
    [5, 'Morning'],
    [12, 'Afternoon'],
    [17, 'Evening'],
    [24, 'After midnight'],
  ])('puts hour %d in %s', (hour, expected) => {
    expect(formatDayPart(hour * 60)).toBe(expected);
  });
});

describe('formatWeekdays', () => {
  it.each([
    [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
    [[1, 2, 3, 4, 5], 'Mon–Fri'],
    [[0, 6], 'Sat, Sun'],
    [[1, 5, 6, 0], 'Mon, Fri–Sun'],
  ])('formats %j as %s', (weekdays, expected) => {
    expect(formatWeekdays(weekdays)).toBe(expected);
  });
});

describe('findClosingInstant', () => {
  it('gives the end of the last period', () => {
    expect(findClosingInstant(SPLIT_HOURS, FRIDAY)).toEqual(buildInstant(FRIDAY, '22:00'));
  });

  it('gives a closing time after midnight on the next date', () => {
    expect(findClosingInstant(FRIDAY_NIGHT, FRIDAY)).toEqual(buildInstant(SATURDAY, '02:00'));
  });

  it('gives null for a closed day', () => {
    expect(findClosingInstant(FRIDAY_NIGHT, SATURDAY)).toBeNull();
  });
});
