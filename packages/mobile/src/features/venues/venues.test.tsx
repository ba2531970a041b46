import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '@/tests/builders';
import { fillField } from '@/tests/interactions';
import { mockApi } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { buildVenue } from '@/tests/venue-builders';
import { MyVenuesScreen } from './my-venues-screen';
import { EditVenueScreen, NewVenueScreen } from './venue-form-screens';

jest.mock('react-native-maps', () => ({}));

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
