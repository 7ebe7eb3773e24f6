import type { SkImage } from '@shopify/react-native-skia';

import { getOutcome } from '../domain/outcome';
import type { Outcome, Quad, Signals } from '../domain/types';
import { rankCandidates, type CandidateRanking } from './candidateSearch';
import { createScaling, multiplyHomographies } from './homography';
import { withDecodedImage } from './imageDecoder';
import { projectUnitSquare } from './quad';
import { readRecognitionIndex } from './recognitionIndex';
import type { RecognitionRuntime } from './runtime';
import type { ThumbnailReader } from './scanContext';
import { computeSignals } from './signals';

export interface Identification {
  outcome: Outcome;
  /** Null when the outcome is `none`. */
  recordIndex: number | null;
  /** Of the best candidate; all 0 when no record aligned with any part of the photo. */
  signals: Signals;
  /** The best candidate's likeness minus the second candidate's. */
  margin: number;
  /** The record image's corners in the upright photo, from 0 to 1 where they lie inside it. */
  canvasQuad: Quad | null;
}

export interface Matcher {
  /**
   * Calls may overlap.
   * @throws PhotoError when `photoBytes` are not a usable image.
   */
  identifyPhoto(photoBytes: Uint8Array): Promise<Identification>;
}

export interface MatcherOptions {
  runtime: RecognitionRuntime;
  /** The result of `buildRecognitionIndex`. */
  indexBytes: Uint8Array;
  readThumbnail: ThumbnailReader;
}

/** Applies the outcome rules to the best candidate. */
export function createIdentification(
  ranking: CandidateRanking | null,
  photo: SkImage,
): Identification {
  if (!ranking) {
    const signals = { likeness: 0, composition: 0, geometry: 0, palette: 0 };
    return { outcome: 'none', recordIndex: null, signals, margin: 0, canvasQuad: null };
  }

  const { best, runnersUp } = ranking;
  const signals = computeSignals(best, best.comparison);
  const margin = best.likeness - (runnersUp[0]?.likeness ?? 0);
  const outcome = getOutcome(signals, margin);
  if (outcome === 'none') return { outcome, recordIndex: null, signals, margin, canvasQuad: null };

  const photoToUnitSquare = createScaling(1 / photo.width(), 1 / photo.height());
  const canvasQuad = projectUnitSquare(multiplyHomographies(photoToUnitSquare, best.recordToPhoto));
  return { outcome, recordIndex: best.recordIndex, signals, margin, canvasQuad };
}

export function createMatcher({ runtime, indexBytes, readThumbnail }: MatcherOptions): Matcher {
  const index = readRecognitionIndex(indexBytes);
  return {
    identifyPhoto: (photoBytes) =>
      withDecodedImage(runtime.skia, photoBytes, async (photo) =>
        createIdentification(await rankCandidates({ runtime, index, readThumbnail, photo }), photo),
      ),
  };
}
