export const MAX_NAME_LENGTH = 60;

// A letter with its combining marks. A virama joins the next letter into one conjunct, except in
// Tamil and Gurmukhi. Hermes has no Intl.Segmenter.
const FIRST_CLUSTER_PATTERN =
  /[\p{L}\p{N}](?:[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0CCD\u0D4D]\u200D?\p{L}|\p{M})*/u;

/**
 * The first character cluster of the first and last word of `name`. A cluster with vowel signs is
 * as wide as two letters, so such a name has only the first.
 */
export function getInitials(name: string): string {
  const clusters = name.split(/\s+/).flatMap((word) => FIRST_CLUSTER_PATTERN.exec(word) ?? []);
  const [first = '', ...others] = clusters;
  const initials = first + (others.at(-1) ?? '');
  return ([...initials].length > 2 ? first : initials).toUpperCase();
}

/** Lowercases `text` and removes Latin accents and repeated spaces, for matching typed input. */
export function normaliseSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** `1 court`, `5 courts`. Hermes has no Intl.PluralRules. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
