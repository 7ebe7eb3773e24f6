import type { Screenshot } from '../screenshot';

export const screenshots: Screenshot[] = [
  { name: 'startup-unreadable', expectedError: /StoreError: Reading the store failed/ },
  { name: 'settings-language' },
];
