import { pressButton } from '../support/locators';
import { captureFetchStates, captureScreen, captureState, test } from '../support/screenshots';

test('tournament list', async ({ openApp }) => {
  const page = await openApp('/tournaments');
  await page
    .getByRole('button', { name: 'See finished tournaments' })
    .waitFor({ state: 'attached' });
  await captureScreen(page, 'tournaments');
  for (const group of ['Date', 'Category', 'Fee', 'Prize', 'City']) {
    await pressButton(page, `${group}: Any`);
    await captureState(page, `tournaments-filter-${group.toLowerCase()}`);
    await pressButton(page, 'Close');
  }
  await captureFetchStates(page, 'tournaments');
});
