import { createTransport } from 'nodemailer';

// Shorter than the app's request timeout, so that the user sees the cause.
const SEND_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** The SMTP server permanently refused the recipient's address. */
export class RecipientRejectedError extends Error {}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

// The server's reply is dropped because it quotes the address, and these errors are logged.
function throwWithoutAddress({ code, command, responseCode = 0 }: SmtpError): never {
  const message = `SMTP send failed: code=${code} command=${command} responseCode=${responseCode}`;
  throw command === 'RCPT TO' && responseCode >= 500
    ? new RecipientRejectedError(message)
    : new Error(message);
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl, { from });
  return {
    async sendMail(mail) {
      const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
      await transport.sendMail({ ...mail, signal }).catch(throwWithoutAddress);
    },
  };
}
