import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Venue } from '@/api/schema';
import { CourtLines } from '@/components/court-lines';
import { RemoteImage } from '@/components/remote-image';
import { radius, useIsWide } from '@/theme';

export const VENUE_PHOTO_HEIGHT = 160;
const THUMBNAIL_SIZE = 72;

/** The court drawing shows while the photo loads, and if there is none. */
export function VenuePhoto({
  venue,
  isThumbnail,
}: {
  venue: Venue;
  isThumbnail?: boolean;
}): ReactElement {
  const height = useIsWide() ? 2 * VENUE_PHOTO_HEIGHT : VENUE_PHOTO_HEIGHT;
  return (
    <View style={[styles.frame, isThumbnail ? styles.thumbnail : { height }]}>
      <CourtLines variant="picture" />
      {venue.photoUrl !== null && (
        <RemoteImage
          path={venue.photoUrl}
          label={isThumbnail ? '' : `Photo of ${venue.name}`}
          size={isThumbnail ? 'thumbnail' : 'full'}
          isPublic={venue.status === 'published'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.field },
});
