import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { buildPage } from '@/tests/builders';
import { press, pressButton } from '@/tests/interactions';
import { mockApi } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { buildBooking, buildHour } from '@/tests/venue-builders';
import { BookingScreen } from './booking-screen';
import { MyBookingsScreen } from './my-bookings-screen';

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

  it('shares the court and time with a link to the venue', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    renderBooking();
    await press('Share');
    expect(JSON.stringify(share.mock.lastCall)).toMatch(
      /Court 1 is booked at Lakeview Shuttle Arena: Sun 10 Jan, 6:00 – 7:00 pm.*app\/venues\/venue-1/,
    );
  });

  it('opens a booking that was cached without contact details', async () => {
    renderBooking({ contactName: undefined, contactPhone: undefined });
    expect(await screen.findByText('Court booked')).toBeOnTheScreen();
  });

  it('lets the owner call the player', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderBooking({ viewerRole: 'owner', contactPhone: '9876501234' });
    await press('Call');
    expect(openUrl).toHaveBeenCalledWith('tel:+919876501234');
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
