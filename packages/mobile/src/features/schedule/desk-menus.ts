import type { TournamentDay } from './tournament-day';

/** The open sheet of the Courts tab, with the id of its court, match or entry. */
export interface DeskMenu {
  type: 'court' | 'courtScorer' | 'match' | 'matchCourt' | 'matchScorer' | 'noShow';
  id: string;
}

export interface DeskMenuProps<Subject> {
  day: TournamentDay;
  subject: Subject;
  onOpen: (menu: DeskMenu) => void;
  onClose: () => void;
}
