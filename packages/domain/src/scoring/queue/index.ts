export type { QueueStorage } from './queue-storage';
export type { QueueTransport, TransportResponse } from './queue-transport';
export {
  replayQueuedMatch,
  selectCurrentMatch,
  type DeviceEvent,
  type MatchLog,
  type QueuedMatch,
} from './queued-match';
export { ScoringQueue, type QueueSnapshot } from './scoring-queue';
