import { screen } from '@testing-library/react-native';
import { captureBody, fillField, pickTime, press } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { buildDaySheet, buildDeskBooking, buildHour } from '@/tests/venue-builders';
import { renderDesk, SHEET_ROUTE } from '@/tests/venue-desk-helpers';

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

  it('blocks a court until closing time', async () => {
    await openFreeCell();
    await press('Block');
    await press('Until closing');
    expect(screen.getByText('4 hr')).toBeOnTheScreen();
  });
});

describe('a walk-in without a chosen court', () => {
  async function openWalkIn(bookings) {
    renderDesk({}, bookings);
    await screen.findByText('To collect');
    await press('Add walk-in');
  }
  const fullHour = ['court-1', 'court-2'].map((courtId) =>
    buildDeskBooking({ id: courtId, courtId, ...buildHour('16:00') }),
  );

  it('gets a court that is free at the picked time', async () => {
    await openWalkIn([buildDeskBooking()]);
    await pickTime('Start: 4:00 pm', '18:00');
    expect(screen.getByLabelText('Court 2')).toBeChecked();
  });

  it('keeps its court after a lost response', async () => {
    await openWalkIn([]);
    await fillField('Name', 'Ramesh');
    mockApi({
      'POST /venues/venue-1/walk-ins': failWithNetworkError,
      [SHEET_ROUTE]: buildDaySheet([buildDeskBooking(buildHour('16:00'))]),
    });
    await press('Add to day sheet');
    expect(await screen.findByLabelText('Court 1 · taken')).toBeChecked();
  });

  it('says when every court is taken', async () => {
    await openWalkIn(fullHour);
    expect(await screen.findByText('Every court is taken at that time.')).toBeOnTheScreen();
  });

  it('can take the next free time instead', async () => {
    await openWalkIn(fullHour);
    await press('Use 5:00 pm');
    expect(screen.getByLabelText('Start: 5:00 pm')).toBeOnTheScreen();
  });
});
