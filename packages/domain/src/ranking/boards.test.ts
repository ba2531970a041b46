import { describe, expect, it } from 'vitest';
import { isVisibleInRankings } from './boards';

describe('isVisibleInRankings', () => {
  it.each([
    ['public', ['self', 'organiser', 'participant', 'stranger']],
    ['events', ['self', 'organiser', 'participant']],
    ['private', ['self']],
  ] as const)('shows a %s profile to %j', (visibility, expected) => {
    const relations = ['self', 'organiser', 'participant', 'stranger'] as const;
    expect(relations.filter((relation) => isVisibleInRankings(visibility, relation))).toEqual(
      expected,
    );
  });
});
