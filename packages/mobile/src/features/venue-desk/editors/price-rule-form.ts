import {
  formatAmountInput,
  formatRupees,
  MAX_HOURLY_PRICE_PAISE,
  MAX_PRICE_PRIORITY,
  WEEKDAYS_FROM_MONDAY,
  type PriceRule,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { amountSchema } from '@/components/form/field-schemas';
import { isValidTimeRange, type TimeRange } from './time-range-fields';

const ALL_DAY: TimeRange = ['00:00', '00:00'];
const PEAK_HOURS: TimeRange = ['18:00', '22:00'];

export const priceRuleSchema = z
  .object({
    pricePaisePerHour: amountSchema.refine(
      (price) => price <= MAX_HOURLY_PRICE_PAISE,
      `Enter ${formatRupees(MAX_HOURLY_PRICE_PAISE)} or less.`,
    ),
    weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
    times: z.tuple([z.string(), z.string()]).refine(isValidTimeRange),
    priority: z.number(),
  })
  .transform(({ times: [from, to], ...rule }): PriceRule => ({ ...rule, from, to }));

/** The first rule covers the whole week; a later one starts as peak hours above all the others. */
export function createRuleValues(
  rules: PriceRule[],
  index: number,
): z.input<typeof priceRuleSchema> {
  const rule = rules[index];
  if (rule) {
    const { weekdays, priority, from, to } = rule;
    return {
      weekdays,
      priority,
      times: [from, to],
      pricePaisePerHour: formatAmountInput(rule.pricePaisePerHour),
    };
  }
  const highestPriority = Math.max(0, ...rules.map(({ priority }) => priority));
  return {
    pricePaisePerHour: '',
    weekdays: WEEKDAYS_FROM_MONDAY,
    times: rules.length === 0 ? ALL_DAY : PEAK_HOURS,
    priority: Math.min(highestPriority + 1, MAX_PRICE_PRIORITY),
  };
}
