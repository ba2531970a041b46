import { describe, expect, it } from 'vitest';
import { formatCount, getInitials, normaliseSearchText } from './names';

describe('getInitials', () => {
  it.each([
    ['Arjun Kumar Reddy', 'AR'],
    ["maria D'Souza", 'MD'],
    ['प्रिया', 'प्रि'],
    ['முருகன்', 'மு'],
    ['కావ్య రెడ్డి', 'కా'],
    ['  Dev (junior) ', 'DJ'],
  ])('abbreviates %s as %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

describe('normaliseSearchText', () => {
  it('removes case, Latin accents and repeated spaces', () => {
    expect(normaliseSearchText('  Thāne   West ')).toBe('thane west');
  });

  it('keeps Indian vowel signs', () => {
    expect(normaliseSearchText('प्रिया')).toBe('प्रिया');
  });
});

describe('formatCount', () => {
  it.each([
    [1, '1 entry'],
    [2, '2 entries'],
  ])('formats %i as %s', (count, expected) => {
    expect(formatCount(count, 'entry', 'entries')).toBe(expected);
  });
});
