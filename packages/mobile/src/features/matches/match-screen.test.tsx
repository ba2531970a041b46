import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMatch, buildNamedEntry, buildTournament } from '@/tests/builders';
import { mockApi, refuse } from '@/tests/mock-api';
import { emitLiveEvent } from '@/tests/mock-web-socket';
import { renderScreen, signIn } from '@/tests/render-screen';
import { buildQueuedMatch, buildSchedule } from '@/tests/schedule-builders';
import { CorrectResultScreen } from './correct-result-screen';
import { MatchScreen } from './match-screen';

const CORRECTIONS = 'POST /matches/match-1/corrections';
const LIVE_MATCH = buildMatch({ status: 'live', games: [{ a: 19, b: 12 }], courtId: 'court-1' });
const DONE_MATCH = buildMatch({ status: 'done', games: [{ a: 21, b: 12 }], winner: 'entry-1' });
const AS_ORGANISER = { viewerRole: 'organiser' };

function mockMatch(match, tournamentOverrides = {}) {
  return mockApi({
    'GET /matches/match-1': match,
    'GET /tournaments/tournament-1': buildTournament({ status: 'live', ...tournamentOverrides }),
    'GET /tournaments/tournament-1/matches': [match],
    'GET /tournaments/tournament-1/entries': [
      buildNamedEntry(1, 'Arjun R'),
      buildNamedEntry(2, 'Manoj J'),
    ],
  });
}

describe('MatchScreen', () => {
  async function openMatch(match, tournamentOverrides?) {
    mockMatch(match, tournamentOverrides);
    const app = renderScreen(<MatchScreen matchId="match-1" />);
    await screen.findByText('Players');
    return app;
  }

  it('follows the live score', async () => {
    await openMatch(LIVE_MATCH);
    const record = { ...LIVE_MATCH, games: [{ a: 20, b: 12 }], version: 2 };
    await emitLiveEvent({ type: 'match.updated', record });
    expect(screen.getByTestId('points-A')).toHaveTextContent('20');
    expect(screen.getByText('Match point')).toBeOnTheScreen();
  });

  it('says who is serving', async () => {
    await openMatch({ ...LIVE_MATCH, servingSide: 'B' });
    expect(screen.getByText('Serving')).toBeOnTheScreen();
  });

  it('names the pool of a pool match', async () => {
    await openMatch({ ...LIVE_MATCH, round: 'groups', poolName: 'Pool B' });
    expect(screen.getByRole('heading', { name: 'Pool B' })).toBeOnTheScreen();
  });

  it('shows the court and estimated time of a waiting match', async () => {
    const estimate = { upNextCourtId: 'court-1', estimatedStartAt: '2027-01-10T06:10:00Z' };
    const queue = [buildQueuedMatch('match-1', estimate)];
    mockApi({ 'GET /tournaments/tournament-1/schedule': buildSchedule({ queue }) });
    await openMatch(buildMatch());
    expect(await screen.findByText('Court 1 · about 11:40 am')).toBeOnTheScreen();
  });

  it('marks a corrected result and a retirement', async () => {
    await openMatch({ ...DONE_MATCH, isCorrected: true, retiredSide: 'B' });
    expect(screen.getByText('Corrected')).toBeOnTheScreen();
    expect(screen.getByText('Retired')).toBeOnTheScreen();
  });

  it('offers a guest no action', async () => {
    await openMatch(LIVE_MATCH);
    expect(screen.queryByText('Score this match')).toBeNull();
  });

  it("opens court mode for the court's scorer", async () => {
    const courts = [{ id: 'court-1', name: 'Court 1', staffId: 'staff-1', isClosed: false }];
    const app = await openMatch(LIVE_MATCH, {
      courts,
      viewerRole: 'scorer',
      viewerStaffId: 'staff-1',
    });
    fireEvent.press(screen.getByText('Score this match'));
    expect(app.getPathname()).toBe('/matches/match-1/court');
  });

  it('offers the organiser a correction', async () => {
    const app = await openMatch(DONE_MATCH, AS_ORGANISER);
    fireEvent.press(screen.getByText('Correct result'));
    expect(app.getPathname()).toBe('/matches/match-1/correct');
  });

  it('offers no correction after the tournament has finished', async () => {
    await openMatch(DONE_MATCH, { ...AS_ORGANISER, status: 'finished' });
    expect(screen.queryByText('Correct result')).toBeNull();
  });

  it('says when a draw edit has removed the match', async () => {
    mockMatch(LIVE_MATCH);
    mockApi({ 'GET /tournaments/tournament-1/matches': [] });
    renderScreen(<MatchScreen matchId="match-1" />);
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

describe('CorrectResultScreen', () => {
  beforeEach(() => {
    signIn();
  });

  async function submitCorrection(pointsB, reason = 'Misread the sheet') {
    const requests = mockMatch(DONE_MATCH, AS_ORGANISER);
    const app = renderScreen(<CorrectResultScreen matchId="match-1" />);
    fireEvent.changeText(await screen.findByLabelText('Game 1, Manoj J'), pointsB);
    fireEvent.changeText(screen.getByLabelText('Reason'), reason);
    fireEvent.press(screen.getByText('Save correction'));
    return { app, requests };
  }

  it('saves the new result and returns to the match', async () => {
    mockApi({ [CORRECTIONS]: DONE_MATCH });
    const { app, requests } = await submitCorrection('23');
    await waitFor(() => expect(app.getPathname()).toBe('/matches/match-1'));
    expect(requests.find(({ route }) => route === CORRECTIONS).body).toEqual({
      games: [{ a: 21, b: 23 }],
      retiredSide: null,
      reason: 'Misread the sheet',
    });
  });

  it.each([
    ['25', 'Misread', /^21–25 is not a possible score/],
    ['12', 'Misread', /same as the confirmed result/],
    ['23', ' ', /^Say why the result changes/],
  ])('explains why 21–%s with reason "%s" is not saved', async (pointsB, reason, expected) => {
    await submitCorrection(pointsB, reason);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it("shows the server's refusal and keeps the form", async () => {
    mockApi({ [CORRECTIONS]: refuse(409, 'This would change who plays in Final.') });
    await submitCorrection('23');
    expect(await screen.findByText('This would change who plays in Final.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Misread the sheet');
  });

  it('is for the organiser only', async () => {
    mockMatch(DONE_MATCH);
    renderScreen(<CorrectResultScreen matchId="match-1" />);
    expect(await screen.findByText('Only the organiser can correct a result.')).toBeOnTheScreen();
  });
});
