import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { buildPage } from '@/tests/builders';
import { fillField, press, pressButton } from '@/tests/interactions';
import { mockApi } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { buildVenue } from '@/tests/venue-builders';
import { MyVenuesScreen } from './my-venues-screen';
import { EditVenueScreen, NewVenueScreen } from './venue-form-screens';

jest.mock('react-native-maps', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  signIn();
  mockApi({ 'GET /cities': [], 'GET /client-config': { mapTileUrl: null } });
});

describe('NewVenueScreen', () => {
  it("saves a draft without a location in the owner's city, and opens its desk", async () => {
    const requests = mockApi({ 'POST /venues': buildVenue({ status: 'draft' }) });
    const app = renderScreen(<NewVenueScreen />);
    await fillField('Venue name', ' Lakeview ');
    fireEvent.press(screen.getByLabelText('Save and continue'));
    await waitFor(() => expect(app.getPathname()).toBe('/venues/venue-1/desk'));
    const { body } = requests.find(({ route }) => route === 'POST /venues');
    expect(body).toMatchObject({ name: 'Lakeview', city: 'Hyderabad', location: null });
  });

  it('fills both coordinates from a pasted position', async () => {
    renderScreen(<NewVenueScreen />);
    await fillField('Latitude', '17.4483, 78.3915');
    expect(await screen.findByLabelText('Longitude')).toHaveDisplayValue('78.3915');
  });

  it('names a coordinate that is out of range', async () => {
    renderScreen(<NewVenueScreen />);
    await fillField('Latitude', '78.39');
    fireEvent.press(screen.getByLabelText('Save and continue'));
    expect(await screen.findByText('In India, latitude is from 6 to 38.')).toBeOnTheScreen();
  });
});

describe("placing the pin at the owner's location", () => {
  const location = Location as unknown as Record<keyof typeof Location, jest.Mock>;
  const COORDS = { latitude: 17.4483126, longitude: 78.3915, accuracy: 15 };
  const UNAVAILABLE_MESSAGE = /^Your location is not available/;

  async function requestLocation() {
    renderScreen(<NewVenueScreen />);
    await pressButton(/Use my location$/);
  }

  beforeEach(() => {
    location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDS });
  });

  it('fills the coordinates', async () => {
    await requestLocation();
    expect(await screen.findByDisplayValue('17.44831')).toBeOnTheScreen();
  });

  it('warns of an approximate position', async () => {
    location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...COORDS, accuracy: 2000 } });
    await requestLocation();
    expect(await screen.findByText(/only a rough location/)).toBeOnTheScreen();
  });

  it('points to the fields after a refusal', async () => {
    location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    await requestLocation();
    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('points to the fields after a timeout', async () => {
    location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    await requestLocation();
    await act(() => jest.advanceTimersByTimeAsync(20_000));
    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it("offers the phone's settings after a permanent refusal", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    location.getForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
    });
    await requestLocation();
    await press('Open settings');
    await waitFor(() => expect(openSettings).toHaveBeenCalled());
  });
});

describe('EditVenueScreen', () => {
  it('refuses anyone but the owner', async () => {
    mockApi({ 'GET /venues/venue-1': buildVenue() });
    renderScreen(<EditVenueScreen venueId="venue-1" />);
    expect(await screen.findByText('You do not have access')).toBeOnTheScreen();
  });
});

describe('MyVenuesScreen', () => {
  it('counts the steps that a draft has left', async () => {
    const draft = buildVenue({ status: 'draft', missingItems: ['priceRule', 'photo'] });
    mockApi({ 'GET /me/venues': buildPage([draft]) });
    renderScreen(<MyVenuesScreen />);
    expect(await screen.findByText('Draft · 2 steps left')).toBeOnTheScreen();
  });

  it('invites a user without venues to list one', async () => {
    mockApi({ 'GET /me/venues': buildPage([]) });
    const app = renderScreen(<MyVenuesScreen />);
    fireEvent.press(await screen.findByLabelText('List a venue'));
    expect(app.getPathname()).toBe('/venues/new');
  });
});
