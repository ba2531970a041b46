import { createImage } from '../../packages/server/tests/support/images';
import { awardPlacings } from '../../packages/server/tests/support/rankings';
import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton, selectTab } from '../support/locators';
import { signInWithPasscode } from '../support/sign-in';

test('removing the photo shows initials, and deletion ends sign-in and the ranking name', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server, { name: 'Bhavna Jain', level: 'Open' });
  await awardPlacings(server, await createUser(server), [['champion', user]]);
  const page = await openApp('/me', user);
  const photo = page.locator('img[src^="blob:"], img[src*="/photo"]').filter({ visible: true });

  await pressButton(page, 'Edit profile');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Add photo'),
  ]);
  await fileChooser.setFiles({
    name: 'me.png',
    mimeType: 'image/png',
    buffer: await createImage(600, 600),
  });
  await expect(getText(page, 'Photo saved')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(photo).toHaveCount(1);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Remove photo');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove photo' }).click();
  await expect(getText(page, 'Photo removed')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getText(page, /^BJ$/)).toBeVisible();
  await expect(photo).toHaveCount(0);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await expect(getText(page, '100 ranking points')).toBeVisible();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Back to Play');

  await selectTab(page, 'Rankings');
  await expect(getText(page, 'Deleted player')).toBeVisible();
  await expect(page.getByText(user.name)).toHaveCount(0);

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await pressButton(page, 'Sign in');
  await signInWithPasscode(page, user.username);
  await expect(getText(page, 'That username and passcode do not match.')).toBeVisible();
});
