import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow, queryRow } from '../../database/query';
import type { EncodedImage, ImageSize } from './images.schemas';

export async function insertImage(db: Database, image: EncodedImage): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    db,
    sql`INSERT INTO images (content, thumbnail, content_hash)
        VALUES (${image.content}, ${image.thumbnail}, ${image.contentHash})
        RETURNING id`,
  );
  return id;
}

export function findImage(
  db: Database,
  imageId: string,
  size: ImageSize,
): Promise<{ content: Buffer } | null> {
  const column = size === 'thumbnail' ? sql`thumbnail` : sql`content`;
  return queryOptionalRow(db, sql`SELECT ${column} AS content FROM images WHERE id = ${imageId}`);
}

export async function deleteImages(db: Database, imageIds: (string | null)[]): Promise<void> {
  await execute(db, sql`DELETE FROM images WHERE id = ANY(${imageIds})`);
}
