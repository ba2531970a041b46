import {
  formatGames,
  formatScoringCap,
  getOpposingSide,
  getRetirementGames,
  SIDES,
  type MatchLog,
  type Side,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { confirmAction } from '@/components/confirm-dialog';
import { MenuSheet } from '@/components/menu-sheet';
import { formatSideName } from './court-labels';
import { recordEvent } from './record-event';
import { getMatchState } from './scoring-store';
import { ServiceSheet } from './service-sheet';
import { SetScoreSheet } from './set-score-sheet';

export type CourtSheetName = 'menu' | 'service' | 'setScore' | 'retire';

async function askToRetire(log: MatchLog, side: Side): Promise<void> {
  const winner = getOpposingSide(side);
  const games = getRetirementGames(log.scoring, getMatchState(log).games, side);
  const isConfirmed = await confirmAction({
    title: `Retire ${formatSideName(log, side)}?`,
    message: `The match goes to ${formatSideName(log, winner)}:\n${formatGames(games, winner)}\n\nLater matches become walkovers unless the organiser keeps the entry in.`,
    confirmTitle: 'Retire',
    isDestructive: true,
  });
  if (isConfirmed) recordEvent(log, { type: 'retire', side });
}

interface CourtSheetProps {
  log: MatchLog;
  name: CourtSheetName;
  onChange: (name: CourtSheetName | null) => void;
}

export function CourtSheet({ log, name, onChange }: CourtSheetProps): ReactElement {
  const closeSheet = (): void => onChange(null);
  if (name === 'service') return <ServiceSheet log={log} onClose={closeSheet} />;
  if (name === 'setScore') return <SetScoreSheet log={log} onClose={closeSheet} />;
  if (name === 'retire') {
    const items = SIDES.map((side) => ({
      icon: 'injury' as const,
      title: formatSideName(log, side),
      onPress: () => void askToRetire(log, side),
    }));
    return (
      <MenuSheet
        key="retire"
        title="Who is retiring?"
        subtitle="The other side gets the remaining points."
        items={items}
        onClose={closeSheet}
      />
    );
  }

  const isUndecided = getMatchState(log).winner === null;
  return (
    <MenuSheet
      key="menu"
      title="Match options"
      subtitle={formatScoringCap(log.scoring)}
      onClose={closeSheet}
      items={[
        isUndecided && {
          icon: 'shuttle',
          title: 'Choose server',
          subtitle: 'Shows who serves, and from which side',
          onPress: () => onChange('service'),
        },
        {
          icon: 'scoreboard',
          title: 'Set score',
          subtitle: 'From a paper sheet or another phone',
          onPress: () => onChange('setScore'),
        },
        isUndecided && {
          icon: 'injury',
          title: 'Record a retirement',
          subtitle: 'A side cannot continue',
          isDestructive: true,
          onPress: () => onChange('retire'),
        },
      ]}
    />
  );
}
