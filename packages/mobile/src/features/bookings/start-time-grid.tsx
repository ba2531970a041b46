import {
  formatDayPart,
  formatRupees,
  formatTime,
  getMinuteOnDate,
  groupBy,
  type PlainDate,
  type StartOption,
} from '@shuttle-adda/domain';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, layout, radius, spacing } from '@/theme';

const MIN_CELL_WIDTH = 82;
const TILE_HEIGHT = 52;
const SKELETON_TILE_COUNT = 12;

/** Lays out tiles in as many equal columns as the width and the text size allow. */
function TileGrid({ tiles }: { tiles: ReactNode[] }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, layout.contentWidth) - 2 * spacing.lg + spacing.sm;
  const columnCount = Math.max(2, Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale)));
  return (
    <View style={styles.grid}>
      {tiles.map((tile, index) => (
        <View key={index} style={[styles.cell, { width: `${99.9 / columnCount}%` }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

/** `heroHeight` leaves room for the photo of a venue that has not loaded yet. */
export function StartTimeSkeleton({ heroHeight }: { heroHeight?: number }): ReactElement {
  const tile = <SkeletonBlock height={TILE_HEIGHT} shape="field" />;
  return (
    <Skeleton>
      {heroHeight !== undefined && (
        <>
          <SkeletonBlock height={heroHeight} shape="card" />
          <SkeletonBlock width="60%" height={22} />
        </>
      )}
      <TileGrid tiles={Array.from({ length: SKELETON_TILE_COUNT }, () => tile)} />
    </Skeleton>
  );
}

interface StartTimeGridProps {
  /** The business day of `options`. */
  date: PlainDate;
  options: StartOption[];
  selectedStart: Date | undefined;
  onSelect: (start: Date) => void;
}

export function StartTimeGrid({
  date,
  options,
  selectedStart,
  onSelect,
}: StartTimeGridProps): ReactElement {
  const styles = useStyles();
  if (options.length === 0) {
    return <Notice text="Nothing can be booked on this day for this length. Try another day." />;
  }

  function renderTile({ start, amountPaise, freeCourtIds }: StartOption): ReactElement {
    const isTaken = freeCourtIds.length === 0;
    const isSelected = start.getTime() === selectedStart?.getTime();
    const detail = isTaken ? 'Booked' : formatRupees(amountPaise);
    const freeColor = isSelected ? 'onPrimary' : 'text';
    const color = isTaken ? 'textSecondary' : freeColor;
    return (
      <Touchable
        role="radio"
        label={`${formatTime(start)}, ${detail}`}
        aria-checked={isSelected}
        disabled={isTaken}
        onPress={() => onSelect(start)}
        style={[styles.tile, isTaken && styles.taken, isSelected && styles.selected]}
      >
        <Text variant="bodyStrong" color={color}>
          {formatTime(start)}
        </Text>
        <Text variant="caption" color={color} isTabular>
          {detail}
        </Text>
      </Touchable>
    );
  }

  const optionsByDayPart = groupBy(options, ({ start }) =>
    formatDayPart(getMinuteOnDate(date, start)),
  );
  return (
    <Column>
      {[...optionsByDayPart].map(([dayPart, dayPartOptions]) => (
        <Column key={dayPart} gap="xs" role="radiogroup" aria-label={dayPart}>
          <Text variant="overline" color="textSecondary">
            {dayPart}
          </Text>
          <TileGrid tiles={dayPartOptions.map(renderTile)} />
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    minHeight: TILE_HEIGHT,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  taken: { borderStyle: 'dashed', backgroundColor: colors.background },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
