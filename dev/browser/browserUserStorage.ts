import { openDB, type DBSchema } from 'idb';

import type { StoredRow, UserStorage } from '../../src/services/userStorage';

interface UserDatabaseSchema extends DBSchema {
  rows: { key: [string, string]; value: StoredRow };
  photos: { key: string; value: Uint8Array<ArrayBuffer> };
}

export function createBrowserUserStorage(): UserStorage {
  const database = openDB<UserDatabaseSchema>('user', 1, {
    upgrade(newDatabase) {
      newDatabase.createObjectStore('rows', { keyPath: ['tableId', 'rowId'] });
      newDatabase.createObjectStore('photos');
    },
  });
  return {
    async readRows(offset, limit) {
      const rows = await (await database).getAll('rows', null, offset + limit);
      return rows.slice(offset);
    },
    async writeRows(changes) {
      const { store, done } = (await database).transaction('rows', 'readwrite');
      const requests = changes.map(({ tableId, rowId, json }) =>
        json === null ? store.delete([tableId, rowId]) : store.put({ tableId, rowId, json }),
      );
      await Promise.all([...requests, done]);
    },
    async writePhoto(path, jpegBytes) {
      await (await database).put('photos', jpegBytes.slice(), path);
    },
    async readPhoto(path) {
      return (await (await database).get('photos', path)) ?? null;
    },
    async deletePhoto(path) {
      await (await database).delete('photos', path);
    },
    async getPhotoUri(path) {
      const jpegBytes = await (await database).get('photos', path);
      if (!jpegBytes) throw new Error(`Photo "${path}" does not exist`);
      return URL.createObjectURL(new Blob([jpegBytes], { type: 'image/jpeg' }));
    },
  };
}
