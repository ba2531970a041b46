export function prepareQrReader(): void {
  // A phone decodes QR codes natively, so there is nothing to load.
}
