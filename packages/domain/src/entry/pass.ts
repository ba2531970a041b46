const PASS_PREFIX = 'shuttleadda:pass:';
const PASS_CODE_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The text of an entry's QR pass. */
export function buildPassText(passCode: string): string {
  return PASS_PREFIX + passCode;
}

/** The pass code in a scanned QR code; null if `text` is not a pass. */
export function parsePassText(text: string): string | null {
  const passCode = text.slice(PASS_PREFIX.length);
  return text.startsWith(PASS_PREFIX) && PASS_CODE_PATTERN.test(passCode) ? passCode : null;
}
