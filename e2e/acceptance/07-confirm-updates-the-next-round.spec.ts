import { createKnockout } from '../../packages/server/tests/support/scoring-setup';
import { createUser } from '../../packages/server/tests/support/users';
import { addRallies, getRallyButton } from '../support/court-mode';
import { expect, test } from '../support/fixtures';
import { getText, pressButton } from '../support/locators';

test('two games lock a best of 3, and Confirm updates the next round', async ({
  server,
  openApp,
}) => {
  const organiser = await createUser(server);
  const entries = [['Priya M'], ['Sneha I'], ['Lata K'], ['Meera D']];
  const { matches } = await createKnockout(organiser, entries, { bestOf: 3, points: 21 });
  const [semifinal, , final] = matches;
  const finalViewer = await openApp(`/matches/${final!.id}`);
  await expect(getText(finalViewer, 'To be decided')).toBeVisible();
  const court = await openApp(`/matches/${semifinal!.id}/court`, organiser);

  await addRallies(court, 'Priya M', 42);

  await expect(getRallyButton(court, 'Priya M')).toBeDisabled();
  await expect(getRallyButton(court, 'Meera D')).toBeDisabled();

  await pressButton(court, 'Confirm result');

  await expect(getText(court, 'Result confirmed')).toBeVisible();
  expect((await organiser.get(`/matches/${semifinal!.id}`)).body.status).toBe('done');
  await expect(getText(finalViewer, 'Priya M')).toBeVisible();
});
