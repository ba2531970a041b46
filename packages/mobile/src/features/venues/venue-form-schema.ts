import {
  findCoordinateProblem,
  MAX_VENUE_ADDRESS_LENGTH,
  MAX_VENUE_AREA_LENGTH,
  MAX_VENUE_NAME_LENGTH,
  parseDegrees,
  type Coordinates,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import type { VenueInput } from '@/api/schema';
import { createTextSchema } from '@/components/form/field-schemas';
import type { CityChoice } from '@/features/cities/city-sheet';

export interface VenueFormValues extends Record<keyof Coordinates, string> {
  name: string;
  address: string;
  area: string;
  city: CityChoice | null;
}

const DEGREE_EXAMPLES = { latitude: '17.4483', longitude: '78.3915' };

function findDegreesProblem(axis: keyof Coordinates, text: string): string | null {
  const degrees = parseDegrees(text);
  if (degrees === null) return `Enter a number such as ${DEGREE_EXAMPLES[axis]}.`;
  return findCoordinateProblem(axis, degrees);
}

/** The typed position, or null unless both coordinates are valid. */
export function parseLocation(texts: Record<keyof Coordinates, string>): Coordinates | null {
  const latitude = parseDegrees(texts.latitude);
  const longitude = parseDegrees(texts.longitude);
  if (latitude === null || findCoordinateProblem('latitude', latitude)) return null;
  if (longitude === null || findCoordinateProblem('longitude', longitude)) return null;
  return { latitude, longitude };
}

export const venueFormSchema: z.ZodType<VenueInput, VenueFormValues> = z
  .object({
    name: createTextSchema(MAX_VENUE_NAME_LENGTH).min(1, 'Enter the name of the venue.'),
    address: createTextSchema(MAX_VENUE_ADDRESS_LENGTH),
    area: createTextSchema(MAX_VENUE_AREA_LENGTH),
    city: z.custom<CityChoice | null>().refine((city) => city !== null, 'Choose a city.'),
    latitude: z.string().trim(),
    longitude: z.string().trim(),
  })
  .superRefine((values, refinement) => {
    // A draft may have no location yet.
    if (values.latitude === '' && values.longitude === '') return;
    for (const axis of ['latitude', 'longitude'] as const) {
      const message = findDegreesProblem(axis, values[axis]);
      if (message) refinement.addIssue({ code: 'custom', path: [axis], message });
    }
  })
  .transform(({ name, address, area, city, ...degrees }) => ({
    name,
    address,
    area,
    city: city.city,
    state: city.state,
    location: parseLocation(degrees),
  }));
