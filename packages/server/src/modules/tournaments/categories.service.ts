import { isDeepStrictEqual } from 'node:util';
import { indexById, normaliseSearchText, resolveRoundScoring } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { InvalidFieldsError, NotFoundError, type FieldErrors } from '../../http/errors';
import { lockMatches, saveAndPublishMatch } from '../matches/matches.service';
import * as queries from './categories.queries';
import type { Category, CategoryInput } from './categories.schemas';

export async function getCategory(context: Context, categoryId: string): Promise<Category> {
  const category = await queries.findCategory(context.db, categoryId);
  if (!category) throw new NotFoundError('category');
  return category;
}

export function listCategories(context: Context, tournamentIds: string[]): Promise<Category[]> {
  return queries.findCategories(context.db, tournamentIds);
}

/** The changes to one category that its entries or its draw rule out. */
function findChangeErrors(stored: Category, input: CategoryInput): FieldErrors {
  const errors: FieldErrors = {};
  if (stored.entryCount > 0 && input.type !== stored.type) {
    errors.type = `This category has entries, so it stays ${stored.type}.`;
  }
  if (input.cap < stored.approvedCount)
    errors.cap = `${stored.approvedCount} entries are already approved.`;
  for (const field of ['format', 'tieBreak'] as const) {
    if (stored.isDrawn && input[field] !== stored[field])
      errors[field] = 'This cannot change after the draw.';
  }
  return errors;
}

function findListErrors(storedCategories: Category[], inputs: CategoryInput[]): FieldErrors {
  const errors: FieldErrors = {};
  const unclaimedById = indexById(storedCategories);
  const names = inputs.map((input) => normaliseSearchText(input.name));

  inputs.forEach((input, index) => {
    if (names.indexOf(normaliseSearchText(input.name)) < index) {
      errors[`categories.${index}.name`] = 'Another category has this name.';
    }
    if (!input.id) return;
    const stored = unclaimedById.get(input.id);
    unclaimedById.delete(input.id);
    const changeErrors = stored
      ? findChangeErrors(stored, input)
      : { name: 'This category was removed. Add it again.' };
    for (const [field, message] of Object.entries(changeErrors))
      errors[`categories.${index}.${field}`] = message;
  });

  const removedWithEntries = [...unclaimedById.values()].find(
    (category) => category.entryCount > 0,
  );
  if (removedWithEntries)
    errors.categories = `${removedWithEntries.name} has entries, so it cannot be removed.`;
  return errors;
}

/** A started match keeps the scoring that it started with. */
async function applyScoringToScheduledMatches(context: Context, category: Category): Promise<void> {
  for (const match of await lockMatches(context, { categoryId: category.id })) {
    const scoring = resolveRoundScoring(category.roundScoring, match.round);
    if (match.status === 'scheduled' && !isDeepStrictEqual(scoring, match.scoring)) {
      await saveAndPublishMatch(context, { ...match, scoring });
    }
  }
}

/** The caller must hold the tournament's lock. */
export async function replaceCategories(
  context: Context,
  tournamentId: string,
  inputs: CategoryInput[],
): Promise<void> {
  const errors = findListErrors(await listCategories(context, [tournamentId]), inputs);
  if (Object.keys(errors).length > 0) throw new InvalidFieldsError(errors);

  await queries.replaceCategories(context.db, tournamentId, inputs);
  for (const category of await listCategories(context, [tournamentId])) {
    if (category.isDrawn) await applyScoringToScheduledMatches(context, category);
  }
}
