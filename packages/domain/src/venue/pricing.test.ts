import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addMinutes, toClockTime } from '../common';
import { computeBookingPrice, findLowestPrice, findTiedRule, resolveWeekPrices } from './pricing';
import { buildHours, buildInstant, buildInterval, buildRule, FRIDAY, SATURDAY } from './test-venue';

const PEAK_RULES = [buildRule(400), buildRule(600, { from: '17:30', priority: 2 })];

function getPrice(rules, date, clockTime, durationMin = 60) {
  const { start, end } = buildInterval(date, clockTime, durationMin);
  return computeBookingPrice(rules, start, end);
}

describe('computeBookingPrice', () => {
  it.each([
    [60, 50_000],
    [120, 110_000],
  ])(
    'prices each half hour of %i minutes by its highest-priority rule',
    (durationMin, expected) => {
      expect(getPrice(PEAK_RULES, FRIDAY, '17:00', durationMin)).toBe(expected);
    },
  );

  it('applies a Friday rule to the hours after midnight', () => {
    const rules = [
      buildRule(400, { weekdays: [5], from: '18:00', to: '02:00' }),
      buildRule(600, { weekdays: [5], from: '18:00', to: '00:00', priority: 2 }),
    ];
    expect(getPrice(rules, FRIDAY, '23:00', 120)).toBe(100_000);
  });

  it('carries a Saturday rule into Sunday morning', () => {
    const rules = [buildRule(400, { weekdays: [6], from: '22:00', to: '02:00' })];
    expect(getPrice(rules, SATURDAY, '23:30', 120)).toBe(80_000);
  });

  it('takes the weekday from India time', () => {
    const start = new Date('2027-01-15T23:30Z');
    const rules = [buildRule(400, { weekdays: [6] })];
    expect(computeBookingPrice(rules, start, addMinutes(start, 60))).toBe(40_000);
  });

  it('returns null if one half hour is uncovered', () => {
    expect(getPrice([buildRule(400, { to: '17:30' })], FRIDAY, '17:00')).toBeNull();
  });

  it('rounds once, half up', () => {
    const rules = [buildRule(0, { pricePaisePerHour: 101 })];
    expect([30, 60, 90].map((length) => getPrice(rules, FRIDAY, '10:00', length))).toEqual([
      51, 101, 152,
    ]);
  });

  it('charges for a booking what it charges for its two parts', () => {
    const timeArbitrary = fc.nat(47).map((slotIndex) => toClockTime(slotIndex * 30));
    const ruleArbitrary = fc.record({
      weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
      from: timeArbitrary,
      to: timeArbitrary,
      pricePaisePerHour: fc.nat(1000).map((rupees) => rupees * 100),
    });
    fc.assert(
      fc.property(
        fc.array(ruleArbitrary, { maxLength: 5 }),
        fc.nat(336),
        (extraRules, slotIndex) => {
          const rules = [buildRule(400), ...extraRules].map((rule, priority) => ({
            ...rule,
            priority,
          }));
          const [start, middle, end] = [0, 90, 210].map((offset) =>
            addMinutes(buildInstant(FRIDAY, '00:00'), slotIndex * 30 + offset),
          );
          expect(computeBookingPrice(rules, start, end)).toBe(
            computeBookingPrice(rules, start, middle) + computeBookingPrice(rules, middle, end),
          );
        },
      ),
    );
  });
});

describe('resolveWeekPrices', () => {
  it('merges open slots of one price into bands', () => {
    expect(resolveWeekPrices(buildHours('06:00', '23:00'), PEAK_RULES)[1]).toEqual([
      { startMinute: 360, endMinute: 1050, pricePaisePerHour: 40_000 },
      { startMinute: 1050, endMinute: 1380, pricePaisePerHour: 60_000 },
    ]);
  });

  it('shows open time that no rule covers', () => {
    const [sunday] = resolveWeekPrices(buildHours('06:00', '08:00'), [
      buildRule(400, { to: '07:00' }),
    ]);
    expect(sunday.at(-1)).toEqual({ startMinute: 420, endMinute: 480, pricePaisePerHour: null });
  });
});

describe('findLowestPrice', () => {
  it('ignores a price that applies only while the venue is closed', () => {
    expect(findLowestPrice(buildHours('18:00', '22:00'), PEAK_RULES)).toBe(60_000);
  });
});

describe('findTiedRule', () => {
  const saturdayNight = buildRule(400, { weekdays: [6], from: '22:00', to: '02:00' });

  it('finds an overlap across the end of the week', () => {
    const sundayMorning = buildRule(300, { weekdays: [0], from: '01:30', to: '09:00' });
    expect(findTiedRule(sundayMorning, [saturdayNight])).toBe(saturdayNight);
  });

  it('allows rules that only touch', () => {
    const sundayMorning = buildRule(300, { weekdays: [0], from: '02:00', to: '09:00' });
    expect(findTiedRule(sundayMorning, [saturdayNight])).toBeUndefined();
  });

  it('allows an overlap at another priority', () => {
    expect(findTiedRule({ ...saturdayNight, priority: 2 }, [saturdayNight])).toBeUndefined();
  });
});
