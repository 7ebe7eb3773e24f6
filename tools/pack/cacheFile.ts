import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

/** Writes through a rename, so that an interrupted build leaves no truncated entry. */
export function writeCacheFile(filePath: string, value: unknown): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  const temporaryPath = `${filePath}.${randomUUID()}`;
  writeFileSync(temporaryPath, serialize(value));
  renameSync(temporaryPath, filePath);
}

export function readCacheFile<Value>(filePath: string): Value {
  return deserialize(readFileSync(filePath));
}
