import sharp from 'sharp';

export function createImage(width = 400, height = 800, background = 'teal'): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}

export function createUploadForm(
  fieldName: string,
  file: Buffer,
  textFields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(textFields)) form.append(name, value);
  form.append(fieldName, new Blob([new Uint8Array(file)], { type: 'image/png' }), 'upload.png');
  return form;
}
