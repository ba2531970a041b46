import { applyDrawEdit, deriveDraw, type Draw } from '@shuttle-adda/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildCategory, buildNamedEntry, buildTournament } from '@/tests/builders';
import {
  buildDraw,
  buildDrawRecord,
  buildMatchRecords,
  buildNamedEntries,
  mockDrawApi,
} from '@/tests/draw-builders';
import { mockApi, refuse } from '@/tests/mock-api';
import { emitLiveEvent } from '@/tests/mock-web-socket';
import { renderScreen } from '@/tests/render-screen';
import { DeskDrawsTab } from './desk-draws-tab';
import { DrawTab } from './draw-tab';
import { PodiumTab } from './podium-tab';
import { StandingsTab } from './standings-tab';

// Positions are computed from the text size, which the presets set to 200%.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

/** Confirms one game for each `[winner, loser, losingScore]`, by entry number. */
function playMatches(initialDraw: Draw, results: number[][]): Draw {
  return results.reduce((draw, [winnerNumber, loserNumber, losingScore = 15]) => {
    const entryIds = [winnerNumber, loserNumber].map((number) => `entry-${number}`);
    const match = draw.matches.find(
      ({ entryA, entryB }) => entryIds.includes(entryA) && entryIds.includes(entryB),
    );
    const game =
      match.entryA === entryIds[0] ? { a: 21, b: losingScore } : { a: losingScore, b: 21 };
    const result = { ...match, status: 'done', winner: entryIds[0], games: [game] };
    return deriveDraw({
      ...draw,
      matches: draw.matches.map((other) => (other === match ? result : other)),
    });
  }, initialDraw);
}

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

  it('mounts only the nearby matches of a 256-entry bracket', async () => {
    renderScreen(<DrawTab tournament={mockDrawApi(buildDraw(256, 'knockout'))} />);
    expect((await screen.findAllByLabelText(/versus/)).length).toBeLessThan(60);
    fireEvent.scroll(screen.getByTestId('bracket'), {
      nativeEvent: { contentOffset: { y: 6500 } },
    });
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

describe('StandingsTab', () => {
  it('names the criterion that decided a tie', async () => {
    const draw = playMatches(buildDraw(3), [
      [1, 2, 15],
      [2, 3, 19],
      [3, 1, 18],
    ]);
    renderScreen(<StandingsTab tournament={mockDrawApi(draw)} />);
    expect(
      await screen.findByText('Top 2 go through. Places 1–3 decided on point difference.'),
    ).toBeOnTheScreen();
  });

  it('marks a no-show and counts its walkovers', async () => {
    const draw = applyDrawEdit(buildDraw(3), { type: 'markNoShow', entryId: 'entry-1' });
    const entries = buildNamedEntries(3).map((entry) => ({ ...entry, noShow: entry.number === 1 }));
    renderScreen(<StandingsTab tournament={mockDrawApi(draw, entries)} />);
    expect(
      await screen.findByLabelText('3. Sameer, No-show, won 0, lost 2, games −2, points −42'),
    ).toBeOnTheScreen();
  });

  it('explains that a knockout has no table', async () => {
    renderScreen(<StandingsTab tournament={mockDrawApi(buildDraw(4, 'knockout'))} />);
    expect(await screen.findByText('Knockout only')).toBeOnTheScreen();
  });
});

describe('PodiumTab', () => {
  it('is empty before the semifinals', async () => {
    renderScreen(<PodiumTab tournament={mockDrawApi(buildDraw(4, 'knockout'))} />);
    expect(await screen.findByText('No places decided yet')).toBeOnTheScreen();
  });

  it('shows the champion and two joint thirds', async () => {
    const draw = playMatches(buildDraw(4, 'knockout'), [
      [1, 4],
      [2, 3],
      [2, 1],
    ]);
    renderScreen(<PodiumTab tournament={mockDrawApi(draw)} />);
    expect(await screen.findByText('Champion')).toBeOnTheScreen();
    expect(screen.getAllByText('Joint third')).toHaveLength(2);
  });

  it('has no third step in a draw without semifinals', async () => {
    const draw = playMatches(buildDraw(2, 'knockout'), [[1, 2]]);
    renderScreen(<PodiumTab tournament={mockDrawApi(draw)} />);
    expect(await screen.findByText('2', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText('3', { includeHiddenElements: true })).toBeNull();
  });
});

describe('DeskDrawsTab', () => {
  it('opens the editor', async () => {
    const app = renderScreen(<DeskDrawsTab tournament={mockDrawApi(buildDraw(6))} />);
    fireEvent.press(await screen.findByText('Edit draw'));
    expect(app.getPathname()).toBe('/categories/category-1/draw-editor');
  });

  it('reports a late entry', async () => {
    renderScreen(<DeskDrawsTab tournament={mockDrawApi(buildDraw(6), buildNamedEntries(7))} />);
    expect(await screen.findByText('1 late entry is not in the draw yet.')).toBeOnTheScreen();
  });

  it('reports an entry without a partner', async () => {
    const entries = [...buildNamedEntries(2), buildNamedEntry(3, 'Tarun')];
    const categories = [buildCategory({ type: 'doubles' })];
    renderScreen(<DeskDrawsTab tournament={mockDrawApi(buildDraw(2), entries, { categories })} />);
    expect(
      await screen.findByText('Out of the draw until a partner is added: Tarun.'),
    ).toBeOnTheScreen();
  });
});
