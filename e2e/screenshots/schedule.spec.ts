import { requireSuccess } from '../../packages/server/tests/support/api-client';
import { createDrawnTournament } from '../../packages/server/tests/support/draws';
import { checkInEntries } from '../../packages/server/tests/support/entries';
import { playBySeed } from '../../packages/server/tests/support/seeded-play';
import { createTournament } from '../../packages/server/tests/support/tournaments';
import { createUser } from '../../packages/server/tests/support/users';
import { getField, getText, pressButton, selectTab } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureState,
  captureWhenShown,
  signInAsSeedUser,
  test,
} from '../support/screenshots';
import { getLiveTournamentId } from '../support/seed';

const SCHEDULE_PATH = /^\/tournaments\/[^/]+\/schedule$/;

test('schedule', async ({ server, openApp }) => {
  const player = await signInAsSeedUser(server, 'ananya');
  const page = await openApp(
    `/tournaments/${await getLiveTournamentId(player)}?tab=schedule`,
    player,
  );
  await getText(page, 'Order of play').waitFor();
  await captureScreen(page, 'schedule');
  await selectTab(page, 'Results');
  await captureState(page, 'schedule-results');
  await getField(page, 'Find a player’s matches').fill('Saina');
  await captureWhenShown(page, 'No matches for these filters', 'schedule-no-matches');
  await pressButton(page, /^Your next match/);
  await getText(page, /^Times move with the pace of play/).waitFor();
  await captureScreen(page, 'match-waiting');
});

test('desk courts', async ({ server, openApp }) => {
  const organiser = await signInAsSeedUser(server, 'ravi');
  const page = await openApp(
    `/tournaments/${await getLiveTournamentId(organiser)}/desk?tab=courts`,
    organiser,
  );
  await getText(page, 'Court 1').waitFor();
  await captureScreen(page, 'desk-courts');
  await pressButton(page, /min rest$/);
  await captureState(page, 'desk-courts-timings');
  await pressButton(page, 'Close');
  await pressButton(page, 'Options for Court 1');
  await captureState(page, 'desk-courts-court-menu');
  await pressButton(page, 'Choose a scorer');
  await captureState(page, 'desk-courts-scorer');
  await pressButton(page, 'Close');
  await getText(page, /^Queue$/).evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureState(page, 'desk-courts-queue');
  await pressButton(page, /^3\. /);
  await captureState(page, 'desk-courts-match-menu');
  await pressButton(page, 'Assign a court');
  await captureState(page, 'desk-courts-assign-court');
});

test('schedule and desk courts offline, loading and failed', async ({ server, openApp }) => {
  const organiser = await signInAsSeedUser(server, 'ravi');
  const tournamentPath = `/tournaments/${await getLiveTournamentId(organiser)}`;
  const schedulePage = await openApp(`${tournamentPath}?tab=schedule`);
  await getText(schedulePage, 'Order of play').waitFor();
  await captureFetchStates(schedulePage, 'schedule', SCHEDULE_PATH);
  const deskPage = await openApp(`${tournamentPath}/desk?tab=courts`, organiser);
  await getText(deskPage, 'Court 1').waitFor();
  await captureFetchStates(deskPage, 'desk-courts', SCHEDULE_PATH);
});

test('before the draw', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { id } = await createTournament(organiser);
  const schedulePage = await openApp(`/tournaments/${id}?tab=schedule`);
  await captureWhenShown(schedulePage, 'No schedule yet', 'schedule-empty');
  const deskPage = await openApp(`/tournaments/${id}/desk?tab=courts`, organiser);
  await captureWhenShown(deskPage, 'No matches to call yet', 'desk-courts-empty');
});

test('desk courts from check-in to the finish', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const names = ['Venkata Subrahmanya Sai Anil Gollapudi', 'प्रिया शर्मा', 'முருகன்'];
  const drawn = await createDrawnTournament(organiser, names);
  const page = await openApp(`/tournaments/${drawn.tournament.id}/desk?tab=courts`, organiser);
  await getText(page, 'have not checked in').waitFor();
  await captureScreen(page, 'desk-courts-unchecked');
  await pressButton(page, /^1\. /);
  await captureWhenShown(page, 'as a no-show', 'desk-courts-unchecked-menu');
  await pressButton(page, 'Close');

  await checkInEntries(organiser, drawn.tournament.id, drawn.entryIds);
  await playBySeed(organiser, drawn, ['groups']);
  await getText(page, 'Up next · Open Singles · Final').waitFor();
  await pressButton(page, /^Call to Court/);
  await captureWhenShown(page, 'Call before the rest is over?', 'desk-courts-rest');
  await pressButton(page, 'Call now');
  await captureWhenShown(page, /^Called at/, 'desk-courts-called');

  await playBySeed(organiser, drawn);
  await getText(page, 'Every match has been played').waitFor();
  await captureScreen(page, 'desk-courts-complete');
  await requireSuccess(organiser.post(`/tournaments/${drawn.tournament.id}/finish`));
  await captureWhenShown(page, 'Play is over', 'desk-courts-ended');
});
