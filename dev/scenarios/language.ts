import type { Scenario } from '../scenario';

export const scenarios: Record<string, Scenario> = {
  'settings-language': async () => ({ routes: [{ name: 'Language' }] }),
};
