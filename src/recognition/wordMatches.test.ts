import { EMBEDDING_LENGTH } from './embedding';
import { buildRecognitionIndex } from './indexBuilder';
import { packLocation, readRecognitionIndex } from './recognitionIndex';
import { addWordMatches, createWordMatches } from './wordMatches';

const ALL_BITS = -1;

function createFeatures(words: number[], signature = 0): Uint8Array {
  const postings = words.flatMap((word) => [word, packLocation(0, 0, 0), signature]);
  const postingBytes = new Uint8Array(Int32Array.from(postings).buffer);
  return Uint8Array.of(...new Uint8Array(EMBEDDING_LENGTH), ...postingBytes);
}

/** Looks up one cell with the signature 0 for each of `words`. */
function findMatches(records: Uint8Array[], words: number[], signatureMask = ALL_BITS) {
  const index = readRecognitionIndex(buildRecognitionIndex(records));
  const cell = { offset: 0, signature: 0, signatureMask, column: 0, row: 0 };
  const cells = words.map((word) => ({ ...cell, values: Int32Array.of(word) }));
  const matches = createWordMatches(index, 'coarse');
  addWordMatches(matches, index, cells, 1);
  return matches;
}

describe('addWordMatches', () => {
  it.each([
    ['accepts 2 low and 3 high', 0xe000_0003, 1],
    ['rejects 3 low', 0x0000_0007, 0],
    ['rejects 2 low and 4 high', 0xf000_0003, 0],
  ])('%s differing signature bits', (_, signature, expectedCount) => {
    expect(findMatches([createFeatures([7], signature)], [7]).items).toHaveLength(expectedCount);
  });

  it('ignores the signature bits outside the mask', () => {
    expect(findMatches([createFeatures([7], 0xff00_ff00)], [7], 0x00ff_00ff).items).toHaveLength(1);
  });

  it('lists a record with several matches once', () => {
    const records = [createFeatures([1]), createFeatures([7, 8])];

    expect(findMatches(records, [7, 8]).matchedRecords).toEqual([1]);
  });

  it('looks up a repeated word once', () => {
    expect(findMatches([createFeatures([7])], [7, 7]).items).toHaveLength(1);
  });

  it('skips a stop word', () => {
    expect(findMatches(new Array(30).fill(createFeatures([7])), [7]).items).toEqual([]);
  });
});
