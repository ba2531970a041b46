import type { Coordinates, CourtSurface } from '@shuttle-adda/domain';
import type { VenueSummary } from '@/api/schema';

export type VenueDestination = Pick<VenueSummary, 'name' | 'address' | 'area' | 'city'> & {
  location?: Coordinates | null;
};

export const SURFACE_LABELS: Record<CourtSurface, string> = {
  wood: 'Wood',
  synthetic: 'Synthetic',
  concrete: 'Concrete',
};

/** `Wood · Synthetic` */
export function formatSurfaces(surfaces: CourtSurface[]): string {
  return [...new Set(surfaces)].map((surface) => SURFACE_LABELS[surface]).join(' · ');
}

/** `Madhapur, Hyderabad` */
export function formatLocality({ area, city }: Pick<VenueSummary, 'area' | 'city'>): string {
  return [area, city].filter(Boolean).join(', ');
}

export function formatAddress(venue: Pick<VenueSummary, 'address' | 'area' | 'city'>): string {
  return [venue.address, formatLocality(venue)].filter(Boolean).join(', ');
}

export function formatFullAddress(venue: VenueDestination): string {
  return `${venue.name}, ${formatAddress(venue)}`;
}
