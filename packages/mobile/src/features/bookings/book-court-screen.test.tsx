import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { endSession } from '@/api/session';
import { captureBody, fillField, press } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { buildBooking, buildHour, buildVenue } from '@/tests/venue-builders';
import { BookCourtScreen } from './book-court-screen';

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

  it('says when a new length rules out the chosen time', async () => {
    renderVenue();
    await press('7:00 pm, ₹600');
    await press('Increase length');
    expect(screen.getByText('7:00 pm is not available for 1 hr 30 min')).toBeOnTheScreen();
  });

  it('forgets the chosen time on another day', async () => {
    renderVenue();
    await press('7:00 pm, ₹600');
    await press('Mon 11 Jan');
    await screen.findByLabelText('8:00 pm, ₹600');
    expect(screen.queryByText(/is not available/)).toBeNull();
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

  it('repeats the request after a lost response, instead of booking another court', async () => {
    signIn();
    renderVenue();
    await press('4:00 pm, ₹400');
    const requests = mockApi({
      'POST /bookings': failWithNetworkError,
      'GET /venues/venue-1/availability': {
        taken: [{ courtId: 'court-1', ...buildHour('16:00') }],
      },
    });
    await press('Book court');
    await screen.findByLabelText('8:00 pm, ₹600');
    await press('Book court');
    const listKeys = () => requests.flatMap(({ headers }) => headers.get('idempotency-key') ?? []);
    await waitFor(() => expect(listKeys()).toEqual([listKeys()[0], listKeys()[0]]));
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

  describe('after a booking with a phone number', () => {
    const CONTACT = { contactName: 'Anu', contactPhone: '9876501234' };
    const NUMBER_NOTICE = 'The venue gets your number, 98765 01234';

    async function chooseTime() {
      signIn();
      mockApi({ 'GET /me/booking-contact': CONTACT });
      renderVenue();
      await press('5:00 pm, ₹500');
      await screen.findByText(NUMBER_NOTICE);
    }

    it('books with the same details', async () => {
      await chooseTime();
      const getBody = captureBody('POST /bookings', buildBooking());
      await press('Book court');
      expect(await getBody()).toMatchObject(CONTACT);
    });

    it('books without the number once it is cleared', async () => {
      await chooseTime();
      const getBody = captureBody('POST /bookings', buildBooking());
      await press(/^Booking for Anu/);
      await fillField('Mobile number (optional)', '');
      await press('Done');
      await screen.findByText('Add a number, so the venue can reach you');
      await press('Book court');
      expect(await getBody()).toMatchObject({ contactPhone: '' });
    });

    it('shows no number after sign-out', async () => {
      await chooseTime();
      await act(endSession);
      await press('5:00 pm, ₹500');
      expect(screen.queryByText(NUMBER_NOTICE)).toBeNull();
    });
  });
});
