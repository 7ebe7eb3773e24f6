import { createModelRunner, type LoadedModel } from './modelLoader';

const INPUTS = [new Uint8Array(4)];

function createModel(run: LoadedModel['run'] = async () => new ArrayBuffer(8)): LoadedModel {
  return { inputLengths: [4], run };
}

describe('createModelRunner', () => {
  it('loads a model once', async () => {
    const loadModel = jest.fn(async () => createModel());
    const runner = createModelRunner(loadModel);

    await Promise.all([runner.runModel('words', INPUTS), runner.runModel('words', INPUTS)]);

    expect(loadModel).toHaveBeenCalledTimes(1);
  });

  it('rejects an input of the wrong length', async () => {
    const runner = createModelRunner(async () => createModel());

    await expect(runner.runModel('words', [new Uint8Array(3)])).rejects.toThrow(
      'inputs of model "words" have lengths [3], expected [4]',
    );
  });

  it('starts a run only after the previous one has ended', async () => {
    const events: string[] = [];
    const runner = createModelRunner(async () =>
      createModel(async () => {
        events.push('start');
        await new Promise((resolve) => setTimeout(resolve));
        events.push('end');
        return new ArrayBuffer(8);
      }),
    );

    await Promise.all([runner.runModel('words', INPUTS), runner.runModel('words', INPUTS)]);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it('loads a model again after a failed load', async () => {
    const loadModel = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(createModel());
    const runner = createModelRunner(loadModel);
    await runner.runModel('words', INPUTS).catch(() => undefined);

    expect((await runner.runModel('words', INPUTS)).byteLength).toBe(8);
  });
});
