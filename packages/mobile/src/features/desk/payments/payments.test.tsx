import { screen } from '@testing-library/react-native';
import { buildCategory } from '@/tests/builders';
import {
  arjun,
  DESK_ROUTE,
  pair,
  renderDesk,
  submitted,
  tournament,
  walkIn,
} from '@/tests/desk-helpers';
import { buildEntry } from '@/tests/entry-builders';
import { pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { DeskSummary } from '../desk-summary';
import { DeskMoneyTab } from './desk-money-tab';
import { DeskPaymentsTab } from './desk-payments-tab';

const REVIEW_ROUTE = 'PATCH /entries/entry-1/review';

describe('DeskSummary', () => {
  it('counts approved entries, confirmed money and check-ins', async () => {
    renderDesk(<DeskSummary tournament={tournament} />, [
      submitted,
      arjun,
      { ...walkIn, checkedIn: true },
    ]);
    expect(await screen.findByText('₹600')).toBeOnTheScreen();
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });
});

describe('DeskPaymentsTab', () => {
  const tab = <DeskPaymentsTab tournament={tournament} />;

  it('shows a failed read as an error, not as an empty queue', async () => {
    renderDesk(tab, refuse(500, 'Something went wrong on our side.'));
    expect(await screen.findByText('This did not load')).toBeOnTheScreen();
  });

  it('approves with one tap, and removes the card before the refetch', async () => {
    renderDesk(tab, [submitted], { [REVIEW_ROUTE]: buildEntry({ status: 'approved' }) });
    await screen.findByText('Open Singles · 12 min ago');
    mockApi({ [DESK_ROUTE]: failWithNetworkError });
    await pressButton('Approve Dev Chauhan');
    expect(await screen.findByText('No payments to review')).toBeOnTheScreen();
  });

  it('keeps an approved card in position for the length of a double tap', async () => {
    renderDesk(tab, [submitted], { [REVIEW_ROUTE]: buildEntry({ status: 'approved' }) });
    await screen.findByText('Dev Chauhan');
    mockApi({ [DESK_ROUTE]: failWithNetworkError });
    await pressButton('Approve Dev Chauhan');
    expect(await screen.findByText('Entry approved')).toBeOnTheScreen();
  });

  it('approves from the open screenshot', async () => {
    const { getBody } = renderDesk(tab, [submitted], {
      [REVIEW_ROUTE]: buildEntry({ status: 'approved' }),
    });
    await pressButton('View the screenshot of Dev Chauhan');
    await pressButton('Approve Dev Chauhan');
    expect(await getBody(REVIEW_ROUTE)).toEqual({ decision: 'approve' });
    expect(screen.queryByLabelText('Close screenshot')).toBeNull();
  });

  it('keeps the card when the approval needs a connection', async () => {
    renderDesk(tab, [submitted], { [REVIEW_ROUTE]: failWithNetworkError });
    await pressButton('Approve Dev Chauhan');
    await screen.findByText('Needs connection');
    expect(screen.getByText('Dev Chauhan')).toBeOnTheScreen();
  });

  it('rejects with a common reason', async () => {
    const { getBody } = renderDesk(tab, [submitted], {
      [REVIEW_ROUTE]: buildEntry({ status: 'rejected' }),
    });
    await pressButton('Reject Dev Chauhan');
    await pressButton('Wrong amount');
    await pressButton('Reject entry');
    expect(await getBody(REVIEW_ROUTE)).toEqual({ decision: 'reject', reason: 'Wrong amount' });
  });

  it('cannot approve into a full category', async () => {
    const categories = [buildCategory({ approvedCount: 24 })];
    renderDesk(<DeskPaymentsTab tournament={{ ...tournament, categories }} />, [submitted]);
    expect(await screen.findByRole('button', { name: 'Approve Dev Chauhan' })).toBeDisabled();
  });

  it('shows both payments of a reused reference', async () => {
    const duplicate = {
      ...walkIn,
      entryId: walkIn.id,
      otherTournamentName: null,
      isSameReference: true,
      isSameScreenshot: false,
    };
    renderDesk(tab, [{ ...submitted, duplicates: [duplicate] }]);
    await pressButton('Same reference as entry #4, Omkar Lad. Compare');
    expect(screen.getByText('#1 Dev Chauhan')).toBeOnTheScreen();
    expect(screen.getByText('#4 Omkar Lad')).toBeOnTheScreen();
  });

  it('opens the screenshot with the amount to check', async () => {
    renderDesk(tab, [submitted]);
    await pressButton('View the screenshot of Dev Chauhan');
    expect(screen.getByText('₹300 · Ref 401599120446')).toBeOnTheScreen();
  });
});

describe('DeskMoneyTab', () => {
  const tab = <DeskMoneyTab tournament={tournament} />;

  it('splits the money by UPI and cash', async () => {
    renderDesk(tab, [arjun, pair, { ...walkIn, feePaise: 45_000 }]);
    expect(await screen.findByText('₹600')).toBeOnTheScreen();
    expect(screen.getByText('₹450')).toBeOnTheScreen();
  });

  it('marks a refund', async () => {
    const route = 'PUT /entries/entry-2/refund';
    const { getBody } = renderDesk(
      tab,
      [{ ...arjun, status: 'withdrawn', refundReason: 'withdrawn' }],
      { [route]: null },
    );
    await pressButton('Mark refunded: Arjun Reddy');
    expect(await getBody(route)).toEqual({ outcome: 'refunded' });
  });
});
