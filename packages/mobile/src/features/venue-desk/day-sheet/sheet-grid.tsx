import {
  floorToSlot,
  getMinuteOnDate,
  groupBy,
  SLOT_MINUTES,
  type MinuteRange,
  type PlainDate,
} from '@shuttle-adda/domain';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Venue } from '@/api/schema';
import { layout, spacing } from '@/theme';
import type { SheetBooking } from '../desk-queries';
import { CourtColumn } from './court-column';
import { CourtNames } from './court-names';
import { getMinuteOffset, MIN_COURT_WIDTH, TIME_COLUMN_WIDTH } from './sheet-geometry';
import { SheetScroller } from './sheet-scroller';
import { CurrentTimeLine, SlotLines, TimeLabels } from './time-axis';
import { useIncrementalCount } from './use-incremental-count';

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

/** Courts across, time down. The columns in view are mounted first, and the others follow. */
export function SheetGrid(props: SheetGridProps): ReactElement {
  const { venue, date, range, initialInstant, now, onOpenBooking } = props;
  // A changed booking renders every column again, which must not block a scroll.
  const bookings = useDeferredValue(props.bookings);
  const bookingsByCourt = useMemo(() => groupBy(bookings, ({ courtId }) => courtId), [bookings]);
  const courts = venue.courts.filter(({ id, active }) => active || bookingsByCourt.has(id));
  const viewportWidth =
    Math.min(useWindowDimensions().width, layout.wideContentWidth) - TIME_COLUMN_WIDTH - spacing.lg;
  const courtWidth = Math.max(
    MIN_COURT_WIDTH,
    Math.floor(viewportWidth / Math.max(courts.length, 1)),
  );
  const visibleCount = Math.ceil(viewportWidth / courtWidth);
  const mountedCount = useIncrementalCount(visibleCount, courts.length);
  // Free slots are invisible, so they are mounted after all the bookings.
  const tappableCount = useIncrementalCount(
    visibleCount,
    mountedCount < courts.length ? 0 : courts.length,
  );
  const currentSlotMinute = getMinuteOnDate(date, floorToSlot(now));
  const initialMinute = getMinuteOnDate(date, floorToSlot(initialInstant)) - 3 * SLOT_MINUTES;

  return (
    <SheetScroller
      contentWidth={courts.length * courtWidth + spacing.lg}
      contentHeight={getMinuteOffset(range, range.endMinute) + spacing.xxl}
      initialOffsetY={Math.max(0, getMinuteOffset(range, initialMinute))}
      columnHeaders={<CourtNames courts={courts} courtWidth={courtWidth} />}
      rowHeaders={<TimeLabels range={range} />}
    >
      <SlotLines
        hours={venue.hours}
        date={date}
        range={range}
        currentSlotMinute={currentSlotMinute}
      />
      <CurrentTimeLine range={range} minute={getMinuteOnDate(date, now)} />
      {courts.slice(0, mountedCount).map((court, index) => (
        <CourtColumn
          key={court.id}
          venue={venue}
          court={court}
          date={date}
          {...range}
          bookings={bookingsByCourt.get(court.id)}
          currentSlotMinute={currentSlotMinute}
          left={index * courtWidth}
          width={courtWidth}
          hasFreeSlots={court.active && index < tappableCount}
          onOpenBooking={onOpenBooking}
        />
      ))}
    </SheetScroller>
  );
}
