import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '@/tests/builders';
import { buildGame } from '@/tests/game-builders';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { GameScreen } from './game-screen';
import { MyGamesScreen } from './my-games-screen';

jest.mock('expo-notifications', () => ({}));

async function renderGame(overrides = {}) {
  mockApi({ 'GET /games/game-1': buildGame(overrides) });
  const app = renderScreen(<GameScreen id="game-1" />);
  await screen.findByText('Arjun Reddy');
  return app;
}

/** Makes `action` change the game on the mock server, and answer with `reply` or that game. */
function mockAction(action: string, overrides: object, reply?: () => Response) {
  const game = buildGame(overrides);
  mockApi({
    [`POST /games/game-1/${action}`]: () => {
      mockApi({ 'GET /games/game-1': game });
      return reply?.() ?? game;
    },
  });
}

describe('GameScreen', () => {
  it("shows the host's notes", async () => {
    await renderGame({ notes: 'Bring non-marking shoes.' });
    expect(screen.getByText('Bring non-marking shoes.')).toBeOnTheScreen();
  });

  it('sends a guest to sign-in from Join', async () => {
    const app = await renderGame();
    fireEvent.press(screen.getByText('Join game'));
    expect(app.getPathname()).toBe('/sign-in');
  });

  it('joins with one tap', async () => {
    signIn();
    mockAction('join', { viewerRole: 'player' });
    await renderGame();
    fireEvent.press(screen.getByText('Join game'));
    expect(await screen.findByText('Joined')).toBeOnTheScreen();
  });

  it('disables Join when the game is full', async () => {
    await renderGame({ status: 'full', playerCount: 4 });
    expect(screen.getByLabelText('Join game')).toBeDisabled();
  });

  it('shows the game as full after losing the last place', async () => {
    signIn();
    mockAction('join', { status: 'full', playerCount: 4 }, refuse(409, 'Someone took it.'));
    await renderGame();
    fireEvent.press(screen.getByText('Join game'));
    expect(await screen.findByText('This game is full')).toBeOnTheScreen();
  });

  it('says that joining needs a connection', async () => {
    signIn();
    mockApi({ 'POST /games/game-1/join': failWithNetworkError });
    await renderGame();
    fireEvent.press(screen.getByText('Join game'));
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('leaves after a confirmation', async () => {
    signIn();
    mockAction('leave', { viewerRole: 'viewer' });
    await renderGame({ viewerRole: 'player' });
    fireEvent.press(screen.getByText('Leave game'));
    await screen.findByText('Leave this game?');
    fireEvent.press(screen.getAllByText('Leave game').at(-1)!);
    expect(await screen.findByText('Join game')).toBeOnTheScreen();
  });

  it('lets the host cancel after a confirmation', async () => {
    signIn();
    mockAction('cancel', { viewerRole: 'host', status: 'cancelled' });
    await renderGame({ viewerRole: 'host' });
    fireEvent.press(screen.getByText('Cancel game'));
    await screen.findByText('Cancel this game?');
    fireEvent.press(screen.getAllByText('Cancel game').at(-1)!);
    expect(await screen.findByText('The host cancelled this game.')).toBeOnTheScreen();
  });

  it('offers no Join for a cached game whose start has passed', async () => {
    await renderGame({ startsAt: '2027-01-10T04:00:00.000Z' });
    expect(screen.queryByText('Join game')).toBeNull();
  });

  it('says when the game does not exist', async () => {
    mockApi({ 'GET /games/game-1': refuse(404, 'We could not find this game.') });
    renderScreen(<GameScreen id="game-1" />);
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

describe('MyGamesScreen', () => {
  beforeEach(() => {
    mockApi({
      'GET /me/games': ({ query }) =>
        buildPage(query.period === 'past' ? [] : [buildGame({ viewerRole: 'host' })]),
    });
  });

  it('asks a guest to sign in', async () => {
    renderScreen(<MyGamesScreen />);
    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  });

  it('marks a hosted game', async () => {
    signIn();
    renderScreen(<MyGamesScreen />);
    expect(await screen.findByText('Hosting')).toBeOnTheScreen();
  });

  it('says when there are no past games', async () => {
    signIn();
    renderScreen(<MyGamesScreen />);
    fireEvent.press(await screen.findByText('Past'));
    expect(await screen.findByText('No past games')).toBeOnTheScreen();
  });
});
