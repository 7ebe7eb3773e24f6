import type { Database } from '../../src/pack/database';
import type { PackFileName } from '../../src/pack/manifest';
import type { PackStorage } from '../../src/services/pack';

interface MemoryPackStorageOptions {
  readBundledFile(packFileName: PackFileName): Promise<Uint8Array>;
  openDatabase(fileContents: Uint8Array[]): Promise<Database>;
}

export function createMemoryPackStorage(options: MemoryPackStorageOptions): PackStorage {
  const files = new Map<string, Uint8Array>();

  function getFile(fileName: string): Uint8Array {
    const bytes = files.get(fileName);
    if (!bytes) throw new Error(`fileName "${fileName}" does not exist`);
    return bytes;
  }

  function createFile(fileName: string, bytes: Uint8Array): void {
    if (files.has(fileName)) throw new Error(`fileName "${fileName}" already exists`);
    files.set(fileName, bytes);
  }

  return {
    listFileNames: async () => [...files.keys()],
    getByteCount: async (fileName) => files.get(fileName)?.length ?? null,
    readText: async (fileName) => new TextDecoder().decode(getFile(fileName)),
    readFile: async (fileName) => getFile(fileName),
    readRange: async (fileName, offset, byteCount) =>
      getFile(fileName).subarray(offset, offset + byteCount),
    async writeRange(fileName, offset, bytes) {
      const previousBytes = files.get(fileName) ?? new Uint8Array();
      const nextBytes = new Uint8Array(Math.max(previousBytes.length, offset + bytes.length));
      nextBytes.set(previousBytes);
      nextBytes.set(bytes, offset);
      files.set(fileName, nextBytes);
    },
    async renameFile(sourceName, targetName) {
      createFile(targetName, getFile(sourceName));
      files.delete(sourceName);
    },
    async deleteFile(fileName) {
      files.delete(fileName);
    },
    async copyBundledFile(packFileName, targetName) {
      createFile(targetName, await options.readBundledFile(packFileName));
    },
    openDatabase: async (fileNames) => options.openDatabase(fileNames.map(getFile)),
  };
}
