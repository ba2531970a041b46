import {
  normaliseSearchText,
  normaliseUsername,
  USERNAME_HINT,
  USERNAME_PATTERN,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import type { DeskEntry, PlayerChoice } from '@/api/schema';

const MAX_SUGGESTION_COUNT = 4;
const MIN_SUGGESTION_TEXT_LENGTH = 2;

const draftSchema = z.object({
  kind: z.enum(['account', 'typed']),
  text: z.string(),
  /** Set while `text` is the name of a suggested player. */
  placeholderId: z.string().optional(),
});

/** A player as they are being typed. */
export type PlayerDraft = z.infer<typeof draftSchema>;

function toPlayerChoice({ kind, text, placeholderId }: PlayerDraft): PlayerChoice {
  if (kind === 'account') return { kind, username: normaliseUsername(text) };
  return placeholderId ? { kind: 'placeholder', placeholderId } : { kind, name: text.trim() };
}

export function isDraftEmpty(draft: PlayerDraft): boolean {
  return draft.text.trim() === '';
}

const validDraftSchema = draftSchema.refine(
  (draft) =>
    draft.kind === 'typed' ||
    isDraftEmpty(draft) ||
    USERNAME_PATTERN.test(normaliseUsername(draft.text)),
  `That is not a username. ${USERNAME_HINT}`,
);

export const optionalPlayerSchema = validDraftSchema.transform((draft) =>
  isDraftEmpty(draft) ? undefined : toPlayerChoice(draft),
);

export const requiredPlayerSchema = validDraftSchema
  .refine((draft) => !isDraftEmpty(draft), 'Enter a name or a username.')
  .transform(toPlayerChoice);

export interface PlayerSuggestion {
  placeholderId: string;
  name: string;
  categoryName: string;
}

/** The tournament's players without an account whose name contains `text`. */
export function suggestPlaceholders(entries: DeskEntry[], text: string): PlayerSuggestion[] {
  const searchText = normaliseSearchText(text);
  if (searchText.length < MIN_SUGGESTION_TEXT_LENGTH) return [];
  const suggestionsById = new Map<string, PlayerSuggestion>();
  for (const { members, categoryName } of entries) {
    for (const { placeholderId, player } of members) {
      if (placeholderId && normaliseSearchText(player.name).includes(searchText)) {
        suggestionsById.set(placeholderId, { placeholderId, name: player.name, categoryName });
      }
    }
  }
  return [...suggestionsById.values()].slice(0, MAX_SUGGESTION_COUNT);
}
