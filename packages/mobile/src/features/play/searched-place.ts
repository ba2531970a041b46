import type { Place, VenueSummary } from '@/api/schema';

/** The search result to which Play is narrowed: a city, an area or one venue. */
export interface SearchedPlace extends Place {
  title: string;
  venue?: VenueSummary;
}
