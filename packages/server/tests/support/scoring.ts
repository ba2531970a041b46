import { getGamesToWin, type GameScore, type PlayEvent, type Side } from '@shuttle-adda/domain';
import type { Match } from '../../src/modules/matches/matches.schemas';
import type { Acknowledgement, Scoresheet } from '../../src/modules/scoring/scoring.schemas';
import { requireSuccess, type ApiClient } from './api-client';

export const TEST_DEVICE_ID = '00000000-0000-4000-8000-000000000001';
export const OTHER_DEVICE_ID = '00000000-0000-4000-8000-000000000002';

type MatchReference = Pick<Match, 'id'>;

/** `AAB` is two rallies for A, then one for B. */
export function toRallyEvents(rallies: string): PlayEvent[] {
  return [...rallies].map((side) => ({ type: 'rally', side: side as Side }));
}

export function buildBatchHeader(match: Match, deviceId = TEST_DEVICE_ID) {
  return { deviceId, entryAId: match.entryA, entryBId: match.entryB, scoring: match.scoring };
}

export function getScoresheet(
  user: ApiClient,
  { id }: MatchReference,
  deviceId = TEST_DEVICE_ID,
): Promise<Scoresheet> {
  return requireSuccess(user.get<Scoresheet>(`/matches/${id}/scoresheet?deviceId=${deviceId}`));
}

/** Appends `events` to the match's current log and returns the updated match. */
export async function sendEvents(
  user: ApiClient,
  reference: MatchReference,
  events: PlayEvent[],
): Promise<Match> {
  const { match, events: loggedEvents } = await getScoresheet(user, reference);
  const batch = { ...buildBatchHeader(match), firstSequence: loggedEvents.length + 1, events };
  const path = `/matches/${match.id}/rallies`;
  return (await requireSuccess(user.post<Acknowledgement>(path, batch))).match;
}

export function sendRallies(
  user: ApiClient,
  match: MatchReference,
  rallies: string,
): Promise<Match> {
  return sendEvents(user, match, toRallyEvents(rallies));
}

export async function confirmMatch(user: ApiClient, reference: MatchReference): Promise<Match> {
  const { match, events } = await getScoresheet(user, reference);
  const confirmation = { ...buildBatchHeader(match), lastSequence: events.length };
  const path = `/matches/${match.id}/confirm`;
  return (await requireSuccess(user.post<Acknowledgement>(path, confirmation))).match;
}

/** Enters `games` as a paper result and confirms it. */
export async function recordResult(
  user: ApiClient,
  match: MatchReference,
  games: GameScore[],
): Promise<Match> {
  await sendEvents(user, match, [{ type: 'setScore', games }]);
  return confirmMatch(user, match);
}

/** Confirms a win for `winnerSide` in straight games, each by six points. */
export function playMatch(
  user: ApiClient,
  match: Pick<Match, 'id' | 'scoring'>,
  winnerSide: Side = 'A',
): Promise<Match> {
  const { points } = match.scoring;
  const game = winnerSide === 'A' ? { a: points, b: points - 6 } : { a: points - 6, b: points };
  return recordResult(user, match, Array(getGamesToWin(match.scoring)).fill(game));
}
