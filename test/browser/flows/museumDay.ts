import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { listAccessibilityViolations, openApp, type Preview } from '../preview';

async function completeWelcome(page: Page): Promise<void> {
  for (const questionNumber of [1, 2, 3, 4])
    await page.getByTestId(`welcome-${questionNumber}-detective`).click();
  await page.getByTestId('welcome-reveal-continue').click();
  await page.getByTestId('welcome-camera-continue').click();
  await page.getByTestId('welcome-location-skip').click();
}

async function takePhoto(page: Page): Promise<void> {
  await page.locator('img[src^="data:image/jpeg"]:visible').first().waitFor({ state: 'attached' });
  await page.getByRole('button', { name: 'Take photo' }).click();
}

async function expectAccessibleText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  assert.deepEqual(await listAccessibilityViolations(page), []);
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export const flows = {
  async 'a new visitor scans a painting, checks its label and finds it after a restart'(
    preview: Preview,
  ) {
    const { page, errors } = await openApp(preview);
    await completeWelcome(page);
    await takePhoto(page);
    await expectAccessibleText(page, 'Verified Match');

    await pressButton(page, 'Wall label');
    await takePhoto(page);
    await expectAccessibleText(page, /^Match$/);

    await page.reload();
    await page.getByRole('tab', { name: 'Collection' }).click();
    await expectAccessibleText(page, '4 more for Bronze');
    assert.deepEqual(errors, []);
    await page.close();
  },

  async 'a second scan continues after a purchase'(preview: Preview) {
    const { page, errors } = await openApp(preview, { scenario: 'scanner-free-scan-used' });
    await takePhoto(page);
    await expectAccessibleText(page, 'Restore purchases');
    await page.getByTestId('paywall-subscribe').click();
    await expectAccessibleText(page, 'Verified Match');
    assert.deepEqual(errors, []);
    await page.close();
  },

  async 'dragging the comparison slider moves its divider'(preview: Preview) {
    const { page, errors } = await openApp(preview, { scenario: 'result-likely' });
    await page.getByRole('slider').hover();
    await page.mouse.down();
    await page.mouse.move(388, 200, { steps: 10 });
    await page.mouse.up();
    await page.locator('[role="slider"][aria-valuenow="100"]').waitFor();
    assert.deepEqual(errors, []);
    await page.close();
  },

  async 'a corrupt file from the library shows its cause'(preview: Preview) {
    const { page, errors } = await openApp(preview);
    await completeWelcome(page);
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose a photo');
    await (
      await fileChooser
    ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') });
    await expectAccessibleText(page, "Couldn't read this photo");
    assert.deepEqual(errors, []);
    await page.close();
  },
};
