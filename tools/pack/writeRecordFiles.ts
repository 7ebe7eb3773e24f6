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

async function cacheImage(workers: WorkerPool, image: RecordImage): Promise<void> {
  if (!existsSync(image.featuresPath)) {
    await workers.run('cacheFeatures', image.imagePath, image.featuresPath);
  }
  if (image.large && !existsSync(image.large.cachePath)) {
    await workers.run('cacheLargeImage', image.imagePath, image.large.cachePath, image.large.side);
  }
}

/** Processes every image that is not in the cache. Throws `ExportError` with each unusable one. */
export async function cacheImages(
  workers: WorkerPool,
  images: RecordImage[],
  onProgress: (completedCount: number, totalCount: number) => void,
): Promise<void> {
  let completedCount = 0;
  const problems = await Promise.all(
    images.map(async (image, index) => {
      try {
        await cacheImage(workers, image);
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
