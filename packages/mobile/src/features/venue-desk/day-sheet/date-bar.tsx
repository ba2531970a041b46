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
import { Button } from '@/components/button';
import { DateField } from '@/components/form/date-time-fields';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { layout, spacing } from '@/theme';
import { isPlausibleDate, showDaySheet } from '../desk-navigation';

interface DateSheetProps {
  date: PlainDate;
  today: PlainDate;
  onSelect: (date: PlainDate) => void;
  onClose: () => void;
}

function DateSheet({ date, today, onSelect, onClose }: DateSheetProps): ReactElement {
  const [draft, setDraft] = useState(date);
  return (
    <Sheet
      title="Go to a date"
      onClose={onClose}
      footer={
        <Row>
          <Button variant="tonal" isFlexible title="Today" onPress={() => onSelect(today)} />
          <Button
            isFlexible
            title="Show"
            isDisabled={!isPlausibleDate(draft)}
            onPress={() => onSelect(draft)}
          />
        </Row>
      }
    >
      <DateField label="Date" value={draft} onChange={setDraft} />
    </Sheet>
  );
}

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
