import { describe, expect, it } from 'vitest';
import { getAuthoritativeEmail } from './google';

const identity = { subject: '1', isEmailVerified: true, hostedDomain: null };

describe('getAuthoritativeEmail', () => {
  it.each([
    { email: 'ravi@gmail.com' },
    { email: 'ravi@club.example', hostedDomain: 'club.example' },
  ])('trusts %j', (overrides) => {
    expect(getAuthoritativeEmail({ ...identity, ...overrides })).toBe(overrides.email);
  });

  it.each([
    { email: 'ravi@gmail.com', isEmailVerified: false },
    { email: 'ravi@mail.example' },
    { email: 'ravi@notgmail.com' },
    { email: null },
  ])('does not trust %j', (overrides) => {
    expect(getAuthoritativeEmail({ ...identity, ...overrides })).toBeNull();
  });
});
