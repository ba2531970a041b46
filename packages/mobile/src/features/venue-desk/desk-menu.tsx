import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Venue } from '@/api/schema';
import { confirmAction } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import { MenuSheet } from '@/components/menu-sheet';
import { Tag } from '@/components/tag';
import { usePublicLink } from '@/features/sharing/share-button';
import { shareLink } from '@/features/sharing/share-link';
import { useChangeVenueStatus, useRemoveVenue } from '@/features/venues/venue-mutations';
import { showToast } from '@/platform/toast';
import { usePhotoPicker } from './use-photo-picker';

export function DeskMenu({ venue }: { venue: Venue }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { pickPhoto, isUploading } = usePhotoPicker(venue.id);
  const bookingLink = usePublicLink(`/venues/${venue.id}`);
  const changeStatus = useChangeVenueStatus(venue.id);
  const removeVenue = useRemoveVenue(venue.id);

  async function confirmUnpublishing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Unpublish this venue?',
      message:
        'Players will not find or book it until you publish it again. Existing bookings stay.',
      confirmTitle: 'Unpublish',
      isDestructive: true,
    });
    if (isConfirmed)
      changeStatus.mutate('draft', { onSuccess: () => showToast('Venue unpublished') });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${venue.name}?`,
      message:
        'Its upcoming bookings are cancelled and the players are told. You lose its day sheets. This cannot be undone.',
      confirmTitle: 'Remove venue',
      isDestructive: true,
    });
    if (isConfirmed)
      removeVenue.mutate(undefined, { onSuccess: () => router.dismissTo('/me/venues') });
  }

  return (
    <>
      {isUploading && <Tag icon="cloudUpload" text="Uploading" />}
      <IconButton icon="settings" label="Venue settings" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title="Venue settings"
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: 'edit',
              title: 'Name and location',
              onPress: () => router.push(`/venues/${venue.id}/edit`),
            },
            {
              icon: 'image',
              title: venue.photoUrl ? 'Change photo' : 'Add a photo',
              onPress: pickPhoto,
            },
            {
              icon: 'eye',
              title: 'See what players see',
              onPress: () => router.push(`/venues/${venue.id}`),
            },
            venue.status === 'published' && {
              icon: 'share',
              title: 'Share the booking link',
              onPress: () => void shareLink(`Book a court at ${venue.name}`, bookingLink),
            },
            venue.status === 'published'
              ? {
                  icon: 'eyeOff',
                  title: 'Unpublish',
                  isDestructive: true,
                  onPress: confirmUnpublishing,
                }
              : {
                  icon: 'delete',
                  title: 'Remove venue',
                  isDestructive: true,
                  onPress: confirmRemoval,
                },
          ]}
        />
      )}
    </>
  );
}
