import type { Scenario } from '../scenario';

export const scenarios: Record<string, Scenario> = {
  async 'startup-unreadable'({ services }) {
    services.userStorage.readRows = () =>
      Promise.reject(new Error('database disk image is malformed'));
  },
};
