export type PhotoErrorReason = 'empty' | 'undecodable' | 'tooSmall' | 'tooLarge';

/** An image that recognition cannot use. */
export class PhotoError extends Error {
  readonly reason: PhotoErrorReason;

  constructor(reason: PhotoErrorReason, message: string) {
    super(message);
    this.name = 'PhotoError';
    this.reason = reason;
  }
}
