import { isOpenDuring } from './hours';
import { computeBookingPrice } from './pricing';
import type { CourtInterval, VenueSetup } from './types';

export const EDIT_IMPACTS = ['courtInactive', 'outsideHours', 'priceChanged'] as const;
export type EditImpact = (typeof EDIT_IMPACTS)[number];

/** How an edit from `before` to `after` affects an existing booking, which itself stays as it is. */
export function findEditImpact(
  before: VenueSetup,
  after: VenueSetup,
  booking: CourtInterval,
): EditImpact | null {
  const isCourtActive = ({ courts }: VenueSetup): boolean =>
    courts.some((court) => court.id === booking.courtId && court.active);
  const getPrice = ({ priceRules }: VenueSetup): number | null =>
    computeBookingPrice(priceRules, booking.start, booking.end);

  if (isCourtActive(before) && !isCourtActive(after)) return 'courtInactive';
  if (!isOpenDuring(after.hours, booking) && isOpenDuring(before.hours, booking)) {
    return 'outsideHours';
  }
  return getPrice(before) === getPrice(after) ? null : 'priceChanged';
}
