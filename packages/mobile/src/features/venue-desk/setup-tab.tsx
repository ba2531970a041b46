import { CHECKLIST_ITEMS, formatChecklistItems, type ChecklistItem } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Venue } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DashedTile } from '@/components/form/dashed-tile';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { ScrollBody } from '@/components/screen';
import { Text } from '@/components/text';
import { useChangeVenueStatus } from '@/features/venues/venue-mutations';
import { VenuePhoto } from '@/features/venues/venue-photo';
import { showToast } from '@/platform/toast';
import { selectDeskTab } from './desk-navigation';
import { usePhotoPicker } from './use-photo-picker';

const ITEM_TEXTS: Record<ChecklistItem, { title: string; task: string }> = {
  location: { title: 'Location', task: 'Place the pin or type the coordinates' },
  court: { title: 'Courts', task: 'Add at least one active court' },
  hours: { title: 'Opening hours', task: 'Set the times when players can book' },
  priceRule: { title: 'Price rule', task: 'Add at least one price rule' },
  photo: { title: 'Photo', task: 'Show players your courts' },
};

export function SetupTab({ venue }: { venue: Venue }): ReactElement {
  const { pickPhoto, isUploading, retryUpload } = usePhotoPicker(venue.id);
  const { missingItems } = venue;
  const doneCount = CHECKLIST_ITEMS.length - missingItems.length;
  const openItem: Record<ChecklistItem, () => void> = {
    location: () => router.push(`/venues/${venue.id}/edit`),
    court: () => selectDeskTab('courts'),
    hours: () => selectDeskTab('hours'),
    priceRule: () => selectDeskTab('prices'),
    photo: pickPhoto,
  };

  return (
    <ScrollBody>
      <Card>
        <Column gap="xs">
          <Text variant="cardTitle" role="heading">
            {missingItems.length > 0
              ? `${doneCount} of ${CHECKLIST_ITEMS.length} steps done`
              : 'Ready to publish'}
          </Text>
          <Text color="textSecondary">
            {missingItems.length > 0
              ? `Before players can book, add ${formatChecklistItems(missingItems)}.`
              : 'Once you publish, players can find and book your courts.'}
          </Text>
        </Column>
        <ProgressBar label="Steps done" value={doneCount} max={CHECKLIST_ITEMS.length} />
      </Card>
      <ListGroup>
        {CHECKLIST_ITEMS.map((item) => {
          const isMissing = missingItems.includes(item);
          return (
            <ListRow
              key={item}
              leading={
                <Icon
                  name={isMissing ? 'alert' : 'checkCircle'}
                  color={isMissing ? 'warning' : 'success'}
                />
              }
              title={ITEM_TEXTS[item].title}
              subtitle={isMissing ? ITEM_TEXTS[item].task : 'Done'}
              onPress={openItem[item]}
            />
          );
        })}
      </ListGroup>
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
    </ScrollBody>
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
