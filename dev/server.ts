import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createApp } from '../server/app';
import { startHttpServer, type HttpServer } from '../server/httpServer';
import { DEFAULT_REQUEST_LIMITS } from '../server/settings';
import { fakeLanguageModel } from './fakes/fakeLanguageModel';

interface DevServerOptions {
  port: number;
  packDirectory: string;
}

/** Starts the production app with a fake model, on every interface so that a phone can reach it. */
export function startDevServer({ port, packDirectory }: DevServerOptions): Promise<HttpServer> {
  const productionApp = createApp({
    model: fakeLanguageModel,
    packDirectory,
    limits: DEFAULT_REQUEST_LIMITS,
    trustedProxyCount: 0,
    writeLog: (entry) => console.log(JSON.stringify(entry)),
  });
  // The browser preview has another origin than the server.
  const app = new Hono().use(cors({ exposeHeaders: ['*'] })).route('/', productionApp);
  return startHttpServer(app, { host: '0.0.0.0', port });
}
