import { describe, expect, it } from 'vitest';
import { isProfileVisible, VISIBILITIES } from './visibility';

describe('isProfileVisible', () => {
  it.each([
    ['self', ['public', 'events', 'private']],
    ['organiser', ['public', 'events', 'private']],
    ['participant', ['public', 'events']],
    ['stranger', ['public']],
  ] as const)('shows the relation %s the profiles %j', (relation, expected) => {
    expect(VISIBILITIES.filter((visibility) => isProfileVisible(visibility, relation))).toEqual(
      expected,
    );
  });
});
