import type { RecognitionRuntime } from '../../src/recognition/runtime';
import { createNodeModelRunner } from './nodeModelRunner';
import { loadNodeSkia } from './nodeSkia';

export async function loadNodeRuntime(): Promise<RecognitionRuntime> {
  return { skia: await loadNodeSkia(), modelRunner: createNodeModelRunner() };
}
