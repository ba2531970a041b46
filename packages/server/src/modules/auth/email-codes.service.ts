import { createHash, randomInt } from 'node:crypto';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  EMAIL_CODE_MAX_ATTEMPTS,
  EMAIL_CODE_RESEND_SECONDS,
  formatCount,
  MINUTE_MS,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { HttpError, InvalidFieldsError } from '../../http/errors';
import { consumeRateLimit, resetRateLimit } from '../../http/rate-limit';
import { describeError } from '../../services/logger';
import { RecipientRejectedError } from '../../services/mailer';
import { ADDRESS_LIMIT, EMAIL_GUESS_LIMIT, EMAIL_SEND_LIMIT } from './auth-limits';
import type { EmailProof } from './auth.schemas';
import * as queries from './email-codes.queries';

// An address is stored only once its owner has entered a code.
function hashEmail(email: string): Buffer {
  return createHash('sha256').update(email).digest();
}

async function createResendError(
  context: Context,
  emailHash: Buffer,
  now: Date,
): Promise<HttpError> {
  const { resendAt = now } = (await queries.findResendTime(context.db, emailHash)) ?? {};
  const retryAfterSeconds = Math.max(1, Math.ceil((resendAt.getTime() - now.getTime()) / 1000));
  const message = `We have just sent a code. Ask for another in ${formatCount(retryAfterSeconds, 'second')}.`;
  return new HttpError(429, 'code_already_sent', message, { details: { retryAfterSeconds } });
}

async function deliverCode(context: Context, email: string, code: string): Promise<void> {
  try {
    await context.mailer.sendMail({
      to: email,
      subject: `${code} is your Shuttle Adda code`,
      text:
        `Enter ${code} in Shuttle Adda. It works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.\n\n` +
        'Anyone with this code can open your account, so do not share it. If you did not ask for it, ignore this email.',
    });
  } catch (error) {
    context.logger.warn('email code was not sent', { error: describeError(error) });
    if (error instanceof RecipientRejectedError) {
      throw new InvalidFieldsError({
        email: 'We cannot send mail to this address. Check the spelling.',
      });
    }
    throw new HttpError(
      503,
      'mail_unavailable',
      'We could not send the email just now. Please try again.',
    );
  }
}

/** A mail that fails starts no resend delay and leaves the previous code valid. */
export async function sendEmailCode(
  context: Context,
  email: string,
  ipAddress: string,
): Promise<void> {
  await consumeRateLimit(context, ADDRESS_LIMIT, ipAddress);
  const now = context.clock.now();
  const emailHash = hashEmail(email);
  const resendAt = new Date(now.getTime() + EMAIL_CODE_RESEND_SECONDS * 1000);
  await queries.deleteExpiredCodes(context.db, now);
  if (!(await queries.claimSend(context.db, emailHash, now, resendAt))) {
    throw await createResendError(context, emailHash, now);
  }

  try {
    await consumeRateLimit(context, EMAIL_SEND_LIMIT, email);
    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
    const codeHash = await context.passcodeHasher.hashPasscode(code);
    await deliverCode(context, email, code);
    const expiresAt = new Date(now.getTime() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS);
    await queries.saveCode(context.db, { emailHash, codeHash, expiresAt, resendAt });
  } catch (error) {
    await queries.releaseSend(context.db, emailHash, now);
    throw error;
  }
}

function createExpiredCodeError(): InvalidFieldsError {
  return new InvalidFieldsError({ code: 'That code has expired. Ask for a new one.' });
}

function createWrongCodeError(remainingAttemptCount: number): InvalidFieldsError {
  return new InvalidFieldsError({
    code:
      remainingAttemptCount > 0
        ? `That code is not right. ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`
        : 'Too many wrong tries. Ask for a new code.',
  });
}

/** Uses up the code or throws. Call it outside a transaction, which would roll back the attempt. */
export async function consumeEmailCode(
  context: Context,
  { email, code }: EmailProof,
): Promise<void> {
  const emailHash = hashEmail(email);
  const stored = await queries.countAttempt(context.db, emailHash, context.clock.now());
  if (!stored) throw createExpiredCodeError();
  const remainingAttemptCount = EMAIL_CODE_MAX_ATTEMPTS - stored.attemptCount;
  if (remainingAttemptCount < 0) throw createWrongCodeError(0);

  await consumeRateLimit(context, EMAIL_GUESS_LIMIT, email);
  if (!(await context.passcodeHasher.verifyPasscode(code, stored.codeHash))) {
    throw createWrongCodeError(remainingAttemptCount);
  }
  if (!(await queries.deleteCode(context.db, emailHash, stored.codeHash)))
    throw createExpiredCodeError();
  await resetRateLimit(context, EMAIL_GUESS_LIMIT, email);
}

export function eraseEmailCode(context: Context, email: string): Promise<void> {
  return queries.deleteAddress(context.db, hashEmail(email));
}
