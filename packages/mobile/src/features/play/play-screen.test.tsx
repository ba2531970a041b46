import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { BackHandler, Linking, Platform } from 'react-native';
import PlayRoute from '@/app/(tabs)/index';
import { buildPage } from '@/tests/builders';
import { buildGame, buildVenueCard, buildVenueSummary, PERMISSIONS } from '@/tests/game-builders';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { useLocationStore } from './play-location';

jest.mock('react-native-maps', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  enableNetworkProviderAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const VENUE_NAME = 'Lakeview Shuttle Arena';
const MADHAPUR = { city: 'Hyderabad', state: 'Telangana', area: 'Madhapur' };
const puneVenue = buildVenueCard({ id: 'venue-2', name: 'Deccan Courts', city: 'Pune' });

function getLastQuery(route: string) {
  return mockApi({}).findLast((request) => request.route === route)?.query;
}

async function renderPlay() {
  const app = renderScreen(<PlayRoute />);
  await screen.findByText(VENUE_NAME);
  return app;
}

beforeEach(() => {
  useLocationStore.setState(useLocationStore.getInitialState());
  location.getForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.unasked);
  location.requestForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
  location.enableNetworkProviderAsync.mockResolvedValue(undefined);
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 17.440123, longitude: 78.389876 },
  });
  mockApi({
    'GET /games': ({ query }) =>
      buildPage(
        query.level === 'Elite' ? [] : [buildGame({ distanceKm: query.near ? 1.2 : null })],
      ),
    'GET /venues': buildPage([buildVenueCard(), puneVenue]),
    'GET /search': { places: [MADHAPUR], venues: [buildVenueSummary()], isApproximate: false },
    'GET /cities': [{ city: 'Pune', state: 'Maharashtra', latitude: 18.5, longitude: 73.9 }],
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

describe('location', () => {
  async function shareLocation() {
    signIn();
    await renderPlay();
    await act(async () => void fireEvent.press(screen.getByText('Share')));
  }

  it('is not asked for or read before Share', async () => {
    await renderPlay();
    const calls = Object.values(location).flatMap((mock) => mock.mock?.calls ?? []);
    expect(calls).toEqual([]);
  });

  it('is sent rounded, in place of the city, after Share', async () => {
    await shareLocation();
    await screen.findByText('1.2 km');
    expect(getLastQuery('GET /games')).toEqual({ near: '17.44,78.39' });
  });

  it('asks to switch location on from Share only', async () => {
    await shareLocation();
    await screen.findByText('1.2 km');
    expect(location.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
    expect(location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  it('requests no nationwide list when the position cannot be read', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));
    await shareLocation();
    await screen.findByLabelText('Location: Hyderabad');
    const gameRequests = mockApi({}).filter(({ route }) => route === 'GET /games');
    expect(gameRequests.map(({ query }) => query)).not.toContainEqual({});
  });

  it('remembers Not now', async () => {
    await renderPlay();
    await act(async () => fireEvent.press(screen.getByText('Not now')));
    expect(screen.queryByText('Play close to you')).toBeNull();
    expect(await AsyncStorage.getItem('play-location')).toContain('declined');
  });

  it('falls back to the profile city when permission is denied', async () => {
    location.requestForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
    await shareLocation();
    expect(screen.getByLabelText('Location: Hyderabad')).toBeOnTheScreen();
    expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('offers the settings when permission is permanently denied', async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.blocked);
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await shareLocation();
    await act(async () => fireEvent.press(screen.getByText('Open settings')));
    expect(openSettings).toHaveBeenCalled();
  });

  it('falls back to the profile city after a timeout', async () => {
    location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    await shareLocation();
    expect(screen.getByLabelText('Location: Near me')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(8000));
    expect(await screen.findByLabelText('Location: Hyderabad')).toBeOnTheScreen();
  });

  it('lets a guest pick a city', async () => {
    await renderPlay();
    fireEvent.press(screen.getByLabelText('Location: All of India'));
    fireEvent.press(await screen.findByText('Choose a city'));
    fireEvent.press(await screen.findByText('Pune'));
    await waitFor(() =>
      expect(getLastQuery('GET /games')).toEqual({ city: 'Pune', state: 'Maharashtra' }),
    );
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

  it('says when nothing matches', async () => {
    mockApi({ 'GET /search': { places: [], venues: [], isApproximate: true } });
    await searchFor('zzz');
    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });
});
