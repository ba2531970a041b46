import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';
import { getField, pressButton } from '../support/locators';

test('dragging the map west moves the pin east of the typed position', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/venues/new', await createUser(server));
  const map = page.locator('.leaflet-container');
  await map.waitFor();
  await getField(page, 'Latitude').fill('18.52');
  await getField(page, 'Longitude').fill('73.86');

  await map.dragTo(map, {
    sourcePosition: { x: 250, y: 130 },
    targetPosition: { x: 150, y: 130 },
    steps: 5,
  });

  await expect(getField(page, 'Longitude')).toHaveValue(/^73\.8[6-9]\d+$/);
  expect(Number(await getField(page, 'Latitude').inputValue())).toBeCloseTo(18.52, 3);
});

test('Zoom in loads the tiles of the next level', async ({ server, openApp }) => {
  const page = await openApp('/venues/new', await createUser(server));
  const tileUrl = await page.locator('.leaflet-tile').first().getAttribute('src');
  const zoomLevel = Number(tileUrl?.split('/').at(-3));

  await pressButton(page, 'Zoom in');

  await expect(page.locator(`[src*="/tiles/${zoomLevel + 1}/"]`).first()).toBeAttached();
});
