import type { ReactElement } from 'react';
import { DrawEditSheet } from '@/features/draws/draw-edit-sheet';
import { CourtMenu, CourtScorerMenu } from './court-menu';
import type { DeskMenu } from './desk-menus';
import { MatchCourtMenu, MatchScorerMenu } from './match-assignment-menus';
import { MatchMenu } from './match-menu';
import type { TournamentDay } from './tournament-day';

interface DeskMenuViewProps {
  day: TournamentDay;
  menu: DeskMenu;
  onChange: (menu: DeskMenu | null) => void;
}

/** The one sheet that is open over the Courts tab. It disappears if its subject is removed. */
export function DeskMenuView({ day, menu, onChange }: DeskMenuViewProps): ReactElement | undefined {
  const props = { day, onOpen: onChange, onClose: () => onChange(null) };
  const court = day.tournament.courts.find(({ id }) => id === menu.id);
  const match = day.fixtures.find(({ id }) => id === menu.id);
  const entry = day.entries.get(menu.id);
  switch (menu.type) {
    case 'court':
      return court && <CourtMenu {...props} subject={court} />;
    case 'courtScorer':
      return court && <CourtScorerMenu {...props} subject={court} />;
    case 'match':
      return match && <MatchMenu {...props} subject={match} />;
    case 'matchCourt':
      return match && <MatchCourtMenu {...props} subject={match} />;
    case 'matchScorer':
      return match && <MatchScorerMenu {...props} subject={match} />;
    case 'noShow':
      return (
        entry && (
          <DrawEditSheet
            tournamentId={day.tournament.id}
            categoryId={entry.categoryId}
            edit={{ type: 'markNoShow', entryId: entry.id }}
            onClose={props.onClose}
          />
        )
      );
  }
}
