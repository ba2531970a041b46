import type { Page } from '@playwright/test';
import { getField, getText, pressButton } from './locators';

export async function fillBasics(page: Page, name: string): Promise<void> {
  await getField(page, 'Tournament name').fill(name);
  await pressButton(page, /^Venue:/);
  await pressButton(page, /^Type in a venue/);
  await getField(page, 'Venue name').fill('Officers’ Club Hall');
  await pressButton(page, /^City:/);
  await getField(page, 'Search city or town').fill('Bangalore');
  await pressButton(page, 'Bengaluru, Karnataka');
  await pressButton(page, 'Use this venue');
  await getField(page, 'UPI ID').fill('smashclub@examplebank');
}

export async function advanceToStep(page: Page, stepTitle: string): Promise<void> {
  await pressButton(page, 'Next');
  await getText(page, `of 5 · ${stepTitle}`).waitFor();
}
