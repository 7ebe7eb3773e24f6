import type { Page } from 'playwright-core';

import type { Screenshot } from '../screenshot';

function openHistory(page: Page): Promise<void> {
  return page.getByTestId('segment-history').click();
}

function openViewer(page: Page): Promise<void> {
  return page.getByTestId('open-viewer').click();
}

async function scrollToTestId(page: Page, testId: string): Promise<void> {
  await page
    .getByTestId(testId)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const screenshots: Screenshot[] = [
  { name: 'collection-empty', isMain: true },
  { name: 'collection-museums', isMain: true },
  { name: 'collection-history', isMain: true, interact: openHistory },
  {
    name: 'collection-delete',
    scenario: 'collection-history',
    async interact(page) {
      await openHistory(page);
      await page.getByTestId('delete-find').first().click();
    },
  },
  {
    name: 'collection-no-museums',
    interact: (page) => page.getByTestId('segment-museums').click(),
  },
  { name: 'checklist-none-found' },
  { name: 'checklist-partial', isMain: true },
  { name: 'checklist-gold' },
  { name: 'album-with-checklist', isMain: true },
  {
    name: 'album-scrolled',
    scenario: 'album-with-checklist',
    isMain: true,
    interact: (page) => scrollToTestId(page, 'work-met-671456'),
  },
  { name: 'album-without-checklist' },
  { name: 'album-empty' },
  { name: 'album-name-only' },
  { name: 'work-found', isMain: true },
  { name: 'work-not-found' },
  {
    name: 'work-record',
    scenario: 'work-found',
    isMain: true,
    interact: (page) => scrollToTestId(page, 'delete-work-find'),
  },
  { name: 'work-removed' },
  { name: 'work-viewer', scenario: 'work-found', interact: openViewer },
  {
    name: 'work-viewer-zoomed',
    scenario: 'work-found',
    async interact(page) {
      await openViewer(page);
      await page.getByTestId('zoom-in').click();
    },
  },
  { name: 'catalogue', isMain: true },
  {
    name: 'catalogue-results',
    scenario: 'catalogue',
    interact: (page) => page.getByTestId('catalogue-search').fill('cezanne'),
  },
  {
    name: 'catalogue-no-results',
    scenario: 'catalogue',
    interact: (page) => page.getByTestId('catalogue-search').fill('zzz'),
  },
];
