import { useUploadVenuePhoto } from '@/features/venues/venue-mutations';
import { pickImage } from '@/platform/pick-image';
import { showToast } from '@/platform/toast';

export interface PhotoPicker {
  pickPhoto: () => Promise<void>;
  isUploading: boolean;
  /** Sends the same photo again; null unless its upload failed. */
  retryUpload: (() => void) | null;
}

export function usePhotoPicker(venueId: string): PhotoPicker {
  const upload = useUploadVenuePhoto(venueId);
  const uploadPhoto = (uri: string): void =>
    upload.mutate(uri, { onSuccess: () => showToast('Photo saved') });
  return {
    async pickPhoto() {
      const uri = await pickImage();
      if (uri) uploadPhoto(uri);
    },
    isUploading: upload.isPending,
    retryUpload: upload.isError ? () => uploadPhoto(upload.variables) : null,
  };
}
