import { act, fireEvent, screen } from '@testing-library/react-native';
import { Redirect } from 'expo-router';
import AddBookingRoute from '@/app/venues/[id]/add-booking';
import VenueDeskRoute from '@/app/venues/[id]/desk';
import { captureBody, fillField, pickTime, press } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import {
  buildDaySheet,
  buildDeskBooking,
  buildHour,
  buildVenue,
  buildVenueCourts,
} from '@/tests/venue-builders';

jest.mock('@/platform/pick-image', () => ({ pickImage: async () => 'file:///courts.jpg' }));
jest.mock('@/platform/read-local-file', () => ({ readLocalFile: async () => new Blob(['image']) }));

const SHEET_ROUTE = 'GET /venues/venue-1/day-sheet';
const SAVED_EDIT = { venue: buildVenue({ isOwner: true }), affectedCount: 0, affectedBookings: [] };

function renderDesk(venueOverrides = {}, bookings = [buildDeskBooking()]) {
  signIn();
  mockApi({
    'GET /venues/venue-1': buildVenue({ isOwner: true, ...venueOverrides }),
    [SHEET_ROUTE]: ({ query }) => buildDaySheet(query.date === '2027-01-10' ? bookings : []),
  });
  return renderScreen(<Redirect href="/venues/venue-1/desk" />, {
    'venues/[id]/desk': VenueDeskRoute,
    'venues/[id]/add-booking': AddBookingRoute,
  });
}

describe('the checklist', () => {
  const DRAFT = { status: 'draft', priceRules: [], missingItems: ['priceRule'] };

  it('disables Publish while an item is missing', async () => {
    renderDesk(DRAFT);
    expect(await screen.findByLabelText('Publish')).toBeDisabled();
  });

  it('links a missing item to its editor', async () => {
    renderDesk(DRAFT);
    await press('Price rule, Add at least one price rule');
    expect(await screen.findByText('No prices yet')).toBeOnTheScreen();
  });

  it('publishes a complete draft', async () => {
    renderDesk({ status: 'draft' });
    const getBody = captureBody('PUT /venues/venue-1/status', SAVED_EDIT);
    await press('Publish');
    expect(await getBody()).toEqual({ status: 'published' });
  });
});

describe('the photo', () => {
  const PHOTO_ROUTE = 'POST /venues/venue-1/photo';

  async function pickPhoto(reply: object) {
    renderDesk({ status: 'draft', photoUrl: null, missingItems: ['photo'] });
    mockApi({ [PHOTO_ROUTE]: reply });
    await press(/^Add a photo/);
  }

  it('is uploaded once it is picked', async () => {
    await pickPhoto(SAVED_EDIT.venue);
    expect(await screen.findByText('Photo saved')).toBeOnTheScreen();
  });

  it('can be sent again after a failed upload', async () => {
    await pickPhoto(failWithNetworkError);
    await screen.findByText('The photo was not uploaded.');
    mockApi({ [PHOTO_ROUTE]: SAVED_EDIT.venue });
    await press('Retry');
    expect(await screen.findByText('Photo saved')).toBeOnTheScreen();
  });
});

describe('the day sheet', () => {
  it('shows a new app booking without a refresh', async () => {
    renderDesk({}, []);
    await screen.findByText('To collect');
    mockApi({ [SHEET_ROUTE]: buildDaySheet([buildDeskBooking()]) });
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(await screen.findByText('Priya Menon')).toBeOnTheScreen();
  });

  it('draws the current time on today only', async () => {
    jest.setSystemTime(new Date(buildHour('17:10').start));
    renderDesk();
    await screen.findByTestId('current-time-line');
    await press('Next day');
    await screen.findByLabelText('Free: Court 1, 6:00 pm');
    expect(screen.queryByTestId('current-time-line')).toBeNull();
  });

  it('mounts a distant court only when it is scrolled near', async () => {
    renderDesk({ courts: buildVenueCourts(20) }, [buildDeskBooking({ courtId: 'court-20' })]);
    const scrollView = await screen.findByTestId('court-scroll');
    expect(screen.queryByText('Priya Menon')).toBeNull();
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x: 1600, y: 0 } } });
    expect(await screen.findByText('Priya Menon')).toBeOnTheScreen();
  });

  it('marks a booking as paid', async () => {
    renderDesk();
    const getBody = captureBody('PUT /bookings/booking-1/payment', null);
    await press(/^Priya Menon, Court 1/);
    await press('Mark as paid');
    expect(await getBody()).toEqual({ isPaid: true });
  });

  it('moves a booking to the picked time and court', async () => {
    renderDesk();
    const getBody = captureBody('PUT /bookings/booking-1/slot', null);
    await press(/^Priya Menon, Court 1/);
    await press('Move');
    await pickTime('Start: 6:00 pm', '19:30');
    await press('Court 2');
    await press('Move here');
    expect(await getBody()).toEqual({ courtId: 'court-2', start: buildHour('19:30').start });
  });

  it("needs a reason to cancel a player's booking", async () => {
    renderDesk();
    await press(/^Priya Menon, Court 1/);
    await press('Cancel booking');
    expect(await screen.findByLabelText('Yes, cancel')).toBeDisabled();
  });

  it('cancels the later weeks of a series', async () => {
    renderDesk({}, [buildDeskBooking({ source: 'weekly' })]);
    const getBody = captureBody('POST /bookings/booking-1/cancel', { id: 'booking-1' });
    await press(/^Priya Menon, Court 1/);
    await press('Cancel booking');
    await press(/^This and all later weeks/);
    await press('Yes, cancel');
    expect(await getBody()).toMatchObject({ includeFollowing: true });
  });
});

