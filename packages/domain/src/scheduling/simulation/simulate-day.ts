import { getItemAt, MINUTE_MS } from '../../common';
import { isMatchResolved } from '../../draw';
import { DEFAULT_REST_MINUTES, type QueueEntry, type QueueMatch, type QueueState } from '../types';
import { createScenario } from './scenario';
import { createCall, SimulatedCategory } from './simulated-category';

export const COURT_COUNT = 6;

/** Chooses the matches to call. It runs once a minute, as the server's job does, and after each result. */
export type CallPolicy = (state: QueueState) => { matchId: string; courtId: string }[];

export interface SimulatedDay {
  entries: QueueEntry[];
  matches: (QueueMatch & { calledAt: Date; finishedAt: Date })[];
}

/** Plays the scenario of `seed` to its last final. The day starts at epoch 0. */
export function simulateDay(seed: number, chooseCalls: CallPolicy): SimulatedDay {
  const { entries, draws, createScript } = createScenario(seed);
  const categories = draws.map((draw, index) => new SimulatedCategory(`${index}`, draw));
  const courts = Array.from({ length: COURT_COUNT }, (_, index) => ({
    id: `court-${index}`,
    isClosed: false,
  }));
  const finishTimes: number[] = [];

  for (let now = new Date(0); ;) {
    for (const category of categories) category.advanceTo(now);
    const matches = categories.flatMap((category) => category.matches);
    if (matches.every(isMatchResolved))
      return { entries, matches: matches as SimulatedDay['matches'] };

    const state = {
      now,
      courts,
      entries,
      matches,
      minRestMinutes: DEFAULT_REST_MINUTES,
      heldMatchIds: [],
      pinnedMatchIds: [],
    };
    for (const { matchId, courtId } of chooseCalls(state)) {
      const match = matches.find(({ id }) => id === matchId);
      if (!match?.entryA || !match.entryB)
        throw new Error(`match ${matchId} was called with an undecided side`);
      const call = createCall(
        createScript(match.scoring, match.entryA, match.entryB),
        courtId,
        now,
      );
      getItemAt(categories, Number(match.categoryId)).addCall(matchId, call);
      finishTimes.push(call.finishedAt.getTime());
    }

    const time = now.getTime();
    const nextMinuteTime = (Math.floor(time / MINUTE_MS) + 1) * MINUTE_MS;
    now = new Date(
      Math.min(nextMinuteTime, ...finishTimes.filter((finishTime) => finishTime > time)),
    );
  }
}
