import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** An import that resumes later than this would publish outdated data. */
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 24);
}

/** An interruption leaves either no file at `filePath` or the complete one. */
export async function writeFileAtomically(filePath: string, data: Uint8Array): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(`${filePath}.tmp`, data, { flush: true });
  await rename(`${filePath}.tmp`, filePath);
}

/** Response bodies on disk, from which an interrupted import resumes. */
export class ResponseCache {
  constructor(private readonly directory: string) {}

  async readBody(key: string): Promise<Buffer | null> {
    const filePath = path.join(this.directory, hashText(key));
    if (!existsSync(filePath)) return null;
    const { mtimeMs } = await stat(filePath);
    return Date.now() - mtimeMs < MAX_AGE_MS ? readFile(filePath) : null;
  }

  writeBody(key: string, body: Buffer): Promise<void> {
    return writeFileAtomically(path.join(this.directory, hashText(key)), body);
  }
}
