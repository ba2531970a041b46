import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, buildPlayer } from '@/tests/builders';
import { failWithNetworkError, mockApi, refuse, type MockRequest } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { RankingsScreen } from './rankings-screen';

const viewer = buildPlayer('Ananya Nair', { id: 'user-1', isViewer: true });
const hiddenPlayer = buildPlayer('Hidden player', { kind: 'hidden', id: null, city: null });

function buildRow(rank: number, points: number, player) {
  return { key: player.name, rank, points, player, tournamentCount: player.id ? 5 : null };
}

const rows = [
  buildRow(1, 440, buildPlayer('Sameer')),
  buildRow(2, 385, buildPlayer('Rohit')),
  buildRow(2, 385, buildPlayer('Priya')),
  buildRow(4, 265, buildPlayer('Imran')),
  buildRow(5, 240, hiddenPlayer),
];
const standing = { rank: 27, playerCount: 90, points: 80, tournamentCount: 3, pointsBehind: 15 };

let requests: MockRequest[];

function listRequestedBoards() {
  return requests.filter(({ route }) => route === 'GET /rankings').map(({ query }) => query);
}

async function renderRankings() {
  const app = renderScreen(<RankingsScreen />);
  await screen.findByText('Sameer');
  return app;
}

beforeEach(() => {
  requests = mockApi({
    'GET /rankings': buildPage(rows),
    'GET /me/rank': { player: viewer, standing },
    'GET /cities': [{ city: 'Pune', state: 'Maharashtra', latitude: 18.5, longitude: 73.9 }],
  });
});

describe('the ranking list', () => {
  it('shows a shared rank in the top three', async () => {
    await renderRankings();
    expect(screen.getAllByLabelText(/^Rank 2,/)).toHaveLength(2);
  });

  it("opens a player's page", async () => {
    const app = await renderRankings();
    fireEvent.press(await screen.findByText('Imran'));
    expect(app.getPathname()).toBe('/players/user-imran');
  });

  it('gives a hidden player no link', async () => {
    const app = await renderRankings();
    fireEvent.press(await screen.findByText('Hidden player'));
    expect(app.getPathname()).toBe('/');
  });

  it('loads the next page at the end of the list', async () => {
    const nextPage = buildPage([buildRow(6, 10, buildPlayer('Zoya'))]);
    mockApi({
      'GET /rankings': ({ query }) => (query.cursor ? nextPage : buildPage(rows, 'next')),
    });
    await renderRankings();
    expect(await screen.findByText('Zoya')).toBeOnTheScreen();
  });

  it('does not call a board with one player empty', async () => {
    mockApi({ 'GET /rankings': buildPage(rows.slice(0, 1)) });
    await renderRankings();
    expect(screen.queryByText(/No Open rankings/)).toBeNull();
  });

  it('offers all of India when a city has no rankings', async () => {
    signIn();
    mockApi({ 'GET /rankings': ({ query }) => buildPage(query.city ? [] : rows) });
    renderScreen(<RankingsScreen />);
    fireEvent.press(await screen.findByText('See all of India'));
    expect(await screen.findByText('Sameer')).toBeOnTheScreen();
  });

  it.each([
    ['This did not load', refuse(500, 'Something went wrong on our side.')],
    ['Needs connection', failWithNetworkError],
  ])('shows "%s" instead of an empty list', async (expected, reply) => {
    mockApi({ 'GET /rankings': reply });
    renderScreen(<RankingsScreen />);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('explains how points work', async () => {
    await renderRankings();
    fireEvent.press(screen.getByLabelText('How points work'));
    expect(await screen.findByText('Quarterfinalist')).toBeOnTheScreen();
  });
});

describe('the choice of board', () => {
  it('starts a guest on Open across India', async () => {
    await renderRankings();
    expect(listRequestedBoards()).toEqual([{ level: 'Open' }]);
  });

  it('starts a player on their own level and city', async () => {
    signIn({ level: 'Elite' });
    await renderRankings();
    expect(listRequestedBoards()).toEqual([
      { level: 'Elite', state: 'Telangana', city: 'Hyderabad' },
    ]);
  });

  it("widens to the city's state in one tap", async () => {
    signIn();
    await renderRankings();
    fireEvent.press(screen.getByText('Telangana'));
    await screen.findByText('Sameer');
    expect(listRequestedBoards().at(-1)).toEqual({ level: 'Open', state: 'Telangana' });
  });

  it('shows any city', async () => {
    await renderRankings();
    fireEvent.press(screen.getByLabelText('Choose a city'));
    fireEvent.press(await screen.findByText('Pune'));
    await screen.findByText('Sameer');
    expect(listRequestedBoards().at(-1)).toEqual({
      level: 'Open',
      state: 'Maharashtra',
      city: 'Pune',
    });
  });

  it('forgets the city when another state is chosen', async () => {
    signIn();
    await renderRankings();
    fireEvent.press(screen.getByText('Telangana'));
    fireEvent.press(await screen.findByLabelText('Telangana, selected. Change state'));
    fireEvent.press(await screen.findByText('Kerala'));
    expect(await screen.findByLabelText('Choose a city')).toBeOnTheScreen();
  });
});

describe("the viewer's own rank", () => {
  it('reads "You" with the gap to the next rank', async () => {
    signIn();
    await renderRankings();
    expect(
      await screen.findByLabelText(/^Rank 27, You, 80 points, 15 points to move up/),
    ).toBeOnTheScreen();
  });

  it('says when the viewer has no points', async () => {
    signIn();
    mockApi({ 'GET /me/rank': { player: viewer, standing: null } });
    await renderRankings();
    expect(await screen.findByText('No Open points in Hyderabad yet')).toBeOnTheScreen();
  });

  it('offers a guest sign-in', async () => {
    const app = await renderRankings();
    fireEvent.press(screen.getByText('Sign in to see your rank'));
    expect(app.getPathname()).toBe('/sign-in');
  });
});
