import { fromByteArray } from 'base64-js';

import type { StoredRow, UserStorage } from '../../src/services/userStorage';

export interface MemoryUserStorage extends UserStorage {
  /** Keyed by `tableId/rowId`. */
  rows: Map<string, StoredRow>;
  photos: Map<string, Uint8Array>;
  /** While true, every write of a row or photo fails. */
  isDiskFull: boolean;
}

export function createMemoryUserStorage(): MemoryUserStorage {
  const assertFreeSpace = (): void => {
    if (storage.isDiskFull) throw new Error('ENOSPC: no space left on device');
  };
  const storage: MemoryUserStorage = {
    rows: new Map(),
    photos: new Map(),
    isDiskFull: false,
    async readRows(offset, limit) {
      return [...storage.rows.values()].slice(offset, offset + limit);
    },
    async writeRows(changes) {
      assertFreeSpace();
      for (const { tableId, rowId, json } of changes) {
        const key = `${tableId}/${rowId}`;
        if (json === null) storage.rows.delete(key);
        else storage.rows.set(key, { tableId, rowId, json });
      }
    },
    async writePhoto(path, jpegBytes) {
      assertFreeSpace();
      storage.photos.set(path, jpegBytes);
    },
    async readPhoto(path) {
      return storage.photos.get(path) ?? null;
    },
    async deletePhoto(path) {
      storage.photos.delete(path);
    },
    async getPhotoUri(path) {
      const jpegBytes = storage.photos.get(path);
      if (!jpegBytes) throw new Error(`Photo "${path}" does not exist`);
      return `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`;
    },
  };
  return storage;
}
