import type { TournamentDay } from './tournament-day';

/** The open sheet of the Courts tab, with the id of its court or match. */
export interface DeskMenu {
  type: 'court' | 'courtScorer' | 'match' | 'matchCourt' | 'matchScorer';
  id: string;
}

export interface DeskMenuProps {
  day: TournamentDay;
  menu: DeskMenu;
  onChange: (menu: DeskMenu | null) => void;
}
