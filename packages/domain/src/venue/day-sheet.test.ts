import { describe, expect, it } from 'vitest';
import { computeDayTotals, getSheetRange } from './day-sheet';
import { buildHours, buildInterval, buildVenue, FRIDAY, SATURDAY } from './test-venue';

function buildBooking(clockTime, durationMin, overrides = {}) {
  const interval = buildInterval(FRIDAY, clockTime, durationMin);
  return {
    courtId: 'a',
    source: 'app',
    amountPaise: 40_000,
    isPaid: false,
    ...interval,
    ...overrides,
  };
}

describe('getSheetRange', () => {
  it('runs past midnight to closing time', () => {
    const range = getSheetRange(buildHours('18:00', '02:00'), FRIDAY, []);
    expect(range).toEqual({ startMinute: 18 * 60, endMinute: 26 * 60 });
  });

  it('includes a booking that is now outside the hours', () => {
    const range = getSheetRange(buildHours('18:00', '22:00'), FRIDAY, [buildBooking('07:00', 60)]);
    expect(range.startMinute).toBe(7 * 60);
  });

  it('is null on a closed day', () => {
    expect(getSheetRange([], FRIDAY, [])).toBeNull();
  });
});

describe('computeDayTotals', () => {
  it('adds up paid and unpaid amounts separately', () => {
    const bookings = [
      buildBooking('18:00', 60, { isPaid: true, amountPaise: 50_000 }),
      buildBooking('19:00', 60),
    ];
    expect(computeDayTotals(buildVenue(), FRIDAY, bookings)).toEqual({
      occupancyPercent: 25,
      paidPaise: 50_000,
      toCollectPaise: 40_000,
    });
  });

  it('leaves blocked time out of the occupancy', () => {
    const block = buildBooking('12:00', 600, { courtId: 'b', source: 'block', amountPaise: 0 });
    const totals = computeDayTotals(buildVenue(), FRIDAY, [block, buildBooking('18:00', 120)]);
    expect(totals.occupancyPercent).toBe(50);
  });

  it('counts a booking across two business days on the first', () => {
    const venue = buildVenue({ hours: buildHours('00:00', '00:00') });
    const amounts = [FRIDAY, SATURDAY].map(
      (date) => computeDayTotals(venue, date, [buildBooking('23:30', 60)]).toCollectPaise,
    );
    expect(amounts).toEqual([40_000, 0]);
  });
});
