import type { Page } from 'playwright-core';

import type { Screenshot } from '../screenshot';

const press = (testId: string) => (page: Page) => page.getByTestId(testId).click();

const pressUntilText = (testId: string, text: string) => async (page: Page) => {
  await press(testId)(page);
  await page.getByText(text).waitFor();
};

export const screenshots: Screenshot[] = [
  { name: 'settings', isMain: true },
  {
    name: 'settings-end',
    scenario: 'settings',
    interact: (page) => page.getByTestId('settings-version').scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-collector-type',
    scenario: 'settings',
    interact: press('settings-collector-type'),
  },
  {
    name: 'settings-clear-history',
    scenario: 'settings',
    interact: press('settings-clear-history'),
  },
  {
    name: 'settings-delete-everything',
    scenario: 'settings',
    interact: press('settings-delete-everything'),
  },
  { name: 'settings-licences', isMain: true },
  {
    name: 'settings-licence-text',
    scenario: 'settings-licences',
    interact: press('licence-tinybase'),
  },
  { name: 'settings-backup', isMain: true },
  { name: 'settings-backup-saving', interact: pressUntilText('backup-save', '66%') },
  {
    name: 'settings-backup-saved',
    scenario: 'settings-backup',
    interact: pressUntilText('backup-save', 'Backup saved'),
  },
  { name: 'settings-backup-disk-full', interact: pressUntilText('backup-save', "Couldn't save") },
  { name: 'settings-backup-new-phone' },
  {
    name: 'settings-backup-restored',
    scenario: 'settings-backup-new-phone',
    interact: pressUntilText('backup-restore', 'Backup restored'),
  },
  { name: 'settings-backup-truncated', isMain: true, interact: press('backup-restore') },
];
