/** Each kind of inbox item, with the type of record that its `targetId` names. */
export const NOTIFICATION_TARGETS = {
  entryApproved: 'entry',
  entryRejected: 'entry',
  entryInvitation: 'entry',
  entryWithdrawn: 'entry',
  invitationDeclined: 'entry',
  scorerAdded: 'tournament',
  drawPublished: 'tournament',
  tournamentCancelled: 'tournament',
  matchCalled: 'match',
  gameChanged: 'game',
  gameCancelled: 'game',
  gamePlayersChanged: 'game',
  bookingChanged: 'booking',
  bookingCancelled: 'booking',
} as const;

export interface NotificationInput {
  kind: keyof typeof NOTIFICATION_TARGETS;
  targetId: string;
  /** Neither text names a player, since a stored name would bypass visibility and deletion. */
  title: string;
  body: string;
}
