import { formatCount, type EditImpact } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { VenueEdit } from '@/api/schema';
import { MenuSheet } from '@/components/menu-sheet';
import { formatBookingTime, parseInterval } from '@/features/bookings/booking-labels';
import { getCourtName } from '../desk-labels';
import { showDaySheet } from '../desk-navigation';

const IMPACT_LABELS: Record<EditImpact, string> = {
  courtInactive: 'On an inactive court',
  outsideHours: 'Outside the new hours',
  priceChanged: 'Keeps its old price',
};

export function AffectedBookingsSheet({
  edit,
  onClose,
}: {
  edit: VenueEdit;
  onClose: () => void;
}): ReactElement {
  const { venue, affectedCount, affectedBookings } = edit;
  const listNote =
    affectedCount > affectedBookings.length
      ? ` These are the first ${affectedBookings.length}.`
      : '';
  return (
    <MenuSheet
      title={`Saved. This affects ${formatCount(affectedCount, 'booking')}`}
      subtitle={`Bookings stay as they were made. Tap one to find it on the day sheet.${listNote}`}
      onClose={onClose}
      items={affectedBookings.map(({ booking, impact }) => ({
        icon: impact === 'priceChanged' ? 'rupee' : 'alert',
        title: `${booking.label} · ${getCourtName(venue, booking.courtId)}`,
        subtitle: `${formatBookingTime(parseInterval(booking))} · ${IMPACT_LABELS[impact]}`,
        onPress: () => showDaySheet(new Date(booking.start)),
      }))}
    />
  );
}
