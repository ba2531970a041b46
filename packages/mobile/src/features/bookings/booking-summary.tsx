import {
  formatDate,
  formatDuration,
  formatPhoneNumber,
  formatRupees,
  formatTimeRange,
  getIndiaDate,
  getIntervalMinutes,
} from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Booking } from '@/api/schema';
import { Button } from '@/components/button';
import { HeroCard } from '@/components/hero-card';
import { IconCircle } from '@/components/icon-circle';
import { ListGroup, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { AddressRow } from '@/features/venues/address-row';
import { spacing } from '@/theme';
import { parseInterval } from './booking-labels';
import { callNumber } from './call-number';

const HEADLINES = {
  booked: { title: 'Court booked', icon: 'check', tone: 'primary' },
  completed: { title: 'Booking completed', icon: 'history', tone: 'neutral' },
  cancelled: { title: 'Booking cancelled', icon: 'close', tone: 'danger' },
} as const;

function describePayment({ isPaid, status }: Booking): string {
  if (isPaid) return 'Paid at the venue';
  return status === 'cancelled' ? 'Nothing to pay' : 'Pay at the venue';
}

function CancellationNotice({ booking }: { booking: Booking }): ReactElement {
  const otherParty = booking.cancelledBy === 'owner' ? 'The venue' : 'The player';
  const sentence = `${booking.cancelledBy === booking.viewerRole ? 'You' : otherParty} cancelled this booking`;
  return booking.cancelReason ? (
    <Notice tone="warning" title={sentence} text={booking.cancelReason} />
  ) : (
    <Notice text={`${sentence}.`} />
  );
}

function ContactRow({ booking, name }: { booking: Booking; name: string }): ReactElement {
  const { contactPhone, viewerRole } = booking;
  if (!contactPhone) return <ListRow icon="account" title={name} />;
  return (
    <ListRow
      icon="account"
      title={name}
      subtitle={formatPhoneNumber(contactPhone)}
      trailing={
        viewerRole === 'owner' && (
          <Button variant="text" isCompact title="Call" onPress={() => callNumber(contactPhone)} />
        )
      }
    />
  );
}

export function BookingSummary({ booking }: { booking: Booking }): ReactElement {
  const { venue, courtName, start, end } = parseInterval(booking);
  const { title, ...badge } = HEADLINES[booking.status];
  // Non-breaking spaces keep am and pm with their time when the line wraps.
  const timeRange = formatTimeRange(start, end).replace(/ (?=[ap]m)/g, '\u00A0');
  return (
    <>
      <HeroCard contentStyle={styles.hero}>
        <IconCircle {...badge} size={56} />
        <Text variant="cardTitle" color="onHeroSecondary" role="heading" style={styles.headline}>
          {title}
        </Text>
        <Text variant="title" color="onHero" align="center">
          {timeRange}
        </Text>
        <Text variant="bodyLarge" color="onHero">
          {formatDate(getIndiaDate(start))}
        </Text>
      </HeroCard>
      {booking.status === 'cancelled' && <CancellationNotice booking={booking} />}
      <ListGroup>
        <ListRow
          icon="venue"
          title={venue.name}
          onPress={venue.isListed ? () => router.push(`/venues/${venue.id}`) : undefined}
        />
        <ListRow
          icon="court"
          title={courtName}
          subtitle={formatDuration(getIntervalMinutes({ start, end }))}
        />
        <ListRow
          icon="cash"
          title={formatRupees(booking.amountPaise)}
          subtitle={describePayment(booking)}
        />
        {booking.contactName ? <ContactRow booking={booking} name={booking.contactName} /> : null}
        {booking.viewerRole === 'player' && (
          <AddressRow venue={{ ...venue, location: booking.position }} />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.xxl },
  headline: { marginTop: spacing.sm },
});
