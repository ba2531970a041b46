import { resizeCourtNames } from './wizard-form';

describe('resizeCourtNames', () => {
  it('skips a number that a court already has', () => {
    expect(resizeCourtNames(['Court 2', 'Court 3'], 3)).toEqual(['Court 2', 'Court 3', 'Court 4']);
  });
});
