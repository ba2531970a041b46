import { isMatchWaiting } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { MenuSheet, type MenuItem } from '@/components/menu-sheet';
import { listFreeCourts } from './desk-courts';
import type { DeskMenuProps } from './desk-menus';
import { formatPairing } from './match-labels';
import { useAssignMatch } from './schedule-queries';
import { ScorerMenu } from './scorer-menu';
import type { Fixture } from './tournament-day';

type MatchMenuProps = DeskMenuProps<Fixture>;

export function MatchScorerMenu({ day, subject: match, onClose }: MatchMenuProps): ReactElement {
  const { mutate: assignMatch } = useAssignMatch(day.tournament.id, match.id);
  return (
    <ScorerMenu
      tournamentId={day.tournament.id}
      subtitle={formatPairing(match, day.entries)}
      staffId={match.staffId}
      noScorerTitle="The court’s scorer"
      onSelect={(staffId) => assignMatch({ staffId })}
      onClose={onClose}
    />
  );
}

/** A waiting match can queue for any court; one that is on court moves only to a free one. */
export function MatchCourtMenu({ day, subject: match, onClose }: MatchMenuProps): ReactElement {
  const { mutate: assignMatch } = useAssignMatch(day.tournament.id, match.id);
  const isWaiting = isMatchWaiting(match);
  const courts = isWaiting ? day.tournament.courts : listFreeCourts(day);
  return (
    <MenuSheet
      title="Choose a court"
      subtitle={formatPairing(match, day.entries)}
      onClose={onClose}
      items={[
        isWaiting && {
          title: 'Any court',
          icon: 'shuffle',
          isSelected: !match.courtId,
          onPress: () => assignMatch({ courtId: null }),
        },
        ...courts.map(({ id, name }): MenuItem => ({
          title: name,
          icon: 'court',
          isSelected: id === match.courtId,
          onPress: () => assignMatch({ courtId: id }),
        })),
      ]}
    />
  );
}
