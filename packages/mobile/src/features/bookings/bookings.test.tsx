import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildPage } from '@/tests/builders';
import { press, pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { buildBooking, buildHour, buildVenue } from '@/tests/venue-builders';
import { BookCourtScreen } from './book-court-screen';
import { BookingScreen } from './booking-screen';
import { MyBookingsScreen } from './my-bookings-screen';

describe('BookCourtScreen', () => {
  const taken = [
    { courtId: 'court-1', ...buildHour('18:00') },
    { courtId: 'court-1', ...buildHour('20:00') },
    { courtId: 'court-2', ...buildHour('20:00') },
  ];
  const renderVenue = () => renderScreen(<BookCourtScreen venueId="venue-1" distanceKm={1.24} />);

  beforeEach(() => {
    mockApi({ 'GET /venues/venue-1': buildVenue(), 'GET /venues/venue-1/availability': { taken } });
  });

  it('shows the area and the distance', async () => {
    renderVenue();
    expect(await screen.findByText('Madhapur, Hyderabad · 1.2 km')).toBeOnTheScreen();
  });

  it('disables a time at which every court is taken', async () => {
    renderVenue();
    expect(await screen.findByLabelText('8:00 pm, Booked')).toBeDisabled();
  });

  it('prices the times again for a new length', async () => {
    renderVenue();
    await press('Increase length');
    await press('Increase length');
    expect(await screen.findByLabelText('5:00 pm, ₹1,100')).toBeOnTheScreen();
  });

  it('lists the times after midnight apart from the evening', async () => {
    const hours = [{ weekday: 0, open: '22:00', close: '02:00' }];
    mockApi({ 'GET /venues/venue-1': buildVenue({ hours }) });
    renderVenue();
    const group = within(await screen.findByLabelText('After midnight'));
    expect(group.getAllByText(/ [ap]m$/).map((time) => time.props.children)).toEqual([
      '12:00 am',
      '12:30 am',
      '1:00 am',
    ]);
  });

  it('starts on the next day once today has no times left', async () => {
    jest.setSystemTime(new Date(buildHour('20:30').start));
    renderVenue();
    expect(await screen.findByLabelText('Mon 11 Jan')).toBeChecked();
  });

  it('books the first free court at the price shown, and opens the confirmation', async () => {
    signIn();
    const requests = mockApi({ 'POST /bookings': buildBooking() });
    const app = renderVenue();
    await press('6:00 pm, ₹600');
    await press('Book court');
    await waitFor(() => expect(app.getPathname()).toBe('/bookings/booking-1'));
    expect(requests.find(({ route }) => route === 'POST /bookings').body).toMatchObject({
      courtId: 'court-2',
      start: buildHour('18:00').start,
      amountPaise: 60_000,
      contactName: 'Ananya Nair',
    });
  });

  it('sends a guest to sign-in', async () => {
    const app = renderVenue();
    await press('5:00 pm, ₹500');
    await press('Book court');
    expect(app.getPathname()).toBe('/sign-in');
  });

  it('keeps the chosen time when the connection fails', async () => {
    signIn();
    mockApi({ 'POST /bookings': failWithNetworkError });
    renderVenue();
    await press('5:00 pm, ₹500');
    await press('Book court');
    await screen.findByText('Needs connection');
    expect(screen.getByLabelText('5:00 pm, ₹500')).toBeChecked();
  });

  it("opens the phone's map app at the venue's position", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderVenue();
    await press('Directions');
    expect(openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/^(geo|maps):0,0\?q=17.4483,78.3915$/),
    );
  });

  it('lists the courts in a sheet', async () => {
    renderVenue();
    await press('Courts');
    expect(await screen.findByText('Court 2')).toBeOnTheScreen();
  });

  it('says when the venue is not listed', async () => {
    mockApi({ 'GET /venues/venue-1': refuse(404, 'We could not find this venue.') });
    renderVenue();
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

describe('BookingScreen', () => {
  function renderBooking(overrides = {}) {
    signIn();
    mockApi({ 'GET /bookings/booking-1': buildBooking(overrides) });
    return renderScreen(<BookingScreen bookingId="booking-1" />);
  }

  it('starts a game with the venue and time of the booking', async () => {
    const app = renderBooking();
    await press('Host a game here');
    expect(app.getSearchParams()).toMatchObject({
      venueId: 'venue-1',
      startsAt: buildHour('18:00').start,
      durationMin: '60',
    });
  });

  it("gives directions to the venue's position", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderBooking();
    await press('Directions');
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('q=17.4483,78.3915'));
  });

  it('sends no cancellation if the player keeps the booking', async () => {
    const requests = mockApi({});
    renderBooking();
    await press('Cancel booking');
    await pressButton('Keep it');
    expect(requests.filter(({ route }) => route.startsWith('POST'))).toEqual([]);
  });

  it('offers no cancellation once the booking has started', async () => {
    renderBooking(buildHour('09:30'));
    await screen.findByText('Court booked');
    expect(screen.queryByLabelText('Cancel booking')).toBeNull();
  });

  it("shows the venue's reason for a cancellation", async () => {
    renderBooking({ status: 'cancelled', cancelledBy: 'owner', cancelReason: 'Power cut' });
    expect(await screen.findByText('Power cut')).toBeOnTheScreen();
  });

  it('leads the owner to the day sheet', async () => {
    const app = renderBooking({ viewerRole: 'owner' });
    await press('Open the day sheet');
    expect(app.getPathname()).toBe('/venues/venue-1/desk');
  });
});

describe('MyBookingsScreen', () => {
  it('asks a guest to sign in', async () => {
    renderScreen(<MyBookingsScreen />);
    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  });

  it('lists past bookings under their own tab', async () => {
    signIn();
    const pastBookings = [buildBooking({ status: 'cancelled' })];
    mockApi({
      'GET /me/bookings': ({ query }) => buildPage(query.period === 'past' ? pastBookings : []),
    });
    renderScreen(<MyBookingsScreen />);
    await screen.findByText('No upcoming bookings');
    await press('Past');
    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});
