import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, buildTournament } from '@/tests/builders';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { TournamentsScreen } from './tournaments-screen';

const upcomingCup = buildTournament({ name: 'Republic Day Cup' });
const liveOpen = buildTournament({
  id: 'tournament-2',
  name: 'Deccan Open',
  status: 'live',
  liveMatchCount: 6,
});

function listTournaments({ query }) {
  if (query.level === 'Elite') return buildPage([]);
  return buildPage(query.phase === 'live' ? [liveOpen] : [upcomingCup]);
}

describe('TournamentsScreen', () => {
  beforeEach(() => {
    mockApi({ 'GET /tournaments': listTournaments });
  });

  it('shows a skeleton while loading', async () => {
    renderScreen(<TournamentsScreen />);
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('features a live tournament', async () => {
    renderScreen(<TournamentsScreen />);
    expect(await screen.findByText('6 courts in play')).toBeOnTheScreen();
  });

  it('opens a tournament', async () => {
    const app = renderScreen(<TournamentsScreen />);
    fireEvent.press(await screen.findByText('Republic Day Cup'));
    expect(app.getPathname()).toBe('/tournaments/tournament-1');
  });

  it('keeps a filter as a draft until Apply', async () => {
    const requests = mockApi({ 'GET /tournaments': listTournaments });
    renderScreen(<TournamentsScreen />);
    fireEvent.press(screen.getByLabelText('Category: Any'));
    fireEvent.press(await screen.findByRole('radio', { name: 'Elite' }));
    await screen.findByText('Republic Day Cup');
    expect(requests.filter(({ query }) => query.level)).toEqual([]);
  });

  it('says when the filters match nothing', async () => {
    renderScreen(<TournamentsScreen />);
    fireEvent.press(screen.getByLabelText('Category: Any'));
    fireEvent.press(await screen.findByRole('radio', { name: 'Elite' }));
    fireEvent.press(screen.getByText('Apply'));
    expect(await screen.findByText('No matches for these filters')).toBeOnTheScreen();
  });

  it('shows a failure instead of an empty list', async () => {
    mockApi({ 'GET /tournaments': refuse(500, 'Something went wrong on our side.') });
    renderScreen(<TournamentsScreen />);
    expect(await screen.findByText('This did not load')).toBeOnTheScreen();
  });

  it('asks for a connection when nothing is cached', async () => {
    mockApi({ 'GET /tournaments': failWithNetworkError });
    renderScreen(<TournamentsScreen />);
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('sends a guest to sign-in from Create', async () => {
    const app = renderScreen(<TournamentsScreen />);
    fireEvent.press(await screen.findByLabelText('Create tournament'));
    expect(app.getPathname()).toBe('/sign-in');
  });

  it('sends a signed-in user to the wizard from Create', async () => {
    signIn();
    const app = renderScreen(<TournamentsScreen />);
    fireEvent.press(await screen.findByLabelText('Create tournament'));
    expect(app.getPathname()).toBe('/tournaments/new');
  });
});
