import { describe, expect, it } from 'vitest';
import { listEntryActions, type EntrySituation } from './actions';

const listActions = (overrides: Partial<EntrySituation>) =>
  listEntryActions({
    status: 'approved',
    isDrawn: false,
    hasAcceptedPartner: false,
    categoryType: 'doubles',
    tournamentStatus: 'open',
    role: 'entrant',
    isOrganiser: false,
    ...overrides,
  });

describe('listEntryActions', () => {
  it('lets the entrant resubmit a rejected entry', () => {
    expect(listActions({ status: 'rejected' })).toContain('submit');
  });

  it('lets the entrant set a partner and withdraw until the draw', () => {
    expect(listActions({})).toEqual(['setPartner', 'withdraw']);
    expect(listActions({ isDrawn: true })).toEqual([]);
  });

  it('lets only the organiser withdraw after the draw', () => {
    expect(listActions({ isDrawn: true, role: null, isOrganiser: true })).toEqual(['withdraw']);
  });

  it('lets an invitee answer after the draw', () => {
    expect(listActions({ isDrawn: true, role: 'invitee' })).toEqual(['accept', 'leave']);
  });

  it('lets an accepted partner leave until the draw', () => {
    expect(listActions({ role: 'partner' })).toEqual(['leave']);
    expect(listActions({ role: 'partner', isDrawn: true })).toEqual([]);
  });

  it('allows no change once the tournament has ended', () => {
    expect(
      listActions({ status: 'pending', tournamentStatus: 'cancelled', isOrganiser: true }),
    ).toEqual([]);
  });
});
