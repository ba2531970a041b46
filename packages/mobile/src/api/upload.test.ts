import { File } from 'expo-file-system';
import { createUploadOptions } from './upload';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));

async function listFormParts(body: Record<string, string | undefined>) {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => undefined);
  await createUploadOptions(body, 'photo');
  return append.mock.calls;
}

describe('createUploadOptions', () => {
  it('appends a File, since the native fetch refuses a URI object', async () => {
    expect(await listFormParts({ photo: 'file:///photo.jpg' })).toEqual([
      ['photo', expect.any(File), 'image.jpg'],
    ]);
  });

  it('sends the other fields that have a value as text', async () => {
    expect(await listFormParts({ txnRef: '401522338871', note: undefined })).toEqual([
      ['txnRef', '401522338871'],
    ]);
  });
});
