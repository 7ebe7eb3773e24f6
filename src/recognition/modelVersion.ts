/** Identifies the models and the index layout; a pack built with another version is unusable. */
export const MODEL_VERSION = 'interim-1';
