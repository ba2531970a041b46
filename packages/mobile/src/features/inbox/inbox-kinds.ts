import type { Href } from 'expo-router';
import type { InboxItem } from '@/api/schema';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme';

interface KindIcon {
  icon: IconName;
  tone: Tone;
}

const DEFAULT_ICON: KindIcon = { icon: 'bell', tone: 'primary' };
const KIND_ICONS: Record<InboxItem['kind'], KindIcon> = {
  entryApproved: { icon: 'checkCircleOutline', tone: 'success' },
  entryRejected: { icon: 'alert', tone: 'danger' },
  entryInvitation: { icon: 'accountAdd', tone: 'info' },
  entryWithdrawn: { icon: 'closeCircle', tone: 'warning' },
  invitationDeclined: { icon: 'accountOff', tone: 'warning' },
  scorerAdded: { icon: 'whistle', tone: 'info' },
  drawPublished: { icon: 'bracket', tone: 'primary' },
  tournamentCancelled: { icon: 'block', tone: 'danger' },
  matchCalled: { icon: 'bellRing', tone: 'warning' },
  gameChanged: { icon: 'clock', tone: 'blue' },
  gameCancelled: { icon: 'block', tone: 'danger' },
  gamePlayersChanged: { icon: 'accounts', tone: 'primary' },
  bookingChanged: { icon: 'calendar', tone: 'blue' },
  bookingCancelled: { icon: 'block', tone: 'danger' },
};

/** A server that is newer than the installed app may send a kind that has no icon here. */
export function getKindIcon(kind: InboxItem['kind']): KindIcon {
  return KIND_ICONS[kind] ?? DEFAULT_ICON;
}

export function getInboxItemHref({ kind, targetType, targetId }: InboxItem): Href {
  if (kind === 'scorerAdded') return '/me/scoring';
  if (kind === 'drawPublished') return `/tournaments/${targetId}?tab=draw`;
  const hrefs: Record<InboxItem['targetType'], Href> = {
    entry: `/entries/${targetId}`,
    tournament: `/tournaments/${targetId}`,
    match: `/matches/${targetId}`,
    game: `/games/${targetId}`,
    booking: `/bookings/${targetId}`,
  };
  return hrefs[targetType];
}
