import type { Page as ResultPage } from '../../packages/server/src/http/pagination';
import type { TournamentSummary } from '../../packages/server/src/modules/tournaments/tournaments.schemas';
import { requireSuccess, type ApiClient } from '../../packages/server/tests/support/api-client';
import { createDrawnTournament } from '../../packages/server/tests/support/draws';
import { playBySeed } from '../../packages/server/tests/support/seeded-play';
import { createTournament } from '../../packages/server/tests/support/tournaments';
import { createUser } from '../../packages/server/tests/support/users';
import { getText, pressButton, selectOption, selectTab } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureWhenShown,
  signInAsSeedUser,
  test,
} from '../support/screenshots';

const PAIRS = [
  'Venkata Subrahmanya Sai Anil Gollapudi / முருகன் சுப்பிரமணியன்',
  "प्रिया शर्मा / Maria D'Souza",
  'Sameer Patil / Rohit Kulkarni',
  'Lata Krishnan / Venkatalakshmi Subramaniam',
  'Imran Hussain / Jai Varma',
  'Omkar Lele / Dev Chauhan',
];

async function findTournament(
  client: ApiClient,
  phase: string,
  name: string,
): Promise<TournamentSummary> {
  const { body } = await client.get<ResultPage<TournamentSummary>>(`/tournaments?phase=${phase}`);
  return body.items.find((tournament) => tournament.name.startsWith(name))!;
}

test('draw, standings and podium', async ({ server, openApp }) => {
  const player = await signInAsSeedUser(server, 'ananya');
  const { id } = await findTournament(player, 'live', 'Deccan Open');
  const page = await openApp(`/tournaments/${id}?tab=draw`, player);
  await getText(page, 'Quarterfinals').waitFor();
  await captureScreen(page, 'draw-knockout');
  await selectTab(page, 'Pools');
  await captureScreen(page, 'draw-pools');
  await selectOption(page, 'Elite Doubles');
  await captureWhenShown(page, 'Semifinals', 'draw-doubles');
  await selectTab(page, 'Podium');
  await captureWhenShown(page, 'No places decided yet', 'podium-empty');
  await selectTab(page, 'Standings');
  await selectOption(page, 'Advanced Singles');
  await captureScreen(page, 'standings');
  await captureFetchStates(page, 'standings');

  const finished = await findTournament(player, 'finished', 'Pearl City');
  const podiumPage = await openApp(`/tournaments/${finished.id}?tab=podium`);
  await getText(podiumPage, 'Runner-up').waitFor();
  await captureScreen(podiumPage, 'podium');
});

test('large bracket', async ({ server, openApp }) => {
  const { tournament } = await createDrawnTournament(await createUser(server), 200, {
    format: 'knockout',
  });
  const page = await openApp(`/tournaments/${tournament.id}?tab=draw`);
  await getText(page, 'Bye').waitFor();
  await captureScreen(page, 'draw-large');
});

test('desk draws and history', async ({ server, openApp }) => {
  const organiser = await signInAsSeedUser(server, 'ravi');
  const { id } = await findTournament(organiser, 'live', 'Deccan Open');
  const page = await openApp(`/tournaments/${id}/desk?tab=draws`, organiser);
  await getText(page, 'Edit draw').waitFor();
  await captureScreen(page, 'desk-draws');
  await pressButton(page, 'History of Advanced Singles');
  await getText(page, 'Marked as a no-show').waitFor();
  await captureScreen(page, 'draw-history');
  await captureFetchStates(page, 'draw-history');
});

test('results of a doubles category', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const drawn = await createDrawnTournament(organiser, PAIRS, {
    type: 'doubles',
    name: 'Open Doubles',
    poolSize: 3,
  });
  const { id } = drawn.tournament;
  const page = await openApp(`/tournaments/${id}?tab=standings`);
  await captureWhenShown(page, '3 to play', 'standings-unplayed');
  await playBySeed(organiser, drawn, ['groups', 'semifinal']);
  await selectTab(page, 'Podium');
  await captureWhenShown(page, 'Joint third', 'podium-partial');
  await playBySeed(organiser, drawn);
  await getText(page, 'Champion').waitFor();
  await captureScreen(page, 'podium-doubles');

  const desk = await openApp(`/tournaments/${id}/desk?tab=draws`, organiser);
  await captureWhenShown(desk, 'Complete', 'desk-draws-complete');
  await requireSuccess(organiser.post(`/tournaments/${id}/finish`));
  await captureWhenShown(
    await openApp(`/categories/${drawn.categoryId}/draw-editor`, organiser),
    'can no longer be changed',
    'draw-editor-ended',
  );
});

test('before the draw', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { id, categories } = await createTournament(organiser);
  await captureWhenShown(await openApp(`/tournaments/${id}?tab=draw`), 'not out yet', 'draw-empty');
  const page = await openApp(`/tournaments/${id}/desk?tab=draws`, organiser);
  await captureWhenShown(page, 'Not drawn', 'desk-draws-empty');
  await pressButton(page, `Make the draw: ${categories[0]!.name}`);
  await captureWhenShown(page, 'Not enough entries yet', 'draw-editor-empty');
  await pressButton(page, 'History');
  await captureWhenShown(page, 'No changes yet', 'draw-history-empty');
});
