import type { MemoryUserStorage } from '../../dev/fakes/memoryUserStorage';
import type { AppStore } from '../../src/store/appStore';
import { findsTable, getFind, getScan, scansTable } from '../../src/store/finds';
import { labelChecksTable } from '../../src/store/labelChecks';
import { listOrphanedPhotos } from '../../src/store/photos';

/** Describes each broken invariant of the collection. */
export function listViolations(store: AppStore, storage: MemoryUserStorage): string[] {
  const violations: string[] = [];
  const scans = store.listRows(scansTable);
  const finds = store.listRows(findsTable);

  for (const find of finds) {
    if (getScan(store, find.scanId)?.findId !== find.id) violations.push('find without its scan');
  }
  if (new Set(finds.map((find) => `${find.recordId}/${find.museumId}`)).size < finds.length) {
    violations.push('duplicate find');
  }
  for (const scan of scans) {
    if (!storage.photos.has(scan.photoPath)) violations.push('scan without its photo');
    if (scan.findId === null) continue;
    const find = getFind(store, scan.findId);
    if (find?.recordId !== scan.record?.id) violations.push('scan without its find');
    if (find?.museumId !== (scan.museum?.id ?? null)) violations.push('scan at another museum');
    if (scan.userDecision === 'rejected') violations.push('rejected scan with a find');
  }
  for (const scanId of store.listRowIds(labelChecksTable)) {
    if (!getScan(store, scanId)) violations.push('label check without its scan');
  }
  const trackedPaths = [...scans.map((scan) => scan.photoPath), ...listOrphanedPhotos(store)];
  for (const path of storage.photos.keys()) {
    if (!trackedPaths.includes(path)) violations.push('untracked photo');
  }
  return violations;
}
