/** Replaces the spaces of a short phrase with non-breaking ones, so that it wraps as a unit. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', '\u00A0');
}
