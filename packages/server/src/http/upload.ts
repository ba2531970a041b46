import { promisify } from 'node:util';
import { MAX_UPLOAD_BYTES } from '@shuttle-adda/domain';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { HttpError, InvalidFieldsError } from './errors';

const upload = multer({
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
});

/** Reads a multipart request, leaving its text fields in `request.body`. */
export async function readUploadedFile(
  request: Request,
  response: Response,
  fieldName: string,
): Promise<Buffer> {
  try {
    await promisify(upload.single(fieldName))(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      const maxMegabytes = MAX_UPLOAD_BYTES / 1024 / 1024;
      throw new HttpError(
        413,
        'too_large',
        `That image is over ${maxMegabytes} MB. Choose a smaller one.`,
      );
    }
    throw new HttpError(400, 'bad_upload', 'The upload did not arrive whole. Try again.');
  }
  if (!request.file) throw new InvalidFieldsError({ [fieldName]: 'Choose an image.' });
  return request.file.buffer;
}
