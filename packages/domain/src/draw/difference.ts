import { formatQualifier } from './labels';
import { getMatchKey, indexByMatchKey } from './matches';
import type { Draw, DrawMatch, Qualifier } from './types';

export interface MatchDifference {
  added: DrawMatch[];
  /** In their new state. */
  updated: DrawMatch[];
  removed: DrawMatch[];
}

export interface QualifierChange {
  qualifier: Qualifier;
  previousEntryId: string | null;
  entryId: string | null;
}

/** What the organiser reviews before saving an edit. */
export interface DrawChanges {
  addedMatches: DrawMatch[];
  removedMatches: DrawMatch[];
  /** Matches that become walkovers, or whose walkover changes. */
  walkovers: DrawMatch[];
  /** Walkovers that are to be played again. */
  restoredMatches: DrawMatch[];
  qualifierChanges: QualifierChange[];
}

const COMPARED_FIELDS = ['position', 'entryA', 'entryB', 'status', 'winner'] as const;

/** Derivation changes only walkover games, which differ in winner or in number. */
function hasSameState(first: DrawMatch, second: DrawMatch): boolean {
  return (
    first.games.length === second.games.length &&
    COMPARED_FIELDS.every((field) => first[field] === second[field])
  );
}

/** The writes that turn the `previous` matches into the `next` ones. */
export function diffMatches(
  previous: readonly DrawMatch[],
  next: readonly DrawMatch[],
): MatchDifference {
  const unmatched = indexByMatchKey(previous);
  const added: DrawMatch[] = [];
  const updated: DrawMatch[] = [];
  for (const match of next) {
    const key = getMatchKey(match);
    const previousMatch = unmatched.get(key);
    unmatched.delete(key);
    if (!previousMatch) added.push(match);
    else if (!hasSameState(previousMatch, match)) updated.push(match);
  }
  return { added, updated, removed: [...unmatched.values()] };
}

function listQualifierChanges(previous: Draw, next: Draw): QualifierChange[] {
  const changes = new Map<string, QualifierChange>();
  for (const slot of previous.slots) {
    if (!slot?.qualifier) continue;
    const change = { qualifier: slot.qualifier, previousEntryId: slot.entryId, entryId: null };
    changes.set(formatQualifier(slot.qualifier), change);
  }
  for (const slot of next.slots) {
    if (!slot?.qualifier) continue;
    const label = formatQualifier(slot.qualifier);
    const previousEntryId = changes.get(label)?.previousEntryId ?? null;
    changes.set(label, { qualifier: slot.qualifier, previousEntryId, entryId: slot.entryId });
  }
  return [...changes.values()].filter((change) => change.previousEntryId !== change.entryId);
}

export function listDrawChanges(previous: Draw, next: Draw): DrawChanges {
  const { added, updated, removed } = diffMatches(previous.matches, next.matches);
  const previousWalkovers = indexByMatchKey(
    previous.matches.filter(({ status }) => status === 'walkover'),
  );
  const isNewWalkover = (match: DrawMatch): boolean =>
    match.status === 'walkover' &&
    previousWalkovers.get(getMatchKey(match))?.winner !== match.winner;

  return {
    addedMatches: added.filter((match) => match.status === 'scheduled'),
    removedMatches: removed,
    walkovers: [...added, ...updated].filter(isNewWalkover),
    restoredMatches: updated.filter(
      (match) => match.status === 'scheduled' && previousWalkovers.has(getMatchKey(match)),
    ),
    qualifierChanges: listQualifierChanges(previous, next),
  };
}
