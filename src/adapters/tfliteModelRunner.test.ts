import { loadTensorflowModel } from 'react-native-fast-tflite';

import { createTfliteModelRunner } from './tfliteModelRunner';

// Metro turns an asset into a number, which jest cannot do for this extension.
jest.mock('../../assets/models/descriptor.tflite', () => 1);
jest.mock('../../assets/models/words.tflite', () => 2);
jest.mock('../../assets/models/match.tflite', () => 3);
jest.mock('../../assets/models/embedding.tflite', () => 4);
jest.mock('../../assets/models/dotProducts.tflite', () => 5);

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (id: number) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/${id}.tflite` }),
    }),
  },
}));

// An identity model with the native module's habits: one reused output buffer, and an input of the
// wrong size silently ignored.
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(async () => {
    const output = new Uint8Array(2);
    return {
      inputs: [{ shape: [1, 2] }],
      async run([input]: [ArrayBuffer]) {
        if (input.byteLength === output.length) output.set(new Uint8Array(input));
        return [output.buffer];
      },
    };
  }),
}));

describe('createTfliteModelRunner', () => {
  it('loads a model from the file copy of its asset', async () => {
    await createTfliteModelRunner().runModel('match', [Uint8Array.of(1, 2)]);

    expect(loadTensorflowModel).toHaveBeenLastCalledWith({ url: 'file:///cache/3.tflite' }, []);
  });

  it('passes only the bytes of a partial view', async () => {
    const view = Uint8Array.of(1, 2, 3, 4).subarray(2);

    const output = await createTfliteModelRunner().runModel('words', [view]);

    expect([...new Uint8Array(output)]).toEqual([3, 4]);
  });

  it('keeps an output intact after the next run', async () => {
    const runner = createTfliteModelRunner();
    const output = await runner.runModel('words', [Uint8Array.of(1, 2)]);

    await runner.runModel('words', [Uint8Array.of(8, 9)]);

    expect([...new Uint8Array(output)]).toEqual([1, 2]);
  });
});
