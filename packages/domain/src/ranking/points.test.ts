import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../common';
import { getAwardExpiry, isRankedLevel } from './points';

describe('getAwardExpiry', () => {
  it.each([
    ['an ordinary day', '2027-01-10T10:00+05:30', '2028-01-10T10:00+05:30'],
    ['a year that contains a leap day', '2027-06-01T18:30+05:30', '2028-06-01T18:30+05:30'],
    ['a leap day', '2028-02-29T20:00+05:30', '2029-02-28T20:00+05:30'],
    ['1 March in India but a leap day in UTC', '2028-03-01T01:00+05:30', '2029-03-01T01:00+05:30'],
  ])('adds 12 calendar months to %s', (_description, awardedAt, expected) => {
    expect(getAwardExpiry(new Date(awardedAt))).toEqual(new Date(expected));
  });

  it('is always 365 or 366 whole days later', () => {
    const range = { min: new Date('2020-01-01'), max: new Date('2090-01-01'), noInvalidDate: true };
    fc.assert(
      fc.property(fc.date(range), (awardedAt) => {
        const dayCount = (getAwardExpiry(awardedAt).getTime() - awardedAt.getTime()) / DAY_MS;
        expect([365, 366]).toContain(dayCount);
      }),
    );
  });
});

describe('isRankedLevel', () => {
  it('accepts only Advanced, Open and Elite', () => {
    const levels = ['Beginner', 'Advanced', 'Open', 'Elite', 'Other', null];
    expect(levels.filter(isRankedLevel)).toEqual(['Advanced', 'Open', 'Elite']);
  });
});
