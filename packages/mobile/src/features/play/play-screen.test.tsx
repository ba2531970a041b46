import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import PlayRoute from '@/app/(tabs)/index';
import { buildPage } from '@/tests/builders';
import { buildGame, buildVenueCard, buildVenueSummary } from '@/tests/game-builders';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { getLastQuery, renderPlay, VENUE_NAME } from '@/tests/play-helpers';
import { renderScreen, signIn } from '@/tests/render-screen';

jest.mock('react-native-maps', () => ({}));

const MADHAPUR = { city: 'Hyderabad', state: 'Telangana', area: 'Madhapur' };
const puneVenue = buildVenueCard({ id: 'venue-2', name: 'Deccan Courts', city: 'Pune' });

beforeEach(() => {
  mockApi({
    'GET /games': ({ query }) => buildPage(query.level === 'Elite' ? [] : [buildGame()]),
    'GET /venues': buildPage([buildVenueCard(), puneVenue]),
    'GET /search': { places: [MADHAPUR], venues: [buildVenueSummary()], isApproximate: false },
  });
});

describe('the games list', () => {
  it('shows the time in India, level, cost and places left', async () => {
    await renderPlay();
    expect(
      screen.getByLabelText(
        `Today, 7:00 – 8:30 pm, ${VENUE_NAME}, Madhapur, Hyderabad, Intermediate, ₹120 per player, 1 place left`,
      ),
    ).toBeOnTheScreen();
  });

  it('opens a game', async () => {
    const app = await renderPlay();
    fireEvent.press(screen.getByText(VENUE_NAME));
    expect(app.getPathname()).toBe('/games/game-1');
  });

  it("asks for tomorrow by India's date", async () => {
    await renderPlay();
    fireEvent.press(screen.getByText('Tomorrow'));
    await waitFor(() => expect(getLastQuery('GET /games')).toEqual({ date: '2027-01-11' }));
  });

  it('says when the filters match nothing', async () => {
    await renderPlay();
    fireEvent.press(screen.getByLabelText('Level: Any'));
    fireEvent.press(await screen.findByRole('radio', { name: 'Elite' }));
    fireEvent.press(screen.getByText('Apply'));
    expect(await screen.findByText('No matches for these filters')).toBeOnTheScreen();
  });

  it('names the city that has no games', async () => {
    signIn();
    mockApi({ 'GET /games': buildPage([]) });
    renderScreen(<PlayRoute />);
    expect(await screen.findByText('No open games in Hyderabad')).toBeOnTheScreen();
  });

  it.each([
    ['This did not load', refuse(500, 'Something went wrong on our side.')],
    ['Needs connection', failWithNetworkError],
  ])('shows "%s" instead of an empty list', async (title, reply) => {
    mockApi({ 'GET /games': reply });
    renderScreen(<PlayRoute />);
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('sends a guest to sign-in from Create game', async () => {
    const app = await renderPlay();
    fireEvent.press(screen.getByText('Create game'));
    expect(app.getPathname()).toBe('/sign-in');
  });
});

describe('the courts list', () => {
  async function openCourts() {
    const app = await renderPlay();
    fireEvent.press(screen.getByText('Courts'));
    await screen.findByText('Deccan Courts');
    return app;
  }

  it('has a heading for each city', async () => {
    await openCourts();
    expect(screen.getByRole('heading', { name: 'Pune' })).toBeOnTheScreen();
  });

  it('says when the profile city has no courts', async () => {
    signIn({ city: 'Warangal' });
    await openCourts();
    expect(screen.getByText('No courts are listed in Warangal yet.')).toBeOnTheScreen();
  });

  it('opens a venue', async () => {
    const app = await openCourts();
    fireEvent.press(screen.getByText('Deccan Courts'));
    expect(app.getPathname()).toBe('/venues/venue-2');
  });
});

describe('search', () => {
  async function searchFor(text: string) {
    await renderPlay();
    fireEvent.changeText(screen.getByLabelText('Search venue, city or area'), text);
  }

  it('narrows games and courts to the chosen area', async () => {
    await searchFor('madh');
    fireEvent.press(await screen.findByText('Madhapur'));
    await waitFor(() => expect(getLastQuery('GET /games')).toEqual(MADHAPUR));
    fireEvent.press(screen.getByText('Courts'));
    await waitFor(() =>
      expect(getLastQuery('GET /venues')).toEqual({ ...MADHAPUR, onlyCity: 'true' }),
    );
  });

  it('narrows games to the chosen venue', async () => {
    await searchFor('lake');
    await screen.findByText('Venues');
    fireEvent.press(screen.getByText(VENUE_NAME));
    await waitFor(() => expect(getLastQuery('GET /games')).toMatchObject({ venueId: 'venue-1' }));
  });

  it("is cleared by Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await searchFor('madh');
    act(() => void (addListener.mock.lastCall![1] as () => boolean)());
    expect(screen.getByLabelText('Search venue, city or area')).toHaveDisplayValue('');
  });

  it('returns to the list from a search without matches', async () => {
    mockApi({ 'GET /search': { places: [], venues: [], isApproximate: true } });
    await searchFor('zzz');
    fireEvent.press(await screen.findByText('Back to the list'));
    expect(await screen.findByText(VENUE_NAME)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    mockApi({ 'GET /search': { places: [], venues: [], isApproximate: true } });
    await searchFor('zzz');
    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });
});
