import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  buildRecognitionIndex,
  computeRecordFeatures,
  type RecordFeatures,
} from '../../src/recognition/indexBuilder';
import { createMatcher, type Matcher } from '../../src/recognition/matcher';
import { loadNodeRuntime } from '../../tools/runtime/nodeRuntime';

const SAMPLE_DIRECTORY = path.resolve(__dirname, '../../data/sample');

export function getSampleImagePath(recordId: string): string {
  const json = readFileSync(path.join(SAMPLE_DIRECTORY, 'records.json'), 'utf8');
  const records = JSON.parse(json) as { id: string; imageFile: string }[];
  const record = records.find(({ id }) => id === recordId);
  if (!record) throw new Error(`recordId "${recordId}" is not in the sample export`);
  return path.join(SAMPLE_DIRECTORY, record.imageFile);
}

/** Indexes `images`, which are file paths or bytes, with the committed models. */
export async function createTestMatcher(images: (string | Uint8Array)[]): Promise<Matcher> {
  const runtime = await loadNodeRuntime();
  const records: RecordFeatures[] = [];
  for (const image of images) {
    const bytes = typeof image === 'string' ? readFileSync(image) : image;
    records.push(await computeRecordFeatures(runtime, bytes));
  }
  return createMatcher({
    runtime,
    indexBytes: buildRecognitionIndex(records.map(({ features }) => features)),
    readThumbnail: async (recordIndex) => records[recordIndex]!.thumbnail,
  });
}
