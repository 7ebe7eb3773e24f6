import { LIKELY_MIN_LIKENESS } from '../domain/outcome';
import {
  compareByLikeness,
  examineRecord,
  getPhotoCenter,
  selectCanvas,
  type Candidate,
} from './candidate';
import { locateCanvases } from './canvasLocator';
import { scoreEmbeddings } from './embedding';
import { measureObstructedLikeness } from './obstruction';
import { selectTopIndices } from './ranking';
import { withThumbnail, type ScanContext } from './scanContext';
import { compareCrop } from './signals';

const CANDIDATE_COUNT = 5;
// A copy that is cropped differently is this alike before its own alignment, and more after it.
const MIN_LIKENESS_TO_ALIGN = 0.7;

export interface RankedRecord {
  recordIndex: number;
  likeness: number;
}

export interface CandidateRanking {
  best: Candidate;
  /** The other records that were examined on the same canvas, the most alike first. */
  runnersUp: (Candidate | RankedRecord)[];
}

async function listNearestRecords(context: ScanContext, query: Float32Array): Promise<number[]> {
  const { runtime, index } = context;
  const scores = await scoreEmbeddings(runtime.modelRunner, index.embeddings, query);
  return selectTopIndices(scores.keys(), scores, CANDIDATE_COUNT);
}

/**
 * Locates a canvas and ranks five records for it: those that located it, and the nearest others
 * by embedding. Resolves to null when no record aligns with any part of the photo.
 */
export async function rankCandidates(context: ScanContext): Promise<CandidateRanking | null> {
  const candidates = selectCanvas(await locateCanvases(context), getPhotoCenter(context.photo));
  const [located] = candidates;
  if (!located) return null;

  const neighbors = (await listNearestRecords(context, located.photoCrop.embedding))
    .filter((neighbor) => candidates.every(({ recordIndex }) => recordIndex !== neighbor))
    .slice(0, Math.max(0, CANDIDATE_COUNT - candidates.length));
  const unalignedRecords: RankedRecord[] = [];
  for (const recordIndex of neighbors) {
    await withThumbnail(context, recordIndex, async (thumbnail) => {
      const { likeness } = await compareCrop(context.runtime, located.photoCrop, thumbnail);
      const candidate =
        likeness >= MIN_LIKENESS_TO_ALIGN
          ? await examineRecord(context, recordIndex, thumbnail, located.recordToPhoto)
          : null;
      if (candidate) candidates.push(candidate);
      else unalignedRecords.push({ recordIndex, likeness });
    });
  }

  const [best = located, ...others] = candidates.sort(compareByLikeness);
  const runnersUp = [...others, ...unalignedRecords].sort(compareByLikeness);
  if (best.likeness >= LIKELY_MIN_LIKENESS) return { best, runnersUp };
  return { best: { ...best, likeness: await measureObstructedLikeness(context, best) }, runnersUp };
}
