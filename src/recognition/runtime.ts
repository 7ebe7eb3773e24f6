import type { Skia } from '@shopify/react-native-skia';

import type { ModelRunner } from './modelRunner';

export type SkiaApi = typeof Skia;

/** The two native libraries, passed in so that the phone, Node and Chromium share this code. */
export interface RecognitionRuntime {
  skia: SkiaApi;
  modelRunner: ModelRunner;
}
