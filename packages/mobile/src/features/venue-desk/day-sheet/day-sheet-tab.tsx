import { formatRupees, getBusinessDate, getSheetRange } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Venue } from '@/api/schema';
import { Column, Row } from '@/components/layout';
import { QueryState } from '@/components/query-state';
import { ScrollBody } from '@/components/screen';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { StatRow } from '@/components/stat-row';
import { StateMessage } from '@/components/state-message';
import { spacing } from '@/theme';
import { selectDeskTab } from '../desk-navigation';
import { useDaySheet, type ParsedDaySheet } from '../desk-queries';
import { BookingSheet } from './booking-sheet';
import { DateBar } from './date-bar';
import { SheetGrid } from './sheet-grid';

export interface DaySheetTabProps {
  venue: Venue;
  /** Null follows the current time. */
  shownInstant: Date | null;
  now: Date;
}

/** The heights of the booking blocks in each court's column. */
const SKELETON_COLUMNS = [
  [88, 176, 44],
  [132, 44, 88],
  [44, 88, 132],
];

export function DaySheetSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={68} shape="card" />
      <Row gap="xs" align="flex-start">
        {SKELETON_COLUMNS.map((blockHeights, index) => (
          <Column key={index} gap="xl" isFlexible>
            <SkeletonBlock width="60%" />
            {blockHeights.map((height) => (
              <SkeletonBlock key={height} height={height} />
            ))}
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}

function listStats({ totals }: ParsedDaySheet): { label: string; value: string }[] {
  return [
    { label: 'Booked', value: `${totals.occupancyPercent}%` },
    { label: 'Paid', value: formatRupees(totals.paidPaise) },
    { label: 'To collect', value: formatRupees(totals.toCollectPaise) },
  ];
}

function EmptyDay({ venue }: { venue: Venue }): ReactElement {
  return venue.missingItems.includes('court') ? (
    <StateMessage
      icon="court"
      title="No courts yet"
      message="Each court gets a column on the day sheet."
      action={{ title: 'Add courts', onPress: () => selectDeskTab('courts') }}
    />
  ) : (
    <StateMessage
      icon="clock"
      title="Closed on this day"
      message="The day sheet runs from opening to closing time."
      action={{ title: 'Edit hours', onPress: () => selectDeskTab('hours') }}
    />
  );
}

export function DaySheetTab({ venue, shownInstant, now }: DaySheetTabProps): ReactElement {
  const date = getBusinessDate(venue.hours, shownInstant ?? now);
  const query = useDaySheet(venue.id, date);
  const [openBookingId, setOpenBookingId] = useState<string | null>(null);
  const sheet = query.data;
  const openBooking = sheet?.bookings.find(({ id }) => id === openBookingId);
  const range = sheet && getSheetRange(venue.hours, date, sheet.bookings);

  return (
    <Column gap="none" isFlexible>
      <DateBar hours={venue.hours} date={date} now={now} />
      {sheet && range && venue.courts.length > 0 ? (
        <>
          <Column style={styles.totals}>
            <StatRow stats={listStats(sheet)} />
          </Column>
          <SheetGrid
            key={shownInstant?.getTime() ?? date}
            venue={venue}
            date={date}
            range={range}
            bookings={sheet.bookings}
            initialInstant={shownInstant ?? now}
            now={now}
            onOpenBooking={setOpenBookingId}
          />
        </>
      ) : (
        <ScrollBody>
          <QueryState query={query} skeleton={<DaySheetSkeleton />}>
            {() => <EmptyDay venue={venue} />}
          </QueryState>
        </ScrollBody>
      )}
      {openBooking && (
        <BookingSheet venue={venue} booking={openBooking} onClose={() => setOpenBookingId(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
