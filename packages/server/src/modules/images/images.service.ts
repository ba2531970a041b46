import { createHash } from 'node:crypto';
import { MAX_IMAGE_WIDTH_PX } from '@shuttle-adda/domain';
import sharp from 'sharp';
import type { Context } from '../../context';
import { HttpError, NotFoundError } from '../../http/errors';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit';
import type { FileResponse } from '../../http/route';
import * as queries from './images.queries';
import type { EncodedImage, ImageSize } from './images.schemas';

const MAX_INPUT_PIXELS = 50_000_000;
const MAX_IMAGE_HEIGHT_PX = 8000;
const THUMBNAIL_SIZE_PX = 320;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];
const UPLOAD_LIMIT: RateLimit = { name: 'upload', maxAttempts: 60, windowSeconds: 3600 };

function throwNotAnImage(): never {
  throw new HttpError(
    400,
    'not_an_image',
    'That file is not a photo. Choose a JPEG, PNG or WebP image.',
  );
}

function resizeToWebp(file: Buffer, width: number, height: number): Promise<Buffer> {
  return sharp(file, { autoOrient: true })
    .resize({ width, height, fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 })
    .toBuffer()
    .catch(throwNotAnImage);
}

/**
 * Re-encodes an upload without its metadata. It is slow, so it counts against the uploader's rate
 * limit. Call it before taking a lock.
 */
export async function encodeImage(
  context: Context,
  uploaderId: string,
  file: Buffer,
): Promise<EncodedImage> {
  await consumeRateLimit(context, UPLOAD_LIMIT, uploaderId);
  if (file.length === 0) throwNotAnImage();
  const { format, width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwNotAnImage);
  if (!PHOTO_FORMATS.includes(format)) throwNotAnImage();
  if (width * height > MAX_INPUT_PIXELS) {
    throw new HttpError(413, 'too_large', 'That image has too many pixels. Choose a smaller one.');
  }
  const content = await resizeToWebp(file, MAX_IMAGE_WIDTH_PX, MAX_IMAGE_HEIGHT_PX);
  const thumbnail = await resizeToWebp(content, THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX);
  return { content, thumbnail, contentHash: createHash('sha256').update(content).digest() };
}

export function saveImage(context: Context, image: EncodedImage): Promise<string> {
  return queries.insertImage(context.db, image);
}

/** Null ids are ignored. Columns that reference a deleted image become null. */
export function deleteImages(context: Context, imageIds: (string | null)[]): Promise<void> {
  return queries.deleteImages(context.db, imageIds);
}

/** The caller decides who may see the image. */
export async function readImage(
  context: Context,
  imageId: string | null,
  size: ImageSize,
): Promise<FileResponse> {
  const image = imageId && (await queries.findImage(context.db, imageId, size));
  if (!image) throw new NotFoundError('image');
  return image;
}
