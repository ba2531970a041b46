import type { ReactElement } from 'react';
import type { TournamentCourt } from '@/api/schema';
import { MenuSheet } from '@/components/menu-sheet';
import type { DeskMenuProps } from './desk-menus';
import { useChangeCourt } from './schedule-queries';
import { ScorerMenu } from './scorer-menu';

type CourtMenuProps = DeskMenuProps<TournamentCourt>;

export function CourtScorerMenu({ day, subject: court, onClose }: CourtMenuProps): ReactElement {
  const { mutate: changeCourt } = useChangeCourt(day.tournament.id, court.id);
  return (
    <ScorerMenu
      tournamentId={day.tournament.id}
      subtitle={`They score every match on ${court.name}.`}
      staffId={court.staffId}
      noScorerTitle="No scorer"
      onSelect={(staffId) => changeCourt({ staffId })}
      onClose={onClose}
    />
  );
}

export function CourtMenu({ day, subject: court, onOpen, onClose }: CourtMenuProps): ReactElement {
  const { mutate: changeCourt } = useChangeCourt(day.tournament.id, court.id);
  return (
    <MenuSheet
      title={court.name}
      onClose={onClose}
      items={[
        {
          title: 'Choose a scorer',
          icon: 'whistle',
          onPress: () => onOpen({ type: 'courtScorer', id: court.id }),
        },
        court.isClosed
          ? {
              title: 'Reopen the court',
              icon: 'play',
              onPress: () => changeCourt({ isClosed: false }),
            }
          : {
              title: 'Close the court',
              subtitle: 'A match that is on it plays to the end.',
              icon: 'block',
              onPress: () => changeCourt({ isClosed: true }),
            },
      ]}
    />
  );
}
