import { File, FileMode, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { UserStorage } from '../services/userStorage';
import { createSqliteRowStorage } from './sqliteRowStorage';

const DATABASE_NAME = 'user.db';

function getPhotoFile(path: string): File {
  return new File(Paths.document, path);
}

export function createPhoneUserStorage(): UserStorage {
  return {
    ...createSqliteRowStorage(() => openDatabaseAsync(DATABASE_NAME)),
    async writePhoto(path, jpegBytes) {
      const file = getPhotoFile(path);
      file.create({ intermediates: true });
      // On Android, `File.write` ignores a short write on a full disk; a handle throws.
      const handle = file.open(FileMode.WriteOnly);
      try {
        handle.writeBytes(jpegBytes);
      } finally {
        handle.close();
      }
    },
    async readPhoto(path) {
      const file = getPhotoFile(path);
      return file.exists ? file.bytes() : null;
    },
    async deletePhoto(path) {
      const file = getPhotoFile(path);
      if (file.exists) file.delete();
    },
    async getPhotoUri(path) {
      return getPhotoFile(path).uri;
    },
  };
}
