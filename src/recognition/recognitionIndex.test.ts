import { buildRecognitionIndex } from './indexBuilder';
import {
  getLocationColumn,
  getLocationRow,
  packLocation,
  readRecognitionIndex,
  RECORD_SHIFT,
} from './recognitionIndex';

/** An embedding filled with `embeddingByte`, and one posting in `list`. */
function createFeatures(embeddingByte: number, list: number, signature: number): Uint8Array {
  const features = new Uint8Array(512 + 12).fill(embeddingByte);
  new Int32Array(features.buffer, 512).set([list, packLocation(0, -3, 5), signature]);
  return features;
}

const INDEX_BYTES = buildRecognitionIndex([
  createFeatures(10, 7, 100),
  createFeatures(20, 2, 200),
  createFeatures(30, 7, -300),
]);

describe('the recognition index', () => {
  it('groups postings by list', () => {
    const { postingStarts, signatures } = readRecognitionIndex(INDEX_BYTES);

    expect([...signatures.subarray(postingStarts[7], postingStarts[8])]).toEqual([100, -300]);
  });

  it('keeps the record and cell of a posting', () => {
    const location = readRecognitionIndex(INDEX_BYTES).locations[0]!;

    expect([
      location >> RECORD_SHIFT,
      getLocationColumn(location),
      getLocationRow(location),
    ]).toEqual([1, -3, 5]);
  });

  it('reads bytes at an unaligned offset', () => {
    const padded = new Uint8Array(INDEX_BYTES.length + 1);
    padded.set(INDEX_BYTES, 1);

    expect(readRecognitionIndex(padded.subarray(1)).embeddings[2 * 512]).toBe(30);
  });

  it.each([0, 5, INDEX_BYTES.length - 1])('rejects bytes truncated to %i', (length) => {
    expect(() => readRecognitionIndex(INDEX_BYTES.subarray(0, length))).toThrow(
      'not a complete recognition index',
    );
  });

  it('names the record whose features are malformed', () => {
    expect(() => buildRecognitionIndex([createFeatures(1, 1, 1), new Uint8Array(513)])).toThrow(
      'features[1] has an invalid length of 513',
    );
  });
});
