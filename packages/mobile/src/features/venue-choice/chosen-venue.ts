import { z } from 'zod';
import type { VenueChoice, VenueSummary } from '@/api/schema';

export type TypedVenue = Required<Extract<VenueChoice, { kind: 'typed' }>>;

/** The API's `VenueChoice`, with what the field shows. It can be sent as it is. */
export type ChosenVenue = TypedVenue | (VenueSummary & { kind: 'existing' });

/** Takes the field's value, which starts as null. */
export const chosenVenueSchema = z
  .custom<ChosenVenue | null>()
  .pipe(z.custom<ChosenVenue>(Boolean, 'Choose a venue.'));

export function createChosenVenue(venue: VenueSummary): ChosenVenue {
  const { id, name, address, area, city, state, isListed } = venue;
  return { kind: 'existing', id, name, address, area, city, state, isListed };
}

export function getListedVenueId(venue: ChosenVenue | null): string | null {
  return venue?.kind === 'existing' && venue.isListed ? venue.id : null;
}
