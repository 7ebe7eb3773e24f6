import { existsSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { describeError, NotFoundError } from '../http/errors';
import { POLICIES, type RequestPolicy } from '../http/policies';
import { hashText, writeFileAtomically } from '../http/responseCache';
import type { ImportContext, Painting, RecordSource } from '../types';

const MAX_IMAGE_SIDE = 1024;

/** Below this short side the matcher finds too few keypoints, as in a long handscroll. */
const MIN_IMAGE_SIDE = 128;

/** This many failures in a row indicate an outage or a block rather than broken files. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

const IMAGE_POLICIES: Record<RecordSource, RequestPolicy> = {
  met: POLICIES.metImages,
  aic: POLICIES.aic,
  wikidata: POLICIES.commonsImages,
};

export interface ImportDirectories {
  outputDirectory: string;
  cacheDirectory: string;
}

class ImageTooSmallError extends Error {}

/** Decodes the whole download, so that a truncated file or an error page is rejected here. */
async function convertImage(bytes: Buffer): Promise<Buffer> {
  const { data, info } = await sharp(bytes)
    .rotate()
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 90 })
    .toBuffer({ resolveWithObject: true });
  if (Math.min(info.width, info.height) < MIN_IMAGE_SIDE) {
    throw new ImageTooSmallError(`the image is only ${info.width} x ${info.height} px`);
  }
  return data;
}

/** The name depends on the URL, so a new image never overwrites one that the exports refer to. */
function getImageFile({ imageFile, imageUrl = '' }: Painting): string {
  return imageFile ?? `images/${hashText(imageUrl)}.jpg`;
}

/**
 * Downloads into `cacheDirectory` the images that neither directory has, and returns the paintings
 * that have a usable image.
 */
export async function downloadImages(
  { http, reporter }: ImportContext,
  paintings: readonly Painting[],
  { outputDirectory, cacheDirectory }: ImportDirectories,
): Promise<Painting[]> {
  const hasImage = (imageFile: string) =>
    [outputDirectory, cacheDirectory].some((directory) =>
      existsSync(path.join(directory, imageFile)),
    );
  const pendingPaintings = paintings.filter((painting) => !hasImage(getImageFile(painting)));
  let consecutiveFailureCount = 0;
  for (const painting of reporter.trackProgress('Images', pendingPaintings)) {
    const { id, source, imageUrl } = painting;
    let image: Buffer;
    try {
      if (!imageUrl) throw new NotFoundError('the record has no imageUrl');
      image = await convertImage(
        await http.fetchBytes({ policy: IMAGE_POLICIES[source], url: imageUrl }),
      );
    } catch (error) {
      const isPermanent = error instanceof NotFoundError || error instanceof ImageTooSmallError;
      if (!isPermanent && ++consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
        throw new Error(`${consecutiveFailureCount} image downloads in a row failed`, {
          cause: error,
        });
      }
      reporter.logWarning(`Skipping record ${id}: ${describeError(error)}`);
      continue;
    }
    consecutiveFailureCount = 0;
    await writeFileAtomically(path.join(cacheDirectory, getImageFile(painting)), image);
  }
  return paintings
    .map((painting) => ({ ...painting, imageFile: getImageFile(painting) }))
    .filter(({ imageFile }) => hasImage(imageFile));
}
