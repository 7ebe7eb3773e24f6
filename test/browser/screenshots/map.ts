import type { Page } from 'playwright-core';

import { searchMap, tapMarker } from '../mapActions';
import type { Screenshot } from '../screenshot';

function clickTestId(testId: string): (page: Page) => Promise<void> {
  return (page) => page.getByTestId(testId).click();
}

function scrollToVisitDetails(page: Page): Promise<void> {
  return page.getByTestId('museum-visit').scrollIntoViewIfNeeded();
}

export const screenshots: Screenshot[] = [
  { name: 'map-world' },
  { name: 'map-region' },
  { name: 'map-city', isMain: true },
  { name: 'map-antimeridian' },
  {
    name: 'map-nearby-list',
    scenario: 'map-city',
    isMain: true,
    async interact(page) {
      await page.getByTestId('map-scale').waitFor();
      await page.getByTestId('map-sheet-header').click();
    },
  },
  { name: 'map-filter-visited', scenario: 'map-city', interact: clickTestId('map-filter-visited') },
  { name: 'map-filter-empty', scenario: 'map-region', interact: clickTestId('map-filter-visited') },
  {
    name: 'map-coincident',
    async interact(page) {
      await tapMarker(page, /^map-cluster-/);
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'map-search-empty', scenario: 'map-world', interact: clickTestId('map-search') },
  {
    name: 'map-search-results',
    scenario: 'map-city',
    isMain: true,
    interact: (page) => searchMap(page, 'new york'),
  },
  { name: 'map-no-results', scenario: 'map-world', interact: (page) => searchMap(page, 'xyzzy') },
  { name: 'map-location-denied', interact: clickTestId('map-locate') },
  { name: 'map-location-unavailable', scenario: 'map-region', interact: clickTestId('map-locate') },
  { name: 'map-no-basemap' },
  { name: 'map-unreadable' },
  { name: 'museum-info-hours', isMain: true, interact: scrollToVisitDetails },
  { name: 'museum-info-published-hours', interact: scrollToVisitDetails },
  { name: 'museum-info-name-only' },
  { name: 'museum-info-summary-fallback' },
  { name: 'museum-info-directions', interact: clickTestId('museum-directions') },
  { name: 'museum-info-no-navigation-app', interact: clickTestId('museum-directions') },
];
