export type StoreErrorCode = 'unreadable' | 'newerVersion' | 'writeFailed';

/** Stored data is unchanged whenever this is thrown. */
export class StoreError extends Error {
  override name = 'StoreError';

  constructor(
    readonly code: StoreErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
