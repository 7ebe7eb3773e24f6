export const MODEL_NAMES = ['descriptor', 'words', 'match', 'embedding', 'dotProducts'] as const;

/** The file of a model is `assets/models/<name>.tflite`. */
export type ModelName = (typeof MODEL_NAMES)[number];

export type ModelInput = Uint8Array | Float32Array;

export interface ModelRunner {
  /**
   * Runs a model and resolves to its only output tensor, which the caller then owns.
   * Calls may overlap. Rejects when the size of an input differs from the model's.
   */
  runModel(name: ModelName, inputs: readonly ModelInput[]): Promise<ArrayBuffer>;
}
