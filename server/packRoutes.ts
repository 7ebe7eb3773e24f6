import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { type Context, Hono } from 'hono';
import parseRange from 'range-parser';

import { MANIFEST_FILE_NAME, PACK_FILE_NAMES } from '../src/pack/manifest';

const UNSATISFIABLE_RANGE = -1;

// Hono's serveStatic answers `bytes=0-0` with the whole file, and never answers 416.
async function sendFile(context: Context, filePath: string): Promise<Response> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats) return context.notFound();

  // A new pack has the same URLs, so a cached response could mix two packs.
  context.header('Cache-Control', 'no-store');
  context.header('Accept-Ranges', 'bytes');
  const rangeHeader = context.req.header('Range');
  const ranges = rangeHeader === undefined ? null : parseRange(stats.size, rangeHeader);
  if (ranges === UNSATISFIABLE_RANGE) {
    return context.body(null, 416, { 'Content-Range': `bytes */${stats.size}` });
  }

  // RFC 9110 lets a server ignore a malformed or multipart range and send the whole file.
  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  const range = isSingleRange ? ranges[0] : undefined;
  if (range) context.header('Content-Range', `bytes ${range.start}-${range.end}/${stats.size}`);
  context.header('Content-Length', String(range ? range.end - range.start + 1 : stats.size));
  context.header(
    'Content-Type',
    filePath.endsWith('.json') ? 'application/json' : 'application/octet-stream',
  );
  context.status(range ? 206 : 200);
  if (context.req.method === 'HEAD') return context.body(null);
  return context.body(Readable.toWeb(createReadStream(filePath, range)) as ReadableStream);
}

/** Serves the pack's fixed file names under `/packs/`, with range requests, and nothing else. */
export function createPackRoutes(packDirectory: string): Hono {
  const routes = new Hono();
  for (const fileName of [MANIFEST_FILE_NAME, ...PACK_FILE_NAMES]) {
    routes.get(`/packs/${fileName}`, (context) =>
      sendFile(context, path.join(packDirectory, fileName)),
    );
  }
  return routes;
}
