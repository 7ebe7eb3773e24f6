import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createHttpPackServer } from '../src/adapters/httpPackServer';
import { createPackRoutes } from './packRoutes';

const directory = mkdtempSync(path.join(tmpdir(), 'pack-routes-'));
writeFileSync(path.join(directory, 'manifest.json'), '{"formatVersion":1}');
writeFileSync(path.join(directory, 'images.db'), '0123456789');
writeFileSync(path.join(directory, 'notes.txt'), 'private');
afterAll(() => rmSync(directory, { recursive: true }));

const routes = createPackRoutes(directory);
const client = createHttpPackServer('http://localhost/', async (url, init) =>
  routes.request(url, init),
);

it('serves the manifest to the app', async () => {
  expect(await client.fetchManifest()).toBe('{"formatVersion":1}');
});

it.each([
  [0, 1, '0'],
  [2, 3, '234'],
  [8, 2, '89'],
])('serves offset %d and byteCount %d to the app', async (offset, byteCount, expected) => {
  const bytes = await client.fetchRange('images.db', offset, byteCount);
  expect(Buffer.from(bytes).toString()).toBe(expected);
});

it('answers a range past the end with 416', async () => {
  const response = await routes.request('/packs/images.db', { headers: { Range: 'bytes=10-19' } });
  expect(response.status).toBe(416);
});

it('forbids caching', async () => {
  const response = await routes.request('/packs/manifest.json');
  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

it.each(['notes.txt', '..%2Fnotes.txt', 'museums.db'])('answers %s with 404', async (fileName) => {
  expect((await routes.request(`/packs/${fileName}`)).status).toBe(404);
});

it('makes the app reject a response that ignores the range', async () => {
  const proxiedClient = createHttpPackServer('http://localhost', async (url) =>
    routes.request(url),
  );
  await expect(proxiedClient.fetchRange('images.db', 2, 3)).rejects.toThrow('expected 206');
});
