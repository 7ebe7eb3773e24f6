import type { Page } from 'playwright-core';

import type { Screenshot } from '../screenshot';

function waitForCard(page: Page): Promise<void> {
  return page.getByTestId('card-preview').waitFor();
}

export const screenshots: Screenshot[] = [
  { name: 'card-work', isMain: true, interact: waitForCard },
  { name: 'card-museum', isMain: true, interact: waitForCard },
  { name: 'card-collection', interact: waitForCard },
  {
    name: 'card-own-photo',
    scenario: 'card-work',
    async interact(page) {
      await page.getByTestId('card-own-photo').click();
      await page.getByTestId('card-background-2').click();
      await waitForCard(page);
    },
  },
  { name: 'card-empty' },
  { name: 'card-rendering' },
  { name: 'card-failure', interact: (page) => page.getByText("Couldn't make the card").waitFor() },
  {
    name: 'card-share-failure',
    async interact(page) {
      await page.getByTestId('share-card').click();
      await page.getByText("Couldn't share the card").waitFor();
    },
  },
];
