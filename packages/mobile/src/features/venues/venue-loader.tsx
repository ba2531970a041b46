import type { ReactElement } from 'react';
import { hasUsableData } from '@/api/query-view';
import type { Venue } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';
import { NotAllowedState, SignedOutState } from '@/components/error-state';
import { FormSkeleton } from '@/components/form/form-skeleton';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useVenue } from './venue-queries';

interface VenueLoaderProps {
  venueId: string;
  /** The title until the venue has loaded. */
  title: string;
  isOwnerOnly?: boolean;
  skeleton?: ReactElement;
  /** Renders the whole screen. */
  children: (venue: Venue) => ReactElement;
}

/** Shows the loading, error and access states of a screen about one venue. */
export function VenueLoader({
  venueId,
  title,
  isOwnerOnly,
  skeleton = <FormSkeleton fieldCount={4} />,
  children,
}: VenueLoaderProps): ReactElement {
  const query = useVenue(venueId);
  const isSignedIn = useIsSignedIn();
  const venue = hasUsableData(query) ? query.data : null;
  if (venue && (venue.isOwner || !isOwnerOnly)) return children(venue);

  return (
    <Screen title={title} parentHref={isOwnerOnly ? '/me/venues' : '/'}>
      {isOwnerOnly && !isSignedIn ? (
        <SignedOutState message="Sign in as the owner to manage this venue." />
      ) : (
        <QueryState query={query} skeleton={skeleton}>
          {() => <NotAllowedState message="Only the owner of this venue can manage it." />}
        </QueryState>
      )}
    </Screen>
  );
}
