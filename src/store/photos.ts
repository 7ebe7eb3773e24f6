import { skipToken, useQuery } from '@tanstack/react-query';

import type { Scan } from '../domain/collection';
import type { AppStore, WriteBatch } from './appStore';
import { forEachBatch } from './forEachBatch';
import { StoreError } from './storeErrors';
import { useAppStore } from './StoreProvider';
import { defineTable } from './table';

/**
 * Paths of photo files that no scan refers to. A path is listed before its file is written and
 * when its scan is deleted, so the next launch removes whatever an interrupted write left.
 */
export const orphanedPhotosTable = defineTable<Record<string, never>>('orphanedPhotos');

/** Photos that are hashed or written between two turns of the event loop. */
export const PHOTO_BATCH_SIZE = 4;
const DELETE_BATCH_SIZE = 20;

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

export function markPhotoOrphaned(batch: WriteBatch, path: string): void {
  batch.setRow(orphanedPhotosTable, path, {});
}

export function listOrphanedPhotos(store: AppStore): string[] {
  return store.listRowIds(orphanedPhotosTable);
}

/** Never rejects: a path that cannot be deleted stays listed for the next launch. */
export async function deleteOrphanedPhotos(
  store: AppStore,
  paths: readonly string[],
): Promise<void> {
  const deletePhotos = async (batchPaths: string[]): Promise<void> => {
    const results = await Promise.allSettled(
      batchPaths.map((path) => store.photos.deletePhoto(path)),
    );
    const deletedPaths = batchPaths.filter((_, index) => results[index]?.status === 'fulfilled');
    await store
      .commit((batch) => deletedPaths.forEach((path) => batch.deleteRow(orphanedPhotosTable, path)))
      .catch(() => undefined);
  };
  await forEachBatch(paths, deletePhotos, { batchSize: DELETE_BATCH_SIZE });
}

export interface NewPhoto {
  /** Must not be the path of an existing photo. */
  path: string;
  readBytes(): Promise<Uint8Array>;
}

/** Writes `photos`, then commits the rows that refer to them. A failure leaves neither. */
export async function commitWithPhotos<Result>(
  store: AppStore,
  photos: readonly NewPhoto[],
  write: (batch: WriteBatch) => Result,
): Promise<Result> {
  const paths = photos.map((photo) => photo.path);
  const writePhotos = async (batchPhotos: NewPhoto[]): Promise<void> => {
    for (const photo of batchPhotos) await writePhoto(store, photo.path, await photo.readBytes());
  };
  await store.commit((batch) => paths.forEach((path) => markPhotoOrphaned(batch, path)));
  try {
    await forEachBatch(photos, writePhotos, { batchSize: PHOTO_BATCH_SIZE });
    return await store.commit((batch) => {
      paths.forEach((path) => batch.deleteRow(orphanedPhotosTable, path));
      return write(batch);
    });
  } catch (error) {
    await deleteOrphanedPhotos(store, paths);
    throw error;
  }
}

async function writePhoto(store: AppStore, path: string, jpegBytes: Uint8Array): Promise<void> {
  try {
    await store.photos.writePhoto(path, jpegBytes);
  } catch (cause) {
    throw new StoreError('writeFailed', `Writing photo "${path}" failed`, { cause });
  }
}

export async function readScanPhoto(
  store: AppStore,
  scan: Pick<Scan, 'photoPath'>,
): Promise<Uint8Array> {
  const jpegBytes = await store.photos.readPhoto(scan.photoPath);
  if (!jpegBytes) throw new StoreError('unreadable', `Photo "${scan.photoPath}" does not exist`);
  return jpegBytes;
}

/** Null while the URI is being resolved, and when there is no scan. */
export function usePhotoUri(scan: Pick<Scan, 'photoPath'> | null | undefined): string | null {
  const { photos } = useAppStore();
  const path = scan?.photoPath;
  const { data } = useQuery({
    queryKey: ['photoUri', path],
    queryFn: path === undefined ? skipToken : () => photos.getPhotoUri(path),
    staleTime: Infinity,
  });
  return data ?? null;
}
