import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';

import { ApiError } from './apiError';

/** Holds nothing that a client wrote: `route` is the matched pattern, not the requested path. */
export interface LogEntry {
  route: string;
  status: number;
  durationMs: number;
  error?: string;
}

function describeError(error: Error): string {
  // An unexpected error's message can quote a request, so only its stack frames are kept.
  if (!(error instanceof ApiError)) {
    return `${error.name}${error.stack?.split(error.message).at(-1) ?? ''}`;
  }
  // A validation message names keys that the client chose.
  return error.code === 'invalid_request' ? error.code : `${error.code}: ${error.message}`;
}

export function createRequestLogger(writeLog: (entry: LogEntry) => void): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    writeLog({
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
      error: context.error && describeError(context.error),
    });
  };
}
