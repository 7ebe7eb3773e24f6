import { Linking } from 'react-native';

import type { LinkService } from '../services/device';

export const phoneLinks: LinkService = {
  canOpenUrl: (url) => Linking.canOpenURL(url),
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
