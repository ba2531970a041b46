import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { endSession } from '@/api/session';
import { buildCategory, buildPage, buildTournament } from '@/tests/builders';
import { buildEntry, buildMember, buildPayment } from '@/tests/entry-builders';
import { pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { EnterScreen } from './enter-screen';
import { EntryScreen } from './entry-screen';
import { MyEntriesScreen } from './my-entries-screen';
import { usePaymentDraftStore } from './payment-draft';
import { PaymentResume } from './payment-resume';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/platform/pick-image', () => ({ pickImage: async () => 'file:///payment.jpg' }));
jest.mock('@/platform/read-local-file', () => ({ readLocalFile: async () => new Blob(['image']) }));

const doubles = buildCategory({ id: 'category-2', name: 'Open Doubles', type: 'doubles' });
const fullCategory = buildCategory({ id: 'category-3', name: 'Elite Singles', approvedCount: 24 });
const submittedEntry = buildEntry({ status: 'submitted', upiId: null });
const approvedEntry = buildEntry({
  status: 'approved',
  upiId: null,
  actions: ['withdraw'],
  passText: 'shuttleadda:pass:code',
});

function renderEntry(entry, replies = {}) {
  signIn();
  const requests = mockApi({ 'GET /entries/entry-1': entry, ...replies });
  renderScreen(<EntryScreen entryId="entry-1" />);
  return requests;
}

beforeEach(() => usePaymentDraftStore.setState(usePaymentDraftStore.getInitialState()));

describe('EnterScreen', () => {
  function renderEnterScreen(categoryId, replies = {}) {
    const requests = mockApi({
      'GET /tournaments/tournament-1': buildTournament({
        categories: [buildCategory(), doubles, fullCategory],
      }),
      'GET /me/entries': buildPage([]),
      'POST /entries': buildEntry(),
      ...replies,
    });
    renderScreen(<EnterScreen tournamentId="tournament-1" categoryId={categoryId} />);
    return requests;
  }

  async function enterWithPartner(username) {
    await pressButton('Continue');
    fireEvent.changeText(screen.getByLabelText('Partner’s username'), username);
    await pressButton('Continue to payment');
  }

  it('sends a guest to sign-in', async () => {
    renderEnterScreen('category-1');
    await pressButton('Continue to payment');
    expect(screen).toHavePathname('/sign-in');
  });

  it('does not offer a full category', async () => {
    renderEnterScreen('category-3');
    expect(await screen.findByRole('radio', { name: /Elite Singles.*Full/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('says when entries are closed', async () => {
    renderEnterScreen('category-1', {
      'GET /tournaments/tournament-1': buildTournament({ status: 'closed' }),
    });
    expect(await screen.findByText('Entries are closed')).toBeOnTheScreen();
  });

  it('creates a doubles entry with the partner, then opens it', async () => {
    signIn();
    const requests = renderEnterScreen('category-2');
    await enterWithPartner(' @Kiran7');
    await waitFor(() => expect(screen).toHavePathname('/entries/entry-1'));
    expect(requests.find(({ route }) => route === 'POST /entries').body).toEqual({
      categoryId: 'category-2',
      partner: { kind: 'account', username: 'kiran7' },
    });
  });

  it('keeps the partner when the server refuses the username', async () => {
    signIn();
    renderEnterScreen('category-2', {
      'POST /entries': refuse(400, 'Invalid', {
        fields: { partner: 'No one has the username kirn.' },
      }),
    });
    await enterWithPartner('kirn');
    expect(
      await screen.findByRole('alert', { name: 'No one has the username kirn.' }),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('kirn')).toBeOnTheScreen();
  });
});

describe('the payment form', () => {
  it('opens the UPI app with the fee', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderEntry(buildEntry());
    await pressButton('Pay with a UPI app');
    expect(openURL).toHaveBeenCalledWith(
      'upi://pay?pa=smashclub@examplebank&pn=Deccan%20Open&am=300.00&cu=INR',
    );
  });

  it('says what to do when no UPI app opens', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity found'));
    renderEntry(buildEntry());
    await pressButton('Pay with a UPI app');
    expect(await screen.findByText(/No UPI app opened/)).toBeOnTheScreen();
  });

  it('copies the UPI ID', async () => {
    renderEntry(buildEntry());
    await pressButton('Copy UPI ID');
    await screen.findByText('UPI ID copied');
    expect(setStringAsync).toHaveBeenCalledWith('smashclub@examplebank');
  });

  it('offers no payment for a full category', async () => {
    renderEntry(buildEntry({ category: fullCategory, upiId: null }));
    expect(await screen.findByText('Elite Singles is full, so do not pay')).toBeOnTheScreen();
    expect(screen.queryByText('Pay with a UPI app')).toBeNull();
  });

  it('asks for the screenshot before sending anything', async () => {
    const requests = renderEntry(buildEntry());
    await pressButton('Submit entry');
    expect(
      screen.getByRole('alert', { name: 'Add the screenshot of your payment.' }),
    ).toBeOnTheScreen();
    expect(requests.filter(({ route }) => route.startsWith('POST'))).toEqual([]);
  });

  it('retries a failed upload with the same screenshot', async () => {
    renderEntry(buildEntry(), { 'POST /entries/entry-1/screenshot': failWithNetworkError });
    await pressButton('Add screenshot');
    await screen.findByText('Screenshot added');
    await pressButton('Submit entry');
    await screen.findByText('The screenshot was not sent');
    mockApi({
      'POST /entries/entry-1/screenshot': submittedEntry,
      'GET /entries/entry-1': submittedEntry,
    });
    await pressButton('Retry');
    expect(await screen.findByText('Payment submitted')).toBeOnTheScreen();
  });

  it('shows the rejection reason above the form', async () => {
    renderEntry(
      buildEntry({ status: 'rejected', payment: buildPayment({ rejectReason: 'Wrong amount' }) }),
    );
    expect(await screen.findByText('Wrong amount')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resubmit entry' })).toBeOnTheScreen();
  });

  it('stores the open entry and the typed reference on the device', async () => {
    renderEntry(buildEntry());
    fireEvent.changeText(await screen.findByLabelText('Transaction reference (optional)'), '4015');
    expect(JSON.parse(await AsyncStorage.getItem('payment-draft')).state).toEqual({
      openEntryId: 'entry-1',
      reference: { entryId: 'entry-1', text: '4015' },
    });
  });

  it('erases the typed reference on sign-out', async () => {
    renderEntry(buildEntry());
    fireEvent.changeText(await screen.findByLabelText('Transaction reference (optional)'), '4015');
    await act(endSession);
    expect(await AsyncStorage.getItem('payment-draft')).not.toContain('4015');
  });

  it('warns before a payment that follows the draw', async () => {
    renderEntry(buildEntry({ category: buildCategory({ isDrawn: true }) }));
    expect(await screen.findByText('The draw is already made')).toBeOnTheScreen();
  });

  it('asks before leaving with an unsent screenshot', async () => {
    signIn();
    mockApi({ 'GET /entries/entry-1': buildEntry() });
    renderScreen(<></>, { payment: () => <EntryScreen entryId="entry-1" /> });
    await act(async () => router.push('/payment'));
    await pressButton('Add screenshot');
    await screen.findByText('Screenshot added');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('reopens after the app was ended during a payment', async () => {
    signIn();
    usePaymentDraftStore.setState({ openEntryId: 'entry-1' });
    renderScreen(<PaymentResume />);
    await waitFor(() => expect(screen).toHavePathname('/entries/entry-1'));
  });
});

describe('EntryScreen', () => {
  it('asks a guest to sign in', async () => {
    renderScreen(<EntryScreen entryId="entry-1" />);
    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  });

  it("shows another user's entry as not found", async () => {
    renderEntry(refuse(404, 'We could not find this entry.'));
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });

  it('shows the pass of an approved entry', async () => {
    renderEntry(approvedEntry);
    expect(await screen.findByLabelText('Check-in pass for entry 1')).toBeOnTheScreen();
  });

  it('accepts an invitation', async () => {
    const members = [buildMember('Kiran Shetty'), ...buildEntry().members];
    renderEntry(
      buildEntry({ members, viewerRole: 'invitee', actions: ['accept', 'leave'], payment: null }),
    );
    await screen.findByText('Invitation');
    mockApi({ 'POST /entries/entry-1/accept': null, 'GET /entries/entry-1': approvedEntry });
    await pressButton('Accept');
    expect(await screen.findByText('Approved')).toBeOnTheScreen();
  });

  it('withdraws only after a confirmation', async () => {
    const requests = renderEntry(approvedEntry, { 'POST /entries/entry-1/withdraw': null });
    await pressButton('Withdraw entry');
    expect(requests.map(({ route }) => route)).not.toContain('POST /entries/entry-1/withdraw');
    await pressButton('Withdraw');
    expect(await screen.findByText('Entry withdrawn')).toBeOnTheScreen();
  });

  it('adds a partner by name', async () => {
    const requests = renderEntry(
      { ...approvedEntry, category: doubles, actions: ['setPartner'] },
      { 'PUT /entries/entry-1/partner': null },
    );
    await pressButton('Add a partner');
    fireEvent.press(screen.getByRole('tab', { name: 'By name' }));
    fireEvent.changeText(screen.getByLabelText('Partner’s name'), 'प्रिया');
    await pressButton('Save partner');
    await screen.findByText('Partner saved');
    expect(requests.find(({ route }) => route.startsWith('PUT')).body).toEqual({
      partner: { kind: 'typed', name: 'प्रिया' },
    });
  });
});

describe('MyEntriesScreen', () => {
  it('leads to tournaments when there is no entry', async () => {
    signIn();
    mockApi({ 'GET /me/entries': buildPage([]) });
    renderScreen(<MyEntriesScreen />);
    expect(await screen.findByRole('button', { name: 'Find a tournament' })).toBeOnTheScreen();
  });

  it('opens the pass of a listed entry without a connection', async () => {
    signIn();
    mockApi({
      'GET /me/entries': buildPage([approvedEntry]),
      'GET /entries/entry-1': failWithNetworkError,
    });
    renderScreen(<MyEntriesScreen />, { 'entries/[id]': () => <EntryScreen entryId="entry-1" /> });
    await pressButton('Deccan Open, Open Singles, Approved');
    expect(await screen.findByLabelText('Check-in pass for entry 1')).toBeOnTheScreen();
  });
});
