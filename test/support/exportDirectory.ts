import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'exports-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Creates a directory of `files`. Text and bytes are written as they are, other values as JSON. */
export function createDirectory(files: Record<string, unknown> = {}): string {
  const directory = mkdtempSync(path.join(rootDirectory, 'files-'));
  for (const [fileName, content] of Object.entries(files)) {
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    writeFileSync(path.join(directory, fileName), isRaw ? content : JSON.stringify(content));
  }
  return directory;
}
