export type BackupErrorCode = 'foreign' | 'truncated' | 'damaged' | 'newerVersion';

/** A file that was refused before anything was restored from it. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}
