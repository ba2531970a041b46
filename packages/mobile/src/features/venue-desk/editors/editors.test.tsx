import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { captureBody, fillField, pickTime, press } from '@/tests/interactions';
import { failWithNetworkError, mockApi } from '@/tests/mock-api';
import { buildDeskBooking, buildVenue, buildVenueCourts } from '@/tests/venue-builders';
import { renderDesk, SAVED_EDIT } from '@/tests/venue-desk-helpers';
import { addPeriod } from './hours-form';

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

  it('asks before discarding courts that are not added yet', async () => {
    renderDesk();
    await press('Courts');
    await press('Add courts');
    await press('Increase number of courts');
    await press('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('sends the same court again after a lost response', async () => {
    renderDesk();
    await press('Courts');
    await press('Add courts');
    const requests = mockApi({
      'POST /venues/venue-1/courts': failWithNetworkError,
      'GET /venues/venue-1': buildVenue({ isOwner: true, courts: buildVenueCourts(3) }),
    });
    await press('Add 1 court');
    await screen.findByLabelText('Court 3, Wood');
    await press('Add 1 court');
    const listSentNames = () => requests.flatMap(({ body }) => body.courts?.[0].name ?? []);
    await waitFor(() => expect(listSentNames()).toEqual(['Court 3', 'Court 3']));
  });
});

describe('addPeriod', () => {
  it.each([
    ['06:00–00:00', '06:00–11:00, 16:00–00:00'],
    ['06:00–10:00', '06:00–10:00, 16:00–22:00'],
    ['16:00–22:00', '16:00–22:00, 23:00–00:00'],
  ])('turns %s into %s', (period, expected) => {
    const periods = addPeriod([period.split('–')]);
    expect(periods.map((times) => times.join('–')).join(', ')).toBe(expected);
  });
});
