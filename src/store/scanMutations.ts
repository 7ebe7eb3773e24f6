import { getUniqueId } from 'tinybase/common';

import type { MuseumSnapshot, RecordSnapshot, Scan } from '../domain/collection';
import type { LocationFix, Outcome, Photo, Quad, Signals } from '../domain/types';
import type { AppStore } from './appStore';
import {
  findsTable,
  getScan,
  linkScanToFind,
  listScansOfFind,
  releaseFind,
  scansTable,
} from './finds';
import { commitWithPhotos, getPhotoPath } from './photos';

/** A catalogue `ArtRecord` satisfies this. */
type MatchedRecord = Pick<RecordSnapshot, 'id' | 'title' | 'museumId'> & Partial<RecordSnapshot>;

export interface ScanMatch {
  outcome: Outcome;
  signals: Signals;
  margin: number;
  canvasQuad: Quad | null;
  record: MatchedRecord | null;
}

export interface NewScan extends ScanMatch {
  photo: Photo;
  takenAt: number | null;
  location: LocationFix | null;
  /** A catalogue `Museum` satisfies this. */
  museum: MuseumSnapshot | null;
}

function createRecordSnapshot(record: MatchedRecord): RecordSnapshot {
  const { id, title, artist = null, date = null, accessionNumber = null, museumId } = record;
  return { id, title, artist, date, accessionNumber, museumId };
}

function createMuseumSnapshot(museum: MuseumSnapshot | null): MuseumSnapshot | null {
  return museum && { id: museum.id, name: museum.name };
}

function getMatchFields(match: ScanMatch): Pick<Scan, keyof ScanMatch> {
  const { outcome, signals, margin, canvasQuad, record } = match;
  if (outcome === 'none') return { outcome, signals, margin, canvasQuad, record: null };
  if (!record) throw new Error(`record is null for outcome "${outcome}"`);
  return { outcome, signals, margin, canvasQuad, record: createRecordSnapshot(record) };
}

/** Stores the photo and the scan, with a find when it is Verified. Resolves to the scan id. */
export async function saveScan(store: AppStore, newScan: NewScan): Promise<string> {
  const { photo, takenAt, location, museum, outcome } = newScan;
  const id = getUniqueId();
  const scan: Scan = {
    id,
    photoPath: getPhotoPath(id),
    photoWidth: photo.width,
    photoHeight: photo.height,
    savedAt: Date.now(),
    takenAt,
    location,
    ...getMatchFields(newScan),
    museum: createMuseumSnapshot(museum),
    userDecision: outcome === 'likely' ? 'pending' : null,
    findId: null,
  };
  const newPhoto = { path: scan.photoPath, readBytes: async () => photo.jpegBytes };
  await commitWithPhotos(store, [newPhoto], (batch) => {
    if (outcome === 'verified') linkScanToFind(store, batch, scan);
    else batch.setRow(scansTable, id, scan);
  });
  return id;
}

/** Confirms a Likely scan, or adds a scan to the collection again after a rejection or deletion. */
export function confirmScan(store: AppStore, scanId: string): Promise<void> {
  return store.commit((batch) => {
    const scan = getScan(store, scanId);
    if (scan) linkScanToFind(store, batch, { ...scan, userDecision: 'confirmed' });
  });
}

/** "Reject" on a Likely scan and "Wrong work" on a Verified one. */
export function rejectScan(store: AppStore, scanId: string): Promise<void> {
  return store.commit((batch) => {
    const scan = getScan(store, scanId);
    if (!scan) return;
    releaseFind(store, batch, scan);
    batch.setRow(scansTable, scanId, { ...scan, userDecision: 'rejected', findId: null });
  });
}

/** Gives a Not recognised scan the match that a newer pack found. It then awaits a decision. */
export function setScanMatch(store: AppStore, scanId: string, match: ScanMatch): Promise<void> {
  return store.commit((batch) => {
    const scan = getScan(store, scanId);
    if (scan?.outcome !== 'none' || match.outcome === 'none') return;
    const matchFields = getMatchFields(match);
    batch.setRow(scansTable, scanId, { ...scan, ...matchFields, userDecision: 'pending' });
  });
}

/** Files one scan under `museum`. A find from an earlier scan stays where it is. */
export function moveScan(
  store: AppStore,
  scanId: string,
  museum: MuseumSnapshot | null,
): Promise<void> {
  return store.commit((batch) => {
    const scan = getScan(store, scanId);
    if (!scan || scan.museum?.id === museum?.id) return;
    const movedScan = { ...scan, museum: createMuseumSnapshot(museum) };
    if (scan.findId === null) return batch.setRow(scansTable, scanId, movedScan);
    releaseFind(store, batch, scan);
    linkScanToFind(store, batch, movedScan);
  });
}

/** Removes the find from the collection. Its scans stay in History. */
export function deleteFind(store: AppStore, findId: string): Promise<void> {
  return store.commit((batch) => {
    batch.deleteRow(findsTable, findId);
    for (const scan of listScansOfFind(store, findId)) {
      batch.setRow(scansTable, scan.id, { ...scan, findId: null });
    }
  });
}
