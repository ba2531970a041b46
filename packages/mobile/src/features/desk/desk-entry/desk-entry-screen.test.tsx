import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildCategory, buildTournament } from '@/tests/builders';
import { renderDesk, walkIn } from '@/tests/desk-helpers';
import { fillField, pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { DeskEntryScreen } from './desk-entry-screen';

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

  it('starts with the category of its link', async () => {
    const categories = [
      buildCategory(),
      buildCategory({ id: 'category-2', name: 'Elite Singles' }),
    ];
    renderDesk(<DeskEntryScreen tournamentId="tournament-1" categoryId="category-2" />, [], {
      'GET /tournaments/tournament-1': buildTournament({ viewerRole: 'organiser', categories }),
    });
    expect(await screen.findByRole('radio', { name: 'Elite Singles' })).toBeChecked();
  });

  it('leads to the draw editor for a drawn category', async () => {
    const categories = [buildCategory({ isDrawn: true })];
    renderDesk(deskEntryScreen, [], {
      'GET /tournaments/tournament-1': buildTournament({ viewerRole: 'organiser', categories }),
    });
    await pressButton('Open the draw editor');
    expect(screen).toHavePathname('/categories/category-1/draw-editor');
  });

  it('asks before discarding a typed partner', async () => {
    signIn();
    const categories = [buildCategory({ type: 'doubles' })];
    mockApi({
      'GET /tournaments/tournament-1': buildTournament({ viewerRole: 'organiser', categories }),
    });
    renderScreen(<></>, { 'desk-entry': () => deskEntryScreen });
    await act(async () => router.push('/desk-entry'));
    await fillField('Partner’s name', 'Kiran');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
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
