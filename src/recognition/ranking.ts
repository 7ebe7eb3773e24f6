/** Returns the indices of the `count` largest positive `scores`, the largest first. */
export function listTopIndices(scores: Float32Array, count: number): number[] {
  const indices: number[] = [];
  let minScore = 0;
  for (let index = 0, length = scores.length; index < length; index++) {
    const score = scores[index]!;
    if (score <= minScore) continue;
    let position = indices.length;
    while (position > 0 && scores[indices[position - 1]!]! < score) position--;
    indices.splice(position, 0, index);
    if (indices.length > count) indices.pop();
    if (indices.length === count) minScore = scores[indices[count - 1]!]!;
  }
  return indices;
}
