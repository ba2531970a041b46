import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import PlayRoute from '@/app/(tabs)/index';
import { buildPage } from '@/tests/builders';
import { buildGame, PERMISSIONS } from '@/tests/game-builders';
import { mockApi } from '@/tests/mock-api';
import { getLastQuery, renderPlay, VENUE_NAME } from '@/tests/play-helpers';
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
    'GET /games': ({ query }) => buildPage([buildGame({ distanceKm: query.near ? 1.2 : null })]),
    'GET /cities': [{ city: 'Pune', state: 'Maharashtra', latitude: 18.5, longitude: 73.9 }],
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

  it('explains in the menu why Near me is not in use', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));
    await shareLocation();
    fireEvent.press(await screen.findByLabelText('Location: Hyderabad'));
    expect(await screen.findByText(/^Your phone gave no location/)).toBeOnTheScreen();
  });

  it('is offered when the profile city has no games', async () => {
    signIn();
    mockApi({ 'GET /games': ({ query }) => buildPage(query.near ? [buildGame()] : []) });
    renderScreen(<PlayRoute />);
    const nearMeButton = await screen.findByText('See games near me');
    await act(async () => void fireEvent.press(nearMeButton));
    expect(await screen.findByText(VENUE_NAME)).toBeOnTheScreen();
  });
});

describe('the choice of city', () => {
  async function declineLocation() {
    await renderPlay();
    await act(async () => fireEvent.press(screen.getByText('Not now')));
  }

  it.each([
    ['Pune', 'Location: Pune'],
    ['All of India', 'Location: All of India'],
  ])('is asked of a guest after Not now, until they pick %s', async (choice, expectedLabel) => {
    await declineLocation();
    fireEvent.press(screen.getByText('Pick your city'));
    await screen.findByText('Pune');
    await act(async () => fireEvent.press(screen.getByLabelText(new RegExp(`^${choice}`))));
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByText('Pick your city')).toBeNull();
  });

  it('is not asked of a player with a profile', async () => {
    signIn();
    await declineLocation();
    expect(screen.queryByText('Pick your city')).toBeNull();
  });

  it('can be made from the chip', async () => {
    await renderPlay();
    fireEvent.press(screen.getByLabelText('Location: All of India'));
    fireEvent.press(await screen.findByText('Choose a city'));
    fireEvent.press(await screen.findByText('Pune'));
    await waitFor(() =>
      expect(getLastQuery('GET /games')).toEqual({ city: 'Pune', state: 'Maharashtra' }),
    );
  });
});
