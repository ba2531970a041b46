import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { captureBody, pickTime, press } from '@/tests/interactions';
import { failWithNetworkError, mockApi } from '@/tests/mock-api';
import {
  buildDaySheet,
  buildDeskBooking,
  buildHour,
  buildVenueCourts,
} from '@/tests/venue-builders';
import { renderDesk, SHEET_ROUTE } from '@/tests/venue-desk-helpers';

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

  it('shows the bookings and free slots of a court beyond the viewport', async () => {
    renderDesk({ courts: buildVenueCourts(20) }, [buildDeskBooking({ courtId: 'court-20' })]);
    expect(await screen.findByText('Priya Menon')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Free: Court 20, 8:00 pm')).toBeOnTheScreen();
  });

  it('goes to a day of the week ahead in one tap', async () => {
    renderDesk();
    await press(/Go to a date$/);
    await press('Thu 14 Jan');
    expect(await screen.findByLabelText('Thu 14 Jan. Go to a date')).toBeOnTheScreen();
  });
});

describe('a booking on the day sheet', () => {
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

  it("dials the player's number", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderDesk({}, [buildDeskBooking({ contactPhone: '9876501234' })]);
    await press(/^Priya Menon, Court 1/);
    await press('Call 98765 01234');
    expect(openUrl).toHaveBeenCalledWith('tel:+919876501234');
  });
});

describe('the move form', () => {
  async function openMoveForm() {
    const app = renderDesk();
    await press(/^Priya Menon, Court 1/);
    await press('Move');
    return app;
  }

  it('is disabled until the time or the court changes', async () => {
    await openMoveForm();
    expect(screen.getByLabelText('Move here')).toBeDisabled();
  });

  it('asks before discarding another court', async () => {
    await openMoveForm();
    await press('Court 2');
    await press('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the day sheet at the new time', async () => {
    mockApi({ 'PUT /bookings/booking-1/slot': null });
    const app = await openMoveForm();
    await pickTime('Start: 6:00 pm', '19:30');
    await press('Move here');
    await screen.findByText('Booking moved');
    expect(app.getSearchParams()).toMatchObject({ at: buildHour('19:30').start });
  });
});

describe('the list of amounts to collect', () => {
  const MARK_PAID = 'Mark paid: Priya Menon, 6:00 pm · Court 1';

  it('leaves out paid bookings and blocks', async () => {
    renderDesk({}, [
      buildDeskBooking(),
      buildDeskBooking({ id: 'paid', courtId: 'court-2', isPaid: true }),
      buildDeskBooking({ id: 'block', ...buildHour('20:00'), source: 'block', amountPaise: 0 }),
    ]);
    await press('1 to collect');
    expect(await screen.findAllByText('Mark paid')).toHaveLength(1);
  });

  it('shows a saved payment although the refetch fails', async () => {
    renderDesk();
    await press('1 to collect');
    mockApi({ 'PUT /bookings/booking-1/payment': null, [SHEET_ROUTE]: failWithNetworkError });
    await press(MARK_PAID);
    expect(await screen.findByText('Everyone has paid')).toBeOnTheScreen();
  });

  it('undoes a payment', async () => {
    renderDesk();
    await press('1 to collect');
    const requests = mockApi({
      'PUT /bookings/booking-1/payment': null,
      [SHEET_ROUTE]: failWithNetworkError,
    });
    await press(MARK_PAID);
    await press(/^Undo: Priya Menon/);
    await screen.findByLabelText(MARK_PAID);
    expect(requests.findLast(({ route }) => route.startsWith('PUT')).body).toEqual({
      isPaid: false,
    });
  });
});
