import type { OpeningPeriod, PriceRule } from '@shuttle-adda/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { useSendOnce } from '@/api/idempotency';
import { queryClient } from '@/api/query-client';
import type { Venue, VenueCourt, VenueEdit, VenueInput } from '@/api/schema';
import { createUploadOptions } from '@/api/upload';
import { venueKeys } from './venue-queries';

type Mutation<Input, Result = VenueEdit> = UseMutationResult<Result, Error, Input>;

// An edit changes cards, availability and day sheets, whose keys all start with this prefix.
const meta = { invalidates: [venueKeys.all] };

function cacheVenue(venue: Venue): void {
  queryClient.setQueryData(venueKeys.detail(venue.id), venue);
}

function useVenueEdit<Input>(mutationFn: (input: Input) => Promise<VenueEdit>): Mutation<Input> {
  return useMutation({ mutationFn, onSuccess: ({ venue }) => cacheVenue(venue), meta });
}

export function useCreateVenue(): Mutation<VenueInput, Venue> {
  const sendOnce = useSendOnce();
  return useMutation({
    mutationFn: (body) =>
      sendOnce(body, (header) =>
        getResponseBody(api.POST('/venues', { params: { header }, body })),
      ),
    onSuccess: cacheVenue,
    meta,
  });
}

export function useUpdateVenue(id: string): Mutation<VenueInput> {
  return useVenueEdit((body) =>
    getResponseBody(api.PUT('/venues/{id}', { params: { path: { id } }, body })),
  );
}

export function useChangeVenueStatus(id: string): Mutation<Venue['status']> {
  return useVenueEdit((status) =>
    getResponseBody(api.PUT('/venues/{id}/status', { params: { path: { id } }, body: { status } })),
  );
}

export function useSaveHours(id: string): Mutation<OpeningPeriod[]> {
  return useVenueEdit((hours) =>
    getResponseBody(api.PUT('/venues/{id}/hours', { params: { path: { id } }, body: { hours } })),
  );
}

export function useSavePriceRules(id: string): Mutation<PriceRule[]> {
  return useVenueEdit((priceRules) =>
    getResponseBody(
      api.PUT('/venues/{id}/price-rules', { params: { path: { id } }, body: { priceRules } }),
    ),
  );
}

export function useAddCourts(id: string): Mutation<Pick<VenueCourt, 'name' | 'surface'>[]> {
  return useVenueEdit((courts) =>
    getResponseBody(
      api.POST('/venues/{id}/courts', { params: { path: { id } }, body: { courts } }),
    ),
  );
}

export function useUpdateCourt(id: string): Mutation<VenueCourt> {
  return useVenueEdit(({ id: courtId, ...body }) =>
    getResponseBody(
      api.PUT('/venues/{id}/courts/{courtId}', { params: { path: { id, courtId } }, body }),
    ),
  );
}

/** Takes the URI of a local image. */
export function useUploadVenuePhoto(id: string): Mutation<string, Venue> {
  return useMutation({
    mutationFn: async (photo) => {
      const upload = await createUploadOptions({ photo }, 'photo');
      return getResponseBody(
        api.POST('/venues/{id}/photo', { params: { path: { id } }, ...upload }),
      );
    },
    onSuccess: cacheVenue,
    meta,
  });
}

export function useRemoveVenue(id: string): Mutation<void, unknown> {
  return useMutation({
    mutationFn: () => getResponseBody(api.DELETE('/venues/{id}', { params: { path: { id } } })),
    meta: { invalidates: [venueKeys.lists] },
  });
}
