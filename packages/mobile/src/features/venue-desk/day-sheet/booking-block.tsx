import { formatTimeRange } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing, useColors } from '@/theme';
import { formatPayment, SOURCE_STYLES } from '../desk-labels';
import type { SheetBooking } from '../desk-queries';
import { MAX_CELL_FONT_SCALE, SLOT_HEIGHT } from './sheet-geometry';

interface BookingBlockProps {
  booking: SheetBooking;
  courtName: string;
  top: number;
  height: number;
  onPress: () => void;
}

export function BookingBlock({
  booking,
  courtName,
  top,
  height,
  onPress,
}: BookingBlockProps): ReactElement {
  const { text: sourceName, tone } = SOURCE_STYLES[booking.source];
  const colors = useColors();
  const isBlock = booking.source === 'block';
  const title = isBlock ? sourceName : booking.label;
  const detail = isBlock ? booking.label : formatPayment(booking);
  const isTall = height > SLOT_HEIGHT;
  const textProps = { color: tone, numberOfLines: 1, maxFontSizeMultiplier: MAX_CELL_FONT_SCALE };
  return (
    <Touchable
      label={`${title}, ${courtName}, ${formatTimeRange(booking.start, booking.end)}, ${detail}`}
      onPress={onPress}
      style={[styles.cell, { top, height }]}
    >
      <View
        style={[
          styles.block,
          { backgroundColor: colors[`${tone}Container`], borderColor: colors[tone] },
        ]}
      >
        <Text variant="label" {...textProps} numberOfLines={isTall ? 2 : 1}>
          {title}
        </Text>
        {isTall && !isBlock && booking.source !== 'app' && (
          <Text variant="caption" {...textProps}>
            {sourceName}
          </Text>
        )}
        <Text variant="caption" {...textProps}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', left: 0, right: 0, padding: 2 },
  block: {
    flex: 1,
    paddingLeft: 6,
    paddingRight: 2,
    paddingTop: spacing.xs,
    borderLeftWidth: 3,
    borderRadius: radius.tag,
    overflow: 'hidden',
  },
});
