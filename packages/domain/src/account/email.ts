export const MAX_EMAIL_LENGTH = 254;
export const EMAIL_HINT = 'Enter an email address like name@example.com.';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_PATTERN = /^\d{6}$/;
export const EMAIL_CODE_HINT = 'Enter the 6 digits from the email.';
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const EMAIL_CODE_MAX_ATTEMPTS = 5;
export const EMAIL_CODE_RESEND_SECONDS = 60;

export function normaliseEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** A pasted code often carries spaces or a dash. */
export function normaliseEmailCode(text: string): string {
  return text.replace(/[\s-]/g, '');
}
