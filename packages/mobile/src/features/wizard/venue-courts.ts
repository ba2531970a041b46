import { MAX_TOURNAMENT_COURTS } from '@shuttle-adda/domain';
import { guestApi, getResponseBody } from '@/api/client';

/** The names of a listed venue's active courts, which are the ones that a guest gets. */
export async function fetchCourtNames(id: string): Promise<string[]> {
  const { courts } = await getResponseBody(
    guestApi.GET('/venues/{id}', { params: { path: { id } } }),
  );
  return courts.slice(0, MAX_TOURNAMENT_COURTS).map((court) => court.name);
}
