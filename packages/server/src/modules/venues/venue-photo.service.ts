import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import type { FileResponse } from '../../http/route';
import type { ImageSize } from '../images/images.schemas';
import { deleteImages, encodeImage, readImage, saveImage } from '../images/images.service';
import * as queries from './venues.queries';
import type { Venue } from './venues.schemas';
import { getOwnVenue, getVenue, lockOwnVenue } from './venues.service';

export async function replaceVenuePhoto(
  context: Context,
  userId: string,
  venueId: string,
  file: Buffer,
): Promise<Venue> {
  // Encoding is slow, so a stranger is refused before it.
  await getOwnVenue(context, userId, venueId);
  const image = await encodeImage(context, userId, file);
  return runInTransaction(context, async (context) => {
    const { photoId: previousPhotoId } = await lockOwnVenue(context, userId, venueId);
    await queries.updatePhoto(context.db, venueId, await saveImage(context, image));
    await deleteImages(context, [previousPhotoId]);
    return getOwnVenue(context, userId, venueId);
  });
}

export async function readVenuePhoto(
  context: Context,
  viewerId: string | null,
  venueId: string,
  size: ImageSize,
): Promise<FileResponse> {
  const { photoId, status } = await getVenue(context, viewerId, venueId);
  const { content } = await readImage(context, photoId, size);
  const audience = status === 'published' ? 'public' : 'private';
  return { content, headers: { 'Cache-Control': `${audience}, max-age=604800` } };
}
