import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter } from 'react-native';
import { buildCategory, buildPlayer, buildTournament } from '@/tests/builders';
import { mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { DeskScreen } from './desk-screen';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

const PATH = '/tournaments/tournament-1';

function renderDesk(overrides = {}, tab = 'staff') {
  signIn();
  const categories = [buildCategory({ isDrawn: true, submittedCount: 4 })];
  const requests = mockApi({
    [`GET ${PATH}`]: buildTournament({ viewerRole: 'organiser', categories, ...overrides }),
    [`GET ${PATH}/desk-entries`]: [],
    [`GET ${PATH}/staff`]: [
      { id: 'staff-1', number: 1, player: buildPlayer('Hidden player', { kind: 'hidden' }) },
    ],
  });
  renderScreen(<DeskScreen id="tournament-1" tab={tab} />);
  return requests;
}

async function chooseMenuItems(...titles: string[]) {
  fireEvent.press(await screen.findByLabelText('Tournament actions'));
  for (const title of titles) fireEvent.press(await screen.findByText(title));
}

describe('DeskScreen', () => {
  it('counts the payments that await review', async () => {
    renderDesk();
    expect(await screen.findByLabelText('Payments, 4 waiting')).toBeOnTheScreen();
  });

  it('counts no payments once the tournament has ended', async () => {
    renderDesk({ status: 'cancelled' });
    expect(await screen.findByRole('tab', { name: 'Payments' })).toBeOnTheScreen();
  });

  it('hides the footer while the keyboard is open', async () => {
    renderDesk({}, 'check-in');
    await screen.findByText('Scan check-in');
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 280 } }));
    expect(screen.queryByText('Scan check-in')).toBeNull();
    act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates: { height: 0 } }));
    expect(screen.getByText('Scan check-in')).toBeOnTheScreen();
  });

  it('is closed to anyone but the organiser', async () => {
    renderDesk({ viewerRole: 'scorer' });
    expect(await screen.findByText('You do not have access')).toBeOnTheScreen();
  });

  it('numbers a scorer whose profile is hidden', async () => {
    renderDesk();
    expect(await screen.findByText('Scorer 1')).toBeOnTheScreen();
  });

  it('adds a scorer by a username as it was typed', async () => {
    const requests = renderDesk();
    mockApi({ [`POST ${PATH}/staff`]: null });
    fireEvent.changeText(await screen.findByLabelText('Scorer’s username'), ' @Meena ');
    fireEvent.press(screen.getByText('Add scorer'));
    await screen.findByText('Scorer added');
    expect(requests.find(({ route }) => route === `POST ${PATH}/staff`).body).toEqual({
      username: 'meena',
    });
  });

  it('asks before cancelling the tournament', async () => {
    renderDesk();
    await chooseMenuItems('Cancel tournament');
    expect(await screen.findByText('Cancel Deccan Open?')).toBeOnTheScreen();
  });

  it('says why the tournament cannot finish', async () => {
    renderDesk();
    mockApi({
      [`POST ${PATH}/finish`]: refuse(409, 'Every match needs a result first: 2 matches to go.'),
    });
    await chooseMenuItems('Finish tournament', 'Finish tournament');
    expect(await screen.findByText(/2 matches to go/)).toBeOnTheScreen();
  });

  it('sends a sheet to the system print dialog', async () => {
    renderDesk();
    mockApi({ [`GET ${PATH}/sheets/pools`]: () => new Response('<h1>Pools</h1>') });
    await chooseMenuItems('Print or export', 'Print pools');
    await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ html: '<h1>Pools</h1>' }));
  });

  it('shares an export with its byte order mark', async () => {
    renderDesk();
    mockApi({ [`GET ${PATH}/entries.csv`]: () => new Response('\uFEFFA') });
    await chooseMenuItems('Print or export', 'Export entries');
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        'file:///cache/Deccan-Open-entries.csv',
        expect.anything(),
      ),
    );
    expect([...File.mock.results[0].value.write.mock.calls[0][0]]).toEqual([
      0xef, 0xbb, 0xbf, 0x41,
    ]);
  });
});
