import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { MANIFEST_FILE_NAME, PACK_FILE_NAMES } from '../src/pack/manifest';

/** Serves the pack's fixed file names under `/packs/`, with range requests, and nothing else. */
export function createPackRoutes(packDirectory: string): Hono {
  const routes = new Hono();
  for (const fileName of [MANIFEST_FILE_NAME, ...PACK_FILE_NAMES]) {
    routes.get(
      `/packs/${fileName}`,
      (context, next) => {
        // A new pack has the same URLs, so a cached response could mix two packs.
        context.header('Cache-Control', 'no-store');
        return next();
      },
      serveStatic({ path: path.resolve(packDirectory, fileName) }),
    );
  }
  return routes;
}
