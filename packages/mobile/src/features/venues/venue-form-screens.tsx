import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccountQuery } from '@/api/account';
import { MissingDataState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { goBack } from '@/platform/navigation';
import { showToast } from '@/platform/toast';
import { VenueForm } from './venue-form';
import { VenueLoader } from './venue-loader';
import { useCreateVenue, useUpdateVenue } from './venue-mutations';

export function NewVenueScreen(): ReactElement {
  const accountQuery = useAccountQuery();
  const account = accountQuery.data;
  const createVenue = useCreateVenue();
  if (!account) {
    return (
      <Screen title="List a venue" parentHref="/me/venues">
        <SignInGate message="Sign in to list your venue and take bookings.">
          <MissingDataState query={accountQuery} />
        </SignInGate>
      </Screen>
    );
  }
  const city = account.city && account.state ? { city: account.city, state: account.state } : null;
  return (
    <VenueForm
      title="List a venue"
      subtitle="Courts, hours, prices and a photo come next"
      submitTitle="Save and continue"
      defaultValues={{ name: '', address: '', area: '', city, latitude: '', longitude: '' }}
      save={createVenue.mutateAsync}
      onSaved={({ id }) => router.replace(`/venues/${id}/desk`)}
    />
  );
}

export function EditVenueScreen({ venueId }: { venueId: string }): ReactElement {
  const updateVenue = useUpdateVenue(venueId);
  return (
    <VenueLoader venueId={venueId} title="Name and location" isOwnerOnly>
      {({ name, address, area, city, state, location }) => (
        <VenueForm
          title="Name and location"
          subtitle={name}
          submitTitle="Save"
          defaultValues={{
            name,
            address,
            area,
            city: { city, state },
            latitude: String(location?.latitude ?? ''),
            longitude: String(location?.longitude ?? ''),
          }}
          save={updateVenue.mutateAsync}
          onSaved={() => {
            showToast('Venue saved');
            goBack(`/venues/${venueId}/desk`);
          }}
        />
      )}
    </VenueLoader>
  );
}
