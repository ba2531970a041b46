import type { RateLimit } from '../../http/rate-limit';

// Every player in a hall shares the address of its Wi-Fi.
export const ADDRESS_LIMIT: RateLimit = {
  name: 'auth-address',
  maxAttempts: 1500,
  windowSeconds: 900,
};

export const PASSCODE_LIMIT: RateLimit = { name: 'passcode', maxAttempts: 10, windowSeconds: 900 };

export const EMAIL_SEND_LIMIT: RateLimit = {
  name: 'email-send',
  maxAttempts: 20,
  windowSeconds: 3600,
};

// Without it, every resend would grant more guesses.
export const EMAIL_GUESS_LIMIT: RateLimit = {
  name: 'email-guess',
  maxAttempts: 15,
  windowSeconds: 3600,
};
