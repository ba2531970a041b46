import {
  findLowestPrice,
  formatCount,
  formatRupees,
  formatWeekdays,
  type ChecklistItem,
} from '@shuttle-adda/domain';
import type { Venue } from '@/api/schema';
import type { IconName } from '@/components/icon';
import { formatAddress, formatSurfaces } from '@/features/venues/venue-labels';
import type { DeskTab } from '../desk-navigation';

interface SetupStep {
  title: string;
  icon: IconName;
  /** The tab that holds the step's editor, if there is one. */
  tab?: DeskTab;
  task: string;
  describeResult: (venue: Venue) => string;
}

function describeCourts({ courts }: Venue): string {
  const surfaces = courts.filter(({ active }) => active).map(({ surface }) => surface);
  return `${formatCount(surfaces.length, 'court')} · ${formatSurfaces(surfaces)}`;
}

function describePrices({ hours, priceRules }: Venue): string {
  const lowestPrice = findLowestPrice(hours, priceRules);
  if (lowestPrice !== null) return `From ${formatRupees(lowestPrice)} an hour`;
  return 'No price falls within your opening hours yet';
}

export const SETUP_STEPS: Record<ChecklistItem, SetupStep> = {
  location: {
    title: 'Location',
    icon: 'location',
    task: 'Place the pin or type the coordinates',
    describeResult: formatAddress,
  },
  court: {
    title: 'Courts',
    icon: 'court',
    tab: 'courts',
    task: 'Add at least one active court',
    describeResult: describeCourts,
  },
  hours: {
    title: 'Opening hours',
    icon: 'clock',
    tab: 'hours',
    task: 'Set the times when players can book',
    describeResult: ({ hours }) => formatWeekdays(hours.map(({ weekday }) => weekday)),
  },
  priceRule: {
    title: 'Price rule',
    icon: 'rupee',
    tab: 'prices',
    task: 'Add at least one price rule',
    describeResult: describePrices,
  },
  photo: {
    title: 'Photo',
    icon: 'image',
    task: 'Show players your courts',
    describeResult: () => 'Tap to change it',
  },
};
