import { loadAndCompile, Tensor } from '@litertjs/core';

import { toExactBuffer } from '../../src/recognition/arrayBuffers';
import {
  countElements,
  createModelRunner,
  type LoadedModel,
} from '../../src/recognition/modelLoader';
import type { ModelName, ModelRunner } from '../../src/recognition/modelRunner';

type TensorData = Parameters<typeof Tensor.fromTypedArray>[0];

async function compileModel(name: ModelName, modelBytes: Uint8Array): Promise<LoadedModel> {
  const model = await loadAndCompile(modelBytes, { accelerator: 'wasm' });
  const shapes = model.getInputDetails().map(({ shape }) => shape);

  return {
    inputLengths: shapes.map(countElements),
    async run(inputs) {
      const inputTensors = inputs.map((input, index) =>
        Tensor.fromTypedArray(input as TensorData, shapes[index]),
      );
      let outputTensors: Tensor[] = [];
      try {
        outputTensors = await model.run(inputTensors);
        const [output] = outputTensors;
        if (!output) throw new Error(`model "${name}" returned no output tensor`);
        return toExactBuffer(output.toTypedArray());
      } finally {
        for (const tensor of [...inputTensors, ...outputTensors]) tensor.delete();
      }
    },
  };
}

/** Runs the models in WebAssembly, in Node or a browser. `loadLiteRt` must have resolved. */
export function createLiteRtModelRunner(
  readModel: (name: ModelName) => Promise<Uint8Array>,
): ModelRunner {
  return createModelRunner(async (name) => compileModel(name, await readModel(name)));
}
