import { getBusinessDate, listChargedBookings } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { openAddBooking } from '../desk-navigation';
import { useDaySheet } from '../desk-queries';
import { CollectionSheet } from './collection-sheet';
import type { DaySheetTabProps } from './day-sheet-tab';

export function DaySheetFooter({ venue, shownInstant, now }: DaySheetTabProps): ReactElement {
  const [isCollecting, setIsCollecting] = useState(false);
  const date = getBusinessDate(venue.hours, shownInstant ?? now);
  const { data } = useDaySheet(venue.id, date);
  const bookings = listChargedBookings(venue.hours, date, data?.bookings ?? []);
  const dueCount = bookings.filter(({ isPaid }) => !isPaid).length;
  const isLaterDay = date > getBusinessDate(venue.hours, now);
  const walkInStart = shownInstant && isLaterDay ? shownInstant : now;
  return (
    <Row>
      {dueCount > 0 && (
        <Button
          variant="outline"
          isFlexible
          icon="cash"
          title={`${dueCount} to collect`}
          onPress={() => setIsCollecting(true)}
        />
      )}
      <Button
        isFlexible
        icon="add"
        title="Add walk-in"
        onPress={() => openAddBooking(venue.id, walkInStart)}
      />
      {isCollecting && (
        <CollectionSheet
          venue={venue}
          date={date}
          bookings={bookings}
          onClose={() => setIsCollecting(false)}
        />
      )}
    </Row>
  );
}
