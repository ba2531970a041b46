import {
  computeEntryFinishes,
  createMatchConverter,
  formatCount,
  groupBy,
  isMatchResolved,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ConflictError } from '../../http/errors';
import type { Match } from '../matches/matches.schemas';
import { lockMatches } from '../matches/matches.service';
import { awardRankingPoints, type EntryResult } from '../rankings/awards.service';
import { endTournament } from '../tournaments/tournament-status.service';

function requireAllResolved(matches: Match[]): void {
  if (matches.length === 0) {
    throw new ConflictError(
      'tournament_not_drawn',
      'No draw has been made, so there is nothing to finish.',
    );
  }
  const unresolvedCount = matches.filter((match) => !isMatchResolved(match)).length;
  if (unresolvedCount > 0) {
    throw new ConflictError(
      'matches_unresolved',
      `Every match needs a result first: ${formatCount(unresolvedCount, 'match', 'matches')} to go.`,
    );
  }
}

function listEntryResults(matches: Match[]): EntryResult[] {
  // A finish does not depend on which pool a match belongs to.
  const toDrawMatch = createMatchConverter([]);
  return [...groupBy(matches, (match) => match.categoryId)].flatMap(
    ([categoryId, categoryMatches]) =>
      computeEntryFinishes({ matches: categoryMatches.map(toDrawMatch) }).map((result) => ({
        categoryId,
        ...result,
      })),
  );
}

/** Makes the results final and awards ranking points. A repeated call has no effect. */
export function finishTournament(
  context: Context,
  userId: string,
  tournamentId: string,
): Promise<void> {
  return endTournament(context, userId, { tournamentId, status: 'finished' }, async (context) => {
    const matches = await lockMatches(context, { tournamentId });
    requireAllResolved(matches);
    await awardRankingPoints(context, tournamentId, listEntryResults(matches));
  });
}
