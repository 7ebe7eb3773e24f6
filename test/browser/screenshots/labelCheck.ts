import type { Page } from 'playwright-core';

import type { Screenshot } from '../screenshot';

async function captureAndWait(page: Page, text: string): Promise<void> {
  await page.getByTestId('shutter').last().click();
  await page.getByText(text).waitFor();
}

async function readLabel(page: Page): Promise<void> {
  await page.getByTestId('shutter').last().click();
  await page.getByTestId('label-field-title').waitFor();
}

export const screenshots: Screenshot[] = [
  { name: 'label-capture', scenario: 'label-correct', isMain: true },
  { name: 'label-reading', interact: (page) => captureAndWait(page, 'Reading the label') },
  { name: 'label-correct', interact: readLabel },
  { name: 'label-every-status', isMain: true, interact: readLabel },
  { name: 'label-other-work', interact: readLabel },
  { name: 'label-save-failed', interact: readLabel },
  { name: 'label-unreadable', interact: (page) => captureAndWait(page, 'Move closer') },
  {
    name: 'label-recognition-failed',
    interact: (page) => captureAndWait(page, 'Something went wrong'),
  },
];
