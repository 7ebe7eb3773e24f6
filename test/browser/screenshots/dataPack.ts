import type { Page } from 'playwright-core';

import type { Screenshot } from '../screenshot';

function startUpdate(page: Page): Promise<void> {
  return page.getByTestId('start-update').click();
}

function updateUntil(text: string): Screenshot['interact'] {
  return async (page) => {
    await startUpdate(page);
    await page.getByText(text).filter({ visible: true }).last().waitFor();
  };
}

export const screenshots: Screenshot[] = [
  { name: 'pack-unchecked', scenario: 'pack-current' },
  { name: 'pack-current', interact: updateUntil('Up to date') },
  {
    name: 'pack-downloading',
    isMain: true,
    async interact(page) {
      await startUpdate(page);
      await page.locator('[role=progressbar][aria-valuenow]:not([aria-valuenow="0"])').waitFor();
    },
  },
  {
    name: 'pack-paused',
    scenario: 'pack-slow',
    async interact(page) {
      await startUpdate(page);
      await page.getByTestId('pause-update').click();
      await page.getByRole('button', { name: 'Resume' }).waitFor();
    },
  },
  { name: 'pack-updated', interact: updateUntil('Update installed') },
  { name: 'pack-cellular', interact: updateUntil('Update waiting for Wi-Fi') },
  { name: 'pack-failed', interact: updateUntil("Couldn't update") },
  { name: 'pack-refused', interact: updateUntil("Couldn't update") },
  { name: 'pack-offline' },
  {
    name: 'pack-rematch',
    isMain: true,
    interact: (page) => page.getByTestId('rematch-offer').nth(1).waitFor(),
  },
];
