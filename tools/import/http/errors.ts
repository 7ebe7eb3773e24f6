/** A failure that the same request can overcome later. */
export class TransientError extends Error {
  constructor(
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export class NotFoundError extends Error {}

/** The server gave up on the query; the caller can split it into smaller ones. */
export class QueryTimeoutError extends Error {}

export function describeError(error: unknown): string {
  const { message = String(error), cause } = error as Partial<Error>;
  return cause ? `${message}: ${describeError(cause)}` : message;
}
