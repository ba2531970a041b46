import { describe, expect, it } from 'vitest';
import { formatPhoneNumber, parsePhoneNumber } from './phone';

describe('parsePhoneNumber', () => {
  it.each(['9176543210', '+91 91765-43210', '091765 43210', '919176543210'])(
    'parses %s',
    (text) => {
      expect(parsePhoneNumber(text)).toBe('9176543210');
    },
  );

  it.each(['98765', '1234567890', 'call me'])('refuses %s', (text) => {
    expect(parsePhoneNumber(text)).toBeNull();
  });
});

describe('formatPhoneNumber', () => {
  it('groups the digits in fives', () => {
    expect(formatPhoneNumber('9176543210')).toBe('91765 43210');
  });
});
