import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildPage } from '@/tests/builders';
import { buildGame, buildVenueCard, buildVenueSummary } from '@/tests/game-builders';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { CopyGameScreen } from './copy-game-screen';
import { EditGameScreen } from './edit-game-screen';
import { NewGameScreen } from './new-game-screen';

const VENUE_NAME = 'Lakeview Shuttle Arena';

const getSaveRequests = () => mockApi({}).filter(({ route }) => !route.startsWith('GET'));

async function getSavedBody() {
  await waitFor(() => expect(getSaveRequests()).toHaveLength(1));
  return getSaveRequests()[0]!.body;
}

beforeEach(() => {
  signIn();
  mockApi({
    'GET /venues': buildPage([buildVenueCard()]),
    'GET /venues/venue-1': { ...buildVenueSummary(), status: 'published' },
    'GET /search': { places: [], venues: [], isApproximate: true },
    'POST /games': buildGame(),
    'PUT /games/game-1': buildGame(),
  });
});

describe('NewGameScreen', () => {
  const submit = () => fireEvent.press(screen.getByRole('button', { name: 'Create game' }));

  async function renderForm(preset = {}) {
    const app = renderScreen(<NewGameScreen {...preset} />);
    fireEvent.changeText(await screen.findByLabelText('Cost per player'), '₹ 120');
    return app;
  }

  async function pickTime(instant: string) {
    fireEvent.press(screen.getByLabelText(/^Start time/));
    fireEvent(await screen.findByTestId('system-picker'), 'valueChange', {}, new Date(instant));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
  }

  it("creates a game for tonight at the player's level by default", async () => {
    await renderForm();
    fireEvent.press(screen.getByText('Choose a venue'));
    fireEvent.press(await screen.findByText(VENUE_NAME));
    submit();
    expect(await getSavedBody()).toMatchObject({
      venue: { kind: 'existing', id: 'venue-1' },
      startsAt: '2027-01-10T13:30:00.000Z',
      level: 'Open',
      costPerPlayerPaise: 12_000,
      slots: 4,
    });
  });

  it('opens the new game', async () => {
    const app = await renderForm({ venueId: 'venue-1' });
    submit();
    await waitFor(() => expect(app.getPathname()).toBe('/games/game-1'));
  });

  it('takes the venue, start and length of a booking', async () => {
    const startsAt = '2027-01-12T12:00:00.000Z';
    await renderForm({ venueId: 'venue-1', startsAt, durationMin: '120' });
    submit();
    expect(await getSavedBody()).toMatchObject({
      venue: { id: 'venue-1' },
      startsAt,
      durationMin: 120,
    });
  });

  it('does not ask the holder of a booking to book a court', async () => {
    await renderForm({ venueId: 'venue-1', startsAt: '2027-01-12T12:00:00.000Z' });
    expect(screen.queryByLabelText('Book a court')).toBeNull();
  });

  it("asks to book a court once the time differs from the booking's", async () => {
    await renderForm({ venueId: 'venue-1', startsAt: '2027-01-12T12:00:00.000Z' });
    await pickTime('2027-01-12T15:00:00Z');
    expect(await screen.findByLabelText('Book a court')).toBeOnTheScreen();
  });

  it('says that a free game needs a cost of 0', async () => {
    await renderForm({ venueId: 'venue-1' });
    fireEvent.changeText(screen.getByLabelText('Cost per player'), '');
    submit();
    expect(await screen.findByText('Enter the cost, or 0 if the game is free.')).toBeOnTheScreen();
  });

  it('ignores presets that make no sense', async () => {
    await renderForm({ venueId: 'gone', startsAt: 'soon', durationMin: 'long' });
    expect(screen.getByLabelText('Start time: 7:00 pm')).toBeOnTheScreen();
  });

  it('takes the time from the system picker', async () => {
    await renderForm({ venueId: 'venue-1' });
    await pickTime('2027-01-10T15:00:00Z');
    submit();
    expect(await getSavedBody()).toMatchObject({ startsAt: '2027-01-10T15:00:00.000Z' });
  });

  it('refuses a time that has passed', async () => {
    await renderForm({ venueId: 'venue-1' });
    await pickTime('2027-01-10T01:00:00Z');
    submit();
    expect(await screen.findByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  });

  it('asks for a venue', async () => {
    await renderForm();
    submit();
    expect(await screen.findByText('Choose a venue.')).toBeOnTheScreen();
  });

  it('takes a typed venue, named after the search and in the profile city', async () => {
    await renderForm();
    fireEvent.press(screen.getByText('Choose a venue'));
    fireEvent.changeText(await screen.findByLabelText('Search venues'), 'Colony Hall');
    fireEvent.press(screen.getByText('Type in a venue'));
    fireEvent.press(await screen.findByText('Use this venue'));
    await screen.findByText('Colony Hall, Hyderabad');
    submit();
    expect(await getSavedBody()).toMatchObject({
      venue: { kind: 'typed', name: 'Colony Hall', city: 'Hyderabad', state: 'Telangana' },
    });
  });

  it('links to booking at the chosen venue', async () => {
    const app = await renderForm({ venueId: 'venue-1' });
    fireEvent.press(screen.getByLabelText('Book a court'));
    expect(app.getPathname()).toBe('/venues/venue-1');
  });

  it('repeats the idempotency key after a lost connection', async () => {
    mockApi({ 'POST /games': failWithNetworkError });
    await renderForm({ venueId: 'venue-1' });
    submit();
    await screen.findByText('Needs connection');
    submit();
    await waitFor(() => expect(getSaveRequests()).toHaveLength(2));
    const [first, second] = getSaveRequests().map(({ headers }) => headers.get('idempotency-key'));
    expect(first).toEqual(expect.any(String));
    expect(second).toBe(first);
  });
});

describe('CopyGameScreen', () => {
  it('creates the same game on the next matching weekday', async () => {
    const pastGame = buildGame({ startsAt: '2026-12-29T13:30:00.000Z', notes: 'Feather shuttles' });
    mockApi({ 'GET /games/game-1': pastGame });
    renderScreen(<CopyGameScreen id="game-1" />);
    fireEvent.press(await screen.findByRole('button', { name: 'Create game' }));
    expect(await getSavedBody()).toMatchObject({
      venue: { kind: 'existing', id: 'venue-1' },
      startsAt: '2027-01-12T13:30:00.000Z',
      costPerPlayerPaise: 12_000,
      notes: 'Feather shuttles',
    });
  });
});

describe('EditGameScreen', () => {
  function renderEditor(overrides = {}) {
    mockApi({ 'GET /games/game-1': buildGame({ viewerRole: 'host', ...overrides }) });
    renderScreen(<EditGameScreen id="game-1" />);
  }

  it('saves a change with the other details as they were', async () => {
    renderEditor();
    fireEvent.changeText(await screen.findByLabelText('Cost per player'), '150');
    fireEvent.press(screen.getByText('Save changes'));
    expect(await getSavedBody()).toMatchObject({
      costPerPlayerPaise: 15_000,
      startsAt: '2027-01-10T13:30:00.000Z',
      durationMin: 90,
    });
  });

  it('keeps at least as many places as players', async () => {
    renderEditor({ slots: 3 });
    expect(await screen.findByLabelText(/^Decrease players/i)).toBeDisabled();
  });

  it("shows the server's refusal at its field", async () => {
    const fields = { slots: '4 players have joined.' };
    mockApi({ 'PUT /games/game-1': refuse(400, 'Some details need another look.', { fields }) });
    renderEditor();
    fireEvent.press(await screen.findByText('Save changes'));
    await waitFor(() => expect(screen.queryByText('3 are in, including you')).toBeNull());
    expect(screen.getAllByText(fields.slots)).not.toHaveLength(0);
  });

  it('is closed to a player who is not the host', async () => {
    renderEditor({ viewerRole: 'player' });
    expect(await screen.findByText('Only the host can edit this game.')).toBeOnTheScreen();
  });
});
