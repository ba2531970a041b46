import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCategory, buildNamedEntry } from '@/tests/builders';
import { buildDraw, buildDrawRecord } from '@/tests/draw-builders';
import { failWithNetworkError, mockApi, refuse, type MockRequest } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import {
  buildQuarterfinal,
  buildQueuedMatch,
  LIVE_TOURNAMENT,
  mockTournamentDay,
} from '@/tests/schedule-builders';
import { DeskCourtsTab } from './desk-courts-tab';

let requests: MockRequest[];

beforeEach(() => {
  signIn();
  requests = mockTournamentDay();
  mockApi({
    'GET /tournaments/tournament-1/staff': [
      { id: 'staff-1', number: 1, player: { kind: 'shown', name: 'Meena S' } },
    ],
  });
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

async function openCourts() {
  renderScreen(<DeskCourtsTab tournament={LIVE_TOURNAMENT} />);
  await screen.findByText('Queue');
}

describe('DeskCourtsTab', () => {
  beforeEach(openCourts);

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

  it('asks before dropping a changed minimum rest', async () => {
    await pressButtons(/^Start time and rest/, 'Increase minimum rest', 'Close');
    expect(await screen.findByLabelText('Discard')).toBeOnTheScreen();
  });

  it('moves a match up', async () => {
    await pressButtons(/^3\. Nikhil B/, 'Move up');
    await expectLastWrite('PUT /matches/match-4/queue-index', { index: 1 });
  });

  it('holds a match', async () => {
    await pressButtons(/^3\. Nikhil B/, /^Hold/);
    await expectLastWrite('PUT /matches/match-4/hold', { isHeld: true });
  });

  it('confirms a hold', async () => {
    mockApi({ 'PUT /matches/match-4/hold': null });
    await pressButtons(/^3\. Nikhil B/, /^Hold/);
    expect(await screen.findByText('Match on hold')).toBeOnTheScreen();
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

describe('a called match', () => {
  beforeEach(async () => {
    const call = { courtId: 'court-1', calledAt: '2027-01-10T04:00:00Z' };
    mockTournamentDay({
      matches: [buildQuarterfinal(1, call), buildQuarterfinal(2)],
      queue: [buildQueuedMatch('match-2', { upNextCourtId: 'court-2' })],
    });
    await openCourts();
  });

  it('keeps its court ahead of a later court that awaits a call', () => {
    const [firstMenuButton] = screen.getAllByLabelText(/^Options for Court/);
    expect(firstMenuButton).toHaveAccessibleName('Options for Court 1');
  });

  it('shows the time of the call', () => {
    expect(screen.getByText('Called at 9:30 am')).toBeOnTheScreen();
  });
});

describe('an entry that has not checked in', () => {
  beforeEach(async () => {
    mockTournamentDay({
      matches: [buildQuarterfinal(1)],
      queue: [buildQueuedMatch('match-1', { blocker: 'notCheckedIn' })],
    });
    mockApi({
      'GET /categories/category-1/draw': buildDrawRecord(buildDraw(2, 'knockout')),
      'GET /tournaments/tournament-1/entries': [
        buildNamedEntry(1, 'Arjun R'),
        buildNamedEntry(2, 'Manoj J', { checkedIn: false }),
      ],
    });
    await openCourts();
  });

  it('is given as the reason for an idle court', () => {
    expect(screen.getByText(/^1 entry has not checked in/)).toBeOnTheScreen();
  });

  it('is checked in from the menu of its match', async () => {
    await pressButtons(/^1\. Arjun R/, 'Check in Manoj J');
    await expectLastWrite('POST /tournaments/tournament-1/check-ins', {
      entryIds: ['entry-2'],
      checkedIn: true,
    });
  });

  it('is previewed as a no-show from the menu of its match', async () => {
    await pressButtons(/^1\. Arjun R/, 'Mark Manoj J as a no-show');
    await expectLastWrite('POST /categories/category-1/draw/preview', {
      edit: { type: 'markNoShow', entryId: 'entry-2' },
    });
  });
});

describe('after the last result', () => {
  beforeEach(() => {
    mockTournamentDay({ matches: [buildQuarterfinal(1, { status: 'done' })], queue: [] });
  });

  it('finishes the tournament and opens the podium', async () => {
    mockApi({ 'POST /tournaments/tournament-1/finish': null });
    const app = renderScreen(<DeskCourtsTab tournament={LIVE_TOURNAMENT} />);
    await pressButtons('Finish tournament');
    await screen.findByText(/This cannot be undone/);
    fireEvent.press(screen.getAllByLabelText('Finish tournament').at(-1));
    await waitFor(() => expect(app.getSearchParams()).toMatchObject({ tab: 'podium' }));
  });

  it('names a category that still needs its draw', async () => {
    const undrawnCategory = buildCategory({ id: 'category-2', name: 'Mixed', approvedCount: 6 });
    const categories = [...LIVE_TOURNAMENT.categories, undrawnCategory];
    renderScreen(<DeskCourtsTab tournament={{ ...LIVE_TOURNAMENT, categories }} />);
    expect(await screen.findByText(/^Mixed has entries but no draw/)).toBeOnTheScreen();
  });
});
