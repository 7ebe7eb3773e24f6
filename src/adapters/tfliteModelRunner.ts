import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import descriptorAsset from '../../assets/models/descriptor.tflite';
import dotProductsAsset from '../../assets/models/dotProducts.tflite';
import embeddingAsset from '../../assets/models/embedding.tflite';
import matchAsset from '../../assets/models/match.tflite';
import wordsAsset from '../../assets/models/words.tflite';
import { toExactBuffer } from '../recognition/arrayBuffers';
import { countElements, createModelRunner, type LoadedModel } from '../recognition/modelLoader';
import type { ModelName, ModelRunner } from '../recognition/modelRunner';

const MODEL_ASSETS: Record<ModelName, number> = {
  descriptor: descriptorAsset,
  words: wordsAsset,
  match: matchAsset,
  embedding: embeddingAsset,
  dotProducts: dotProductsAsset,
};

async function loadModel(name: ModelName): Promise<LoadedModel> {
  // An Android release build cannot load the asset module itself, only a file:// copy of it.
  const { localUri } = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
  if (!localUri) throw new Error(`asset of model "${name}" has no localUri`);
  const model = await loadTensorflowModel({ url: localUri }, []);

  return {
    inputLengths: model.inputs.map(({ shape }) => countElements(shape)),
    async run(inputs) {
      const [output] = await model.run(inputs.map(toExactBuffer));
      if (!output) throw new Error(`model "${name}" returned no output tensor`);
      // The library overwrites this buffer on the next run.
      return new Uint8Array(output).slice().buffer;
    },
  };
}

/** Runs the bundled models on the CPU, off the JavaScript thread. */
export function createTfliteModelRunner(): ModelRunner {
  return createModelRunner(loadModel);
}
