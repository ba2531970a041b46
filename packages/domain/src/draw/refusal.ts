export type DrawRefusalReason =
  | 'locked'
  | 'notGenerated'
  | 'wrongFormat'
  | 'tooFewEntries'
  | 'unknownEntry'
  | 'entryAbsent'
  | 'entryCheckedIn'
  | 'entryHasPlayed'
  | 'entryAlreadyDrawn'
  | 'unknownPool'
  | 'poolClosed'
  | 'poolFull'
  | 'poolNotEmpty'
  | 'invalidSwap'
  | 'bracketFull'
  | 'matchStarted';

/** An edit or correction that the rules do not allow. `userMessage` is shown to the organiser. */
export class DrawRefusalError extends Error {
  readonly reason: DrawRefusalReason;
  readonly userMessage: string;

  constructor(reason: DrawRefusalReason, userMessage: string) {
    super(`Draw change refused with reason "${reason}"`);
    this.name = 'DrawRefusalError';
    this.reason = reason;
    this.userMessage = userMessage;
  }
}
