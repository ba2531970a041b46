import type { Context } from '../../context';
import { InvalidFieldsError } from '../../http/errors';
import { resolveCity } from '../cities/cities.service';
import * as queries from './venue-choice.queries';
import type { VenueChoice } from './venue-choice.schemas';

/**
 * Returns the id of the chosen venue. A typed venue is stored as unlisted, at its city's position.
 * `currentVenueId` stays valid even if that venue is no longer published.
 */
export async function resolveVenueChoice(
  context: Context,
  userId: string,
  choice: VenueChoice,
  currentVenueId?: string,
): Promise<string> {
  if (choice.kind === 'typed') {
    const { id } = await queries.insertUnlistedVenue(context.db, {
      ...choice,
      ...resolveCity(choice.city, choice.state),
      ownerId: userId,
      createdAt: context.clock.now(),
    });
    return id;
  }
  if (
    choice.id !== currentVenueId &&
    !(await queries.findSelectableVenue(context.db, choice.id, userId))
  ) {
    throw new InvalidFieldsError({ venue: 'This venue is no longer listed. Choose another.' });
  }
  return choice.id;
}
