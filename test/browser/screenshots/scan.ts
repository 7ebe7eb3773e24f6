import type { Screenshot } from '../screenshot';

export const screenshots: Screenshot[] = [
  { name: 'scanner-ready', isMain: true },
  { name: 'scanner-free-scan-used' },
  { name: 'scanner-premium' },
  { name: 'scanner-matching', interact: (page) => page.getByTestId('shutter').click() },
  { name: 'scanner-permission-denied' },
  {
    name: 'scanner-unreadable-photo',
    interact: (page) => page.getByTestId('import-photo').click(),
  },
  {
    name: 'scanner-museum-picker',
    scenario: 'scanner-ready',
    interact: (page) => page.getByTestId('museum-chip').click(),
  },
  { name: 'result-verified', isMain: true },
  { name: 'result-new-tier' },
  { name: 'result-repeat' },
  { name: 'result-no-museum' },
  { name: 'result-likely', isMain: true },
  { name: 'result-confirmed' },
  { name: 'result-rejected' },
  { name: 'result-not-recognised', isMain: true },
];
