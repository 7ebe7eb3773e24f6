/**
 * A pack built with another version is unusable. The first part numbers the layout of the index
 * and the method that computes it. The second is the start of the SHA-256 of the model files,
 * which a test checks.
 */
export const MODEL_VERSION = '1-0f1134275d2d';
