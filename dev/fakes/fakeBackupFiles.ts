import { sha256 } from '@noble/hashes/sha2';

import type { BackupFileService } from '../../src/services/backupFiles';

export interface FakeBackupFiles extends BackupFileService {
  /** The last saved file, which is also the one that the picker returns. Null cancels the picker. */
  fileBytes: Uint8Array | null;
  /** While true, appending to a file fails. */
  isDiskFull: boolean;
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const service: FakeBackupFiles = {
    fileBytes: null,
    isDiskFull: false,
    async createFile() {
      const chunks: Uint8Array[] = [];
      return {
        async appendBytes(bytes) {
          if (service.isDiskFull) throw new Error('ENOSPC: no space left on device');
          chunks.push(bytes);
        },
        async close() {
          service.fileBytes = concatenateChunks(chunks);
        },
        async discard() {},
      };
    },
    async pickFile() {
      const { fileBytes } = service;
      return (
        fileBytes && {
          byteLength: fileBytes.length,
          readBytes: async (offset, length) => fileBytes.slice(offset, offset + length),
          async close() {},
        }
      );
    },
    computeSha256: async (bytes) => sha256(bytes),
  };
  return service;
}
