import {
  floorToSlot,
  getMinuteOnDate,
  groupBy,
  SLOT_MINUTES,
  type MinuteRange,
  type PlainDate,
} from '@shuttle-adda/domain';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import {
  Animated,
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { Venue } from '@/api/schema';
import { USE_NATIVE_DRIVER } from '@/components/motion';
import { Text } from '@/components/text';
import { createStyles, layout, spacing } from '@/theme';
import type { SheetBooking } from '../desk-queries';
import { CourtColumn } from './court-column';
import {
  getMinuteOffset,
  MAX_CELL_FONT_SCALE,
  MIN_COURT_WIDTH,
  TIME_COLUMN_WIDTH,
} from './sheet-geometry';
import { CurrentTimeLine, SlotLines, TimeLabels } from './time-axis';

const OFFSCREEN_COLUMN_COUNT = 3;

interface SheetGridProps {
  venue: Venue;
  date: PlainDate;
  range: MinuteRange;
  bookings: SheetBooking[];
  /** The time that is scrolled into view at first. */
  initialInstant: Date;
  now: Date;
  onOpenBooking: (bookingId: string) => void;
}

/**
 * Courts across, time down. The court names sit above the vertical scroll view, and the times are
 * moved against the horizontal one, so that both stay in view. Only columns near it are mounted.
 */
export function SheetGrid(props: SheetGridProps): ReactElement {
  const { venue, date, range, bookings, initialInstant, now, onOpenBooking } = props;
  const styles = useStyles();
  const verticalScroll = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);

  const bookingsByCourt = useMemo(() => groupBy(bookings, ({ courtId }) => courtId), [bookings]);
  const courts = venue.courts.filter(({ id, active }) => active || bookingsByCourt.has(id));
  const viewportWidth =
    Math.min(useWindowDimensions().width, layout.wideContentWidth) - TIME_COLUMN_WIDTH - spacing.lg;
  const courtWidth = Math.max(
    MIN_COURT_WIDTH,
    Math.floor(viewportWidth / Math.max(courts.length, 1)),
  );
  const lastVisibleIndex = firstVisibleIndex + Math.ceil(viewportWidth / courtWidth);
  const pinnedStyle = [styles.pinned, { transform: [{ translateX: scrollX }] }];

  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: USE_NATIVE_DRIVER,
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          setFirstVisibleIndex(Math.floor(nativeEvent.contentOffset.x / courtWidth)),
      }),
    [scrollX, courtWidth],
  );

  function scrollToInitialTime(): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const minute = getMinuteOnDate(date, floorToSlot(initialInstant)) - 3 * SLOT_MINUTES;
    verticalScroll.current?.scrollTo({
      y: Math.max(0, getMinuteOffset(range, minute)),
      animated: false,
    });
  }

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      testID="court-scroll"
    >
      <View style={{ width: TIME_COLUMN_WIDTH + courts.length * courtWidth + spacing.lg }}>
        <View style={styles.header}>
          {courts.map(({ id, name, active }) => (
            <Text
              key={id}
              variant="bodyStrong"
              color={active ? 'text' : 'textSecondary'}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={{ width: courtWidth }}
            >
              {active ? name : `${name} (inactive)`}
            </Text>
          ))}
          <Animated.View style={pinnedStyle} />
        </View>
        <ScrollView
          ref={verticalScroll}
          nestedScrollEnabled
          tabIndex={0}
          style={styles.rows}
          onContentSizeChange={scrollToInitialTime}
        >
          <View style={{ height: getMinuteOffset(range, range.endMinute) + spacing.xxl }}>
            <SlotLines hours={venue.hours} date={date} range={range} />
            {courts.map(
              (court, index) =>
                index >= firstVisibleIndex - OFFSCREEN_COLUMN_COUNT &&
                index <= lastVisibleIndex + OFFSCREEN_COLUMN_COUNT && (
                  <CourtColumn
                    key={court.id}
                    venue={venue}
                    court={court}
                    date={date}
                    {...range}
                    bookings={bookingsByCourt.get(court.id)}
                    currentSlotMinute={getMinuteOnDate(date, floorToSlot(now))}
                    left={TIME_COLUMN_WIDTH + index * courtWidth}
                    width={courtWidth}
                    onOpenBooking={onOpenBooking}
                  />
                ),
            )}
            <CurrentTimeLine range={range} minute={getMinuteOnDate(date, now)} />
            <Animated.View style={pinnedStyle}>
              <TimeLabels range={range} />
            </Animated.View>
          </View>
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: TIME_COLUMN_WIDTH,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  rows: { flex: 1 },
  pinned: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: TIME_COLUMN_WIDTH,
    backgroundColor: colors.background,
  },
}));
