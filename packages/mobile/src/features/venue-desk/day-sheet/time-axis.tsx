import {
  formatShortTime,
  getWeekday,
  listOpenMinutes,
  listSlotMinutes,
  type MinuteRange,
  type OpeningPeriod,
  type PlainDate,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { createStyles, spacing } from '@/theme';
import { getMinuteOffset, SLOT_HEIGHT } from './sheet-geometry';

interface SlotLinesProps {
  hours: OpeningPeriod[];
  date: PlainDate;
  range: MinuteRange;
  currentSlotMinute: number;
}

/** The rules between the hours, and the backgrounds of upcoming and of closed times. */
export function SlotLines({ hours, date, range, currentSlotMinute }: SlotLinesProps): ReactElement {
  const styles = useStyles();
  const openMinutes = listOpenMinutes(hours, getWeekday(date));
  return (
    <View style={styles.slots}>
      {listSlotMinutes(range).map((minute) => (
        <View
          key={minute}
          style={[
            styles.slot,
            minute % 60 !== 0 && styles.hourEnd,
            minute >= currentSlotMinute && styles.upcoming,
            !openMinutes.includes(minute) && styles.closed,
          ]}
        />
      ))}
    </View>
  );
}

export function TimeLabels({ range }: { range: MinuteRange }): ReactElement[] {
  const styles = useStyles();
  return [...listSlotMinutes(range), range.endMinute]
    .filter((minute) => minute % 60 === 0 || minute === range.startMinute)
    .map((minute) => (
      <Text
        key={minute}
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.1}
        style={[styles.label, { top: getMinuteOffset(range, minute) }]}
      >
        {formatShortTime(minute)}
      </Text>
    ));
}

export function CurrentTimeLine({
  range,
  minute,
}: {
  range: MinuteRange;
  minute: number;
}): ReactElement | null {
  const styles = useStyles();
  if (minute < range.startMinute || minute > range.endMinute) return null;
  return (
    <View
      testID="current-time-line"
      style={[styles.currentTime, { top: getMinuteOffset(range, minute) }]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  slots: { marginRight: spacing.lg },
  slot: { height: SLOT_HEIGHT },
  hourEnd: { borderBottomWidth: 1, borderColor: colors.border },
  upcoming: { backgroundColor: colors.surface },
  closed: { backgroundColor: colors.border, opacity: 0.5 },
  label: { position: 'absolute', left: spacing.lg },
  currentTime: {
    position: 'absolute',
    left: 0,
    right: spacing.lg,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
