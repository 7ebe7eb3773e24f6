import { type } from 'arktype';
import Constants from 'expo-constants';

import type { AppConfig } from '../services/device';

const appConfigSchema = type({
  appVersion: 'string',
  serverUrl: 'string',
  supportEmail: 'string',
  termsUrl: 'string',
  privacyUrl: 'string',
});

export function readAppConfig(): AppConfig {
  return appConfigSchema.assert({
    ...Constants.expoConfig?.extra,
    appVersion: Constants.expoConfig?.version,
  });
}
