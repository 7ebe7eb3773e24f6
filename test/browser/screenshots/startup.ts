import type { Screenshot } from '../screenshot';

export const screenshots: Screenshot[] = [
  { name: 'startup-unreadable' },
  { name: 'settings-language' },
];
