import {
  addMinutes,
  formatDate,
  formatDateRange,
  formatGames,
  formatMatchRound,
  formatRupees,
  formatTimeRange,
  getIndiaDate,
  indexById,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { NotFoundError } from '../../http/errors';
import { idSchema } from '../../http/schemas';
import { listNamedEntries } from '../entries/entry-names.service';
import { getGame } from '../games/games.service';
import { getMatch } from '../matches/matches.service';
import { getTournament } from '../tournaments/tournaments.service';
import { getVenue } from '../venues/venues.service';

export interface LinkPreview {
  title: string;
  description: string;
}

const DEFAULT_PREVIEW: LinkPreview = {
  title: 'Shuttle Adda',
  description: 'Badminton games, courts, tournaments and live scores near you.',
};

function describeVenue({ name, area, city }: { name: string; area: string; city: string }): string {
  return [name, area, city].filter(Boolean).join(', ');
}

async function previewTournament(context: Context, id: string): Promise<LinkPreview> {
  const { name, startDate, endDate, venue, categories } = await getTournament(context, null, id);
  const categoryNames = categories.map((category) => category.name).join(', ');
  return {
    title: name,
    description: `${formatDateRange(startDate, endDate)} at ${describeVenue(venue)}. ${categoryNames}.`,
  };
}

async function previewMatch(context: Context, id: string): Promise<LinkPreview> {
  const match = await getMatch(context, id);
  const tournament = await getTournament(context, null, match.tournamentId);
  const entriesById = indexById(await listNamedEntries(context, null, match.tournamentId));
  const category = indexById(tournament.categories).get(match.categoryId);
  return {
    title: [match.entryA, match.entryB]
      .map((entryId) => entriesById.get(entryId ?? '')?.name ?? 'To be decided')
      .join(' vs '),
    description: [
      formatGames(match.games),
      category?.name,
      formatMatchRound(match),
      tournament.name,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}

async function previewGame(context: Context, id: string): Promise<LinkPreview> {
  const { startsAt, durationMin, level, venue, costPerPlayerPaise } = await getGame(
    context,
    null,
    id,
  );
  return {
    title: `Badminton on ${formatDate(getIndiaDate(startsAt))}, ${formatTimeRange(startsAt, addMinutes(startsAt, durationMin))}`,
    description: `${describeVenue(venue)} · ${level} · ${formatRupees(costPerPlayerPaise)} per player`,
  };
}

async function previewVenue(context: Context, id: string): Promise<LinkPreview> {
  const venue = await getVenue(context, null, id);
  return { title: venue.name, description: `Book a badminton court at ${describeVenue(venue)}.` };
}

const PREVIEW_LOADERS = new Map([
  ['tournaments', previewTournament],
  ['matches', previewMatch],
  ['games', previewGame],
  ['venues', previewVenue],
]);

/** Describes the screen at `pathSegments`, such as `['games', ID]`, as a guest sees it. */
export async function getLinkPreview(
  context: Context,
  [collection = '', id = '']: string[],
): Promise<LinkPreview> {
  const loadPreview = PREVIEW_LOADERS.get(collection);
  if (!loadPreview || !idSchema.safeParse(id).success) return DEFAULT_PREVIEW;
  try {
    return await loadPreview(context, id);
  } catch (error) {
    if (error instanceof NotFoundError) return DEFAULT_PREVIEW;
    throw error;
  }
}
