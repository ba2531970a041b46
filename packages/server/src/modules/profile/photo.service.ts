import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { UnauthorizedError } from '../../http/errors';
import { deleteImages, encodeImage, saveImage } from '../images/images.service';
import * as queries from './profile.queries';
import type { Account } from './profile.schemas';
import { getAccount } from './profile.service';

async function deleteCurrentPhoto(context: Context, userId: string): Promise<void> {
  const user = await queries.lockPhoto(context.db, userId);
  if (!user) throw new UnauthorizedError();
  await deleteImages(context, [user.photoId]);
}

export async function savePhoto(context: Context, userId: string, file: Buffer): Promise<Account> {
  const image = await encodeImage(context, userId, file);
  await runInTransaction(context, async (context) => {
    await deleteCurrentPhoto(context, userId);
    await queries.updatePhotoId(context.db, userId, await saveImage(context, image));
  });
  return getAccount(context, userId);
}

export async function removePhoto(context: Context, userId: string): Promise<Account> {
  await runInTransaction(context, (context) => deleteCurrentPhoto(context, userId));
  return getAccount(context, userId);
}
