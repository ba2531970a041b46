import { ROUNDS, type Round } from '@shuttle-adda/domain';
import type { ApiClient } from './api-client';
import { listMatches, type DrawnTournament } from './draws';
import { playMatch } from './scoring';

/** Plays the scheduled matches of `rounds`. The entry that is earlier in `entryIds` wins. */
export async function playBySeed(
  organiser: ApiClient,
  { tournament, entryIds }: Pick<DrawnTournament, 'tournament' | 'entryIds'>,
  rounds: readonly Round[] = ROUNDS.toReversed(),
): Promise<void> {
  for (const round of rounds) {
    for (const match of await listMatches(organiser, tournament.id)) {
      if (match.round !== round || match.status !== 'scheduled' || !match.entryA || !match.entryB)
        continue;
      const isASeededHigher = entryIds.indexOf(match.entryA) < entryIds.indexOf(match.entryB);
      await playMatch(organiser, match, isASeededHigher ? 'A' : 'B');
    }
  }
}
