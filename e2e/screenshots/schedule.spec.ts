import { getText, pressButton, selectTab } from '../support/locators';
import { captureScreen, captureState, signInAsSeedUser, test } from '../support/screenshots';
import { getLiveTournamentId } from '../support/seed';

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
