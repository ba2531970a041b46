import type { Page } from '@playwright/test';
import {
  createDrawnTournament,
  createUncheckedEntries,
} from '../../packages/server/tests/support/draws';
import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';

// These tests use no pointer and no visible text: only roles, accessible names and keys.

async function activateButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).press('Enter');
}

/** Waits for the sheet to close, since the page behind it is inert until then. */
async function expectGroup(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('group', { name })).toBeVisible();
}

test('every edit of a pool draw works by role and name', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { categoryId } = await createDrawnTournament(organiser, 7);
  const page = await openApp(`/categories/${categoryId}/draw-editor`, organiser);

  await test.step('generate', async () => {
    await activateButtons(page, 'Redraw', 'Set seeds', 'Entrant 1, seed 1');
    await activateButtons(page, 'Preview draw', 'Save draw');
    await expectGroup(page, 'Entrant 2, entry 2, Pool A');
  });
  await test.step('addPool', async () => {
    await activateButtons(page, 'Add a pool');
    await page.getByRole('checkbox', { name: 'Entrant 1' }).press('Space');
    await activateButtons(page, 'Continue with 1 entry', 'Add pool');
    await expectGroup(page, 'Entrant 1, entry 1, Pool C');
  });
  await test.step('moveEntry', async () => {
    await activateButtons(page, 'Options for Entrant 1', 'Move to another pool', /^Pool A,/);
    await activateButtons(page, 'Save move');
    await expectGroup(page, 'Entrant 1, entry 1, Pool A');
  });
  await test.step('removePool', async () => {
    await activateButtons(page, 'Remove Pool C', 'Remove pool');
    await expect(page.getByRole('heading', { name: 'Pool C' })).toHaveCount(0);
  });
  await test.step('markNoShow and reinstate', async () => {
    await activateButtons(page, 'Options for Entrant 1', 'Mark as no-show', 'Mark no-show');
    await expectGroup(page, 'Entrant 1, entry 1, Pool A, No-show');
    await activateButtons(page, 'Options for Entrant 1', 'Clear no-show', 'Bring back in');
    await expectGroup(page, 'Entrant 1, entry 1, Pool A, Not checked in');
  });
  await test.step('withdraw', async () => {
    await activateButtons(page, 'Options for Entrant 1', 'Withdraw', 'Withdraw entry');
    await expectGroup(page, 'Entrant 1, entry 1, Pool A, Withdrawn');
  });
  await test.step('lock and unlock', async () => {
    await activateButtons(page, 'Lock draw', 'Unlock draw');
    await expect(page.getByRole('button', { name: 'Add a pool' })).toBeVisible();
  });
});

test('every edit of a knockout draw works by role and name', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { categoryId } = await createDrawnTournament(organiser, 3, { format: 'knockout' });
  await createUncheckedEntries(organiser, categoryId, ['Late Lata']);
  const page = await openApp(`/categories/${categoryId}/draw-editor`, organiser);

  await activateButtons(page, 'Options for Late Lata', 'Add to the draw', 'Add to draw');
  await expectGroup(page, 'Late Lata, entry 4, Semifinal 1');
  await activateButtons(page, 'Options for Late Lata', 'Swap places', 'Entrant 3, Semifinal 2');
  await activateButtons(page, 'Save swap');
  await expectGroup(page, 'Late Lata, entry 4, Semifinal 2');
});

test('moving the focus reaches the entries that start off screen', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { categoryId } = await createDrawnTournament(organiser, 48);
  const page = await openApp(`/categories/${categoryId}/draw-editor`, organiser);
  const focusedElement = page.locator(':focus');
  const focusedNames = new Set<string | null>();

  await page.getByRole('button', { name: 'Add a late entry' }).focus();
  for (let index = 0; index < 48; index++) {
    await page.keyboard.press('Tab');
    await expect(focusedElement).toBeInViewport();
    await expect(focusedElement).toHaveAccessibleName(/^Options for Entrant/);
    focusedNames.add(await focusedElement.getAttribute('aria-label'));
  }
  expect(focusedNames.size).toBe(48);
});
