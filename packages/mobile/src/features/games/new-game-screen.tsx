import { useState, type ReactElement } from 'react';
import { useAccount } from '@/api/account';
import type { VenueSummary } from '@/api/schema';
import { FormSkeleton } from '@/components/form/form-skeleton';
import { Screen } from '@/components/screen';
import { useVenue } from '@/features/venues/venue-queries';
import { GameForm } from './game-form';
import { getNewGameValues, type GamePreset } from './game-form-values';

function NewGameForm(props: GamePreset & { venue: VenueSummary | null }): ReactElement {
  const level = useAccount()?.level ?? 'Intermediate';
  const isFromBooking = props.venue !== null && props.startsAt !== undefined;
  return (
    <GameForm defaultValues={getNewGameValues({ ...props, level })} isFromBooking={isFromBooking} />
  );
}

/** A venue that does not load, or is no longer listed, leaves the field empty. */
function VenueGameForm({ venueId, ...preset }: GamePreset & { venueId: string }): ReactElement {
  const { data: venue, isPending, isPaused } = useVenue(venueId);
  // Once open, the form stays, so that a later refetch does not discard the input.
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!isFormOpen && (!isPending || isPaused)) setIsFormOpen(true);

  if (!isFormOpen) {
    return (
      <Screen title="Create game" parentHref="/">
        <FormSkeleton fieldCount={6} />
      </Screen>
    );
  }
  const listedVenue = venue?.status === 'published' ? { ...venue, isListed: true } : null;
  return <NewGameForm {...preset} venue={listedVenue} />;
}

export function NewGameScreen({
  venueId,
  ...preset
}: GamePreset & { venueId?: string }): ReactElement {
  return venueId ? (
    <VenueGameForm {...preset} venueId={venueId} />
  ) : (
    <NewGameForm {...preset} venue={null} />
  );
}
