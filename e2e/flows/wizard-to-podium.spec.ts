import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createUser } from '../../packages/server/tests/support/users';
import { addRallies } from '../support/court-mode';
import { pickScreenshot } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton, selectOption, selectTab } from '../support/locators';
import { advanceToStep, fillBasics } from '../support/wizard';

async function publishTournament(page: Page): Promise<void> {
  await pressButton(page, 'Create tournament');
  await fillBasics(page, 'Monsoon Masters');
  await advanceToStep(page, 'Categories');
  await pressButton(page, 'Add a category');
  await pressButton(page, 'Save category');
  await advanceToStep(page, 'Format');
  await advanceToStep(page, 'Scoring');
  await selectOption(page, 'One game to 21');
  for (const round of [/^Groups,/, /^Final,/]) {
    await pressButton(page, round);
    await selectOption(page, '11');
    await pressButton(page, 'Save round');
  }
  await advanceToStep(page, 'Review');
  await pressButton(page, 'Publish');
}

async function addDeskEntry(desk: Page, name: string): Promise<void> {
  await getField(desk, 'Player’s name').fill(name);
  await pressButton(desk, 'Add entry · ₹300 cash');
  await expect(getField(desk, 'Player’s name')).toHaveValue('');
}

/** Starts on the list of matches to score, and returns to it. */
async function scoreMatch(page: Page, winnerName: string, loserName: string): Promise<void> {
  await pressButton(
    page,
    new RegExp(`^(${winnerName} vs ${loserName}|${loserName} vs ${winnerName})`),
  );
  await addRallies(page, winnerName, 11);
  await pressButton(page, 'Confirm result');
  await getText(page, 'Result confirmed').waitFor();
  await pressButton(page, 'Back');
}

test('a tournament runs from the wizard to the podium', async ({ server, openApp }) => {
  test.slow();
  const organiser = await createUser(server);
  const desk = await openApp('/tournaments', organiser);
  await test.step('the organiser publishes it', () => publishTournament(desk));
  await desk.getByRole('button', { name: 'Organiser desk' }).waitFor();
  const tournamentPath = new URL(desk.url()).pathname.replace('/app', '');

  const phone = await openApp(tournamentPath, await createUser(server, { name: 'Asha Rao' }));
  await test.step('a player pays and is approved', async () => {
    await pressButton(phone, 'Enter Open Singles');
    await pressButton(phone, 'Continue to payment');
    await pickScreenshot(phone);
    await pressButton(phone, 'Submit entry');
    await pressButton(desk, 'Organiser desk');
    await pressButton(desk, /^Approve/);
    await expect(getText(phone, 'Approved')).toBeVisible();
  });

  await test.step('two players pay at the desk', async () => {
    await pressButton(desk, 'Desk entry');
    await addDeskEntry(desk, 'Bela Sen');
    await addDeskEntry(desk, 'Charu Das');
    await pressButton(desk, 'Back');
  });

  await test.step('the organiser makes the draw', async () => {
    await selectTab(desk, 'Draws');
    await pressButton(desk, 'Make the draw: Open Singles');
    await pressButton(desk, 'Generate draw');
    await pressButton(desk, 'Save draw');
    await pressButton(desk, 'Lock draw');
    await desk.getByRole('button', { name: 'Unlock draw' }).waitFor();
    await pressButton(desk, 'Back');
  });

  const spectator = await openApp(`${tournamentPath}?tab=podium`);
  await test.step('the pool and the final are scored', async () => {
    const court = await openApp('/me/scoring', organiser);
    await scoreMatch(court, 'Asha Rao', 'Bela Sen');
    await scoreMatch(court, 'Asha Rao', 'Charu Das');
    await scoreMatch(court, 'Bela Sen', 'Charu Das');
    await scoreMatch(court, 'Asha Rao', 'Bela Sen');
    await expect(getText(spectator, /^AR\s*Asha Rao\s*Hyderabad\s*Champion$/)).toBeVisible();
  });

  await test.step('the results are exported', async () => {
    await pressButton(desk, 'Tournament actions');
    await pressButton(desk, 'Print or export');
    const download = desk.waitForEvent('download');
    await pressButton(desk, /^Export results/);
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      'Final,Asha Rao,Bela Sen,11–0,Asha Rao',
    );
  });

  await test.step('finishing awards ranking points', async () => {
    await pressButton(desk, 'Tournament actions');
    await pressButton(desk, 'Finish tournament');
    await getText(desk, 'Finish Monsoon Masters?').waitFor();
    await pressButton(desk, 'Finish tournament');
    await getText(desk, 'Tournament finished').waitFor();
    await phone.goto('/app/rankings');
    await expect(getText(phone, /^100( pts)?$/)).toBeVisible();
  });
});
