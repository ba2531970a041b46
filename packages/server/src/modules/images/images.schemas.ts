import { z } from 'zod';

export const IMAGE_CONTENT_TYPE = 'image/webp';

export const imageQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type ImageSize = z.infer<typeof imageQuerySchema>['size'];

export interface EncodedImage {
  content: Buffer;
  thumbnail: Buffer;
  contentHash: Buffer;
}
