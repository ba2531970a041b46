import { TEST_DEVICE_ID } from './scoring';

/**
 * Every GET operation, with the query string that it needs. `{id}` is replaced by each of the
 * scenario's records of that kind. A new route needs a line here, and data in the privacy scenario.
 */
export const READ_REQUESTS = [
  '/health',
  '/client-config',
  '/.well-known/assetlinks.json',
  '/.well-known/apple-app-site-association',
  '/cities?q=hyd',
  '/search?q=lakeview',
  '/games',
  '/games/{id}',
  '/venues',
  '/venues/{id}',
  '/venues/{id}/photo',
  '/venues/{id}/availability?date=2027-01-11',
  '/venues/{id}/day-sheet?date=2027-01-11',
  '/bookings/{id}',
  '/tournaments',
  '/tournaments/{id}',
  '/tournaments/{id}/staff',
  '/tournaments/{id}/entries',
  '/tournaments/{id}/desk-entries',
  '/tournaments/{id}/matches',
  '/tournaments/{id}/schedule',
  '/tournaments/{id}/sheets/pools',
  '/tournaments/{id}/sheets/brackets',
  '/tournaments/{id}/sheets/order-of-play',
  '/tournaments/{id}/entries.csv',
  '/tournaments/{id}/results.csv',
  '/entries/{id}',
  '/entries/{id}/screenshot',
  '/categories/{id}/draw',
  '/categories/{id}/standings',
  '/categories/{id}/podium',
  '/categories/{id}/history',
  '/matches/{id}',
  `/matches/{id}/scoresheet?deviceId=${TEST_DEVICE_ID}`,
  '/rankings?level=Open',
  '/players/{id}',
  '/players/{id}/awards',
  '/players/{id}/photo',
  '/me',
  '/me/games',
  '/me/venues',
  '/me/bookings',
  '/me/booking-contact',
  '/me/tournaments',
  '/me/entries',
  `/me/scoresheets?deviceId=${TEST_DEVICE_ID}`,
  '/me/next-matches',
  '/me/rank?level=Open',
  '/me/deletion-preview',
  '/me/notifications',
  '/me/notifications/unread-count',
];

export function expandIds(request: string, ids: Record<string, string[]>): string[] {
  if (!request.includes('{id}')) return [request];
  const resourceName = request.split('/')[1]!;
  return ids[resourceName]!.map((id) => request.replace('{id}', id));
}
