import type { ModelInput, ModelName, ModelRunner } from './modelRunner';

/** One model in an inference library. */
export interface LoadedModel {
  inputLengths: readonly number[];
  run(inputs: readonly ModelInput[]): Promise<ArrayBuffer>;
}

/**
 * Wraps an inference library in the guarantees of `ModelRunner`: each model loads on first use,
 * input sizes are checked, and runs are serialized because an interpreter has one set of tensors.
 */
export function createModelRunner(
  loadModel: (name: ModelName) => Promise<LoadedModel>,
): ModelRunner {
  const models = new Map<ModelName, LoadedModel>();
  let previousRun: Promise<unknown> = Promise.resolve();

  async function loadAndRun(name: ModelName, inputs: readonly ModelInput[]): Promise<ArrayBuffer> {
    const model = models.get(name) ?? (await loadModel(name));
    models.set(name, model);
    const actualLengths = inputs.map((input) => input.length).join(', ');
    const expectedLengths = model.inputLengths.join(', ');
    if (actualLengths !== expectedLengths) {
      throw new RangeError(
        `inputs of model "${name}" have lengths [${actualLengths}], expected [${expectedLengths}]`,
      );
    }
    return model.run(inputs);
  }

  return {
    runModel(name, inputs) {
      const run = previousRun.then(() => loadAndRun(name, inputs));
      previousRun = run.catch(() => undefined);
      return run;
    },
  };
}

export function countElements(shape: Iterable<number>): number {
  return [...shape].reduce((product, dimension) => product * dimension, 1);
}
