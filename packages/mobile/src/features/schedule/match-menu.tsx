import { isMatchCalled, isMatchOnCourt, isMatchWaiting } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuSheet, type MenuItem } from '@/components/menu-sheet';
import { listCourtSlots } from '@/features/live/court-slots';
import type { DeskMenuProps } from './desk-menus';
import { formatPairing, formatStage } from './match-labels';
import { useAssignMatch, useHoldMatch, useMoveMatch } from './schedule-queries';
import { ScorerMenu } from './scorer-menu';
import { useCallAction } from './use-call-action';

export function MatchMenu({ day, menu, onChange }: DeskMenuProps): ReactElement | null {
  const { tournament, entries, schedule } = day;
  const { callMatch } = useCallAction(tournament.id);
  const { mutate: assignMatch } = useAssignMatch(tournament.id, menu.id);
  const { mutate: setHeld } = useHoldMatch(tournament.id, menu.id);
  const { mutate: moveToIndex } = useMoveMatch(tournament.id, menu.id);
  const match = day.fixtures.find(({ id }) => id === menu.id);
  if (!match) return null;

  const close = (): void => onChange(null);
  const pairing = formatPairing(match, entries);
  const isWaiting = isMatchWaiting(match);
  const freeCourts = listCourtSlots(day).flatMap(({ court, matchId }) =>
    court && !court.isClosed && !matchId ? court : [],
  );

  if (menu.type === 'matchScorer') {
    return (
      <ScorerMenu
        tournamentId={tournament.id}
        subtitle={pairing}
        staffId={match.staffId}
        noScorerTitle="The court’s scorer"
        onSelect={(staffId) => assignMatch({ staffId })}
        onClose={close}
      />
    );
  }
  if (menu.type === 'matchCourt') {
    const courtItems = (isWaiting ? tournament.courts : freeCourts).map(
      ({ id, name }): MenuItem => ({
        title: name,
        icon: 'court',
        isSelected: id === match.courtId,
        onPress: () => assignMatch({ courtId: id }),
      }),
    );
    const anyCourtItem: MenuItem = {
      title: 'Any court',
      icon: 'shuffle',
      isSelected: !match.courtId,
      onPress: () => assignMatch({ courtId: null }),
    };
    return (
      <MenuSheet
        key={menu.type}
        title="Choose a court"
        subtitle={pairing}
        onClose={close}
        items={[isWaiting && anyCourtItem, ...courtItems]}
      />
    );
  }

  const hasBothSides = match.entryA !== null && match.entryB !== null;
  const isHeld = schedule.queue.some((item) => item.matchId === match.id && item.isHeld);
  const movableIds = schedule.queue.filter((item) => !item.isHeld).map((item) => item.matchId);
  const index = hasBothSides ? movableIds.indexOf(match.id) : -1;
  const callItems = (isWaiting && hasBothSides ? freeCourts : []).map(({ id, name }): MenuItem => ({
    title: `Call to ${name}`,
    icon: 'bellRing',
    onPress: () => callMatch({ matchId: match.id, courtId: id }),
  }));
  return (
    <MenuSheet
      title={pairing}
      subtitle={formatStage(match, tournament.categories)}
      onClose={close}
      items={[
        ...callItems,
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
        isWaiting &&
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
        isWaiting && {
          title: 'Assign a court',
          icon: 'court',
          onPress: () => onChange({ ...menu, type: 'matchCourt' }),
        },
        isMatchOnCourt(match) &&
          freeCourts.length > 0 && {
            title: 'Move to a free court',
            icon: 'court',
            onPress: () => onChange({ ...menu, type: 'matchCourt' }),
          },
        {
          title: 'Choose a scorer',
          icon: 'whistle',
          onPress: () => onChange({ ...menu, type: 'matchScorer' }),
        },
        isWaiting &&
          hasBothSides && {
            title: 'Score without calling',
            icon: 'scoreboard',
            onPress: () => router.push(`/matches/${match.id}/court`),
          },
      ]}
    />
  );
}
