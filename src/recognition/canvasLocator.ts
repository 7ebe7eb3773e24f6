import { LIKELY_MIN_LIKENESS } from '../domain/outcome';
import { coversPoint, examineRecord, getPhotoCenter, type Candidate } from './candidate';
import { mapUnitSquareTo, multiplyHomographies } from './homography';
import { withThumbnail, type ScanContext } from './scanContext';
import { SEARCH_STAGES } from './searchStages';
import { computeGeometry } from './signals';
import { collectVotes, type Vote } from './voting';

const CONCLUSIVE_GEOMETRY = 0.7;
// After a conclusive match, a vote with this share of its score may be a copy of the same work.
const RIVAL_SCORE_SHARE = 0.3;
// A record gets another attempt when a later level votes for it this much more strongly.
const RETRY_SCORE_FACTOR = 1.3;

function examineVote(context: ScanContext, vote: Vote): Promise<Candidate | null> {
  return withThumbnail(context, vote.recordIndex, (thumbnail) => {
    const width = Math.sqrt(thumbnail.width() / thumbnail.height());
    const height = 1 / width;
    const centering = mapUnitSquareTo({ x: -width / 2, y: -height / 2, width, height });
    const estimate = multiplyHomographies(vote.centeredRecordToPhoto, centering);
    return examineRecord(context, vote.recordIndex, thumbnail, estimate);
  });
}

function isConclusive({ likeness, comparison }: Candidate): boolean {
  return likeness >= LIKELY_MIN_LIKENESS && computeGeometry(comparison) >= CONCLUSIVE_GEOMETRY;
}

/** Finds the records that align with a part of the photo, with the best alignment of each. */
export async function locateCanvases(context: ScanContext): Promise<Candidate[]> {
  const { runtime, index, photo } = context;
  const candidates = new Map<number, Candidate>();
  const minRetryScores = new Map<number, number>();
  const votes: Vote[] = [];
  let centerVote: Vote | undefined;

  for (const { levels, minVoteScore, maxAttemptCount, isLastResort } of SEARCH_STAGES) {
    if (isLastResort && [...candidates.values()].some(isConclusive)) break;
    for (const level of levels) {
      votes.push(...(await collectVotes(runtime, index, photo, level)));
    }
    votes.sort((first, second) => second.score - first.score);

    let attemptCount = 0;
    for (const vote of votes) {
      const { recordIndex, score } = vote;
      const minScore = Math.max(minVoteScore, (centerVote?.score ?? 0) * RIVAL_SCORE_SHARE);
      if (score < minScore || attemptCount === maxAttemptCount) break;
      if (score < (minRetryScores.get(recordIndex) ?? 0)) continue;
      attemptCount++;
      const candidate = await examineVote(context, vote);
      const isSettled = candidate !== null && isConclusive(candidate);
      minRetryScores.set(recordIndex, isSettled ? Infinity : score * RETRY_SCORE_FACTOR);
      if (!candidate || candidate.likeness < (candidates.get(recordIndex)?.likeness ?? 0)) continue;
      candidates.set(recordIndex, candidate);
      if (isSettled && coversPoint(candidate, getPhotoCenter(photo))) centerVote ??= vote;
    }
    if (centerVote) break;
  }
  return [...candidates.values()];
}
