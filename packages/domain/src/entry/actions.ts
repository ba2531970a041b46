import type { PlainDate } from '../common/india-time';
import { hasTournamentEnded, type CategoryType, type TournamentStatus } from '../tournament/types';
import type { EntryRole, EntryStatus } from './types';

export interface CategoryCapacity {
  cap: number;
  approvedCount: number;
}

/** Only approved entries count against the cap. */
export function isCategoryFull({ cap, approvedCount }: CategoryCapacity): boolean {
  return approvedCount >= cap;
}

/** Whether players can enter from the app. Desk entries continue until the tournament ends. */
export function isOpenForEntries(
  tournament: { status: TournamentStatus; endDate: PlainDate },
  today: PlainDate,
): boolean {
  return tournament.status === 'open' && tournament.endDate >= today;
}

/** Whether the entry waits for its entrant to send, or resend, a payment. */
export function isAwaitingPayment(status: EntryStatus): boolean {
  return status === 'pending' || status === 'rejected';
}

export const ENTRY_ACTIONS = ['submit', 'setPartner', 'accept', 'leave', 'withdraw'] as const;
export type EntryAction = (typeof ENTRY_ACTIONS)[number];

export interface EntrySituation {
  status: EntryStatus;
  isDrawn: boolean;
  hasAcceptedPartner: boolean;
  categoryType: CategoryType;
  tournamentStatus: TournamentStatus;
  role: EntryRole | null;
  isOrganiser: boolean;
}

/** What one user may do with an entry now. `leave` also declines an invitation. */
export function listEntryActions(situation: EntrySituation): EntryAction[] {
  const { status, isDrawn, role, isOrganiser } = situation;
  const isActive = status !== 'withdrawn' && !hasTournamentEnded(situation.tournamentStatus);
  const isEditable = isActive && !isDrawn;
  const isAllowed: Record<EntryAction, boolean> = {
    submit: isActive && role === 'entrant' && status !== 'approved',
    setPartner:
      isEditable &&
      situation.categoryType === 'doubles' &&
      (isOrganiser || (role === 'entrant' && !situation.hasAcceptedPartner)),
    accept: role === 'invitee' && status !== 'withdrawn',
    leave: role === 'invitee' || (isEditable && role === 'partner'),
    withdraw: isOrganiser ? isActive : isEditable && role === 'entrant',
  };
  return ENTRY_ACTIONS.filter((action) => isAllowed[action]);
}
