import { getItemAt, indexById, type Coordinates } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VenueCard } from '@/api/schema';
import { getEnclosingRegion, roundCoordinates } from '@/features/map/map-region';
import { TileMap } from '@/features/map/tile-map';
import { radius, shadows, spacing } from '@/theme';
import { CourtCard } from './court-card';
import { useCourtsAround } from './court-queries';

const FRAMED_VENUE_COUNT = 8;
/** About a kilometre, so that a small movement sends no request. */
const CENTRE_DIGIT_COUNT = 2;

interface CourtMapProps {
  tileUrl: string;
  /** At least one. The map opens on the first few. */
  venues: VenueCard[];
  /** Whether moving the map adds the venues there. */
  canLoadMore: boolean;
  fallback: ReactElement;
}

export function CourtMap({ tileUrl, venues, canLoadMore, fallback }: CourtMapProps): ReactElement {
  const [selectedVenue, setSelectedVenue] = useState<VenueCard>();
  const [centre, setCentre] = useState<Coordinates | null>(null);
  const venuesAround = useCourtsAround(canLoadMore ? centre : null) ?? [];
  const venuesById = indexById([...venuesAround, ...venues]);
  const { city } = getItemAt(venues, 0);
  const framedVenues = venues.filter((venue) => venue.city === city).slice(0, FRAMED_VENUE_COUNT);

  return (
    <TileMap
      tileUrl={tileUrl}
      initialRegion={getEnclosingRegion(framedVenues)}
      pins={[...venuesById.values()]}
      selectedPinId={selectedVenue?.id}
      onSelectPin={(venueId) => setSelectedVenue(venueId ? venuesById.get(venueId) : undefined)}
      onRegionChange={(region) => setCentre(roundCoordinates(region, CENTRE_DIGIT_COUNT))}
      style={styles.map}
      fallback={fallback}
    >
      {selectedVenue && (
        <View style={styles.floatingCard}>
          <CourtCard venue={selectedVenue} />
        </View>
      )}
    </TileMap>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: spacing.xs },
  floatingCard: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.xxxl,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
});
