/** Returns the `count` of `indices` with the largest positive `scores`, the largest first. */
export function selectTopIndices(
  indices: Iterable<number>,
  scores: Float32Array,
  count: number,
): number[] {
  const topIndices: number[] = [];
  let minScore = 0;
  for (const index of indices) {
    const score = scores[index]!;
    if (score <= minScore) continue;
    let position = topIndices.length;
    while (position > 0 && scores[topIndices[position - 1]!]! < score) position--;
    topIndices.splice(position, 0, index);
    if (topIndices.length > count) topIndices.pop();
    if (topIndices.length === count) minScore = scores[topIndices[count - 1]!]!;
  }
  return topIndices;
}
