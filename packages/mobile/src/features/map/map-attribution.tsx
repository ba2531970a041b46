import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { openUrl } from '@/platform/open-url';
import { createStyles, radius, spacing } from '@/theme';
import mapboxLogo from '../../../assets/mapbox-logo.png';

const ATTRIBUTION_LINKS = [
  { title: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { title: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { title: 'Improve this map', url: 'https://www.mapbox.com/map-feedback/' },
];

/** The logo and links that Mapbox's terms require on every map. */
export function MapAttribution(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Image source={mapboxLogo} accessibilityLabel="Mapbox" style={styles.logo} />
      <Row style={styles.links}>
        {ATTRIBUTION_LINKS.map(({ title, url }) => (
          <Text
            key={url}
            role="link"
            variant="caption"
            color="neutral"
            maxFontSizeMultiplier={1}
            numberOfLines={1}
            onPress={() => openUrl(url)}
          >
            {title}
          </Text>
        ))}
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  logo: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 88,
    height: 23,
    pointerEvents: 'none',
  },
  links: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderTopLeftRadius: radius.tag,
    backgroundColor: colors.surface,
  },
}));
