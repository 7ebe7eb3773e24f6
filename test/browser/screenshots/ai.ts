import type { Page } from 'playwright-core';

import type { Screenshot } from '../screenshot';

function sendDraft(page: Page): Promise<void> {
  return page.getByTestId('ask-send').click();
}

async function sendDraftWithPhoto(page: Page): Promise<void> {
  await page.getByRole('checkbox').click();
  await sendDraft(page);
}

function requestEstimate(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Get AI estimate' }).click();
}

export const screenshots: Screenshot[] = [
  { name: 'ask-suggestions', isMain: true },
  { name: 'ask-consent', isMain: true, interact: sendDraft },
  { name: 'ask-waiting', interact: sendDraftWithPhoto },
  { name: 'ask-conversation', isMain: true },
  { name: 'ask-offline' },
  { name: 'ask-failure', interact: sendDraft },
  { name: 'ask-refusal', interact: sendDraft },
  { name: 'ask-long-title' },
  { name: 'ask-removed-work' },
  { name: 'value-sales', isMain: true },
  { name: 'value-no-sale' },
  { name: 'value-waiting', interact: requestEstimate },
  { name: 'value-estimate', isMain: true },
  { name: 'value-offline' },
  { name: 'value-failure', interact: requestEstimate },
  { name: 'web-search-consent' },
  { name: 'web-search-waiting' },
  { name: 'web-search-opened', isMain: true },
  { name: 'web-search-offline' },
  { name: 'web-search-failure' },
];
