import { applyDrawEdit } from '@shuttle-adda/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildTournament } from '@/tests/builders';
import {
  buildDraw,
  buildDrawRecord,
  buildMatchRecords,
  mockDrawApi,
  playMatches,
} from '@/tests/draw-builders';
import { press } from '@/tests/interactions';
import { mockApi, refuse } from '@/tests/mock-api';
import { emitLiveEvent } from '@/tests/mock-web-socket';
import { renderScreen } from '@/tests/render-screen';
import { DrawTab } from './draw-tab';

// Positions are computed from the text size, which the presets set to 200%.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

describe('DrawTab', () => {
  it('says that the draw is not out yet', async () => {
    renderScreen(<DrawTab tournament={buildTournament()} />);
    expect(await screen.findByText('The draw is not out yet')).toBeOnTheScreen();
  });

  it("lists a pool's matches on request", async () => {
    renderScreen(<DrawTab tournament={mockDrawApi(buildDraw(6))} />);
    fireEvent.press(await screen.findByLabelText('Show 3 matches of Pool A'));
    expect(screen.getByLabelText(/^Jai versus Anil/)).toBeOnTheScreen();
  });

  it('names the source of each undecided side in the bracket', async () => {
    renderScreen(<DrawTab tournament={mockDrawApi(buildDraw(6))} />);
    fireEvent.press(await screen.findByLabelText('Knockout'));
    expect(screen.getByLabelText(/^Pool A winner versus Pool B runner-up/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Winner of SF 1 versus Winner of SF 2/)).toBeOnTheScreen();
  });

  it('advances an entry that has a bye', async () => {
    renderScreen(<DrawTab tournament={mockDrawApi(buildDraw(3, 'knockout'))} />);
    expect(await screen.findByLabelText(/^Sameer versus Winner of SF 2/)).toBeOnTheScreen();
  });

  it("shows a match's court and estimated time", async () => {
    const queued = {
      matchId: 'final-k-0',
      upNextCourtId: 'court-2',
      estimatedStartAt: '2027-01-10T06:10:00Z',
      blocker: null,
    };
    mockApi({
      'GET /tournaments/tournament-1/schedule': {
        tournamentId: 'tournament-1',
        version: 1,
        queue: [queued],
      },
    });
    renderScreen(<DrawTab tournament={mockDrawApi(buildDraw(2, 'knockout'))} />);
    expect(await screen.findByText('Court 2 · about 11:40 am')).toBeOnTheScreen();
  });

  it('opens a match from the bracket', async () => {
    const app = renderScreen(<DrawTab tournament={mockDrawApi(buildDraw(2, 'knockout'))} />);
    fireEvent.press(await screen.findByLabelText(/^Sameer versus Rohit/));
    expect(app.getPathname()).toBe('/matches/final-k-0');
  });

  it('advances the winner of a live result', async () => {
    const draw = buildDraw(4, 'knockout');
    renderScreen(<DrawTab tournament={mockDrawApi(draw)} />);
    await screen.findByText('Semifinals');
    const [semifinal] = buildMatchRecords(playMatches(draw, [[4, 1]]));
    await emitLiveEvent({ type: 'match.updated', record: { ...semifinal, version: 2 } });
    expect(await screen.findByLabelText(/^Jai versus Winner of SF 2/)).toBeOnTheScreen();
  });

  it('discards a draw event that is older than the one shown', async () => {
    const draw = buildDraw(6);
    renderScreen(<DrawTab tournament={mockDrawApi(draw)} />);
    await screen.findByText('Pool A');
    const grownDraw = applyDrawEdit(draw, { type: 'addPool', entryIds: [] });
    await emitLiveEvent({ type: 'draw.updated', record: buildDrawRecord(grownDraw, 3) });
    await emitLiveEvent({ type: 'draw.updated', record: buildDrawRecord(draw, 2) });
    expect(screen.getByText('Pool C')).toBeOnTheScreen();
  });

  it('shows a 256-entry bracket one section at a time', async () => {
    renderScreen(<DrawTab tournament={mockDrawApi(buildDraw(256, 'knockout'))} />);
    expect((await screen.findAllByLabelText(/versus/)).length).toBeLessThan(60);
    for (let index = 0; index < 4; index++) await press('Next section');
    expect(screen.getByText('Section 5 of 8')).toBeOnTheScreen();
    expect(screen.getByText('Rohit')).toBeOnTheScreen();
    expect(screen.queryByText('Sameer')).not.toBeOnTheScreen();
  });

  it('offers Retry when the draw fails to load', async () => {
    const tournament = mockDrawApi(buildDraw(6));
    mockApi({ 'GET /categories/category-1/draw': refuse(500, 'Something went wrong.') });
    renderScreen(<DrawTab tournament={tournament} />);
    expect(await screen.findByText('Retry')).toBeOnTheScreen();
  });
});
