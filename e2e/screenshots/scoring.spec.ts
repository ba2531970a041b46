import { editDraw } from '../../packages/server/tests/support/draws';
import { playMatch, sendEvents } from '../../packages/server/tests/support/scoring';
import { createKnockout } from '../../packages/server/tests/support/scoring-setup';
import { createUser } from '../../packages/server/tests/support/users';
import { addRallies } from '../support/court-mode';
import type { AppServer } from '../support/fixtures';
import { getField, getText, pressButton, selectOption } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureState,
  captureWhenShown,
  signInAsSeedUser,
  test,
} from '../support/screenshots';

const SIDE_A = 'Arjun R / Kiran S';
const SIDE_B = 'Manoj J / Tarun D';
const EARLIER_GAMES = [
  { a: 21, b: 19 },
  { a: 18, b: 21 },
];

async function createSemifinals(server: AppServer) {
  const organiser = await createUser(server);
  const names = [
    SIDE_A,
    'Venkatanarasimha Rajuvaripeta / प्रिया शर्मा',
    "முருகன் / Lionel D'Souza",
    SIDE_B,
  ];
  const entries = names.map((name) => name.split(' / '));
  const { tournament, matches } = await createKnockout(organiser, entries, {
    bestOf: 3,
    points: 21,
  });
  const [match, longNameMatch, final] = matches;
  await organiser.patch(`/matches/${match!.id}/assignment`, { courtId: tournament.courts[0]!.id });
  return { organiser, match: match!, longNameMatch: longNameMatch!, final: final! };
}

test('court mode', async ({ server, openApp }) => {
  const { organiser, match } = await createSemifinals(server);
  const page = await openApp(`/matches/${match.id}/court`, organiser);
  await getText(page, 'Choose server').waitFor();
  await captureState(page, 'court-mode-start');

  await pressButton(page, 'More');
  await captureState(page, 'court-mode-menu');
  await pressButton(page, /^Set score/);
  for (const [index, { a, b }] of [...EARLIER_GAMES, { a: 22, b: 19 }].entries()) {
    await getField(page, `Game ${index + 1}, ${SIDE_A}`).fill(String(a));
    await getField(page, `Game ${index + 1}, ${SIDE_B}`).fill(String(b));
  }
  await pressButton(page, 'Save score');
  await captureState(page, 'court-mode-set-score');
  await getField(page, `Game 3, ${SIDE_A}`).fill('10');
  await getField(page, `Game 3, ${SIDE_B}`).fill('10');
  await pressButton(page, 'Save score');

  await pressButton(page, 'More');
  await pressButton(page, /^Choose server/);
  await selectOption(page, 'Server: Kiran S');
  await captureState(page, 'court-mode-service');
  await selectOption(page, 'Receiver: Tarun D');
  await addRallies(page, SIDE_A);
  await captureState(page, 'court-mode-interval');

  await addRallies(page, SIDE_B, 5);
  await page.context().setOffline(true);
  await addRallies(page, SIDE_A, 6);
  await captureScreen(page, 'court-mode');
  await page.setViewportSize({ width: 740, height: 360 });
  await captureState(page, 'court-mode-landscape');
  await page.setViewportSize({ width: 390, height: 844 });

  await pressButton(page, 'More');
  await pressButton(page, /^Record a retirement/);
  await captureState(page, 'court-mode-retiring-side');
  await pressButton(page, SIDE_B);
  await captureState(page, 'court-mode-retire');
  await pressButton(page, 'Retire');
  await captureScreen(page, 'court-mode-decided');
  await pressButton(page, 'Confirm result');
  await captureState(page, 'court-mode-confirmed');
});

