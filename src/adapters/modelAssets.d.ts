declare module '*.tflite' {
  /** Metro's asset module id. */
  const assetId: number;
  export default assetId;
}
