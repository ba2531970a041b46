import { isMatchResolved } from '@shuttle-adda/domain';
import type { StateMessageProps } from '@/components/state-message';
import type { TournamentDay } from '@/features/schedule/tournament-day';

interface IdleMessage extends Omit<StateMessageProps, 'action'> {
  /** The way forward: a tab of the tournament's screen. */
  link: { title: string; tab: 'categories' | 'podium' };
}

const DETAILS_LINK = { title: 'See the tournament', tab: 'categories' } as const;

/** What replaces the courts when there is nothing to play. */
export function findIdleMessage({ tournament, fixtures }: TournamentDay): IdleMessage | null {
  if (tournament.status === 'cancelled') {
    return {
      icon: 'block',
      tone: 'danger',
      title: 'This tournament was cancelled',
      message: 'The matches that were played keep their results.',
      link: DETAILS_LINK,
    };
  }
  if (fixtures.length === 0) {
    return {
      icon: 'clock',
      title: 'Play has not started',
      message: 'Courts and scores appear here once the draw is made.',
      link: DETAILS_LINK,
    };
  }
  if (!fixtures.every(isMatchResolved)) return null;
  return {
    icon: 'trophy',
    title: 'Every match has been played',
    message: 'See who won each category.',
    link: { title: 'See the podium', tab: 'podium' },
  };
}
