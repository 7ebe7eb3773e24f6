import { readFileSync } from 'node:fs';

import sharp from 'sharp';
import { worker } from 'workerpool';

import { computeRecordFeatures } from '../../src/recognition/indexBuilder';
import type { RecognitionRuntime } from '../../src/recognition/runtime';
import { loadNodeRuntime } from '../runtime/nodeRuntime';
import { writeCacheFile } from './cacheFile';
import { writeMuseumsDatabase } from './writeMuseums';

const LARGE_IMAGE_QUALITY = 72;

let runtime: Promise<RecognitionRuntime> | undefined;

async function cacheFeatures(imagePath: string, cachePath: string): Promise<void> {
  runtime ??= loadNodeRuntime();
  writeCacheFile(cachePath, await computeRecordFeatures(await runtime, readFileSync(imagePath)));
}

async function cacheLargeImage(imagePath: string, cachePath: string, side: number): Promise<void> {
  const bytes = await sharp(imagePath)
    .rotate()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: LARGE_IMAGE_QUALITY })
    .toBuffer();
  writeCacheFile(cachePath, bytes);
}

const workerMethods = { cacheFeatures, cacheLargeImage, writeMuseumsDatabase };

export type WorkerMethods = typeof workerMethods;

worker(workerMethods);
