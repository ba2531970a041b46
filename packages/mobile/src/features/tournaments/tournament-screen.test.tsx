import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { buildCategory, buildPage, buildTournament } from '@/tests/builders';
import { buildEntry } from '@/tests/entry-builders';
import { mockApi, refuse } from '@/tests/mock-api';
import { emitLiveEvent } from '@/tests/mock-web-socket';
import { renderScreen, signIn } from '@/tests/render-screen';
import { MyTournamentsScreen } from './my-tournaments-screen';
import { TournamentScreen } from './tournament-screen';

const ROUTE = 'GET /tournaments/tournament-1';

function renderTournament(overrides = {}) {
  mockApi({ [ROUTE]: buildTournament(overrides) });
  return renderScreen(<TournamentScreen id="tournament-1" />);
}

describe('TournamentScreen', () => {
  it("describes each round's scoring", async () => {
    const roundScoring = [
      { round: 'groups', bestOf: 1, points: 21 },
      { round: 'quarterfinal', bestOf: 3, points: 21 },
    ];
    renderTournament({ categories: [buildCategory({ roundScoring })] });
    expect(
      await screen.findByText('One game to 21\nFrom the quarterfinal, best of 3 to 21'),
    ).toBeOnTheScreen();
  });

  it('opens the entry flow for a signed-in player', async () => {
    signIn();
    const app = renderTournament();
    fireEvent.press(await screen.findByLabelText('Enter Open Singles'));
    expect(app.getPathnameWithParams()).toContain(
      '/tournaments/tournament-1/enter?categoryId=category-1',
    );
  });

  it('offers no entry to a full category', async () => {
    renderTournament({ categories: [buildCategory({ approvedCount: 24 })] });
    await screen.findByText('24 of 24 places taken');
    expect(screen.queryByText('Enter')).toBeNull();
  });

  it('offers no entry after the last day', async () => {
    renderTournament({ startDate: '2027-01-02', endDate: '2027-01-03' });
    await screen.findByText('Open Singles');
    expect(screen.queryByText('Enter')).toBeNull();
  });

  it('shows an unpaid entry as due in its category and in the own entries', async () => {
    signIn();
    mockApi({ 'GET /me/entries': buildPage([buildEntry()]) });
    renderTournament();
    expect(await screen.findAllByText('Payment due')).toHaveLength(2);
  });

  it('follows a status change without a refresh', async () => {
    renderTournament();
    await screen.findByText('Entries open');
    mockApi({ [ROUTE]: buildTournament({ status: 'closed' }) });
    await emitLiveEvent({
      type: 'tournament.updated',
      record: { id: 'tournament-1', status: 'closed', version: 2 },
    });
    expect(await screen.findByText('Entries closed')).toBeOnTheScreen();
  });

  it('shows a banner over cached data when offline', async () => {
    renderTournament();
    await screen.findByText('Open Singles');
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(screen.getByText('Open Singles')).toBeOnTheScreen();
  });

  it('passes its public link to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    renderTournament();
    fireEvent.press(await screen.findByLabelText('Share'));
    const { url, message } = share.mock.calls[0][0];
    expect(Platform.OS === 'ios' ? url : message).toContain(
      'https://shuttleadda.example/app/tournaments/tournament-1',
    );
  });

  it('lets the organiser invite players until the first entry', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    renderTournament({ viewerRole: 'organiser', categories: [buildCategory({ entryCount: 0 })] });
    fireEvent.press(await screen.findByLabelText('Invite players'));
    expect(share).toHaveBeenCalledTimes(1);
  });

  it('offers directions to an unlisted venue', async () => {
    renderTournament({ venue: { ...buildTournament().venue, isListed: false } });
    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  it('goes back to the list after a deep link', async () => {
    const app = renderTournament();
    await screen.findByText('Open Singles');
    fireEvent.press(screen.getByLabelText('Back'));
    expect(app.getPathname()).toBe('/tournaments');
  });

  it('says when the tournament does not exist', async () => {
    mockApi({ [ROUTE]: refuse(404, 'We could not find this tournament.') });
    renderScreen(<TournamentScreen id="tournament-1" />);
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

describe('MyTournamentsScreen', () => {
  it('opens a draft in the wizard', async () => {
    signIn();
    mockApi({ 'GET /me/tournaments': buildPage([buildTournament({ status: 'draft' })]) });
    const app = renderScreen(<MyTournamentsScreen />);
    fireEvent.press(await screen.findByText('Deccan Open'));
    expect(app.getPathname()).toBe('/tournaments/tournament-1/edit');
  });

  it('counts the entries that await review', async () => {
    signIn();
    const categories = [buildCategory({ submittedCount: 4 })];
    mockApi({ 'GET /me/tournaments': buildPage([buildTournament({ categories })]) });
    renderScreen(<MyTournamentsScreen />);
    expect(await screen.findByText('4 entries to review')).toBeOnTheScreen();
  });

  it('asks a guest to sign in', async () => {
    renderScreen(<MyTournamentsScreen />);
    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  });
});
