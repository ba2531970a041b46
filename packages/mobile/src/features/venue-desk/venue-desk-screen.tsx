import { useState, type ReactElement } from 'react';
import type { Venue, VenueEdit } from '@/api/schema';
import { Screen } from '@/components/screen';
import { UnderlineTabs } from '@/components/underline-tabs';
import { VenueLoader } from '@/features/venues/venue-loader';
import { showToast } from '@/platform/toast';
import { useNow } from '@/platform/use-now';
import { DaySheetFooter } from './day-sheet/day-sheet-footer';
import { DaySheetSkeleton, DaySheetTab } from './day-sheet/day-sheet-tab';
import { DeskMenu } from './desk-menu';
import { parseInstantParam, selectDeskTab, type DeskTab } from './desk-navigation';
import { AffectedBookingsSheet } from './editors/affected-bookings-sheet';
import { CourtsTab } from './editors/courts-tab';
import { HoursTab } from './editors/hours-tab';
import { PricesTab } from './editors/prices-tab';
import { NextStepButton, PublishButton } from './setup/setup-buttons';
import { SetupTab } from './setup/setup-tab';

const TABS: { value: DeskTab; label: string }[] = [
  { value: 'setup', label: 'Setup' },
  { value: 'sheet', label: 'Day sheet' },
  { value: 'courts', label: 'Courts' },
  { value: 'hours', label: 'Hours' },
  { value: 'prices', label: 'Prices' },
];

interface DeskParams {
  tab: string | undefined;
  at: string | undefined;
}

function VenueDesk({ venue, ...params }: DeskParams & { venue: Venue }): ReactElement {
  const now = useNow();
  const [editToReview, setEditToReview] = useState<VenueEdit | null>(null);
  const isDraft = venue.status === 'draft';
  const tabs = TABS.filter(({ value }) => isDraft || value !== 'setup');
  const tab =
    tabs.find(({ value }) => value === params.tab)?.value ?? (isDraft ? 'setup' : 'sheet');
  const shownInstant = parseInstantParam(params.at);

  function reportEdit(edit: VenueEdit): void {
    if (edit.affectedCount > 0) setEditToReview(edit);
    else showToast('Saved');
  }

  function renderFooter(): ReactElement | null {
    if (tab === 'setup') return <PublishButton venue={venue} />;
    if (tab === 'sheet' && venue.courts.some((court) => court.active)) {
      return <DaySheetFooter venue={venue} shownInstant={shownInstant} now={now} />;
    }
    return isDraft ? <NextStepButton venue={venue} tab={tab} /> : null;
  }

  return (
    <Screen
      title={venue.name}
      subtitle={`Venue desk · ${isDraft ? 'Not published' : 'Published'}`}
      parentHref="/me/venues"
      width="wide"
      isScrollable={false}
      actions={<DeskMenu venue={venue} />}
      toolbar={<UnderlineTabs tabs={tabs} value={tab} onChange={selectDeskTab} />}
      footer={renderFooter()}
    >
      {tab === 'setup' && <SetupTab venue={venue} />}
      {tab === 'sheet' && <DaySheetTab venue={venue} shownInstant={shownInstant} now={now} />}
      {tab === 'courts' && <CourtsTab venue={venue} onSaved={reportEdit} />}
      {tab === 'hours' && <HoursTab venue={venue} onSaved={reportEdit} />}
      {tab === 'prices' && <PricesTab venue={venue} onSaved={reportEdit} />}
      {editToReview && (
        <AffectedBookingsSheet edit={editToReview} onClose={() => setEditToReview(null)} />
      )}
    </Screen>
  );
}

export function VenueDeskScreen({
  venueId,
  ...params
}: DeskParams & { venueId: string }): ReactElement {
  return (
    <VenueLoader venueId={venueId} title="Venue desk" isOwnerOnly skeleton={<DaySheetSkeleton />}>
      {(venue) => <VenueDesk venue={venue} {...params} />}
    </VenueLoader>
  );
}
