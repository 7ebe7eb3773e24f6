import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { getCenter, searchMap, tapMarker } from '../mapActions';
import { openApp, type Preview } from '../preview';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 300;

async function waitUntil(page: Page, name: string, check: () => Promise<boolean>): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (await check()) return;
    await page.waitForTimeout(POLL_INTERVAL_MS);
  }
  assert.fail(`Timed out waiting until ${name}`);
}

/** Opens the map, then blocks every request, the preview's own server included. */
async function openOfflineMap(preview: Preview, scenario: string) {
  const { page, errors } = await openApp(preview, { scenario });
  await page
    .getByTestId(/^map-(pin|cluster)-/)
    .first()
    .waitFor();
  await page.evaluate('Promise.all([...document.fonts].map((font) => font.load()))');
  await page.evaluate('services.network.setConnected(false)');
  await page.route(/^https?:/, (route) => {
    errors.push(`Request while offline: ${route.request().url()}`);
    return route.abort();
  });
  return { page, errors };
}

export const flows: Record<string, (preview: Preview) => Promise<void>> = {
  async 'pans, zooms, searches and opens a museum offline'(preview) {
    const { page, errors } = await openOfflineMap(preview, 'map-location-denied');
    const metMarker = page.getByTestId(/^map-(pin|cluster)-wd-Q160236$/);
    const start = await getCenter(metMarker);

    await page.mouse.move(80, 300);
    await page.mouse.down();
    await page.mouse.move(140, 400, { steps: 20 });
    await page.mouse.up();
    await waitUntil(page, 'the marker follows the drag', async () => {
      const { x, y } = await getCenter(metMarker);
      return Math.abs(x - start.x - 60) < 12 && Math.abs(y - start.y - 100) < 12;
    });

    await page.getByTestId('map-scale').getByText('5 km').waitFor();
    await page.mouse.dblclick(150, 250, { delay: 20 });
    await page.getByTestId('map-scale').getByText('2 km').waitFor();

    await searchMap(page, "musee d'orsay");
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Musée d'Orsay/ })
      .click();
    await page.getByText(/Rue de la Légion d'Honneur/).waitFor();

    await page.getByRole('button', { name: 'Back' }).click();
    await tapMarker(page, 'map-pin-wd-Q23402');
    await page.getByRole('heading', { name: "Musée d'Orsay" }).waitFor();
    assert.deepEqual(errors, []);
    await page.close();
  },

  async 'pinches to zoom offline'(preview) {
    const { page, errors } = await openOfflineMap(preview, 'map-location-denied');
    const session = await page.context().newCDPSession(page);
    const touch = (type: 'touchStart' | 'touchMove', offset: number) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [-1, 1].map((side, id) => ({ id, x: 160 + side * offset, y: 330 })),
      });
    await touch('touchStart', 20);
    for (let offset = 30; offset <= 150; offset += 10) await touch('touchMove', offset);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await page.getByTestId('map-scale').getByText('1 km').waitFor();
    assert.deepEqual(errors, []);
    await page.close();
  },
};
