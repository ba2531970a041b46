import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { playSuccessHaptic } from '@/platform/haptics';
import { buildTournament } from '@/tests/builders';
import { mockApi } from '@/tests/mock-api';
import { emitLiveEvent } from '@/tests/mock-web-socket';
import { renderScreen, signIn } from '@/tests/render-screen';
import {
  buildPlayerTournament,
  buildQuarterfinal,
  buildSchedule,
  LIVE_TOURNAMENT,
  mockTournamentDay,
} from '@/tests/schedule-builders';
import { CallBanner } from './call-banner';
import { NextMatchCard } from './next-match-card';
import { ScheduleTab } from './schedule-tab';

jest.mock('@/platform/haptics', () => ({
  playLightHaptic: jest.fn(),
  playSuccessHaptic: jest.fn(),
}));

beforeEach(() => {
  signIn();
  mockTournamentDay();
});

describe('ScheduleTab', () => {
  it('shows the estimated time of a waiting match', async () => {
    renderScreen(<ScheduleTab tournament={LIVE_TOURNAMENT} />);
    expect(
      await screen.findByLabelText(
        'Nikhil B vs Farhan A, Open Singles · Quarterfinal, About 11:40 am',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the results', async () => {
    mockTournamentDay({
      matches: [buildQuarterfinal(1, { status: 'done', games: [{ a: 21, b: 9 }] })],
    });
    renderScreen(<ScheduleTab tournament={LIVE_TOURNAMENT} />);
    fireEvent.press(await screen.findByRole('tab', { name: 'Results' }));
    expect(await screen.findByLabelText(/Arjun R vs Manoj J, 21–9/)).toBeOnTheScreen();
  });

  it("finds a player's matches by name", async () => {
    renderScreen(<ScheduleTab tournament={LIVE_TOURNAMENT} />);
    fireEvent.changeText(await screen.findByLabelText('Find a player’s matches'), ' sneha');
    expect(screen.getByLabelText(/^Priya M vs Sneha I/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Nikhil B vs Farhan A/)).toBeNull();
  });

  it('offers to clear a search without results', async () => {
    renderScreen(<ScheduleTab tournament={LIVE_TOURNAMENT} />);
    fireEvent.changeText(await screen.findByLabelText('Find a player’s matches'), 'Zoya');
    fireEvent.press(screen.getByLabelText('Clear filters'));
    expect(screen.getByLabelText(/^Nikhil B vs Farhan A/)).toBeOnTheScreen();
  });

  it('has no order of play once the tournament has ended', async () => {
    const tournament = { ...LIVE_TOURNAMENT, status: 'cancelled' };
    mockTournamentDay({ tournament });
    renderScreen(<ScheduleTab tournament={tournament} />);
    await screen.findByText('No results');
    expect(screen.queryByText('Order of play')).toBeNull();
  });

  it('says that there is no schedule before the draw', async () => {
    renderScreen(<ScheduleTab tournament={buildTournament()} />);
    expect(await screen.findByText('No schedule yet')).toBeOnTheScreen();
  });
});

describe('NextMatchCard', () => {
  it('gives the opponent and the matches ahead', async () => {
    mockApi({ 'GET /me/next-matches': [buildPlayerTournament()] });
    renderScreen(<NextMatchCard />);
    expect(
      await screen.findByText('vs Vikram N · Open Singles, quarterfinal · 1 match ahead'),
    ).toBeOnTheScreen();
  });

  it('names the day of a match that is not today', async () => {
    mockApi({
      'GET /me/next-matches': [
        buildPlayerTournament({ courtName: null, estimatedStartAt: '2027-01-11T03:30:00Z' }),
      ],
    });
    renderScreen(<NextMatchCard />);
    expect(await screen.findByText('Tomorrow, about 9:00 am')).toBeOnTheScreen();
  });
});

describe('CallBanner', () => {
  async function receiveCall() {
    mockApi({ 'GET /me/next-matches': [buildPlayerTournament()] });
    renderScreen(
      <>
        <NextMatchCard />
        <CallBanner />
      </>,
    );
    await screen.findByText('Court 2 · about 11:40 am');
    mockApi({
      'GET /me/next-matches': [
        buildPlayerTournament({ state: 'called', calledAt: '2027-01-10T04:30:00Z' }),
      ],
    });
    await emitLiveEvent({ type: 'schedule.updated', record: buildSchedule() });
    await screen.findByText('You are called to Court 2');
  }

  it('plays one haptic for a call', async () => {
    await receiveCall();
    await emitLiveEvent({ type: 'schedule.updated', record: buildSchedule() });
    expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it('announces the call to a screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await receiveCall();
    expect(announce).toHaveBeenCalledWith('You are called to Court 2');
  });

  it('can be dismissed', async () => {
    await receiveCall();
    fireEvent.press(screen.getByLabelText('Dismiss the call'));
    expect(screen.queryByText('You are called to Court 2')).toBeNull();
  });

  it('disappears when the match starts', async () => {
    await receiveCall();
    mockApi({ 'GET /me/next-matches': [buildPlayerTournament({ state: 'playing' })] });
    await emitLiveEvent({
      type: 'match.updated',
      record: buildQuarterfinal(3, { status: 'live' }),
    });
    await screen.findByText('Playing on Court 2');
    expect(screen.queryByText('You are called to Court 2')).toBeNull();
  });
});
