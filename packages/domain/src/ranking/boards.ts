import { isProfileVisible, type ViewerRelation, type Visibility } from '../account';
import type { IndianState, RankedLevel } from '../common';

/** One ranking list: a level across India, in a `state`, or in a `city` of that state. */
export interface RankingBoard {
  level: RankedLevel;
  state?: IndianState;
  city?: string;
}

export const RANKING_SCOPES = ['city', 'state', 'country'] as const;
export type RankingScope = (typeof RANKING_SCOPES)[number];

/** As `isProfileVisible`, except that a private player is hidden from organisers too. */
export function isVisibleInRankings(visibility: Visibility, relation: ViewerRelation): boolean {
  return visibility === 'private' ? relation === 'self' : isProfileVisible(visibility, relation);
}
