import {
  addDays,
  formatDate,
  formatRelativeDate,
  getBusinessDate,
  getBusinessDay,
  type OpeningPeriod,
  type PlainDate,
} from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { layout, spacing } from '@/theme';
import { showDaySheet } from '../desk-navigation';
import { DateSheet } from './date-sheet';

export function DateBar({
  hours,
  date,
  now,
}: {
  hours: OpeningPeriod[];
  date: PlainDate;
  now: Date;
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const today = getBusinessDate(hours, now);
  // `Today, Sun 10 Jan`, or the date alone when it has no relative name.
  const title = [...new Set([formatRelativeDate(date, now), formatDate(date)])].join(', ');

  function showDate(nextDate: PlainDate): void {
    setIsSheetOpen(false);
    showDaySheet(nextDate === today ? null : getBusinessDay(hours, nextDate).start);
  }

  return (
    <Row justify="space-between" style={styles.bar}>
      <IconButton
        icon="chevronLeft"
        label="Previous day"
        onPress={() => showDate(addDays(date, -1))}
      />
      <Touchable
        label={`${title}. Go to a date`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.title}
      >
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
        <Icon name="chevronDown" size={18} color="textSecondary" />
      </Touchable>
      <IconButton icon="chevronRight" label="Next day" onPress={() => showDate(addDays(date, 1))} />
      {isSheetOpen && (
        <DateSheet
          date={date}
          today={today}
          onSelect={showDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 6, marginTop: -spacing.xs },
  title: {
    minHeight: layout.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
