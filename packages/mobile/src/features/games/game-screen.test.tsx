import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { buildPage } from '@/tests/builders';
import { buildGame } from '@/tests/game-builders';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { EditGameScreen } from './edit-game-screen';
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
    expect(await screen.findByText('You cancelled this game.')).toBeOnTheScreen();
  });

  it('offers no Join for a cached game whose start has passed', async () => {
    await renderGame({ startsAt: '2027-01-10T04:00:00.000Z' });
    expect(screen.queryByText('Join game')).toBeNull();
  });

  it('says that a game is over after its end', async () => {
    await renderGame({ startsAt: '2027-01-09T13:30:00.000Z' });
    expect(screen.getByText('This game is over.')).toBeOnTheScreen();
  });

  it('shares its link from Invite players', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderGame();
    fireEvent.press(screen.getByText('Invite players'));
    expect(JSON.stringify(share.mock.lastCall)).toContain('/app/games/game-1');
  });

  it('offers a player another game after a cancellation', async () => {
    await renderGame({ status: 'cancelled', viewerRole: 'player' });
    expect(screen.getByRole('button', { name: 'Find another game' })).toBeOnTheScreen();
  });

  it('does not call the host of a past game Hosting', async () => {
    await renderGame({ status: 'done', viewerRole: 'host' });
    expect(screen.getByText('Your game')).toBeOnTheScreen();
  });

  it('offers the host a copy of a past game', async () => {
    const app = await renderGame({ status: 'done', viewerRole: 'host' });
    fireEvent.press(screen.getByText('Host this game again'));
    expect(app.getPathnameWithParams()).toBe('/games/new?copyOf=game-1');
  });

  it('says when the game does not exist', async () => {
    mockApi({ 'GET /games/game-1': refuse(404, 'We could not find this game.') });
    renderScreen(<GameScreen id="game-1" />);
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

describe('a game opened from a list, before it loads', () => {
  async function openListedGame() {
    signIn();
    mockApi({
      'GET /me/games': buildPage([buildGame({ viewerRole: 'host', playerCount: 5, slots: 6 })]),
      'GET /games/game-1': () => new Promise(() => undefined),
    });
    renderScreen(<MyGamesScreen />, {
      'games/[id]/index': () => <GameScreen id="game-1" />,
      'games/[id]/edit': () => <EditGameScreen id="game-1" />,
    });
    fireEvent.press(await screen.findByText('Hosting'));
  }

  it("shows the venue's address", async () => {
    await openListedGame();
    expect(await screen.findByText(/^Plot 12, Road 36/)).toBeOnTheScreen();
  });

  it('counts the players that the list omits', async () => {
    await openListedGame();
    expect(await screen.findByText('2 more players')).toBeOnTheScreen();
  });

  it('opens no edit form, which would erase the notes', async () => {
    await openListedGame();
    fireEvent.press(await screen.findByText('Edit game'));
    await screen.findByRole('heading', { name: 'Edit game' });
    expect(screen.queryByText('Save changes')).toBeNull();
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
