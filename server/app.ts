import { Hono, type Context } from 'hono';

import { createAiRoutes, type AiRouteOptions } from './aiRoutes';
import { ApiError } from './apiError';
import { createPackRoutes } from './packRoutes';
import { createRequestLogger, type LogEntry } from './requestLog';

export interface AppOptions extends AiRouteOptions {
  packDirectory: string;
  writeLog(entry: LogEntry): void;
}

function sendError(error: Error, context: Context): Response {
  const { code, message, status, retryAfterSeconds } =
    error instanceof ApiError ? error : new ApiError('internal_error', 'Unexpected server error');
  if (retryAfterSeconds !== undefined) context.header('Retry-After', String(retryAfterSeconds));
  return context.json({ error: { code, message } }, status);
}

export function createApp(options: AppOptions): Hono {
  const app = new Hono();
  // Registered before the logger so that health probes stay out of the log.
  app.get('/health', (context) => context.json({ status: 'ok' }));
  app.use(createRequestLogger(options.writeLog));
  app.route('/', createAiRoutes(options));
  app.route('/', createPackRoutes(options.packDirectory));
  app.notFound((context) => sendError(new ApiError('not_found', 'No such route'), context));
  app.onError(sendError);
  return app;
}
