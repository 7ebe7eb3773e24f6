import { loadLiteRt } from '@litertjs/core';
import { Skia } from '@shopify/react-native-skia';

import type { RecognitionRuntime } from '../../src/recognition/runtime';
import { createLiteRtModelRunner } from '../../tools/runtime/liteRtModelRunner';

export function createBrowserRecognition(): RecognitionRuntime {
  let loadingRuntime: Promise<unknown> | undefined;
  const modelRunner = createLiteRtModelRunner(async (name) => {
    await (loadingRuntime ??= loadLiteRt('/litert/'));
    const response = await fetch(`/models/${name}.tflite`);
    return new Uint8Array(await response.arrayBuffer());
  });
  return { skia: Skia, modelRunner };
}
