export const USERNAME_PATTERN = /^[a-z0-9][a-z0-9._-]{2,29}$/;
export const USERNAME_HINT =
  'Use 3 to 30 English letters, digits, dots, dashes or underscores, with no spaces.';
export const MIN_PASSCODE_LENGTH = 6;
/** bcrypt ignores every byte after the 72nd. */
export const MAX_PASSCODE_BYTES = 72;

/** Usernames are case-insensitive, and people type them with a leading `@`. */
export function normaliseUsername(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}
