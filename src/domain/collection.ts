import type { LocationFix, Outcome, Quad, Signals } from './types';

/** Display fields copied from the catalogue, so that no pack update can lose them. */
export interface RecordSnapshot {
  id: string;
  title: string;
  artist: string | null;
  date: string | null;
  accessionNumber: string | null;
  /** The holding museum. */
  museumId: string;
}

export interface MuseumSnapshot {
  id: string;
  name: string;
}

export type UserDecision = 'pending' | 'confirmed' | 'rejected';

export interface Scan {
  id: string;
  /** Relative to the user data directory. */
  photoPath: string;
  photoWidth: number;
  photoHeight: number;
  /** When the photo was matched, in epoch milliseconds. History is ordered by it. */
  savedAt: number;
  /** Null for an imported photo without an EXIF time. */
  takenAt: number | null;
  location: LocationFix | null;
  outcome: Outcome;
  signals: Signals;
  margin: number;
  canvasQuad: Quad | null;
  /** The top record. Null when `outcome` is `none`. */
  record: RecordSnapshot | null;
  /** The museum that the scan is attributed to. */
  museum: MuseumSnapshot | null;
  /** Null when no decision was needed: Verified, or Not recognised. */
  userDecision: UserDecision | null;
  /** The find that this scan created or repeats. */
  findId: string | null;
}

export interface Find {
  id: string;
  recordId: string;
  /** Null keeps the find in History and the totals, and out of every album. */
  museumId: string | null;
  museumName: string | null;
  /** The scan that created the find and supplies its photo. */
  scanId: string;
  addedAt: number;
  record: RecordSnapshot;
}
