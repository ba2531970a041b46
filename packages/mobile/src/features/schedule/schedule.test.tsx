import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { playSuccessHaptic } from '@/platform/haptics';
import { buildTournament } from '@/tests/builders';
import { failWithNetworkError, mockApi, refuse, type MockRequest } from '@/tests/mock-api';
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
import { DeskCourtsTab } from './desk-courts-tab';
import { NextMatchCard } from './next-match-card';
import { ScheduleTab } from './schedule-tab';

jest.mock('@/platform/haptics', () => ({
  playLightHaptic: jest.fn(),
  playSuccessHaptic: jest.fn(),
}));

let requests: MockRequest[];

beforeEach(() => {
  signIn();
  requests = mockTournamentDay();
});

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) fireEvent.press(await screen.findByLabelText(name));
}

function expectLastWrite(route: string, body: unknown) {
  return waitFor(() =>
    expect(requests.findLast((request) => !request.route.startsWith('GET'))).toMatchObject({
      route,
      body,
    }),
  );
}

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

  it('says that there is no schedule before the draw', async () => {
    renderScreen(<ScheduleTab tournament={buildTournament()} />);
    expect(await screen.findByText('No schedule yet')).toBeOnTheScreen();
  });
});

describe('DeskCourtsTab', () => {
  beforeEach(async () => {
    mockApi({
      'GET /tournaments/tournament-1/staff': [
        { id: 'staff-1', number: 1, player: { kind: 'shown', name: 'Meena S' } },
      ],
    });
    renderScreen(<DeskCourtsTab tournament={LIVE_TOURNAMENT} />);
    await screen.findByText('Queue');
  });

  it("calls a free court's next match with one tap", async () => {
    await pressButtons('Call to Court 2');
    await expectLastWrite('POST /matches/match-2/call', {
      courtId: 'court-2',
      overridesRest: false,
    });
  });

  it('asks before overriding the rest', async () => {
    mockApi({
      'POST /matches/match-2/call': refuse(409, 'Dev C is resting until 10:10 am.', {
        code: 'player_resting',
      }),
    });
    await pressButtons('Call to Court 2', 'Call now');
    await expectLastWrite('POST /matches/match-2/call', { overridesRest: true });
  });

  it('shows where a busy player is', async () => {
    mockApi({ 'POST /matches/match-2/call': refuse(409, 'Dev C is on Court 1.') });
    await pressButtons('Call to Court 2');
    expect(await screen.findByText('Dev C is on Court 1.')).toBeOnTheScreen();
  });

  it('says that a call needs a connection', async () => {
    mockApi({ 'POST /matches/match-2/call': failWithNetworkError });
    await pressButtons('Call to Court 2');
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('turns on automatic calling', async () => {
    fireEvent(await screen.findByLabelText('Call matches automatically'), 'valueChange', true);
    await expectLastWrite('PATCH /tournaments/tournament-1/schedule', { isAutoCalling: true });
  });

  it('saves the minimum rest', async () => {
    await pressButtons(/^Start time and rest/, 'Increase minimum rest', 'Save');
    await expectLastWrite('PATCH /tournaments/tournament-1/schedule', { minRestMinutes: 15 });
  });

  it('moves a match up', async () => {
    await pressButtons(/^3\. Nikhil B/, 'Move up');
    await expectLastWrite('PUT /matches/match-4/queue-index', { index: 1 });
  });

  it('holds a match', async () => {
    await pressButtons(/^3\. Nikhil B/, /^Hold/);
    await expectLastWrite('PUT /matches/match-4/hold', { isHeld: true });
  });

  it('assigns a match to a court', async () => {
    await pressButtons(/^3\. Nikhil B/, 'Assign a court', 'Court 1');
    await expectLastWrite('PATCH /matches/match-4/assignment', { courtId: 'court-1' });
  });

  it('assigns a scorer to a court', async () => {
    await pressButtons('Options for Court 2', 'Choose a scorer', 'Meena S');
    await expectLastWrite('PATCH /tournaments/tournament-1/courts/court-2', { staffId: 'staff-1' });
  });

  it('closes a court', async () => {
    await pressButtons('Options for Court 2', /^Close the court/);
    await expectLastWrite('PATCH /tournaments/tournament-1/courts/court-2', { isClosed: true });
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

  it('can be dismissed', async () => {
    await receiveCall();
    await pressButtons('Dismiss the call');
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