test('court mode on two phones', async ({ server, openApp }) => {
  const { organiser, longNameMatch: match } = await createSemifinals(server);
  const page = await openApp(`/matches/${match.id}/court`, organiser);
  await getText(page, 'Choose server').waitFor();
  await page.context().setOffline(true);
  await addRallies(page, "முருகன் / Lionel D'Souza", 3);
  const games = [...EARLIER_GAMES, { a: 20, b: 18 }];
  await sendEvents(organiser, match, [{ type: 'setScore', games }]);
  await page.context().setOffline(false);
  await getText(page, 'Score not accepted').waitFor();
  await captureScreen(page, 'court-mode-refused');

  await pressButton(page, 'Discard');
  await captureState(page, 'court-mode-discard');
  await pressButton(page, 'Discard score');
  await getText(page, 'Take over').waitFor();
  await captureScreen(page, 'court-mode-read-only');
  await pressButton(page, 'Take over');
  await captureState(page, 'court-mode-take-over');
});

test('court mode without access', async ({ server, openApp }) => {
  const { organiser, match, final } = await createSemifinals(server);
  const cases = [
    ['signed-out', match, null, 'Sign in to continue'],
    ['not-allowed', match, await createUser(server), 'You do not have access'],
    ['waiting', final, organiser, 'Waiting for the players'],
  ] as const;
  for (const [name, { id }, user, title] of cases) {
    const page = await openApp(`/matches/${id}/court`, user);
    await getText(page, title).waitFor();
    await captureState(page, `court-mode-${name}`);
    if (name === 'waiting') await captureFetchStates(page, 'court-mode');
  }
});

test('a walkover', async ({ server, openApp }) => {
  const { organiser, match } = await createSemifinals(server);
  await editDraw(organiser, match.categoryId, { type: 'withdraw', entryId: match.entryB! });
  const page = await openApp(`/matches/${match.id}`, organiser);
  await captureWhenShown(page, 'Walkover', 'match-walkover');
  await page.goto(`/app/matches/${match.id}/court`);
  await captureWhenShown(page, 'Decided by walkover', 'court-mode-walkover');
  await page.goto(`/app/matches/${match.categoryId}`);
  await captureWhenShown(page, 'Not found', 'match-not-found');
});

test('matches to score', async ({ server, openApp }) => {
  const page = await openApp('/me/scoring', await signInAsSeedUser(server, 'ravi'));
  await page.getByRole('button', { name: / vs / }).first().waitFor();
  await captureScreen(page, 'matches-to-score');
  await captureFetchStates(page, 'matches-to-score');

  const emptyPage = await openApp('/me/scoring', await createUser(server));
  await getText(emptyPage, 'No matches to score').waitFor();
  await captureState(emptyPage, 'matches-to-score-empty');

  const guestPage = await openApp('/me/scoring');
  await getText(guestPage, 'Sign in to continue').waitFor();
  await captureState(guestPage, 'matches-to-score-signed-out');
});

test('match and correction', async ({ server, openApp }) => {
  const { organiser, match, longNameMatch } = await createSemifinals(server);
  await sendEvents(organiser, match, [
    { type: 'setScore', games: [...EARLIER_GAMES, { a: 19, b: 15 }] },
    { type: 'rally', side: 'A' },
  ]);
  const viewer = await openApp(`/matches/${match.id}`);
  await getText(viewer, 'Match point').waitFor();
  await captureScreen(viewer, 'match-live');
  await captureFetchStates(viewer, 'match');

  await playMatch(organiser, longNameMatch);
  const page = await openApp(`/matches/${longNameMatch.id}`, organiser);
  await getText(page, 'Winner').waitFor();
  await captureScreen(page, 'match-result');
  await pressButton(page, 'Correct result');
  await getField(page, 'Reason').waitFor();
  await captureScreen(page, 'match-correction');
  await captureFetchStates(page, 'match-correction');

  const strangerPage = await openApp(
    `/matches/${longNameMatch.id}/correct`,
    await createUser(server),
  );
  await getText(strangerPage, 'You do not have access').waitFor();
  await captureState(strangerPage, 'match-correction-not-allowed');
});
