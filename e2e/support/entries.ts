import type { Page } from '@playwright/test';
import { createImage } from '../../packages/server/tests/support/images';
import { getText, pressButton } from './locators';

/** Picks `image` on the payment form. The default is wider than the app may send. */
export async function pickScreenshot(page: Page, image?: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add screenshot');
  const buffer = image ?? (await createImage(2000, 1000));
  await (await fileChooser).setFiles({ name: 'payment.png', mimeType: 'image/png', buffer });
  await getText(page, 'Screenshot added').waitFor();
}

/** From the next page load, the page's camera shows `image`. */
export async function installCamera(page: Page, image: Buffer): Promise<void> {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(
    (imageUrl) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const picture = await createImageBitmap(await (await fetch(imageUrl)).blob());
        const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
        const context = canvas.getContext('2d')!;
        context.fillStyle = 'silver';
        setInterval(() => {
          context.fillRect(0, 0, 640, 480);
          context.drawImage(picture, 190, 110, 260, 260);
        }, 200);
        return canvas.captureStream();
      };
    },
    `data:image/png;base64,${image.toString('base64')}`,
  );
}
