import type { ReactElement } from 'react';
import type { Venue } from '@/api/schema';
import { Button } from '@/components/button';
import { useChangeVenueStatus } from '@/features/venues/venue-mutations';
import { showToast } from '@/platform/toast';
import { selectDeskTab, type DeskTab } from '../desk-navigation';
import { SETUP_STEPS } from './setup-steps';

/** Leads from `tab` to the next editor with something missing, and after the last to the checklist. */
export function NextStepButton({ venue, tab }: { venue: Venue; tab: DeskTab }): ReactElement {
  const steps = venue.missingItems.map((item) => SETUP_STEPS[item]);
  const { title, tab: nextTab } = steps.find((step) => step.tab) ?? {};
  if (nextTab && !steps.some((step) => step.tab === tab)) {
    return <Button title={`Next: ${title}`} onPress={() => selectDeskTab(nextTab)} />;
  }
  return (
    <Button
      variant={nextTab ? 'outline' : 'filled'}
      title="Back to the checklist"
      onPress={() => selectDeskTab('setup')}
    />
  );
}

export function PublishButton({ venue }: { venue: Venue }): ReactElement {
  const changeStatus = useChangeVenueStatus(venue.id);
  return (
    <Button
      title="Publish"
      isDisabled={venue.missingItems.length > 0}
      isLoading={changeStatus.isPending}
      onPress={() =>
        changeStatus.mutate('published', {
          onSuccess: () => showToast('Players can now book your courts'),
        })
      }
    />
  );
}
