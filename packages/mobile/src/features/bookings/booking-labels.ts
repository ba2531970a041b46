import { formatDate, formatTimeRange, getIndiaDate, type TimeInterval } from '@shuttle-adda/domain';
import type { Booking } from '@/api/schema';
import type { TagProps } from '@/components/tag';

/** Converts the ISO `start` and `end` of an API record to dates. */
export function parseInterval<Item extends { start: string; end: string }>(
  item: Item,
): Omit<Item, keyof TimeInterval> & TimeInterval {
  return { ...item, start: new Date(item.start), end: new Date(item.end) };
}

/** `Mon 11 Jan, 5:00 – 6:00 pm` */
export function formatBookingTime({ start, end }: TimeInterval): string {
  return `${formatDate(getIndiaDate(start))}, ${formatTimeRange(start, end)}`;
}

export const BOOKING_STATUS_TAGS: Record<Booking['status'], TagProps> = {
  booked: { text: 'Confirmed', tone: 'success' },
  completed: { text: 'Completed', tone: 'neutral' },
  cancelled: { text: 'Cancelled', tone: 'danger' },
};
