import { groupBy, MINUTE_MS, sumBy } from '../common';
import { countGamesWon, getCurrentGame, getGamesToWin, SIDES, type Scoring } from '../scoring';
import type { QueueMatch } from './types';

/** From the call to the first rally: walking over, the toss and the warm-up. */
const WARM_UP_MINUTES = 4;
/** Per point of the game's target, so a game to 21 takes about 13 minutes. */
const MINUTES_PER_POINT = 0.62;
const GAME_INTERVAL_MINUTES = 2;
const DECIDER_PROBABILITY = 0.3;
const MIN_REMAINING_MINUTES = 1;
/** The default durations weigh as much as this much observed play. */
const PRIOR_MINUTES = 60;
/** A duration outside these multiples of the default is a typed-in result or a late confirmation. */
const PLAUSIBLE_PACE = { min: 0.3, max: 3 };

/** The observed duration of a scoring format, as a multiple of its default duration. */
export type GetPace = (scoring: Scoring) => number;

function estimatePlayMinutes({ scoring, games }: Pick<QueueMatch, 'scoring' | 'games'>): number {
  const { a, b, index } = getCurrentGame(scoring, games);
  const mostGamesWon = Math.max(...SIDES.map((side) => countGamesWon(scoring, games, side)));
  const mayNeedDecider = index < scoring.bestOf - 1;
  const laterGameCount =
    getGamesToWin(scoring) - mostGamesWon - 1 + (mayNeedDecider ? DECIDER_PROBABILITY : 0);
  const currentGameMinutes = Math.max(scoring.points - Math.max(a, b), 1) * MINUTES_PER_POINT;
  return (
    currentGameMinutes +
    laterGameCount * (scoring.points * MINUTES_PER_POINT + GAME_INTERVAL_MINUTES)
  );
}

/** The default time from the call to the result. */
export function estimateMatchMinutes(scoring: Scoring): number {
  return WARM_UP_MINUTES + estimatePlayMinutes({ scoring, games: [] });
}

/** The default time that a match on court still needs. */
export function estimateRemainingMinutes(match: QueueMatch, now: Date): number {
  if (match.status === 'pendingConfirm') return MIN_REMAINING_MINUTES;
  if (match.status === 'live' || !match.calledAt) return estimatePlayMinutes(match);
  const elapsedMinutes = (now.getTime() - match.calledAt.getTime()) / MINUTE_MS;
  return Math.max(WARM_UP_MINUTES - elapsedMinutes, 0) + estimatePlayMinutes(match);
}

interface DurationSample {
  formatKey: string;
  actualMinutes: number;
  defaultMinutes: number;
}

function getFormatKey({ bestOf, points }: Scoring): string {
  return `${bestOf}x${points}`;
}

function toSample({
  status,
  scoring,
  calledAt,
  startedAt,
  finishedAt,
}: QueueMatch): DurationSample | null {
  if (status !== 'done' || !startedAt || !finishedAt) return null;
  const occupiedSince = calledAt?.getTime() ?? startedAt.getTime() - WARM_UP_MINUTES * MINUTE_MS;
  const actualMinutes = (finishedAt.getTime() - occupiedSince) / MINUTE_MS;
  const defaultMinutes = estimateMatchMinutes(scoring);
  const pace = actualMinutes / defaultMinutes;
  if (pace < PLAUSIBLE_PACE.min || pace > PLAUSIBLE_PACE.max) return null;
  return { formatKey: getFormatKey(scoring), actualMinutes, defaultMinutes };
}

function computePace(samples: readonly DurationSample[], priorPace: number): number {
  const actualMinutes =
    sumBy(samples, (sample) => sample.actualMinutes) + priorPace * PRIOR_MINUTES;
  return actualMinutes / (sumBy(samples, (sample) => sample.defaultMinutes) + PRIOR_MINUTES);
}

/** A format with few results follows the pace of the whole tournament. */
export function measurePace(matches: readonly QueueMatch[]): GetPace {
  const samples = matches.flatMap((match) => toSample(match) ?? []);
  const overallPace = computePace(samples, 1);
  const paceByFormat = new Map<string, number>();
  for (const [formatKey, formatSamples] of groupBy(samples, (sample) => sample.formatKey)) {
    paceByFormat.set(formatKey, computePace(formatSamples, overallPace));
  }
  return (scoring) => paceByFormat.get(getFormatKey(scoring)) ?? overallPace;
}
