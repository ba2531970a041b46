import { createFinal } from '../../packages/server/tests/support/scoring-setup';
import { createUser } from '../../packages/server/tests/support/users';
import { addRallies, expectPoints, getRallyButton } from '../support/court-mode';
import { expect, test } from '../support/fixtures';
import { getText } from '../support/locators';

test('a game to 21 ends 30–29 after 29–29', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const match = await createFinal(organiser, { bestOf: 1, points: 21 });
  const court = await openApp(`/matches/${match.id}/court`, organiser);
  for (let points = 1; points <= 29; points++) {
    await addRallies(court, 'Arjun R');
    await addRallies(court, 'Manoj J');
  }
  await expectPoints(court, 29, 29);

  await addRallies(court, 'Arjun R');

  await expectPoints(court, 30, 29);
  await expect(getRallyButton(court, 'Arjun R')).toContainText('Winner');
  const viewer = await openApp(`/matches/${match.id}`);
  await expectPoints(viewer, 30, 29);
  await expect(getText(viewer, 'Awaiting confirmation')).toBeVisible();
});
