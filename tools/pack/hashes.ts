import { createHash } from 'node:crypto';
import { closeSync, openSync, readdirSync, readFileSync, readSync, statSync } from 'node:fs';
import path from 'node:path';

import { CHUNK_BYTE_COUNT, type PackFile } from '../../src/pack/manifest';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

export function hashBytes(bytes: Uint8Array | string): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function hashJson(value: unknown): string {
  return hashBytes(
    JSON.stringify(value, (_, field) => (field instanceof Map ? [...field] : field)),
  );
}

/** Hashes every file under `sourcePaths`, which are relative to the repository, except tests. */
export function hashSources(sourcePaths: string[]): string {
  const listFiles = (filePath: string): string[] =>
    statSync(filePath).isDirectory()
      ? readdirSync(filePath).flatMap((name) => listFiles(path.join(filePath, name)))
      : [filePath];
  return hashJson(
    sourcePaths
      .flatMap((sourcePath) => listFiles(path.join(REPOSITORY_DIRECTORY, sourcePath)))
      .filter((filePath) => !/\.test\.tsx?$/.test(filePath))
      .sort()
      .map((filePath) => hashBytes(readFileSync(filePath))),
  );
}

export function describeFile(filePath: string): PackFile {
  const fileHash = createHash('sha256');
  const chunkSha256: string[] = [];
  const buffer = Buffer.alloc(CHUNK_BYTE_COUNT);
  const descriptor = openSync(filePath, 'r');
  let byteCount = 0;
  try {
    for (let readCount; (readCount = readSync(descriptor, buffer)) > 0; byteCount += readCount) {
      const chunk = buffer.subarray(0, readCount);
      fileHash.update(chunk);
      chunkSha256.push(hashBytes(chunk));
    }
  } finally {
    closeSync(descriptor);
  }
  return { byteCount, sha256: fileHash.digest('hex'), chunkSha256 };
}
