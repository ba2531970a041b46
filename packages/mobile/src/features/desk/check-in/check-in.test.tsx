import { fireEvent, screen } from '@testing-library/react-native';
import {
  arjun,
  DESK_ROUTE,
  pair,
  renderDesk,
  submitted,
  tournament,
  walkIn,
} from '@/tests/desk-helpers';
import { pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi } from '@/tests/mock-api';
import { searchEntries } from './check-in-filters';
import { DeskCheckInTab } from './desk-check-in-tab';

const CHECK_IN_ROUTE = 'POST /tournaments/tournament-1/check-ins';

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

  it.each([
    ['Paid in cash', 'Approve entry', 'cash-payment', 'Check in'],
    ['Withdraw entry', 'Withdraw', 'withdraw', 'No entries yet'],
  ])(
    'shows the result of %s before the refetch',
    async (item, confirmation, command, expectedText) => {
      renderDesk(tab, [submitted], { [`POST /entries/entry-1/${command}`]: null });
      await pressButton('Options for Dev Chauhan, Open Singles');
      mockApi({ [DESK_ROUTE]: failWithNetworkError });
      await pressButton(item);
      await pressButton(confirmation);
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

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

describe('searchEntries', () => {
  it.each([
    ['reddy  ARJUN', [2, 3]],
    ['arjun doubles', [3]],
    ['#4', [4]],
    ['@kiran.shetty', [3]],
  ])('finds %j', (text, expectedNumbers) => {
    expect(searchEntries([arjun, pair, walkIn], text).map(({ number }) => number)).toEqual(
      expectedNumbers,
    );
  });
});
