import type { ExpoConfig } from 'expo/config';

import rootConfig from '../app.config';

/** The root configuration without its native build settings, whose paths are root-relative. */
export function createDevAppConfig(platforms: ExpoConfig['platforms']): ExpoConfig {
  const { name, slug, version, extra, userInterfaceStyle } = rootConfig;
  return { name, slug, version, extra, userInterfaceStyle, platforms };
}
