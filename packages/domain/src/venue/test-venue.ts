import { createIndiaInstant, parseClockTime } from '../common';
import { createInterval } from './slots';
import type { OpeningPeriod, PriceRule, TimeInterval, VenueSetup } from './types';

export const FRIDAY = '2027-01-15';
export const SATURDAY = '2027-01-16';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export function buildInstant(date: string, clockTime: string): Date {
  return createIndiaInstant(date, parseClockTime(clockTime));
}

export function buildInterval(date: string, clockTime: string, durationMin = 60): TimeInterval {
  return createInterval(buildInstant(date, clockTime), durationMin);
}

export function buildHours(open: string, close: string): OpeningPeriod[] {
  return EVERY_DAY.map((weekday) => ({ weekday, open, close }));
}

export function buildRule(rupees: number, overrides: Partial<PriceRule> = {}): PriceRule {
  const pricePaisePerHour = rupees * 100;
  return {
    weekdays: EVERY_DAY,
    from: '00:00',
    to: '00:00',
    priority: 1,
    pricePaisePerHour,
    ...overrides,
  };
}

/** Courts `a` and `b`, open from 6 pm to 10 pm at ₹400 an hour. */
export function buildVenue(overrides: Partial<VenueSetup> = {}): VenueSetup {
  const courts = ['a', 'b'].map((id) => ({ id, active: true }));
  return {
    hours: buildHours('18:00', '22:00'),
    priceRules: [buildRule(400)],
    courts,
    ...overrides,
  };
}
