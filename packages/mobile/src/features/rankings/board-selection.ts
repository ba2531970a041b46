import {
  isRankedLevel,
  type IndianState,
  type RankedLevel,
  type RankingBoard,
  type RankingScope,
} from '@shuttle-adda/domain';
import { useState } from 'react';
import { useAccount } from '@/api/account';

/** Unlike a board, it remembers its city and state while a wider scope is shown. */
export interface BoardSelection {
  level: RankedLevel;
  scope: RankingScope;
  state?: IndianState;
  city?: string;
}

export function toBoard({ level, scope, state, city }: BoardSelection): RankingBoard {
  if (scope === 'country') return { level };
  return scope === 'state' ? { level, state } : { level, state, city };
}

/** Follows the viewer's own level and city until they choose a board. */
export function useBoardSelection(): [BoardSelection, (selection: BoardSelection) => void] {
  const account = useAccount();
  const [selection, setSelection] = useState<BoardSelection | null>(null);
  const defaultSelection: BoardSelection = {
    level: account && isRankedLevel(account.level) ? account.level : 'Open',
    scope: account?.city ? 'city' : 'country',
    state: account?.state ?? undefined,
    city: account?.city ?? undefined,
  };
  return [selection ?? defaultSelection, setSelection];
}
