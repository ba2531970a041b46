import { formatCount, formatRupees } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VenueCard } from '@/api/schema';
import { Card } from '@/components/card';
import { CourtLines } from '@/components/court-lines';
import { Column, Row } from '@/components/layout';
import { RemoteImage } from '@/components/remote-image';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { describeDistance, DistanceLine } from '@/features/games/distance-line';
import { formatSurfaces } from '@/features/venues/venue-labels';
import { radius, spacing } from '@/theme';

const PHOTO_SIZE = 88;
const SKELETON_CARD_COUNT = 4;

export function CourtCard({ venue }: { venue: VenueCard }): ReactElement {
  const { id, name, photoUrl, priceFromPaise, distanceKm } = venue;
  const courts = `${formatCount(venue.courtCount, 'court')} · ${formatSurfaces(venue.surfaces)}`;
  const price = priceFromPaise === null ? null : formatRupees(priceFromPaise);
  const label = [
    name,
    describeDistance(venue, distanceKm),
    courts,
    price && `from ${price} an hour`,
  ];

  function openVenue(): void {
    const params = distanceKm === null ? { id } : { id, distanceKm: distanceKm.toFixed(1) };
    router.push({ pathname: '/venues/[id]', params });
  }

  return (
    <Card label={label.filter(Boolean).join(', ')} onPress={openVenue} style={styles.card}>
      <Row gap="md">
        <View style={styles.photo}>
          <CourtLines variant="picture" />
          {photoUrl !== null && (
            <RemoteImage
              path={photoUrl}
              label=""
              size="thumbnail"
              isPublic
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <Column gap="none" isFlexible>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <DistanceLine venue={venue} distanceKm={distanceKm} />
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {courts}
          </Text>
          {price !== null && (
            <Text variant="caption" color="textSecondary" style={styles.price}>
              From{' '}
              <Text variant="cardTitle" isTabular>
                {price}
              </Text>{' '}
              an hour
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

export function CourtCardsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_item, index) => (
        <Card key={index} style={styles.card}>
          <Row gap="md">
            <SkeletonBlock width={PHOTO_SIZE} height={PHOTO_SIZE} shape="field" />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="80%" height={18} />
              <SkeletonBlock width="55%" height={12} />
              <SkeletonBlock width="40%" height={16} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.field, overflow: 'hidden' },
  price: { marginTop: spacing.xs },
});
