import { updateProfile } from '../../src/store/profile';
import type { Scenario } from '../scenario';

export const scenarios: Record<string, Scenario> = {
  async welcome({ store, services }) {
    services.camera.permission = 'requestable';
    services.location.permission = 'requestable';
    await updateProfile(store, { onboarded: false });
  },
};
