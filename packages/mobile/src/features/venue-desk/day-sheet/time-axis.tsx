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

/** The rules between the hours, and the shading of times when the venue is closed. */
export function SlotLines({
  hours,
  date,
  range,
}: {
  hours: OpeningPeriod[];
  date: PlainDate;
  range: MinuteRange;
}): ReactElement {
  const styles = useStyles();
  const openMinutes = listOpenMinutes(hours, getWeekday(date));
  return (
    <View>
      {listSlotMinutes(range).map((minute) => (
        <View
          key={minute}
          style={[
            styles.slot,
            minute % 60 !== 0 && styles.hourEnd,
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
  slot: { height: SLOT_HEIGHT },
  hourEnd: { borderBottomWidth: 1, borderColor: colors.border },
  closed: { backgroundColor: colors.border, opacity: 0.5 },
  label: { position: 'absolute', left: spacing.lg },
  currentTime: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