describe('adding a booking', () => {
  async function openFreeCell() {
    renderDesk();
    await press('Free: Court 2, 5:00 pm');
  }

  it('takes the court and time of the tapped cell, at the listed price', async () => {
    await openFreeCell();
    const getBody = captureBody('POST /venues/venue-1/walk-ins', { id: 'booking-2' });
    await fillField('Name', 'Ramesh');
    await press('Add to day sheet');
    expect(await getBody()).toEqual({
      courtId: 'court-2',
      start: buildHour('17:00').start,
      durationMin: 60,
      contactName: 'Ramesh',
      contactPhone: '',
      isPaid: false,
    });
  });

  it('shows an overlap and keeps what was typed', async () => {
    await openFreeCell();
    mockApi({ 'POST /venues/venue-1/walk-ins': refuse(409, 'That overlaps a booking.') });
    await fillField('Name', 'Ramesh');
    await press('Add to day sheet');
    await screen.findByText('That overlaps a booking.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ramesh');
  });

  it('says when the time is outside the hours', async () => {
    await openFreeCell();
    await pickTime('Start: 5:00 pm', '20:30');
    expect(await screen.findByText('That time is outside the opening hours.')).toBeOnTheScreen();
  });

  it('names the calendar date of a start after midnight', async () => {
    renderDesk({ hours: [{ weekday: 0, open: '16:00', close: '02:00' }] });
    await press('Free: Court 2, 1:00 am');
    expect(await screen.findByText('On Mon 11 Jan')).toBeOnTheScreen();
  });

  it('skips the weeks that the preview shows as taken', async () => {
    const takenWeek = { ...buildHour('17:00', '2027-01-17'), conflict: 'That overlaps a booking.' };
    mockApi({
      'POST /venues/venue-1/weekly-bookings/preview': [
        { ...buildHour('17:00'), conflict: null },
        takenWeek,
      ],
    });
    const getBody = captureBody('POST /venues/venue-1/weekly-bookings', { id: 'booking-2' });
    await openFreeCell();
    await press('Weekly');
    await fillField('Name', 'Junior batch');
    await screen.findByText('Sun 17 Jan is skipped');
    await press('Add to day sheet');
    expect(await getBody()).toMatchObject({ skippedStarts: [takenWeek.start] });
  });

  it('blocks all courts', async () => {
    await openFreeCell();
    const getBody = captureBody('POST /venues/venue-1/blocks', { id: 'booking-2' });
    await press('Block');
    await fillField('Reason', 'Floor repair');
    await press('All courts');
    await press('Add to day sheet');
    expect(await getBody()).toMatchObject({
      courtIds: ['court-1', 'court-2'],
      reason: 'Floor repair',
    });
  });
});

describe('the editors', () => {
  it('numbers new courts after the existing ones', async () => {
    renderDesk();
    const getBody = captureBody('POST /venues/venue-1/courts', SAVED_EDIT);
    await press('Courts');
    await press('Add courts');
    await press('Increase number of courts');
    await press('Add 2 courts');
    expect((await getBody()).courts.map(({ name }) => name)).toEqual(['Court 3', 'Court 4']);
  });

  it('changes the hours of one day only', async () => {
    renderDesk();
    const getBody = captureBody('PUT /venues/venue-1/hours', SAVED_EDIT);
    await press('Hours');
    await press(/^Friday, /);
    await pickTime('Closes: 9:00 pm', '02:00');
    await press('Save');
    const changedPeriods = (await getBody()).hours.filter(({ close }) => close !== '21:00');
    expect(changedPeriods).toEqual([{ weekday: 5, open: '16:00', close: '02:00' }]);
  });

  it('refuses a closing time that is not a half hour', async () => {
    renderDesk();
    await press('Hours');
    await press(/^Friday, /);
    await pickTime('Closes: 9:00 pm', '21:15');
    expect(await screen.findByText(/^Use a full or half hour/)).toBeOnTheScreen();
  });

  it('previews the week with a rule that is not saved yet', async () => {
    renderDesk();
    await press('Prices');
    await press('Add a price rule');
    await fillField('Price per hour', '₹ 1,200');
    expect(await screen.findByText('₹1,200/hr')).toBeOnTheScreen();
  });

  it('asks before discarding a changed price rule', async () => {
    renderDesk();
    await press('Prices');
    await press(/^₹600 an hour/);
    await press('Increase priority');
    await press('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('names the rule that ties with the edited one', async () => {
    renderDesk();
    await press('Prices');
    await press(/^₹600 an hour/);
    await press('Decrease priority');
    expect(await screen.findByText(/^This overlaps the ₹400 rule/)).toBeOnTheScreen();
  });

  it('lists the bookings that an edit affects', async () => {
    const affectedBookings = [{ booking: buildDeskBooking(), impact: 'courtInactive' }];
    mockApi({
      'PUT /venues/venue-1/courts/court-1': { ...SAVED_EDIT, affectedCount: 1, affectedBookings },
    });
    renderDesk();
    await press('Courts');
    await press('Court 1, Wood');
    fireEvent(screen.getByLabelText('Active'), 'valueChange', false);
    await press('Save');
    expect(await screen.findByText(/On an inactive court$/)).toBeOnTheScreen();
  });
});
