import { formatRupees, type BookingSource } from '@shuttle-adda/domain';
import type { Venue } from '@/api/schema';
import type { Tone } from '@/theme';
import type { SheetBooking } from './desk-queries';

export const SOURCE_STYLES: Record<BookingSource, { text: string; tone: Tone }> = {
  app: { text: 'App booking', tone: 'primary' },
  walkin: { text: 'Walk-in', tone: 'warning' },
  weekly: { text: 'Weekly', tone: 'info' },
  block: { text: 'Blocked', tone: 'neutral' },
};

/** `₹600 · Due` */
export function formatPayment({ amountPaise, isPaid }: SheetBooking): string {
  return `${formatRupees(amountPaise)} · ${isPaid ? 'Paid' : 'Due'}`;
}

export function getCourtName(venue: Venue, courtId: string): string {
  return venue.courts.find((court) => court.id === courtId)?.name ?? 'Court';
}
