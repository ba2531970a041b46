import { getDistanceFromFinal, getKnockoutRound } from '../tournament';
import type { QueueMatch } from './types';

/** Maps the id of each knockout match to the match that its winner plays next. */
export function linkKnockoutMatches(matches: readonly QueueMatch[]): Map<string, QueueMatch> {
  const matchesByNode = new Map(
    matches.map((match) => [`${match.categoryId}:${match.round}:${match.order}`, match]),
  );
  const nextMatchById = new Map<string, QueueMatch>();
  for (const match of matches) {
    if (match.round === 'groups') continue;
    // A bracket node with a bye has no match, so the next match may be several rounds later.
    let { order } = match;
    for (let distance = getDistanceFromFinal(match.round) - 1; distance >= 0; distance -= 1) {
      order = Math.floor(order / 2);
      const nextMatch = matchesByNode.get(
        `${match.categoryId}:${getKnockoutRound(distance)}:${order}`,
      );
      if (nextMatch) {
        nextMatchById.set(match.id, nextMatch);
        break;
      }
    }
  }
  return nextMatchById;
}
