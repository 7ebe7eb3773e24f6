import { LIKELY_MIN_LIKENESS } from '../domain/outcome';
import { coversPoint, examineRecord, getPhotoCenter, type Candidate } from './candidate';
import { mapUnitSquareTo, multiplyHomographies } from './homography';
import { withThumbnail, type ScanContext } from './scanContext';
import { createAdjacentStage, SEARCH_STAGES, type SearchStage } from './searchStages';
import { computeGeometry } from './signals';
import { collectVotes, type Vote } from './voting';

const CONCLUSIVE_GEOMETRY = 0.7;
// After a conclusive match, a vote with this share of its score may be a copy of the same work.
const MIN_COPY_SCORE_SHARE = 0.3;
// A record gets another attempt when a later level votes for it this much more strongly.
const RETRY_SCORE_FACTOR = 1.3;

/** What the stages of one scan have found so far. The maps are keyed by `recordIndex`. */
interface Search {
  votes: Vote[];
  candidates: Map<number, Candidate>;
  minRetryScores: Map<number, number>;
  /** The first vote that led to a conclusive match over the photo's centre. */
  centerVote?: Vote;
}

function examineVote(context: ScanContext, vote: Vote): Promise<Candidate | null> {
  return withThumbnail(context, vote.recordIndex, (thumbnail) => {
    const width = Math.sqrt(thumbnail.width() / thumbnail.height());
    const height = 1 / width;
    const centering = mapUnitSquareTo({ x: -width / 2, y: -height / 2, width, height });
    const estimate = multiplyHomographies(vote.fitCenteredRecordToPhoto(), centering);
    return examineRecord(context, vote.recordIndex, thumbnail, estimate);
  });
}

function isConclusive({ likeness, comparison }: Candidate): boolean {
  return likeness >= LIKELY_MIN_LIKENESS && computeGeometry(comparison) >= CONCLUSIVE_GEOMETRY;
}

async function runStage(
  context: ScanContext,
  search: Search,
  { levels, minVoteScore, maxAttemptCount }: SearchStage,
): Promise<void> {
  const { runtime, index, photo } = context;
  const { votes, candidates, minRetryScores } = search;
  for (const level of levels) votes.push(...(await collectVotes(runtime, index, photo, level)));
  votes.sort((first, second) => second.score - first.score);

  let attemptCount = 0;
  for (const vote of votes) {
    const { recordIndex, score } = vote;
    const minScore = Math.max(minVoteScore, (search.centerVote?.score ?? 0) * MIN_COPY_SCORE_SHARE);
    if (score < minScore || attemptCount === maxAttemptCount) break;
    if (score < (minRetryScores.get(recordIndex) ?? 0)) continue;
    attemptCount++;
    const candidate = await examineVote(context, vote);
    const isSettled = candidate !== null && isConclusive(candidate);
    minRetryScores.set(recordIndex, isSettled ? Infinity : score * RETRY_SCORE_FACTOR);
    if (!candidate || candidate.likeness < (candidates.get(recordIndex)?.likeness ?? 0)) continue;
    candidates.set(recordIndex, candidate);
    if (isSettled && coversPoint(candidate, getPhotoCenter(photo))) search.centerVote ??= vote;
  }
}

/** Finds the records that align with a part of the photo, with the best alignment of each. */
export async function locateCanvases(context: ScanContext): Promise<Candidate[]> {
  const search: Search = { votes: [], candidates: new Map(), minRetryScores: new Map() };
  for (const stage of SEARCH_STAGES) {
    if (stage.isFallback && [...search.candidates.values()].some(isConclusive)) break;
    await runStage(context, search, stage);
    if (search.centerVote) {
      await runStage(context, search, createAdjacentStage(search.centerVote.level));
      break;
    }
  }
  return [...search.candidates.values()];
}
