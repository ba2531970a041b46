import { isMatchCalled, isMatchOnCourt, isMatchWaiting } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuSheet, type MenuItem } from '@/components/menu-sheet';
import { useSetCheckedIn } from '@/features/desk/desk-queries';
import { listUncheckedEntries } from './blockers';
import { listFreeCourts } from './desk-courts';
import type { DeskMenuProps } from './desk-menus';
import { formatStackedPairing, formatStage } from './match-labels';
import { useHoldMatch, useMoveMatch } from './schedule-queries';
import type { Fixture } from './tournament-day';
import { useCallAction } from './use-call-action';

type MatchMenuProps = DeskMenuProps<Fixture>;

/** A call to each free court, or what must happen first for an entry that has not checked in. */
function useCallItems({ day, subject: match, onOpen }: MatchMenuProps): MenuItem[] {
  const { callMatch } = useCallAction(day.tournament.id);
  const { mutate: setCheckedIn } = useSetCheckedIn(day.tournament.id);
  if (!isMatchWaiting(match) || !match.entryA || !match.entryB) return [];

  const uncheckedEntries = listUncheckedEntries(day, [match]);
  if (uncheckedEntries.length === 0) {
    return listFreeCourts(day).map(({ id, name }) => ({
      title: `Call to ${name}`,
      icon: 'bellRing',
      onPress: () => callMatch({ matchId: match.id, courtId: id }),
    }));
  }
  return uncheckedEntries.flatMap(({ id, name }): MenuItem[] => [
    {
      title: `Check in ${name}`,
      icon: 'checkCircleOutline',
      onPress: () => setCheckedIn({ entryIds: [id], checkedIn: true }),
    },
    {
      title: `Mark ${name} as a no-show`,
      icon: 'accountOff',
      onPress: () => onOpen({ type: 'noShow', id }),
    },
  ]);
}

function useQueueItems({ day, subject: match }: MatchMenuProps): (MenuItem | false)[] {
  const { tournament, schedule } = day;
  const { mutate: setHeld } = useHoldMatch(tournament.id, match.id);
  const { mutate: moveToIndex } = useMoveMatch(tournament.id, match.id);
  const isHeld = schedule.queue.some((item) => item.matchId === match.id && item.isHeld);
  const movableIds = schedule.queue.filter((item) => !item.isHeld).map((item) => item.matchId);
  const index = match.entryA && match.entryB ? movableIds.indexOf(match.id) : -1;
  return [
    index > 0 && {
      title: 'Play next',
      subtitle: 'As soon as a court and its players are free.',
      icon: 'chevronUp',
      onPress: () => moveToIndex(0),
    },
    index > 1 && { title: 'Move up', icon: 'arrowUp', onPress: () => moveToIndex(index - 1) },
    index >= 0 &&
      index < movableIds.length - 1 && {
        title: 'Move down',
        icon: 'arrowDown',
        onPress: () => moveToIndex(index + 1),
      },
    isMatchWaiting(match) &&
      !isHeld && {
        title: 'Hold',
        subtitle: 'It is not called until you release it.',
        icon: 'pause',
        onPress: () => setHeld(true),
      },
    isHeld && { title: 'Release', icon: 'play', onPress: () => setHeld(false) },
    isMatchCalled(match) && {
      title: 'Take back the call',
      subtitle: 'The match goes on hold.',
      icon: 'undo',
      onPress: () => setHeld(true),
    },
  ];
}

export function MatchMenu(props: MatchMenuProps): ReactElement {
  const { day, subject: match, onOpen, onClose } = props;
  const callItems = useCallItems(props);
  const queueItems = useQueueItems(props);
  const isWaiting = isMatchWaiting(match);
  const canChangeCourt = isWaiting || (isMatchOnCourt(match) && listFreeCourts(day).length > 0);
  return (
    <MenuSheet
      title={formatStackedPairing(match, day.entries)}
      subtitle={formatStage(match, day.tournament.categories)}
      onClose={onClose}
      items={[
        ...callItems,
        ...queueItems,
        canChangeCourt && {
          title: isWaiting ? 'Assign a court' : 'Move to a free court',
          icon: 'court',
          onPress: () => onOpen({ type: 'matchCourt', id: match.id }),
        },
        {
          title: 'Choose a scorer',
          icon: 'whistle',
          onPress: () => onOpen({ type: 'matchScorer', id: match.id }),
        },
        isWaiting &&
          match.entryA !== null &&
          match.entryB !== null && {
            title: 'Score without calling',
            icon: 'scoreboard',
            onPress: () => router.push(`/matches/${match.id}/court`),
          },
      ]}
    />
  );
}
