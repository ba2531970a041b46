import {
  addDays,
  createIndiaInstant,
  getIndiaDate,
  getItemAt,
  PLAYER_LEVELS,
} from '@shuttle-adda/domain';
import type { Context } from '../../packages/server/src/context';
import { createGame } from '../../packages/server/src/modules/games/game-hosting.service';
import { joinGame } from '../../packages/server/src/modules/games/game-players.service';
import type { VenueChoice } from '../../packages/server/src/modules/venues/venue-choice.schemas';
import { listVenues } from '../../packages/server/src/modules/venues/venue-list.service';
import type { SeedUsers } from './users';

const TYPED_VENUE: VenueChoice = {
  kind: 'typed',
  name: 'Rainbow Residency Clubhouse',
  address: 'Block C, near the main gate',
  area: 'Kukatpally',
  city: 'Hyderabad',
  state: 'Telangana',
};
const NOTES = [
  'Doubles, rotating partners. Nylon shuttles are on me.',
  '',
  'Feather shuttles, so the cost is a little higher. Bring non-marking shoes.',
];
const GAME_SHAPES = [
  { hour: 19, durationMin: 90, slots: 4, playerCount: 3, costPerPlayerPaise: 12_000 },
  { hour: 6, durationMin: 60, slots: 6, playerCount: 2, costPerPlayerPaise: 15_000 },
  { hour: 20, durationMin: 60, slots: 4, playerCount: 4, costPerPlayerPaise: 9_000 },
  { hour: 7, durationMin: 120, slots: 12, playerCount: 7, costPerPlayerPaise: 20_000 },
  { hour: 21, durationMin: 60, slots: 2, playerCount: 1, costPerPlayerPaise: 0 },
];
const GAME_COUNT = 26;
const GAMES_PER_DAY = 3;
const PAST_DAY_COUNT = 2;

/** Three games a day, from two days ago onwards. The test player is in every seventh. */
export async function seedGames(context: Context, users: SeedUsers): Promise<void> {
  const { items } = await listVenues(context, { city: 'Hyderabad', limit: 7 });
  const venues = [...items.map(({ id }): VenueChoice => ({ kind: 'existing', id })), TYPED_VENUE];
  const firstDate = addDays(getIndiaDate(context.clock.now()), -PAST_DAY_COUNT);
  const pastContext = { ...context, clock: { now: () => createIndiaInstant(firstDate) } };

  for (let index = 0; index < GAME_COUNT; index++) {
    const pickFrom = <Item>(items: readonly Item[]): Item => getItemAt(items, index % items.length);
    const { hour, playerCount, ...shape } = pickFrom(GAME_SHAPES);
    const players = Array.from({ length: playerCount }, (_item, playerIndex) =>
      getItemAt(users.community, (index * 5 + playerIndex) % users.community.length),
    );
    if (index % 7 === 0) players[index % playerCount] = users.player;

    const gameId = await createGame(
      pastContext,
      { userId: getItemAt(players, 0).id },
      {
        ...shape,
        venue: pickFrom(venues),
        startsAt: createIndiaInstant(
          addDays(firstDate, Math.floor(index / GAMES_PER_DAY)),
          hour * 60,
        ),
        level: pickFrom([...PLAYER_LEVELS, 'Intermediate', 'Advanced'] as const),
        notes: pickFrom(NOTES),
      },
    );
    for (const player of players.slice(1)) await joinGame(pastContext, player.id, gameId);
  }
}
