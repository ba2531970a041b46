import type { Locator, Page } from '@playwright/test';

export async function moveMouseTo(page: Page, target: Locator): Promise<void> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 10 });
}

/** Presses the mouse button on the grip of an entry in the draw editor. */
export async function pickUpEntry(page: Page, entryNumber: number): Promise<void> {
  await page.getByTestId(`drag-handle-${entryNumber}`).hover();
  await page.mouse.down();
}
