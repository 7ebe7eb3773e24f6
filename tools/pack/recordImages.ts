import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getImagePath } from '../exports/readExports';
import { hashBytes, hashSources } from './hashes';
import type { Catalogue } from './prepareCatalogue';

/** Long sides in pixels. Checklist works get the largest one that fits the budget. */
const LARGE_IMAGE_SIDES = [1024, 768, 640, 512];
const MIN_LARGE_IMAGE_SIDE = 384;
const LARGE_IMAGES_BYTE_BUDGET = 100_000_000;
/** Typical WebP size divided by the square of the long side. */
const BYTES_PER_SQUARE_PIXEL = 0.09;

/** A change to any of these can change the result for an unchanged image. */
const IMAGE_SOURCE_PATHS = ['assets/models', 'src/recognition', 'tools/pack/worker.ts'];

export interface RecordImage {
  recordId: string;
  imageFile: string;
  imagePath: string;
  featuresPath: string;
  /** Null for a work that is on no checklist. */
  large: { side: number; cachePath: string } | null;
}

export function getLargeImageSide(imageCount: number): number {
  const fitsBudget = (side: number): boolean =>
    imageCount * side ** 2 * BYTES_PER_SQUARE_PIXEL <= LARGE_IMAGES_BYTE_BUDGET;
  return LARGE_IMAGE_SIDES.find(fitsBudget) ?? MIN_LARGE_IMAGE_SIDE;
}

/** Cache paths depend on an image's content, so a renamed or touched file is not processed again. */
export function listRecordImages(
  catalogue: Catalogue,
  exportsDirectory: string,
  cacheDirectory: string,
): RecordImage[] {
  const versionDirectory = path.join(cacheDirectory, hashSources(IMAGE_SOURCE_PATHS).slice(0, 16));
  const checklistRecordIds = new Set([...catalogue.checklists.values()].flat());
  const side = getLargeImageSide(checklistRecordIds.size);

  return catalogue.records.map(({ id, imageFile }) => {
    const imagePath = getImagePath(exportsDirectory, imageFile);
    const basePath = path.join(versionDirectory, hashBytes(readFileSync(imagePath)));
    return {
      recordId: id,
      imageFile,
      imagePath,
      featuresPath: `${basePath}.features`,
      large: checklistRecordIds.has(id) ? { side, cachePath: `${basePath}.${side}` } : null,
    };
  });
}
