import { router } from 'expo-router';

export type DeskTab = 'setup' | 'sheet' | 'courts' | 'hours' | 'prices';

/** Reads the route's `at` parameter, the instant that the day sheet or a new booking starts from. */
export function parseInstantParam(text: string | undefined): Date | null {
  return text && isPlausibleDate(text) && !Number.isNaN(Date.parse(text)) ? new Date(text) : null;
}

export function selectDeskTab(tab: DeskTab): void {
  router.setParams({ tab });
}

/** Shows the day sheet at `instant`, or at the current time if it is null. */
export function showDaySheet(instant: Date | null): void {
  router.setParams({ tab: 'sheet', at: instant?.toISOString() ?? '' });
}

export function openAddBooking(venueId: string, start: Date, courtId?: string): void {
  router.push({
    pathname: '/venues/[id]/add-booking',
    params: { id: venueId, at: start.toISOString(), ...(courtId && { courtId }) },
  });
}

/** A browser's date input reports an empty text, or a year such as 0002, while it is being typed in. */
export function isPlausibleDate(text: string): boolean {
  return /^20\d\d-/.test(text);
}
