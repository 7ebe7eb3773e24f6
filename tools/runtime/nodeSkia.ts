import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import type { SkiaApi } from '../../src/recognition/runtime';

/** Loads Skia over CanvasKit, as the package documents for headless use. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb();
  // The package declares its types twice, and enums of the two copies are not assignable.
  return JsiSkApi(globalThis.CanvasKit) as unknown as SkiaApi;
}
