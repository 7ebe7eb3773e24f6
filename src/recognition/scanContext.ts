import type { SkImage } from '@shopify/react-native-skia';

import { withDecodedImage } from './imageDecoder';
import type { RecognitionIndex } from './recognitionIndex';
import type { RecognitionRuntime } from './runtime';

export type ThumbnailReader = (recordIndex: number) => Promise<Uint8Array>;

/** Everything that one scan reads. Scans share nothing mutable, so they may overlap. */
export interface ScanContext {
  runtime: RecognitionRuntime;
  index: RecognitionIndex;
  readThumbnail: ThumbnailReader;
  photo: SkImage;
}

export async function withThumbnail<Result>(
  { runtime, readThumbnail }: ScanContext,
  recordIndex: number,
  process: (thumbnail: SkImage) => Promise<Result>,
): Promise<Result> {
  return withDecodedImage(runtime.skia, await readThumbnail(recordIndex), process);
}
