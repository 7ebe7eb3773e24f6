import { getUniqueId } from 'tinybase/common';

import type { Find, Scan } from '../../domain/collection';
import type { BackupFileService, BackupReader } from '../../services/backupFiles';
import type { AppStore, WriteBatch } from '../appStore';
import { findsTable, getFind, getFindAtMuseum, getScan, scansTable } from '../finds';
import { forEachBatch } from '../forEachBatch';
import { labelChecksTable } from '../labelChecks';
import { commitWithPhotos, getPhotoPath, type NewPhoto } from '../photos';
import type { BackupCounts, BackupOptions } from './backupFormat';
import { readBackup, type BackupContents } from './readBackup';

const SCAN_BATCH_SIZE = 50;

/**
 * Verifies the picked file, then merges it into the store. Resolves to what was added, or to null
 * when the user cancels before the merge. An interrupted merge leaves a consistent collection,
 * and restoring again adds the rest.
 */
export async function restoreBackup(
  store: AppStore,
  files: BackupFileService,
  { onProgress, signal }: BackupOptions = {},
): Promise<BackupCounts | null> {
  const reader = await files.pickFile();
  if (!reader) return null;
  try {
    const contents = await readBackup(files, reader, {
      signal,
      onProgress: (fraction) => onProgress?.(fraction / 2),
    });
    if (!contents) return null;
    return await mergeBackup(store, reader, contents, {
      signal,
      onProgress: (fraction) => onProgress?.((1 + fraction) / 2),
    });
  } finally {
    await reader.close();
  }
}

async function mergeBackup(
  store: AppStore,
  reader: BackupReader,
  contents: BackupContents,
  { onProgress, signal }: BackupOptions,
): Promise<BackupCounts> {
  const addedCounts = { findCount: 0, scanCount: 0 };
  let mergedScanCount = 0;

  const mergeScans = async (backupScans: Scan[]): Promise<void> => {
    const scans = backupScans.map((scan) => ({ ...scan, photoPath: getPhotoPath(getUniqueId()) }));
    const photos = scans.flatMap((scan) => getNewPhoto(store, reader, contents, scan) ?? []);
    const results = await commitWithPhotos(store, photos, (batch) =>
      scans.map((scan) => mergeScan(store, batch, contents, scan)),
    );
    addedCounts.findCount += results.filter((result) => result.isFindAdded).length;
    addedCounts.scanCount += results.filter((result) => result.isScanAdded).length;
    mergedScanCount += scans.length;
    onProgress?.(mergedScanCount / contents.scans.size);
  };

  // Scans that created a find are committed first, so that their repeats can link to it.
  const sourceScanIds = new Set([...contents.finds.values()].map((find) => find.scanId));
  const scans = [...contents.scans.values()];
  const batchOptions = { batchSize: SCAN_BATCH_SIZE, signal };
  const sourceScans = scans.filter((scan) => sourceScanIds.has(scan.id));
  const otherScans = scans.filter((scan) => !sourceScanIds.has(scan.id));
  await forEachBatch(sourceScans, mergeScans, batchOptions);
  await forEachBatch(otherScans, mergeScans, batchOptions);
  return addedCounts;
}

function getNewPhoto(
  store: AppStore,
  reader: BackupReader,
  contents: BackupContents,
  scan: Scan,
): NewPhoto | null {
  const entry = contents.photoEntries.get(scan.id);
  if (!entry?.byteLength || getScan(store, scan.id)) return null;
  return {
    path: scan.photoPath,
    readBytes: () => reader.readBytes(entry.dataOffset, entry.byteLength),
  };
}

/** The device wins, except that a find which was deleted on the device comes back. */
function mergeScan(
  store: AppStore,
  batch: WriteBatch,
  contents: BackupContents,
  scan: Scan,
): { isScanAdded: boolean; isFindAdded: boolean } {
  const unchanged = { isScanAdded: false, isFindAdded: false };
  const localScan = getScan(store, scan.id);
  if (localScan?.findId || localScan?.userDecision === 'rejected') return unchanged;

  const backupFind = scan.findId === null ? undefined : contents.finds.get(scan.findId);
  const localFind = backupFind && getLocalFind(store, backupFind);
  const addedFind = !localFind && backupFind?.scanId === scan.id ? backupFind : null;
  const find = localFind ?? addedFind;
  if (localScan && !find) return unchanged;

  if (addedFind) batch.setRow(findsTable, addedFind.id, addedFind);
  batch.setRow(scansTable, scan.id, {
    ...scan,
    photoPath: (localScan ?? scan).photoPath,
    museum: find ? getFindMuseum(find) : scan.museum,
    findId: find?.id ?? null,
  });
  const labelCheckJson = contents.labelChecks.get(scan.id);
  if (labelCheckJson && !localScan) {
    batch.setRow(labelChecksTable, scan.id, labelChecksTable.parseRow(labelCheckJson));
  }
  return { isScanAdded: !localScan, isFindAdded: addedFind !== null };
}

function getLocalFind(store: AppStore, { id, recordId, museumId }: Find): Find | null {
  return getFind(store, id) ?? getFindAtMuseum(store, recordId, museumId);
}

function getFindMuseum({ museumId, museumName }: Find): Scan['museum'] {
  return museumId === null ? null : { id: museumId, name: museumName ?? '' };
}
