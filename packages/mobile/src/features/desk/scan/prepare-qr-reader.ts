/** A phone decodes QR codes natively, so there is nothing to load. */
export function prepareQrReader(): Promise<void> {
  return Promise.resolve();
}
