import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCategory, buildPage, buildTournament } from '@/tests/builders';
import { buildEntry, buildMember } from '@/tests/entry-builders';
import { pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { EnterScreen } from './enter-screen';
import { EntryScreen } from './entry-screen';
import { MyEntriesScreen } from './my-entries-screen';

const doubles = buildCategory({ id: 'category-2', name: 'Open Doubles', type: 'doubles' });
const fullCategory = buildCategory({ id: 'category-3', name: 'Elite Singles', approvedCount: 24 });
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

  it('offers no desk entry to a cancelled tournament', async () => {
    renderEnterScreen('category-1', {
      'GET /tournaments/tournament-1': buildTournament({ status: 'cancelled' }),
    });
    expect(await screen.findByText('This tournament is cancelled.')).toBeOnTheScreen();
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

  it.each([
    ['Accept', 'accept', { ...approvedEntry, actions: ['accept'], passText: null }, 'Approved'],
    [
      'Resubmit entry',
      'resubmit',
      buildEntry({ status: 'rejected', feePaise: 0 }),
      'Awaiting approval',
    ],
  ])('shows the result of %s before the refetch', async (title, command, entry, expectedText) => {
    renderEntry(entry, { [`POST /entries/entry-1/${command}`]: null });
    await screen.findByText(title);
    mockApi({ 'GET /entries/entry-1': failWithNetworkError });
    await pressButton(title);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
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
  it('shows a withdrawal before the refetch', async () => {
    signIn();
    mockApi({
      'GET /me/entries': buildPage([approvedEntry]),
      'GET /entries/entry-1': failWithNetworkError,
      'POST /entries/entry-1/withdraw': null,
    });
    renderScreen(<MyEntriesScreen />, { 'entries/[id]': () => <EntryScreen entryId="entry-1" /> });
    await pressButton('Deccan Open, Open Singles, Approved');
    mockApi({ 'GET /me/entries': failWithNetworkError });
    await pressButton('Withdraw entry');
    await pressButton('Withdraw');
    await screen.findByText('This entry is out of the tournament.');
    await pressButton('Back');
    expect(await screen.findByLabelText('Deccan Open, Open Singles, Withdrawn')).toBeOnTheScreen();
  });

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
