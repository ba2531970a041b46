import {
  formatMinuteRange,
  formatRupees,
  formatWeekdays,
  getItemAt,
  groupBy,
  resolveWeekPrices,
  WEEKDAYS_FROM_MONDAY,
  type OpeningPeriod,
  type PriceBand,
  type PriceRule,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { radius, useColors, type ColorName } from '@/theme';

const COLORS_BY_PRICE_RANK: ColorName[] = ['primary', 'blue', 'info', 'warning'];

interface WeekPricesProps {
  hours: OpeningPeriod[];
  priceRules: PriceRule[];
}

/** The opening hours with the price that applies in each part. Equal days share one block. */
export function WeekPrices({ hours, priceRules }: WeekPricesProps): ReactElement {
  const colors = useColors();
  const week = resolveWeekPrices(hours, priceRules);
  const weekdayGroups = groupBy(WEEKDAYS_FROM_MONDAY, (weekday) => JSON.stringify(week[weekday]));
  const prices = [...new Set(week.flat().flatMap((band) => band.pricePaisePerHour ?? []))].sort(
    (first, second) => first - second,
  );

  function getColor({ pricePaisePerHour }: PriceBand): string {
    if (pricePaisePerHour === null) return colors.borderStrong;
    const rank = prices.indexOf(pricePaisePerHour) % COLORS_BY_PRICE_RANK.length;
    return colors[getItemAt(COLORS_BY_PRICE_RANK, rank)];
  }

  return (
    <Column gap="lg">
      {[...weekdayGroups.values()].map((weekdays) => {
        const bands = getItemAt(week, getItemAt(weekdays, 0));
        return (
          <Column key={weekdays[0]} gap="sm">
            <Row justify="space-between">
              <Text variant="bodyStrong">{formatWeekdays(weekdays)}</Text>
              {bands.length === 0 && <Text color="textSecondary">Closed</Text>}
            </Row>
            {bands.length > 0 && (
              <View aria-hidden style={styles.bar}>
                {bands.map((band) => (
                  <View
                    key={band.startMinute}
                    style={{
                      flex: band.endMinute - band.startMinute,
                      backgroundColor: getColor(band),
                    }}
                  />
                ))}
              </View>
            )}
            {bands.map((band) => (
              <BandRow key={band.startMinute} band={band} color={getColor(band)} />
            ))}
          </Column>
        );
      })}
    </Column>
  );
}

function BandRow({ band, color }: { band: PriceBand; color: string }): ReactElement {
  return (
    <Row>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text style={styles.times}>{formatMinuteRange(band)}</Text>
      {band.pricePaisePerHour === null ? (
        <Text color="warning">Not bookable</Text>
      ) : (
        <Text variant="bodyStrong" isTabular>
          {formatRupees(band.pricePaisePerHour)}/hr
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, flexDirection: 'row', gap: 2, borderRadius: radius.full, overflow: 'hidden' },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  times: { flex: 1 },
});
