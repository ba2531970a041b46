import type { Coordinates } from './coordinates';
import type { VenueSetup } from './types';

export const CHECKLIST_ITEMS = ['location', 'court', 'hours', 'priceRule', 'photo'] as const;
export type ChecklistItem = (typeof CHECKLIST_ITEMS)[number];

const ITEM_NAMES: Record<ChecklistItem, string> = {
  location: 'a location',
  court: 'an active court',
  hours: 'opening hours',
  priceRule: 'a price rule',
  photo: 'a photo',
};

/** What a venue lacks before it can be published. */
export function listMissingItems(
  venue: VenueSetup & { location: Coordinates | null; photoUrl: string | null },
): ChecklistItem[] {
  const isComplete: Record<ChecklistItem, boolean> = {
    location: venue.location !== null,
    court: venue.courts.some((court) => court.active),
    hours: venue.hours.length > 0,
    priceRule: venue.priceRules.length > 0,
    photo: venue.photoUrl !== null,
  };
  return CHECKLIST_ITEMS.filter((item) => !isComplete[item]);
}

/** `a location, a price rule and a photo` */
export function formatChecklistItems(items: ChecklistItem[]): string {
  return items
    .map((item) => ITEM_NAMES[item])
    .join(', ')
    .replace(/, ([^,]*)$/, ' and $1');
}
