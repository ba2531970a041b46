import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../src/services/mailer';
import { createEmail, readCode } from './support/accounts';
import { useTestServer } from './support/use-test-server';

const messagesByRecipient = new Map<string, string>();
let isSmtpAvailable = true;

const createSmtpError = (responseCode: number) =>
  Object.assign(new Error('refused'), { responseCode });

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onConnect: (_session, callback) => callback(isSmtpAvailable ? null : createSmtpError(421)),
  onAuth: ({ username, password }, _session, callback) =>
    callback(password === 'secret' ? null : createSmtpError(535), { user: username }),
  onRcptTo: ({ address }, _session, callback) =>
    callback(address.endsWith('@unknown.example') ? createSmtpError(550) : null),
  async onData(stream, { envelope }, callback) {
    messagesByRecipient.set(envelope.rcptTo[0]!.address, await text(stream));
    callback();
  },
});
const listener = smtpServer.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => smtpServer.close());

const smtpUrl = `smtp://app:secret@127.0.0.1:${(listener.address() as AddressInfo).port}`;
const server = await useTestServer({
  mailer: createSmtpMailer(smtpUrl, 'Shuttle Adda <codes@shuttleadda.example>'),
});

const sendCode = (email: string) => server.guest.post('/auth/email/start', { email });

function verifyDeliveredCode(email: string) {
  return server.guest.post('/auth/email/verify', {
    email,
    code: readCode(messagesByRecipient.get(email)),
  });
}

beforeEach(() => {
  isSmtpAvailable = true;
});

describe('email codes over SMTP', () => {
  it('delivers a code that signs the user in', async () => {
    const email = createEmail();
    await sendCode(email);
    expect((await verifyDeliveredCode(email)).body.account.email).toBe(email);
  });

  it('sends from the configured address', async () => {
    const email = createEmail();
    await sendCode(email);
    expect(messagesByRecipient.get(email)).toContain(
      'From: Shuttle Adda <codes@shuttleadda.example>',
    );
  });

  it('reports a rejected recipient under the email field', async () => {
    expect((await sendCode(createEmail('unknown.example'))).body.fields).toEqual({
      email: 'We cannot send mail to this address. Check the spelling.',
    });
  });

  it('explains an outage', async () => {
    isSmtpAvailable = false;
    const { status, body } = await sendCode(createEmail());
    expect([status, body.message]).toEqual([
      503,
      'We could not send the email just now. Please try again.',
    ]);
  });

  it('starts no resend delay during an outage', async () => {
    const email = createEmail();
    isSmtpAvailable = false;
    await sendCode(email);
    isSmtpAvailable = true;
    expect((await sendCode(email)).status).toBe(204);
  });

  it('keeps the previous code valid when a resend fails', async () => {
    const email = createEmail();
    await sendCode(email);
    server.clock.set(new Date(server.clock.now().getTime() + 60_000));
    isSmtpAvailable = false;
    await sendCode(email);
    expect((await verifyDeliveredCode(email)).status).toBe(200);
  });
});
