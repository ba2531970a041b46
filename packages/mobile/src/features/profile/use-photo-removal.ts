import { confirmAction } from '@/components/confirm-dialog';
import { showToast } from '@/platform/toast';
import { useRemovePhoto } from './account-queries';

/** Returns a function that asks the user and then removes their photo. */
export function usePhotoRemoval(): () => Promise<void> {
  const removePhoto = useRemovePhoto();
  return async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: 'Remove your photo?',
      message: 'It is deleted for good, and your initials are shown instead.',
      confirmTitle: 'Remove photo',
      cancelTitle: 'Keep photo',
      isDestructive: true,
    });
    if (isConfirmed) removePhoto.mutate(undefined, { onSuccess: () => showToast('Photo removed') });
  };
}
