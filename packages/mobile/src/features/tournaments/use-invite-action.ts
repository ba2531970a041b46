import { getIndiaDate, isOpenForEntries } from '@shuttle-adda/domain';
import type { Tournament } from '@/api/schema';
import type { StateMessageProps } from '@/components/state-message';
import { usePublicLink } from '@/features/sharing/share-button';
import { shareLink } from '@/features/sharing/share-link';

/** Shares the tournament's link. Undefined once players can no longer enter from it. */
export function useInviteAction(tournament: Tournament): StateMessageProps['action'] {
  const url = usePublicLink(`/tournaments/${tournament.id}`);
  if (!isOpenForEntries(tournament, getIndiaDate(new Date()))) return undefined;
  return { title: 'Invite players', onPress: () => void shareLink(tournament.name, url) };
}
