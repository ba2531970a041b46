import { createFinal } from '../../packages/server/tests/support/scoring-setup';
import { createUser } from '../../packages/server/tests/support/users';
import { addRallies, expectPoints } from '../support/court-mode';
import { expect, test } from '../support/fixtures';
import { getText } from '../support/locators';

test('five rallies scored offline reach a viewer after reconnecting', async ({
  server,
  openApp,
}) => {
  const organiser = await createUser(server);
  const match = await createFinal(organiser);
  const viewer = await openApp(`/matches/${match.id}`);
  const court = await openApp(`/matches/${match.id}/court`, organiser);
  await expectPoints(court, 0, 0);

  await court.context().setOffline(true);
  await addRallies(court, 'Arjun R', 3);
  await addRallies(court, 'Manoj J', 2);

  await expectPoints(court, 3, 2);
  await expect(getText(court, 'Offline · 5 saved')).toBeVisible();
  await expect(getText(viewer, 'Not started')).toBeVisible();

  await court.context().setOffline(false);

  await expectPoints(viewer, 3, 2);
  await expectPoints(court, 3, 2);
});
