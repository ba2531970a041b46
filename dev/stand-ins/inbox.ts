import escapeHtml from 'escape-html';
import { Router } from 'express';
import type { Mail, Mailer } from '../../packages/server/src/services/mailer';

export interface Inbox {
  mailer: Mailer;
  /** Newest first. */
  mails: Mail[];
  router: Router;
}

/** A mailer that keeps its messages and shows them on a page. */
export function createInbox(onMail: (mail: Mail) => void): Inbox {
  const mails: Mail[] = [];
  const router = Router().get('/', (_request, response) => {
    const articles = mails.map(
      ({ to, subject, text }) =>
        `<h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${escapeHtml(text)}</pre>`,
    );
    response.send(`<!doctype html><meta http-equiv="refresh" content="3"><title>Dev inbox</title>
      <body style="font-family: system-ui"><h1>Dev inbox</h1>${articles.join('<hr>') || 'No mail yet.'}`);
  });
  async function sendMail(mail: Mail): Promise<void> {
    mails.unshift(mail);
    onMail(mail);
  }
  return { mailer: { sendMail }, mails, router };
}
