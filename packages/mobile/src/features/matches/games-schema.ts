import {
  findScoreProblem,
  removeUnplayedGames,
  type GameScore,
  type Scoring,
} from '@shuttle-adda/domain';
import { z } from 'zod';

/** A game's two text fields. An empty field is 0. */
export type GameInput = Record<keyof GameScore, string>;

/** One input for each game that the match can have. */
export function toGameInputs(scoring: Scoring, games: GameScore[]): GameInput[] {
  return Array.from({ length: scoring.bestOf }, (_, index) => ({
    a: String(games[index]?.a ?? ''),
    b: String(games[index]?.b ?? ''),
  }));
}

/** Parses the inputs to a score that rallies can reach. */
export function createGamesSchema(scoring: Scoring): z.ZodType<GameScore[], GameInput[]> {
  return z.array(z.object({ a: z.string(), b: z.string() })).transform((inputs, context) => {
    const nonNumericIndex = inputs.findIndex(({ a, b }) => /\D/.test(a.trim() + b.trim()));
    const games = removeUnplayedGames(inputs.map(({ a, b }) => ({ a: Number(a), b: Number(b) })));
    const problem =
      nonNumericIndex === -1
        ? findScoreProblem(scoring, games)
        : { gameIndex: nonNumericIndex, message: 'Enter the points as whole numbers.' };
    if (problem)
      context.addIssue({ code: 'custom', path: [problem.gameIndex], message: problem.message });
    return games;
  });
}
