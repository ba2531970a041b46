import { formatCount, getOpenStatus } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import type { Venue } from '@/api/schema';
import { Row } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { AddressRow } from './address-row';
import { formatSurfaces, SURFACE_LABELS } from './venue-labels';
import { WeekPrices } from './week-prices';

export function VenueTags({ venue, now }: { venue: Venue; now: Date }): ReactElement {
  const { isOpen, label } = getOpenStatus(venue.hours, now);
  const courts = venue.courts.filter((court) => court.active);
  return (
    <Row isWrapping>
      <Tag icon="clock" tone={isOpen ? 'success' : 'warning'} text={label} />
      <Tag text={formatCount(courts.length, 'court')} />
      {courts.length > 0 && <Tag text={formatSurfaces(courts.map((court) => court.surface))} />}
    </Row>
  );
}

export function VenueDetails({ venue }: { venue: Venue }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'prices' | 'courts' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListGroup>
        <ListRow icon="clock" title="Hours and prices" onPress={() => setOpenSheet('prices')} />
        <ListRow icon="court" title="Courts" onPress={() => setOpenSheet('courts')} />
        <AddressRow venue={venue} />
      </ListGroup>
      {openSheet === 'prices' && (
        <Sheet
          title="Hours and prices"
          subtitle="Per court, paid at the venue"
          onClose={closeSheet}
        >
          <WeekPrices hours={venue.hours} priceRules={venue.priceRules} />
        </Sheet>
      )}
      {openSheet === 'courts' && (
        <Sheet title="Courts" onClose={closeSheet}>
          {venue.courts
            .filter((court) => court.active)
            .map(({ id, name, surface }) => (
              <Row key={id} justify="space-between">
                <Text variant="bodyLarge">{name}</Text>
                <Tag text={SURFACE_LABELS[surface]} />
              </Row>
            ))}
        </Sheet>
      )}
    </>
  );
}
