import { describe, expect, it } from 'vitest';
import { formatTime } from '../common';
import { findNextFreeStart, listStartOptions } from './availability';
import { findStartProblem, listBookableDates } from './booking-rules';
import {
  buildHours,
  buildInstant,
  buildInterval,
  buildRule,
  buildVenue,
  FRIDAY,
} from './test-venue';

const NOON = buildInstant(FRIDAY, '12:00');

function listOptions(venue, taken = [], now = NOON) {
  return listStartOptions(venue, taken, { date: FRIDAY, durationMin: 60, now });
}
const listTimes = (options) => options.map(({ start }) => formatTime(start));

describe('listStartOptions', () => {
  it('offers every half hour from which the booking ends by closing time', () => {
    const options = listOptions(buildVenue({ hours: buildHours('23:00', '01:00') }));
    expect(listTimes(options)).toEqual(['11:00 pm', '11:30 pm', '12:00 am']);
  });

  it('leaves out times that have passed', () => {
    const options = listOptions(buildVenue(), [], buildInstant(FRIDAY, '20:10'));
    expect(listTimes(options)).toEqual(['8:30 pm', '9:00 pm']);
  });

  it('leaves out times without a price', () => {
    const venue = buildVenue({ priceRules: [buildRule(400, { to: '19:00' })] });
    expect(listTimes(listOptions(venue))).toEqual(['6:00 pm']);
  });

  it('frees a court at the moment its booking ends', () => {
    const options = listOptions(buildVenue(), [
      { courtId: 'a', ...buildInterval(FRIDAY, '18:00') },
    ]);
    expect(options.slice(0, 3).map((option) => option.freeCourtIds)).toEqual([
      ['b'],
      ['b'],
      ['a', 'b'],
    ]);
  });

  it('never offers an inactive court', () => {
    const [option] = listOptions(buildVenue({ courts: [{ id: 'a', active: false }] }));
    expect(option.freeCourtIds).toEqual([]);
  });
});

describe('findStartProblem', () => {
  it.each([
    ['app', FRIDAY, '12:00', 'slot_in_past'],
    ['walkin', FRIDAY, '12:00', undefined],
    ['walkin', FRIDAY, '11:30', 'slot_in_past'],
    ['app', '2027-02-14', '21:00', undefined],
    ['app', '2027-02-15', '06:00', 'slot_too_far_ahead'],
    ['walkin', '2027-02-15', '06:00', undefined],
  ])('at 12:10, gives a %s booking on %s at %s the problem %s', (source, date, time, expected) => {
    const now = buildInstant(FRIDAY, '12:10');
    expect(findStartProblem(source, buildInstant(date, time), now)?.code).toBe(expected);
  });
});

describe('listBookableDates', () => {
  it('runs from the current business day to 30 days ahead', () => {
    const dates = listBookableDates(buildHours('18:00', '02:00'), buildInstant(FRIDAY, '00:15'));
    expect([dates[0], dates.at(-1)]).toEqual(['2027-01-14', '2027-02-14']);
  });
});

describe('findNextFreeStart', () => {
  const request = { start: buildInstant(FRIDAY, '18:00'), durationMin: 60, now: NOON };
  const buildTaken = (courtId, durationMin) => ({
    courtId,
    ...buildInterval(FRIDAY, '18:00', durationMin),
  });

  it('gives the time at which the first court becomes free', () => {
    const taken = [buildTaken('a', 120), buildTaken('b', 90)];
    expect(findNextFreeStart(buildVenue(), taken, request)).toEqual(buildInstant(FRIDAY, '19:30'));
  });

  it('gives the current half hour for a start that has passed', () => {
    const now = buildInstant(FRIDAY, '19:10');
    expect(findNextFreeStart(buildVenue(), [], { ...request, now })).toEqual(
      buildInstant(FRIDAY, '19:00'),
    );
  });

  it('gives null if no free interval is long enough before closing', () => {
    const taken = [buildTaken('a', 210), buildTaken('b', 240)];
    expect(findNextFreeStart(buildVenue(), taken, request)).toBeNull();
  });
});
