export const PHONE_NUMBER_MESSAGE = 'Enter a 10-digit mobile number.';

const MOBILE_NUMBER_PATTERN = /^(?:\+?91|0)?([6-9]\d{9})$/;

/** Parses `+91 98765-43210` or `09876543210` to its ten digits; null if it is no mobile number. */
export function parsePhoneNumber(text: string): string | null {
  return MOBILE_NUMBER_PATTERN.exec(text.replace(/[\s().\p{Pd}\p{Cf}]/gu, ''))?.[1] ?? null;
}

/** Formats ten digits as `98765 43210`. */
export function formatPhoneNumber(digits: string): string {
  return `${digits.slice(0, 5)} ${digits.slice(5)}`;
}
