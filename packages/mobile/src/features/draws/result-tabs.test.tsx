import { applyDrawEdit } from '@shuttle-adda/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildCategory, buildNamedEntry } from '@/tests/builders';
import { buildDraw, buildNamedEntries, mockDrawApi, playMatches } from '@/tests/draw-builders';
import { renderScreen } from '@/tests/render-screen';
import { DeskDrawsTab } from './desk-draws-tab';
import { PodiumTab } from './podium-tab';
import { StandingsTab } from './standings-tab';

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

  it('marks no qualifying place before the first result', async () => {
    renderScreen(<StandingsTab tournament={mockDrawApi(buildDraw(3))} />);
    await screen.findByText('Pool A');
    expect(screen.queryByLabelText(/in a qualifying place/)).toBeNull();
  });

  it('marks the top two once the pool has a result', async () => {
    renderScreen(<StandingsTab tournament={mockDrawApi(playMatches(buildDraw(3), [[1, 2]]))} />);
    expect(await screen.findAllByLabelText(/in a qualifying place/)).toHaveLength(2);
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

  it('opens the page of either partner of a pair', async () => {
    const draw = playMatches(buildDraw(2, 'knockout'), [[1, 2]]);
    const entries = [buildNamedEntry(1, 'Arjun / Kiran'), buildNamedEntry(2, 'Manoj / Tarun')];
    const app = renderScreen(<PodiumTab tournament={mockDrawApi(draw, entries)} />);
    fireEvent.press(await screen.findByLabelText('Champion, Kiran, Hyderabad'));
    expect(app.getPathname()).toBe('/players/user-kiran');
  });

  it('promises no places in a cancelled tournament', async () => {
    const tournament = mockDrawApi(buildDraw(4, 'knockout'), undefined, { status: 'cancelled' });
    renderScreen(<PodiumTab tournament={tournament} />);
    expect(await screen.findByText('No places were decided')).toBeOnTheScreen();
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

  it('opens the podium once the final is played', async () => {
    const draw = playMatches(buildDraw(2, 'knockout'), [[1, 2]]);
    const app = renderScreen(<DeskDrawsTab tournament={mockDrawApi(draw)} />);
    fireEvent.press(await screen.findByLabelText('Podium of Open Singles'));
    expect(app.getSearchParams()).toMatchObject({ tab: 'podium' });
  });

  it('keeps a draw editable whose final is a walkover', async () => {
    const draw = applyDrawEdit(buildDraw(2, 'knockout'), {
      type: 'markNoShow',
      entryId: 'entry-1',
    });
    renderScreen(<DeskDrawsTab tournament={mockDrawApi(draw)} />);
    expect(await screen.findByText('Edit draw')).toBeOnTheScreen();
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
