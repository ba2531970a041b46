import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '@/tests/builders';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { InboxButton } from './inbox-button';
import { InboxScreen } from './inbox-screen';

const READ_ROUTE = 'POST /me/notifications/read';

function buildItem(id: number, overrides = {}) {
  return {
    id,
    kind: 'entryApproved',
    targetType: 'entry',
    targetId: 'target-1',
    title: `Item ${id}`,
    body: 'Open Singles at Deccan Open.',
    createdAt: '2027-01-10T04:18:00Z',
    isRead: false,
    ...overrides,
  };
}

/** Signs in to an inbox whose items the read route updates. */
function signInWithInbox(items) {
  const countUnread = () => ({ unreadCount: items.filter((item) => !item.isRead).length });
  signIn();
  return mockApi({
    'GET /me/notifications': () => buildPage(items),
    'GET /me/notifications/unread-count': countUnread,
    [READ_ROUTE]: ({ body }) => {
      for (const item of items) item.isRead ||= item.id >= body.firstId && item.id <= body.lastId;
      return countUnread();
    },
  });
}

describe('InboxScreen', () => {
  it.each([
    ['entryInvitation', 'entry', '/entries/target-1'],
    ['tournamentCancelled', 'tournament', '/tournaments/target-1'],
    ['drawPublished', 'tournament', '/tournaments/target-1?tab=draw'],
    ['scorerAdded', 'tournament', '/me/scoring'],
    ['matchCalled', 'match', '/matches/target-1'],
    ['gameCancelled', 'game', '/games/target-1'],
    ['bookingCancelled', 'booking', '/bookings/target-1'],
  ])('opens the screen of a %s item', async (kind, targetType, expected) => {
    signInWithInbox([buildItem(1, { kind, targetType, isRead: true })]);
    const app = renderScreen(<InboxScreen />);
    fireEvent.press(await screen.findByText('Item 1'));
    expect(app.getPathnameWithParams()).toBe(expected);
  });

  it('marks only the opened item as read', async () => {
    const items = [buildItem(2), buildItem(1)];
    signInWithInbox(items);
    renderScreen(<InboxScreen />);
    fireEvent.press(await screen.findByText('Item 2'));
    await screen.findByLabelText(/^Item 2/, { includeHiddenElements: true });
    expect(items.map((item) => item.isRead)).toEqual([true, false]);
  });

  it('marks all items as read', async () => {
    signInWithInbox([buildItem(2), buildItem(1)]);
    renderScreen(<InboxScreen />);
    fireEvent.press(await screen.findByText('Mark all read'));
    expect(await screen.findAllByLabelText(/^Item \d.*12 min ago$/)).toHaveLength(2);
  });

  it('says that marking all as read needs a connection', async () => {
    signInWithInbox([buildItem(1)]);
    mockApi({ [READ_ROUTE]: failWithNetworkError });
    renderScreen(<InboxScreen />);
    fireEvent.press(await screen.findByText('Mark all read'));
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('shows an item of a kind that a newer server added', async () => {
    signInWithInbox([buildItem(1, { kind: 'entryRefunded' })]);
    renderScreen(<InboxScreen />);
    expect(await screen.findByText('Item 1')).toBeOnTheScreen();
  });

  it('explains an empty inbox', async () => {
    signInWithInbox([]);
    renderScreen(<InboxScreen />);
    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('shows a failure instead of an empty inbox', async () => {
    signInWithInbox([]);
    mockApi({ 'GET /me/notifications': refuse(500, 'Something went wrong on our side.') });
    renderScreen(<InboxScreen />);
    expect(await screen.findByText('This did not load')).toBeOnTheScreen();
  });

  it('asks a guest to sign in', async () => {
    renderScreen(<InboxScreen />);
    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  });
});

describe('InboxButton', () => {
  it.each([
    [3, '3'],
    [12, '9+'],
  ])('shows %i unread items as %s', async (count, expected) => {
    signInWithInbox(Array.from({ length: count }, (_, index) => buildItem(index + 1)));
    renderScreen(<InboxButton />);
    expect(await screen.findByLabelText(`Inbox, ${count} unread`)).toHaveTextContent(expected);
  });

  it('opens the inbox', async () => {
    const app = renderScreen(<InboxButton />);
    fireEvent.press(await screen.findByLabelText('Inbox'));
    expect(app.getPathname()).toBe('/inbox');
  });
});
