import { MAX_IMAGE_WIDTH_PX } from '@shuttle-adda/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { showErrorToast } from './toast';

const JPEG_QUALITY = 0.8;

async function compressImage({ uri, width }: ImagePickerAsset): Promise<string> {
  const manipulation = ImageManipulator.manipulate(uri);
  if (width > MAX_IMAGE_WIDTH_PX) manipulation.resize({ width: MAX_IMAGE_WIDTH_PX });
  const image = await manipulation.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

/**
 * Opens the system photo picker, which needs no permission. Resolves with the URI of a compressed
 * copy, or with null if the user cancels or the file is not an image.
 */
export async function pickImage(options: { isSquare?: boolean } = {}): Promise<string | null> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: options.isSquare,
      aspect: [1, 1],
    });
    return assets?.[0] ? await compressImage(assets[0]) : null;
  } catch {
    showErrorToast('That file is not a photo. Choose a JPEG, PNG or WebP image.');
    return null;
  }
}

/**
 * Android can destroy the app's activity while the picker is open. Resolves with the URI of a
 * compressed copy of the image that was picked meanwhile, or with null.
 */
export async function recoverPickedImage(): Promise<string | null> {
  const result = await getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? compressImage(asset) : null;
}
