import { CHECKLIST_ITEMS, formatChecklistItems, type ChecklistItem } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Venue } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DashedTile } from '@/components/form/dashed-tile';
import { IconCircle } from '@/components/icon-circle';
import { Column } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { ScrollBody } from '@/components/screen';
import { Text } from '@/components/text';
import { VenuePhoto } from '@/features/venues/venue-photo';
import { selectDeskTab } from '../desk-navigation';
import { TwoColumns } from '../two-columns';
import { usePhotoPicker, type PhotoPicker } from '../use-photo-picker';
import { SETUP_STEPS } from './setup-steps';

function ProgressCard({ missingItems }: { missingItems: ChecklistItem[] }): ReactElement {
  const doneCount = CHECKLIST_ITEMS.length - missingItems.length;
  const isComplete = missingItems.length === 0;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="cardTitle" role="heading">
          {isComplete ? 'Ready to publish' : `${doneCount} of ${CHECKLIST_ITEMS.length} steps done`}
        </Text>
        <Text color="textSecondary">
          {isComplete
            ? 'Once you publish, players can find and book your courts.'
            : `Before players can book, add ${formatChecklistItems(missingItems)}.`}
        </Text>
      </Column>
      <ProgressBar label="Steps done" value={doneCount} max={CHECKLIST_ITEMS.length} />
    </Card>
  );
}

function PhotoStep({ venue, picker }: { venue: Venue; picker: PhotoPicker }): ReactElement {
  const { pickPhoto, isUploading, retryUpload } = picker;
  return (
    <>
      {isUploading && <Notice icon="cloudUpload" text="Uploading your photo…" />}
      {retryUpload && (
        <Notice
          tone="danger"
          text="The photo was not uploaded."
          action={<Button variant="text" isCompact title="Retry" onPress={retryUpload} />}
        />
      )}
      {venue.photoUrl ? (
        <VenuePhoto venue={venue} />
      ) : (
        <DashedTile
          icon="imageAdd"
          title="Add a photo"
          subtitle="A wide shot of the courts works best"
          onPress={pickPhoto}
        />
      )}
    </>
  );
}

export function SetupTab({ venue }: { venue: Venue }): ReactElement {
  const picker = usePhotoPicker(venue.id);

  function openStep(item: ChecklistItem): void {
    const { tab } = SETUP_STEPS[item];
    if (tab) selectDeskTab(tab);
    else if (item === 'photo') void picker.pickPhoto();
    else router.push(`/venues/${venue.id}/edit`);
  }

  function renderStep(item: ChecklistItem): ReactElement {
    const { title, icon, task, describeResult } = SETUP_STEPS[item];
    const isDone = !venue.missingItems.includes(item);
    const subtitle = isDone ? describeResult(venue) : task;
    return (
      <ListRow
        key={item}
        leading={
          <IconCircle
            icon={isDone ? 'check' : icon}
            tone={isDone ? 'success' : 'warning'}
            size={36}
          />
        }
        title={title}
        subtitle={subtitle}
        label={isDone ? `${title}, done, ${subtitle}` : undefined}
        onPress={() => openStep(item)}
      />
    );
  }

  return (
    <ScrollBody>
      <ProgressCard missingItems={venue.missingItems} />
      <TwoColumns aside={<PhotoStep venue={venue} picker={picker} />}>
        <ListGroup>{CHECKLIST_ITEMS.map(renderStep)}</ListGroup>
      </TwoColumns>
    </ScrollBody>
  );
}
