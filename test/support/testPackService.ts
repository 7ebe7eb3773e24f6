import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createMemoryPackStorage } from '../../dev/fakes/memoryPackStorage';
import type { Database } from '../../src/pack/database';
import { MANIFEST_FILE_NAME } from '../../src/pack/manifest';
import type { PackServer, PackService } from '../../src/services/pack';
import { openNodeDatabase } from '../../tools/runtime/nodeDatabase';

export const SAMPLE_PACK_DIRECTORY = path.join(__dirname, '../../build/sample-pack');

async function openDatabase(fileContents: Uint8Array[]): Promise<Database> {
  const directory = mkdtempSync(path.join(tmpdir(), 'test-pack-'));
  try {
    const filePaths = fileContents.map((bytes, index) => {
      const filePath = path.join(directory, `${index}.db`);
      writeFileSync(filePath, bytes);
      return filePath;
    });
    return openNodeDatabase(filePaths);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export function createDirectoryPackServer(packDirectory: string): PackServer {
  return {
    fetchManifest: async () => readFileSync(path.join(packDirectory, MANIFEST_FILE_NAME), 'utf8'),
    fetchRange: async (packFileName, offset, byteCount) =>
      readFileSync(path.join(packDirectory, packFileName)).subarray(offset, offset + byteCount),
  };
}

/** Bundles and serves the pack in `packDirectory`, and makes no network request. */
export function createTestPackService(packDirectory = SAMPLE_PACK_DIRECTORY): PackService {
  const server = createDirectoryPackServer(packDirectory);
  return {
    storage: createMemoryPackStorage({
      readBundledFile: async (packFileName) =>
        new Uint8Array(readFileSync(path.join(packDirectory, packFileName))),
      openDatabase,
    }),
    server,
    readBundledManifest: server.fetchManifest,
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    loadRecordImage: async () => null,
  };
}
