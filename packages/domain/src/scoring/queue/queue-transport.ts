import type { PlayEvent } from '../events';
import type { Scoring } from '../types';
import type { QueuedMatch } from './queued-match';

/** Names the match as the device saw it, so that rallies never count for other players. */
interface BatchHeader {
  deviceId: string;
  entryAId: string;
  entryBId: string;
  scoring: Scoring;
}

interface EventBatch extends BatchHeader {
  firstSequence: number;
  events: PlayEvent[];
}

interface Confirmation extends BatchHeader {
  lastSequence: number;
}

export interface TransportResponse {
  status: number;
  body: unknown;
}

/** Both methods reject when no response arrives. */
export interface QueueTransport {
  postEvents(matchId: string, batch: EventBatch): Promise<TransportResponse>;
  postConfirmation(matchId: string, confirmation: Confirmation): Promise<TransportResponse>;
}

type SendResult = { type: 'accepted' } | { type: 'refused'; message: string } | { type: 'failed' };

const REFUSAL_STATUSES = [400, 403, 404, 409];

/** Checks the body as well as the status, because a Wi-Fi login page can answer with any status. */
function toSendResult({ status, body }: TransportResponse): SendResult {
  if (typeof body !== 'object' || body === null) return { type: 'failed' };
  if (status === 200 && 'lastSequence' in body) return { type: 'accepted' };
  if (REFUSAL_STATUSES.includes(status) && 'code' in body && 'message' in body) {
    return { type: 'refused', message: String(body.message) };
  }
  return { type: 'failed' };
}

export async function sendBatch(
  transport: QueueTransport,
  deviceId: string,
  match: QueuedMatch,
): Promise<SendResult> {
  const { matchId, entryAId, entryBId, scoring } = match;
  const header = { deviceId, entryAId, entryBId, scoring };
  const lastSequence = match.events.length;
  const events = match.pendingEvents
    .slice(0, match.sentEventCount)
    .filter((event) => event.type !== 'confirm');

  const request =
    events.length > 0
      ? transport.postEvents(matchId, { ...header, firstSequence: lastSequence + 1, events })
      : transport.postConfirmation(matchId, { ...header, lastSequence });
  return request.then(toSendResult, () => ({ type: 'failed' }));
}
