import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { matchCells } from '../../src/recognition/cellMatching';
import { computeCosine, quantizeEmbedding, scoreEmbeddings } from '../../src/recognition/embedding';
import { MODEL_NAMES } from '../../src/recognition/modelRunner';
import { MODEL_VERSION } from '../../src/recognition/modelVersion';
import { selectTopIndices } from '../../src/recognition/ranking';
import { createNodeModelRunner, getModelPath } from './nodeModelRunner';

const runner = createNodeModelRunner();
const modelBytes = Buffer.concat(MODEL_NAMES.map((name) => readFileSync(getModelPath(name))));

/** Returns `count` deterministic, nearly orthogonal unit vectors. */
function createUnitVectors(count: number, length: number): Float32Array {
  const bytes = createHash('shake128', { outputLength: count * length }).digest();
  return Float32Array.from(bytes, (byte) => (byte < 128 ? -1 : 1) / Math.sqrt(length));
}

describe('the committed models', () => {
  it('have the hash that MODEL_VERSION names', () => {
    const hash = createHash('sha256').update(modelBytes).digest('hex').slice(0, 12);

    expect(MODEL_VERSION.split('-')[1]).toBe(hash);
  });

  it('take at most 10 MB', () => {
    expect(modelBytes.length).toBeLessThanOrEqual(10_000_000);
  });

  it('embed a blank crop as finite values', async () => {
    const output = await runner.runModel('embedding', [new Uint8Array(64 * 64 * 4)]);

    expect(computeCosine(new Float32Array(output), new Float32Array(output))).toBeCloseTo(1);
  });

  it('match each record cell to its copy one row lower', async () => {
    const descriptors = createUnitVectors(420, 64);

    const [first] = await matchCells(
      runner,
      descriptors.subarray(20 * 64),
      descriptors.subarray(0, 400 * 64),
    );

    expect(first).toEqual({
      source: { x: 0.075, y: 0.075 },
      target: { x: expect.closeTo(0.075, 3), y: expect.closeTo(0.125, 3) },
    });
  });

  it('find an embedding in the last, partial run of rows', async () => {
    const embeddings = createUnitVectors(600, 512);
    const query = embeddings.slice(590 * 512, 591 * 512);

    const scores = await scoreEmbeddings(runner, quantizeEmbedding(embeddings), query);

    expect(selectTopIndices(scores.keys(), scores, 1)).toEqual([590]);
  });
});
