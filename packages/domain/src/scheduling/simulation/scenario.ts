import { getItemAt, sumBy } from '../../common';
import type { Draw } from '../../draw';
import { addRally, type Score, type Scoring } from '../../scoring';
import type { RoundScoring } from '../../tournament';
import { createSeededDraw } from '../tournament-length';
import type { QueueEntry } from '../types';

const PLAYER_COUNT = 140;
/** 188 player slots, so 48 of the 140 players enter two categories. */
const CATEGORIES = [
  { entryCount: 32, playersPerEntry: 1 },
  { entryCount: 24, playersPerEntry: 1 },
  { entryCount: 28, playersPerEntry: 2 },
  { entryCount: 22, playersPerEntry: 2 },
  { entryCount: 16, playersPerEntry: 2 },
];
const ROUND_SCORING: RoundScoring[] = [
  { round: 'groups', bestOf: 1, points: 21 },
  { round: 'quarterfinal', bestOf: 3, points: 21 },
];

type Random = () => number;

/** A Lehmer generator, uniform in (0, 1). */
function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let value = ((seed + 1) * 2_654_435) % modulus;
  return () => (value = (value * 48_271) % modulus) / modulus;
}

function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, key: random() }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

/** What happens in a match once it is called. The queue never sees this. */
export interface MatchScript {
  warmUpMinutes: number;
  minutesPerRally: number;
  /** The score after each rally. */
  scores: Score[];
}

export interface Scenario {
  entries: QueueEntry[];
  draws: Draw[];
  createScript(scoring: Scoring, entryA: string, entryB: string): MatchScript;
}

/** Players have a fixed skill, so the strong ones reach late rounds in both of their categories. */
export function createScenario(seed: number): Scenario {
  const random = createRandom(seed);
  const skills = Array.from({ length: PLAYER_COUNT }, random);
  const entryCounts = skills.map(() => 0);
  const skillByEntry = new Map<string, number>();
  const entries: QueueEntry[] = [];
  // The hall plays up to 20% faster or slower than the default durations.
  const hallPace = 0.8 + 0.4 * random();

  const draws = shuffleItems(CATEGORIES, random).map(
    ({ entryCount, playersPerEntry }, categoryIndex) => {
      const candidates = shuffleItems([...skills.keys()], random).sort(
        (first, second) => getItemAt(entryCounts, first) - getItemAt(entryCounts, second),
      );
      const entryIds = Array.from({ length: entryCount }, (_, index) => {
        const id = `${categoryIndex}-${index}`;
        const players = candidates.splice(0, playersPerEntry);
        for (const player of players) entryCounts[player] = getItemAt(entryCounts, player) + 1;
        skillByEntry.set(
          id,
          sumBy(players, (player) => getItemAt(skills, player)) / playersPerEntry,
        );
        entries.push({ id, playerIds: players.map(String), isCheckedIn: true });
        return id;
      });
      return createSeededDraw(
        { format: 'groupsKnockout', poolSize: 4, roundScoring: ROUND_SCORING },
        entryIds,
      );
    },
  );

  function createScript(scoring: Scoring, entryA: string, entryB: string): MatchScript {
    const rallyProbability =
      0.5 + 0.25 * ((skillByEntry.get(entryA) ?? 0) - (skillByEntry.get(entryB) ?? 0));
    const scores: Score[] = [];
    let score: Score = { games: [], winner: null };
    while (!score.winner) {
      score = addRally(scoring, score, random() < rallyProbability ? 'A' : 'B');
      scores.push(score);
    }
    return {
      scores,
      warmUpMinutes: 2 + 4 * random(),
      minutesPerRally: hallPace * (0.26 + 0.2 * random()),
    };
  }

  return { entries, draws, createScript };
}
