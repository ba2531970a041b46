import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

export function getRallyButton(page: Page, sideName: string): Locator {
  return page.getByRole('button', { name: `Add a rally for ${sideName}.` });
}

export async function addRallies(page: Page, sideName: string, rallyCount = 1): Promise<void> {
  for (let index = 0; index < rallyCount; index++) await getRallyButton(page, sideName).click();
}

/** The current game's points, in court mode or on the match screen. */
export async function expectPoints(page: Page, pointsA: number, pointsB: number): Promise<void> {
  await expect(page.getByTestId('points-A').filter({ visible: true })).toHaveText(String(pointsA));
  await expect(page.getByTestId('points-B').filter({ visible: true })).toHaveText(String(pointsB));
}
