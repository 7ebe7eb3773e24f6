import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { applyDisplaySettings } from './displaySettings';

// Skia's modules read CanvasKit when they are evaluated, so the app is required after it loads.
void LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` }).then(() => {
  applyDisplaySettings();
  const { startPreview }: typeof import('./startPreview') = require('./startPreview');
  return startPreview();
});
