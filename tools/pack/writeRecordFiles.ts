import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { INDEX_FILE_NAME } from '../../src/pack/manifest';
import { buildRecognitionIndex, type RecordFeatures } from '../../src/recognition/indexBuilder';
import { ExportError } from '../exports/readExports';
import { readCacheFile } from './cacheFile';
import type { Catalogue } from './prepareCatalogue';
import type { RecordImage } from './recordImages';
import { IMAGES_SCHEMA } from './schema';
import { insertRows, writeDatabase } from './sqliteWriter';
import type { WorkerPool } from './workerPool';
import { writeCatalogueDatabase } from './writeCatalogue';

/** Processes every image that is not in the cache. Throws `ExportError` with each unusable one. */
export async function cacheImages(
  workers: WorkerPool,
  images: RecordImage[],
  onProgress: (completedCount: number, totalCount: number) => void,
): Promise<void> {
  // Records that share an image share its task.
  const tasks = new Map<string, Promise<void>>();
  function fillCache(cachePath: string, runTask: () => Promise<void>): Promise<void> | undefined {
    if (!tasks.has(cachePath) && !existsSync(cachePath)) tasks.set(cachePath, runTask());
    return tasks.get(cachePath);
  }
  async function cacheImage({ imagePath, featuresPath, large }: RecordImage): Promise<void> {
    await fillCache(featuresPath, () => workers.run('cacheFeatures', imagePath, featuresPath));
    if (!large) return;
    const { cachePath, side } = large;
    await fillCache(cachePath, () => workers.run('cacheLargeImage', imagePath, cachePath, side));
  }

  let completedCount = 0;
  const problems = await Promise.all(
    images.map(async (image, index) => {
      try {
        await cacheImage(image);
        return [];
      } catch (error) {
        const { message } = error as Error;
        return [`records.json[${index}].imageFile "${image.imageFile}" failed: ${message}`];
      } finally {
        onProgress(++completedCount, images.length);
      }
    }),
  );
  if (problems.flat().length > 0) throw new ExportError(problems.flat());
}

/** Writes images.db, catalogue.db and the recognition index from the cache. */
export async function writeRecordFiles(
  directory: string,
  catalogue: Catalogue,
  images: RecordImage[],
): Promise<void> {
  const features: Uint8Array[] = [];
  const aspectRatios: number[] = [];

  await writeDatabase(path.join(directory, 'images.db'), IMAGES_SCHEMA, (database) => {
    insertRows(database, 'record_images', images, (image) => {
      const cached = readCacheFile<RecordFeatures>(image.featuresPath);
      features.push(cached.features);
      aspectRatios.push(cached.width / cached.height);
      const largeImage = image.large && readCacheFile<Uint8Array>(image.large.cachePath);
      return [image.recordId, cached.thumbnail, largeImage];
    });
  });
  await writeCatalogueDatabase(path.join(directory, 'catalogue.db'), catalogue, aspectRatios);
  writeFileSync(path.join(directory, INDEX_FILE_NAME), buildRecognitionIndex(features));
}
