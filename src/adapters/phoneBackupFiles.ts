import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BackupFileService } from '../services/backupFiles';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/**
 * Backups pass through the cache directory, because on Android a handle on a content URI does not
 * retain its descriptor, and the garbage collector can close it during a long transfer.
 */
function createStagingFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'backup');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: string }).code ?? '')) return null;
    throw error;
  }
}

export function createPhoneBackupFiles(): BackupFileService {
  return {
    async createFile(fileName) {
      const destinationDirectory = await pickDirectory();
      if (!destinationDirectory) return null;
      const file = createStagingFile(fileName);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      return {
        appendBytes: async (bytes) => handle.writeBytes(bytes),
        async close() {
          handle.close();
          try {
            await file.copy(destinationDirectory);
          } finally {
            file.delete();
          }
        },
        async discard() {
          handle.close();
          file.delete();
        },
      };
    },
    async pickFile() {
      const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: '*/*' });
      if (!pickedFile) return null;
      const file = createStagingFile('restore.tar');
      // iOS returns a temporary copy. Android returns the user's own file.
      await (Platform.OS === 'ios' ? pickedFile.move(file) : pickedFile.copy(file));
      const handle = file.open(FileMode.ReadOnly);
      return {
        byteLength: file.size,
        async readBytes(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        async close() {
          handle.close();
          file.delete();
        },
      };
    },
    async computeSha256(bytes) {
      const data = bytes as Uint8Array<ArrayBuffer>;
      return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, data));
    },
  };
}
