import type { ReactElement } from 'react';
import { MenuSheet } from '@/components/menu-sheet';
import type { DeskMenuProps } from './desk-menus';
import { useChangeCourt } from './schedule-queries';
import { ScorerMenu } from './scorer-menu';

export function CourtMenu({
  day: { tournament },
  menu,
  onChange,
}: DeskMenuProps): ReactElement | null {
  const { mutate: changeCourt } = useChangeCourt(tournament.id, menu.id);
  const court = tournament.courts.find(({ id }) => id === menu.id);
  const close = (): void => onChange(null);
  if (!court) return null;

  if (menu.type === 'courtScorer') {
    return (
      <ScorerMenu
        tournamentId={tournament.id}
        subtitle={`They score every match on ${court.name}.`}
        staffId={court.staffId}
        noScorerTitle="No scorer"
        onSelect={(staffId) => changeCourt({ staffId })}
        onClose={close}
      />
    );
  }
  return (
    <MenuSheet
      title={court.name}
      onClose={close}
      items={[
        {
          title: 'Choose a scorer',
          icon: 'whistle',
          onPress: () => onChange({ ...menu, type: 'courtScorer' }),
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
