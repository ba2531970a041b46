import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { endSession } from '@/api/session';
import { buildCategory } from '@/tests/builders';
import { buildEntry, buildPayment } from '@/tests/entry-builders';
import { pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { EntryScreen } from '../entry-screen';
import { usePaymentDraftStore } from './payment-draft';
import { PaymentResume } from './payment-resume';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/platform/pick-image', () => ({
  pickImage: async () => 'file:///payment.jpg',
  recoverPickedImage: async () => 'file:///recovered.jpg',
}));
jest.mock('@/platform/read-local-file', () => ({
  readLocalFile: async (uri) => new Blob(uri.includes('deleted') ? [] : ['image']),
}));

const fullCategory = buildCategory({ id: 'category-3', name: 'Elite Singles', approvedCount: 24 });
const submittedEntry = buildEntry({ status: 'submitted', upiId: null });

function renderEntry(entry, replies = {}) {
  signIn();
  const requests = mockApi({ 'GET /entries/entry-1': entry, ...replies });
  renderScreen(<EntryScreen entryId="entry-1" />);
  return requests;
}

async function storeDraft(state) {
  await AsyncStorage.setItem('payment-draft', JSON.stringify({ state, version: 1 }));
  await usePaymentDraftStore.persist.rehydrate();
}

beforeEach(() => usePaymentDraftStore.setState(usePaymentDraftStore.getInitialState()));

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

  it('tells a rejected player not to pay twice', async () => {
    renderEntry(buildEntry({ status: 'rejected' }));
    expect(await screen.findByText(/do not pay again/)).toBeOnTheScreen();
  });

  it('stores the open entry and the typed reference on the device', async () => {
    renderEntry(buildEntry());
    fireEvent.changeText(await screen.findByLabelText('Transaction reference (optional)'), '4015');
    expect(JSON.parse(await AsyncStorage.getItem('payment-draft')).state).toMatchObject({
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

  it('stores the picked screenshot on the device', async () => {
    renderEntry(buildEntry());
    await pressButton('Add screenshot');
    await screen.findByText('Screenshot added');
    expect(await AsyncStorage.getItem('payment-draft')).toContain('file:///payment.jpg');
  });

  it('restores a stored screenshot', async () => {
    await storeDraft({ screenshot: { entryId: 'entry-1', uri: 'file:///payment.jpg' } });
    renderEntry(buildEntry());
    expect(await screen.findByText('Screenshot added')).toBeOnTheScreen();
  });

  it('asks for the screenshot again if its file is gone', async () => {
    await storeDraft({ screenshot: { entryId: 'entry-1', uri: 'file:///deleted.jpg' } });
    renderEntry(buildEntry());
    expect(await screen.findByText('Add screenshot')).toBeOnTheScreen();
  });

  it('recovers the screenshot that was being picked when the app was ended', async () => {
    await storeDraft({ pickingEntryId: 'entry-1' });
    renderEntry(buildEntry());
    expect(await screen.findByText('Screenshot added')).toBeOnTheScreen();
  });

  it('opens a draft that was stored without the screenshot fields', async () => {
    await storeDraft({ openEntryId: 'entry-1', reference: { entryId: 'entry-1', text: '4015' } });
    renderEntry(buildEntry());
    expect(await screen.findByDisplayValue('4015')).toBeOnTheScreen();
  });

  it('reopens after the app was ended during a payment', async () => {
    signIn();
    usePaymentDraftStore.setState({ openEntryId: 'entry-1' });
    renderScreen(<PaymentResume />);
    await waitFor(() => expect(screen).toHavePathname('/entries/entry-1'));
  });
});
