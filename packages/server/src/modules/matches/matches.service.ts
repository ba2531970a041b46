import { randomUUID } from 'node:crypto';
import { getItemAt } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { NotFoundError } from '../../http/errors';
import { publishChange } from '../live/live.service';
import * as queries from './matches.queries';
import type { Match } from './matches.schemas';

type MatchIdentity = Pick<Match, 'tournamentId' | 'categoryId' | 'round' | 'order' | 'scoring'>;

/** Builds a match that is not saved yet. */
export function buildMatch(fields: MatchIdentity & Partial<Match>): Match {
  return {
    id: randomUUID(),
    poolId: null,
    poolName: null,
    entryA: null,
    entryB: null,
    status: 'scheduled',
    games: [],
    winner: null,
    servingSide: null,
    retiredSide: null,
    isCorrected: false,
    courtId: null,
    staffId: null,
    calledAt: null,
    startedAt: null,
    finishedAt: null,
    version: 1,
    ...fields,
  };
}

export function findMatch(context: Context, matchId: string): Promise<Match | null> {
  return queries.findMatch(context.db, matchId, false);
}

export async function getMatch(context: Context, matchId: string): Promise<Match> {
  const match = await findMatch(context, matchId);
  if (!match) throw new NotFoundError('match');
  return match;
}

export function listMatches(context: Context, scope: queries.MatchScope): Promise<Match[]> {
  return queries.findMatches(context.db, scope, false);
}

/** A transaction that also needs the tournament's lock must take that one first. */
export async function lockMatch(context: Context, matchId: string): Promise<Match> {
  const match = await queries.findMatch(context.db, matchId, true);
  if (!match) throw new NotFoundError('match');
  return match;
}

/** The caller must hold the tournament's lock. */
export function lockMatches(context: Context, scope: queries.MatchScope): Promise<Match[]> {
  return queries.findMatches(context.db, scope, true);
}

/** Saves new or locked matches and increments their versions. The caller publishes the change. */
export async function saveMatches(context: Context, matches: Match[]): Promise<Match[]> {
  return matches.length > 0 ? queries.upsertMatches(context.db, matches) : [];
}

/** Saves a locked match and sends it to the tournament's viewers. */
export async function saveAndPublishMatch(context: Context, match: Match): Promise<Match> {
  const savedMatch = getItemAt(await saveMatches(context, [match]), 0);
  await publishChange(context, {
    type: 'match.updated',
    tournamentId: match.tournamentId,
    recordId: match.id,
  });
  return savedMatch;
}

export function deleteMatches(context: Context, matchIds: string[]): Promise<void> {
  return queries.deleteMatches(context.db, matchIds);
}
