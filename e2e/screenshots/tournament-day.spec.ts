import { requireSuccess } from '../../packages/server/tests/support/api-client';
import { callMatch } from '../../packages/server/tests/support/schedule';
import { playMatch, sendRallies } from '../../packages/server/tests/support/scoring';
import { createFinal, createKnockout } from '../../packages/server/tests/support/scoring-setup';
import {
  buildTournamentInput,
  createTournament,
} from '../../packages/server/tests/support/tournaments';
import { createUser } from '../../packages/server/tests/support/users';
import { getText, pressButton } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureState,
  captureWhenShown,
  signInAsSeedUser,
  test,
} from '../support/screenshots';
import { getLiveTournamentId } from '../support/seed';

const LONG_NAMES = [
  'Venkatalakshmi Subramaniam',
  'प्रिया शर्मा',
  'முருகன் சுப்பிரமணியன்',
  "Joel D'Souza",
  'Kiran S',
  'Tarun D',
  'Imran H',
];

test('live', async ({ server, openApp }) => {
  const page = await openApp('/live', await signInAsSeedUser(server, 'ananya'));
  await getText(page, 'Connected').waitFor();
  await captureScreen(page, 'live');
  await pressButton(page, /change tournament$/);
  await captureState(page, 'live-menu');
  await pressButton(page, 'Close');
  await captureFetchStates(page, 'live');
});

test('live list', async ({ openApp }) => {
  const page = await openApp('/live?tournamentId=all');
  await getText(page, 'Watch').waitFor();
  await captureScreen(page, 'live-list');
  await page.route('**/tournaments?phase=live', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.reload();
  await getText(page, 'No tournament is on right now').waitFor();
  await captureState(page, 'live-empty');
});

test('live scores of one tournament', async ({ server, openApp }) => {
  const tournamentId = await getLiveTournamentId(await signInAsSeedUser(server, 'ravi'));
  const page = await openApp(`/tournaments/${tournamentId}/live`);
  await getText(page, 'Connected').waitFor();
  await captureScreen(page, 'live-scores');
  await getText(page, 'Latest results').evaluate((heading) => heading.scrollIntoView());
  await captureState(page, 'live-scores-results');
  await captureFetchStates(page, 'live-scores');
});

test('live before and after play', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const page = await openApp(`/live?tournamentId=${(await createTournament(organiser)).id}`);
  await captureWhenShown(page, 'Play has not started', 'live-not-started');

  const { tournamentId } = await playMatch(organiser, await createFinal(organiser));
  await page.goto(`/app/live?tournamentId=${tournamentId}`);
  await captureWhenShown(page, 'Every match has been played', 'live-finished');
  await pressButton(page, 'Open the hall display');
  await captureWhenShown(page, 'Scan for this tournament', 'display-finished');
});

test('hall display', async ({ server, openApp }) => {
  const organiser = await signInAsSeedUser(server, 'ravi');
  const page = await openApp(
    `/tournaments/${await getLiveTournamentId(organiser)}/display`,
    organiser,
  );
  await getText(page, 'Coming up').waitFor();
  await captureScreen(page, 'display');
  await captureFetchStates(page, 'display');
});

test('a call, and a match without a court', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const player = await createUser(server, { name: 'Ananya Nair' });
  const [partnerName, ...names] = LONG_NAMES as [string, ...string[]];
  const pairs = [[player, partnerName], names.slice(0, 2), names.slice(2, 4), names.slice(4)];
  const { tournament, matches } = await createKnockout(organiser, pairs);
  await sendRallies(organiser, matches[1]!, 'AABAB');
  const page = await openApp(`/live?tournamentId=${tournament.id}`, player);
  await getText(page, 'Connected').waitFor();
  await captureState(page, 'live-without-courts');
  await callMatch(organiser, matches[0]!, tournament.courts[0]!.id);
  await getText(page, 'You are called to Court 1').waitFor();
  await captureScreen(page, 'live-called');
  await pressButton(page, 'Dismiss the call');
  await pressButton(page, 'Open the hall display');
  await getText(page, 'Come to court').waitFor();
  await captureScreen(page, 'display-called');
  await requireSuccess(
    organiser.put(
      `/tournaments/${tournament.id}`,
      buildTournamentInput(new Date(), {
        courtNames: ['1', '2', '3', '4', '5'].map((number) => `Court ${number}`),
        categories: tournament.categories,
      }),
    ),
  );
  await getText(page, 'Court 5').waitFor({ state: 'attached' });
  await captureScreen(page, 'display-six-tiles');
});
