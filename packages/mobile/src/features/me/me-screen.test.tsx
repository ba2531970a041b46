import { screen } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { buildPage, buildTournament } from '@/tests/builders';
import { buildEntry } from '@/tests/entry-builders';
import { pressButton } from '@/tests/interactions';
import { buildGame } from '@/tests/game-builders';
import { mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { buildScoresheet } from '@/tests/scoring-builders';
import { buildBooking, buildHour } from '@/tests/venue-builders';
import { MeScreen } from './me-screen';

describe('MeScreen', () => {
  beforeEach(() => {
    mockApi({
      'GET /me/games': buildPage([]),
      'GET /me/entries': buildPage([]),
      'GET /me/bookings': buildPage([]),
      'GET /me/next-matches': [],
      'GET /me/notifications/unread-count': { unreadCount: 0 },
    });
  });

  it('sends a guest to sign-in, and from Profile setup on to Play', async () => {
    const app = renderScreen(<MeScreen />);
    await pressButton('Sign in');
    expect(app.getPathnameWithParams()).toBe('/sign-in?afterSetup=play');
  });

  it('shows initials for an account without a photo', async () => {
    signIn();
    renderScreen(<MeScreen />);
    expect(await screen.findByText('AN', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('offers Profile setup to a user who skipped it', async () => {
    signIn({ name: null, level: null, hasProfile: false });
    const app = renderScreen(<MeScreen />);
    await pressButton('Set up your profile');
    expect(app.getPathname()).toBe('/profile-setup');
  });

  it('orders games, entries and bookings by their start', async () => {
    signIn();
    const entry = buildEntry();
    mockApi({
      'GET /me/games': buildPage([buildGame({ startsAt: '2027-01-13T13:30:00Z' })]),
      'GET /me/entries': buildPage([
        { ...entry, tournament: { ...entry.tournament, startDate: '2027-01-12' } },
      ]),
      'GET /me/bookings': buildPage([buildBooking(buildHour('18:00', '2027-01-11'))]),
    });
    renderScreen(<MeScreen />);
    const rows = await screen.findAllByRole('button', { name: /^\w{3} \d+ Jan,/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(
      [/Court 1/, /Open Singles/, /Game/].map((pattern) => expect.stringMatching(pattern)),
    );
  });

  it("leads an organiser to their tournament's desk", async () => {
    signIn();
    mockApi({ 'GET /me/tournaments': buildPage([buildTournament({ status: 'open' })]) });
    const app = renderScreen(<MeScreen />);
    await pressButton(/Organising$/);
    expect(app.getPathname()).toBe('/tournaments/tournament-1/desk');
  });

  it('leaves out drafts and tournaments that have ended', async () => {
    signIn();
    const statuses = ['draft', 'finished', 'cancelled', 'live'] as const;
    mockApi({
      'GET /me/tournaments': buildPage(
        statuses.map((status) => buildTournament({ id: status, status })),
      ),
    });
    renderScreen(<MeScreen />);
    expect(await screen.findAllByRole('button', { name: /, Organising$/ })).toHaveLength(1);
  });

  it('leads a scorer to their matches', async () => {
    signIn();
    mockApi({ 'GET /me/scoresheets': buildPage([buildScoresheet()]) });
    const app = renderScreen(<MeScreen />);
    await pressButton(/, Scoring$/);
    expect(app.getPathname()).toBe('/me/scoring');
  });

  it('says when nothing is planned', async () => {
    signIn();
    renderScreen(<MeScreen />);
    expect(await screen.findByText('Nothing planned yet')).toBeOnTheScreen();
  });

  it('keeps its links when the account fails to load', async () => {
    signIn();
    queryClient.clear();
    mockApi({ 'GET /me': refuse(500, 'Something went wrong on our side.') });
    renderScreen(<MeScreen />);
    await screen.findByText('This did not load');
    expect(screen.getByText('Matches to score')).toBeOnTheScreen();
  });

  it('keeps its links when the upcoming items fail to load', async () => {
    signIn();
    mockApi({ 'GET /me/games': refuse(500, 'Something went wrong on our side.') });
    const app = renderScreen(<MeScreen />);
    await screen.findByText('This did not load');
    await pressButton('Matches to score');
    expect(app.getPathname()).toBe('/me/scoring');
  });
});
