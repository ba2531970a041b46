import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { buildPage, buildPlayer } from '@/tests/builders';
import { mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { PlayerScreen } from './player-screen';

const PAGE_ROUTE = 'GET /players/user-sameer';
const AWARDS_ROUTE = `${PAGE_ROUTE}/awards`;

const event = {
  tournamentId: 'tournament-1',
  tournamentName: 'Deccan Open',
  categoryId: 'category-1',
  categoryName: 'Open Singles',
  level: 'Open',
};
const award = {
  ...event,
  finish: 'final',
  points: 70,
  fieldSize: 24,
  expiresAt: '2027-12-19T20:00:00Z',
};
const page = {
  player: buildPlayer('Sameer'),
  state: 'Telangana',
  level: 'Elite',
  ranks: [
    { level: 'Open', scope: 'city', rank: 2, playerCount: 40, points: 70 },
    { level: 'Open', scope: 'country', rank: 31, playerCount: 900, points: 70 },
  ],
  record: { winCount: 9, lossCount: 3 },
  recordAgainstViewer: { winCount: 1, lossCount: 2 },
  titleCount: 1,
  titles: [{ ...event, date: '2026-06-24' }],
  recentResults: [
    {
      ...event,
      matchId: 'match-1',
      round: 'final',
      opponentName: 'Rohit',
      isWin: false,
      games: [{ a: 18, b: 21 }],
    },
  ],
};

async function renderPlayer() {
  const app = renderScreen(<PlayerScreen id="user-sameer" />);
  await screen.findByText('Sameer');
  return app;
}

describe('PlayerScreen', () => {
  beforeEach(() => {
    mockApi({ [PAGE_ROUTE]: page, [AWARDS_ROUTE]: buildPage([award]) });
  });

  it('shows each rank with the size of its board', async () => {
    await renderPlayer();
    expect(screen.getByText('#31 of 900')).toBeOnTheScreen();
  });

  it("words the head-to-head record from the viewer's side", async () => {
    await renderPlayer();
    expect(screen.getByText(/You lead 2–1/)).toBeOnTheScreen();
  });

  it('shows an award with its field size and its expiry date in India', async () => {
    await renderPlayer();
    expect(await screen.findByText(/24 entries · Expires 20 Dec 2027/)).toBeOnTheScreen();
  });

  it('flags an award that expires within 30 days', async () => {
    mockApi({ [AWARDS_ROUTE]: buildPage([{ ...award, expiresAt: '2027-01-30T12:00:00Z' }]) });
    await renderPlayer();
    expect(await screen.findByText('Expiring')).toBeOnTheScreen();
  });

  it('loads earlier awards on request', async () => {
    const earlierPage = buildPage([
      { ...award, categoryId: 'category-2', tournamentName: 'Old Cup' },
    ]);
    mockApi({
      [AWARDS_ROUTE]: ({ query }) => (query.cursor ? earlierPage : buildPage([award], 'next')),
    });
    await renderPlayer();
    fireEvent.press(await screen.findByText('Show earlier tournaments'));
    expect(await screen.findByText('Old Cup')).toBeOnTheScreen();
  });

  it('opens the match of a result', async () => {
    const app = await renderPlayer();
    fireEvent.press(screen.getByRole('tab', { name: 'Results' }));
    fireEvent.press(screen.getByLabelText(/^Lost against Rohit, 18–21/));
    expect(app.getPathname()).toBe('/matches/match-1');
  });

  it('opens the tournament of a title', async () => {
    const app = await renderPlayer();
    fireEvent.press(screen.getByRole('tab', { name: 'Titles' }));
    fireEvent.press(screen.getByText('Open Singles · 24 Jun 2026'));
    expect(app.getPathname()).toBe('/tournaments/tournament-1');
  });

  it.each([
    ['Points', 'No ranking points yet'],
    ['Results', 'No results yet'],
    ['Titles', 'No titles yet'],
  ])('explains an empty %s tab', async (name, expected) => {
    mockApi({
      [PAGE_ROUTE]: { ...page, ranks: [], titles: [], recentResults: [] },
      [AWARDS_ROUTE]: buildPage([]),
    });
    await renderPlayer();
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('tells a private player who can open their own page', async () => {
    signIn({ visibility: 'private' });
    mockApi({ [PAGE_ROUTE]: { ...page, player: { ...page.player, isViewer: true } } });
    await renderPlayer();
    expect(screen.getByText('Who sees this page')).toBeOnTheScreen();
  });

  it('leads a private player to their visibility setting', async () => {
    signIn({ visibility: 'private' });
    mockApi({ [PAGE_ROUTE]: { ...page, player: { ...page.player, isViewer: true } } });
    const app = await renderPlayer();
    fireEvent.press(screen.getByLabelText('Change who sees this page'));
    expect(app.getPathname()).toBe('/settings/profile');
  });

  it('removes a cached profile once it is hidden', async () => {
    await renderPlayer();
    mockApi({ [PAGE_ROUTE]: refuse(403, 'This player has chosen not to show their profile.') });
    act(() => void queryClient.invalidateQueries());
    await screen.findByText('This player has chosen not to show their profile.');
    expect(screen.queryByText(/sameer/i)).toBeNull();
  });

  it('says when the player does not exist', async () => {
    mockApi({ [PAGE_ROUTE]: refuse(404, 'We could not find this player.') });
    renderScreen(<PlayerScreen id="user-sameer" />);
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});
