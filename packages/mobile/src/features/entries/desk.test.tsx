import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { buildCategory, buildTournament } from '@/tests/builders';
import { buildDeskEntry, buildEntry, buildMember } from '@/tests/entry-builders';
import { pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { DeskCheckInTab } from './desk-check-in-tab';
import { DeskEntryScreen } from './desk-entry-screen';
import { DeskMoneyTab } from './desk-money-tab';
import { DeskPaymentsTab } from './desk-payments-tab';
import { DeskSummary } from './desk-summary';
import { ScanScreen } from './scan-screen';

jest.mock('expo-camera', () => ({ CameraView: () => null, useCameraPermissions: jest.fn() }));

const DESK_ROUTE = 'GET /tournaments/tournament-1/desk-entries';
const CHECK_IN_ROUTE = 'POST /tournaments/tournament-1/check-ins';
const SCAN_ROUTE = 'POST /tournaments/tournament-1/pass-scans';
const REVIEW_ROUTE = 'PATCH /entries/entry-1/review';

const tournament = buildTournament({ viewerRole: 'organiser' });
const submitted = buildDeskEntry(1, 'Dev Chauhan', {
  status: 'submitted',
  paymentMethod: null,
  txnRef: '401599120446',
});
const arjun = buildDeskEntry(2, 'Arjun Reddy');
const pair = buildDeskEntry(3, 'Arjun Reddy / Kiran Shetty', { categoryName: 'Open Doubles' });
const walkIn = buildDeskEntry(4, 'Omkar Lad', {
  paymentMethod: 'cash',
  members: [buildMember('Omkar Lad', { state: 'withoutAccount', placeholderId: 'placeholder-1' })],
});

/** Returns a function that waits for the body of the request to a route. */
function renderDesk(element, entries, replies = {}) {
  signIn();
  const requests = mockApi({
    'GET /tournaments/tournament-1': tournament,
    [DESK_ROUTE]: entries,
    ...replies,
  });
  renderScreen(element);
  const getBody = (route) =>
    waitFor(() => requests.filter((request) => request.route === route)[0].body);
  return { requests, getBody };
}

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

describe('DeskCheckInTab', () => {
  const tab = <DeskCheckInTab tournament={tournament} />;

  it('checks in with one tap', async () => {
    const { getBody } = renderDesk(tab, [arjun], { [CHECK_IN_ROUTE]: null });
    await pressButton('Check in Arjun Reddy, Open Singles');
    expect(await getBody(CHECK_IN_ROUTE)).toEqual({ entryIds: ['entry-2'], checkedIn: true });
  });

  it("offers the player's other entries", async () => {
    const { getBody } = renderDesk(tab, [{ ...arjun, relatedEntryIds: [pair.id] }, pair], {
      [CHECK_IN_ROUTE]: null,
    });
    await pressButton('Check in Arjun Reddy, Open Singles');
    await pressButton('Check in 2 entries');
    expect((await getBody(CHECK_IN_ROUTE)).entryIds).toEqual(['entry-2', 'entry-3']);
  });

  it('offers no check-in before approval', async () => {
    renderDesk(tab, [submitted]);
    await screen.findByText('Payment submitted');
    expect(screen.queryByText('Check in')).toBeNull();
  });

  it('says when the search finds nothing', async () => {
    renderDesk(tab, [arjun]);
    fireEvent.changeText(await screen.findByLabelText('Search name or entry number'), 'zoya');
    expect(await screen.findByText('No entry matches')).toBeOnTheScreen();
  });

  it('links a player to an account', async () => {
    const route = 'PUT /placeholders/placeholder-1/account';
    const { getBody } = renderDesk(tab, [walkIn], { [route]: null });
    await pressButton('Options for Omkar Lad, Open Singles');
    await pressButton(/Link or rename Omkar Lad/);
    fireEvent.changeText(screen.getByLabelText('Username (optional)'), 'omkar14');
    await pressButton('Save player');
    expect(await getBody(route)).toEqual({ username: 'omkar14' });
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

describe('DeskEntryScreen', () => {
  const deskEntryScreen = <DeskEntryScreen tournamentId="tournament-1" />;
  const replies = { 'POST /desk-entries': { id: 'entry-9' } };

  async function addWalkIn(name) {
    fireEvent.changeText(await screen.findByLabelText('Player’s name'), name);
    await pressButton('Add entry · ₹300 cash');
    await screen.findByText(`${name} added to Open Singles`);
  }

  it('refuses anyone but the organiser', async () => {
    renderDesk(deskEntryScreen, [], { 'GET /tournaments/tournament-1': buildTournament() });
    expect(await screen.findByText('You do not have access')).toBeOnTheScreen();
  });

  it('gives each walk-in its own idempotency key', async () => {
    const { requests } = renderDesk(deskEntryScreen, [], replies);
    await addWalkIn('Jai');
    await addWalkIn('Yash');
    const keys = requests.flatMap(({ headers }) => headers.get('idempotency-key') ?? []);
    expect(new Set(keys).size).toBe(2);
  });

  it.each([
    ['the same key when it is retried', 'Jai', 1],
    ['another key when the player changes', 'Yash', 2],
  ])('gives a failed request %s', async (_title, nextName, keyCount) => {
    const { requests } = renderDesk(deskEntryScreen, [], {
      'POST /desk-entries': failWithNetworkError,
    });
    fireEvent.changeText(await screen.findByLabelText('Player’s name'), 'Jai');
    await pressButton('Add entry · ₹300 cash');
    await screen.findByText('Needs connection');
    mockApi(replies);
    await addWalkIn(nextName);
    const keys = requests.flatMap(({ headers }) => headers.get('idempotency-key') ?? []);
    expect(new Set(keys).size).toBe(keyCount);
  });

  it('reuses a suggested player', async () => {
    const { getBody } = renderDesk(deskEntryScreen, [walkIn], replies);
    fireEvent.changeText(await screen.findByLabelText('Player’s name'), 'omk');
    await pressButton('Omkar Lad · Open Singles');
    await pressButton('Add entry · ₹300 cash');
    expect((await getBody('POST /desk-entries')).players).toEqual([
      { kind: 'placeholder', placeholderId: 'placeholder-1' },
    ]);
  });
});

describe('ScanScreen', () => {
  function renderScanner(isGranted, reply) {
    useCameraPermissions.mockReturnValue([{ granted: isGranted }]);
    return renderDesk(<ScanScreen tournamentId="tournament-1" />, [], { [SCAN_ROUTE]: reply });
  }

  async function showCode(data) {
    await screen.findByLabelText('Camera view');
    await act(async () => screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ data }));
  }

  it('leads to the list when the camera is denied', async () => {
    renderScanner(false);
    await pressButton('Use the check-in list');
    expect(screen).toHavePathnameWithParams('/tournaments/tournament-1/desk?tab=check-in');
  });

  it('reads a denied permission again on the return from Settings', async () => {
    const getPermission = jest.fn();
    renderScanner(false);
    useCameraPermissions.mockReturnValue([{ granted: false }, jest.fn(), getPermission]);
    await screen.findByText('The camera is not allowed');
    await act(async () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });
    expect(getPermission).toHaveBeenCalledTimes(1);
  });

  it('sends a pass once while it stays in view', async () => {
    const { requests } = renderScanner(true, {
      entry: arjun,
      wasCheckedIn: false,
      relatedEntries: [pair],
    });
    await showCode('pass');
    await screen.findByText('Checked in');
    await showCode('pass');
    expect(requests.filter(({ route }) => route === SCAN_ROUTE)).toHaveLength(1);
  });

  it('shows why a pass was refused', async () => {
    renderScanner(true, refuse(409, 'This pass is for another tournament.'));
    await showCode('pass');
    expect(await screen.findByText('This pass is for another tournament.')).toBeOnTheScreen();
  });
});
