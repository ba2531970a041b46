import type { ReactElement } from 'react';
import { Icon } from '@/components/icon';
import { ListGroup, ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { openUrl } from '@/platform/open-url';

const CREDITS_BY_SECTION = {
  Places: [
    {
      title: 'GeoNames',
      subtitle: 'Indian cities and their coordinates, to which we added former names',
      url: 'https://www.geonames.org/',
    },
    {
      title: 'CC BY 4.0',
      subtitle: 'The licence of the GeoNames data',
      url: 'https://creativecommons.org/licenses/by/4.0/',
    },
  ],
  Maps: [
    { title: '© Mapbox', subtitle: 'Map tiles', url: 'https://www.mapbox.com/about/maps/' },
    {
      title: 'Mapbox logo',
      subtitle: 'From Mapbox GL JS 1.13, © 2020 Mapbox, under the BSD 3-Clause License',
      url: 'https://github.com/mapbox/mapbox-gl-js/blob/v1.13.3/LICENSE.txt',
    },
    {
      title: '© OpenStreetMap contributors',
      subtitle: 'Map data, under the Open Database License',
      url: 'https://www.openstreetmap.org/copyright',
    },
  ],
  Software: [
    {
      title: 'Material Design Icons',
      subtitle: 'By Pictogrammers, under the Apache License 2.0',
      url: 'https://pictogrammers.com/library/mdi/',
    },
    { title: 'React Native and Expo', subtitle: 'Under the MIT License', url: 'https://expo.dev/' },
    {
      title: 'Leaflet',
      subtitle: 'The map on the web, under the BSD 2-Clause License',
      url: 'https://leafletjs.com/',
    },
  ],
};

export function CreditsScreen(): ReactElement {
  return (
    <Screen title="Credits" parentHref="/settings">
      {Object.entries(CREDITS_BY_SECTION).map(([sectionTitle, credits]) => (
        <Section key={sectionTitle} title={sectionTitle}>
          <ListGroup>
            {credits.map(({ url, ...row }) => (
              <ListRow
                key={url}
                {...row}
                trailing={<Icon name="openExternal" size={20} color="textSecondary" />}
                onPress={() => openUrl(url)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
