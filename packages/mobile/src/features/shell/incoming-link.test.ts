import { resolveIncomingLink } from './incoming-link';

const TOURNAMENT_ID = '0b9d6c1e-52f4-4a57-9c3a-7e1f2d8a6b40';
const LIVE_LINK = `https://shuttleadda.example/app/live?tournamentId=${TOURNAMENT_ID}`;

describe('resolveIncomingLink', () => {
  it("keeps Google's redirect from the router", () => {
    const path = 'in.shuttleadda.app:/oauthredirect?code=1';
    expect(resolveIncomingLink({ path, initial: false })).toBeNull();
  });

  it('opens the Live tab on a cold start', () => {
    expect(resolveIncomingLink({ path: LIVE_LINK, initial: true })).toBe(LIVE_LINK);
  });

  it('opens live scores above the current screen of a running app', () => {
    expect(resolveIncomingLink({ path: LIVE_LINK, initial: false })).toBe(
      `/tournaments/${TOURNAMENT_ID}/live`,
    );
  });

  it('passes other links on', () => {
    const path = 'shuttleadda://games/1';
    expect(resolveIncomingLink({ path, initial: false })).toBe(path);
  });
});
