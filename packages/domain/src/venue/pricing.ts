import { sumBy } from '../common';
import { listOpenMinutes } from './hours';
import {
  coversMinuteOfWeek,
  doWeeklyRangesOverlap,
  getMinuteOfWeek,
  listSlotStarts,
  SLOT_MINUTES,
  toMinuteOfWeek,
  toMinuteRange,
} from './slots';
import type { MinuteRange, OpeningPeriod, PriceRule } from './types';

/** Consecutive open slots at one price, which is null if no rule covers them. */
export interface PriceBand extends MinuteRange {
  pricePaisePerHour: number | null;
}

function findHourlyPrice(rules: PriceRule[], minuteOfWeek: number): number | null {
  const [winningRule] = rules
    .filter(({ weekdays, from, to }) => {
      const range = toMinuteRange(from, to);
      return weekdays.some((weekday) => coversMinuteOfWeek(weekday, range, minuteOfWeek));
    })
    .sort((first, second) => second.priority - first.priority);
  return winningRule?.pricePaisePerHour ?? null;
}

/** The price in paise, rounded once, or null if no rule covers one of the slots. */
export function computeBookingPrice(rules: PriceRule[], start: Date, end: Date): number | null {
  const hourlyPrices = listSlotStarts({ start, end }).map((slotStart) =>
    findHourlyPrice(rules, getMinuteOfWeek(slotStart)),
  );
  if (!hourlyPrices.every((price) => price !== null)) return null;
  return Math.round((sumBy(hourlyPrices, (price) => price) * SLOT_MINUTES) / 60);
}

/** The prices that apply while the venue is open, for each weekday from Sunday. */
export function resolveWeekPrices(hours: OpeningPeriod[], rules: PriceRule[]): PriceBand[][] {
  return Array.from({ length: 7 }, (_item, weekday) => {
    const bands: PriceBand[] = [];
    for (const startMinute of listOpenMinutes(hours, weekday)) {
      const pricePaisePerHour = findHourlyPrice(rules, toMinuteOfWeek(weekday, startMinute));
      const endMinute = startMinute + SLOT_MINUTES;
      const lastBand = bands.at(-1);
      if (lastBand?.endMinute === startMinute && lastBand.pricePaisePerHour === pricePaisePerHour) {
        lastBand.endMinute = endMinute;
      } else {
        bands.push({ startMinute, endMinute, pricePaisePerHour });
      }
    }
    return bands;
  });
}

/** The lowest hourly price that a player can get, or null if no open slot has a price. */
export function findLowestPrice(hours: OpeningPeriod[], rules: PriceRule[]): number | null {
  const prices = resolveWeekPrices(hours, rules)
    .flat()
    .flatMap((band) => band.pricePaisePerHour ?? []);
  return prices.length > 0 ? Math.min(...prices) : null;
}

function doRulesOverlap(first: PriceRule, second: PriceRule): boolean {
  const listRanges = ({ weekdays, from, to }: PriceRule): (MinuteRange & { weekday: number })[] =>
    weekdays.map((weekday) => ({ weekday, ...toMinuteRange(from, to) }));
  const secondRanges = listRanges(second);
  return listRanges(first).some((range) =>
    secondRanges.some((other) => doWeeklyRangesOverlap(range, other)),
  );
}

/** The first of `otherRules` that covers a slot of `rule` at the same priority. */
export function findTiedRule(rule: PriceRule, otherRules: PriceRule[]): PriceRule | undefined {
  return otherRules.find(
    (other) => other.priority === rule.priority && doRulesOverlap(rule, other),
  );
}
