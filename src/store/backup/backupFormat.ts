import { type } from 'arktype';

import type { BackupFileService } from '../../services/backupFiles';

/** The name of the first entry, and therefore the first bytes of the file. */
export const MANIFEST_NAME = 'museum-art-identifier-backup';
export const ROWS_DIRECTORY = 'rows/';
export const PHOTOS_DIRECTORY = 'photos/';

const CHECKSUM_BYTE_LENGTH = 8;

/** The leading bytes of the SHA-256 in hexadecimal. An entry is named `<stem>.<checksum>.<ext>`. */
export async function computeChecksum(files: BackupFileService, data: Uint8Array): Promise<string> {
  const digest = (await files.computeSha256(data)).subarray(0, CHECKSUM_BYTE_LENGTH);
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export interface BackupOptions {
  /** `fraction` is in the range 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: Pick<AbortSignal, 'aborted'>;
}

export interface BackupCounts {
  findCount: number;
  scanCount: number;
}

// Built on demand, so that compiling the validators is not part of start-up.
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- inferred by arktype
export function createBackupSchemas() {
  const id = type(/^[\w-]{1,64}$/);
  const time = type('number.epoch');
  const point = type({ x: 'number', y: 'number' });
  const record = type({
    id: 'string',
    title: 'string',
    artist: 'string | null',
    date: 'string | null',
    accessionNumber: 'string | null',
    museumId: 'string',
  });
  return {
    version: type({ schemaVersion: 'number.integer >= 1' }),
    manifest: type({ rowCount: 'number.integer >= 0' }),
    rowPage: type({ tableId: 'string', rowId: 'string', row: 'object' }).array(),
    scan: type({
      id,
      photoPath: 'string',
      photoWidth: 'number',
      photoHeight: 'number',
      savedAt: time,
      takenAt: time.or('null'),
      location: type({ lat: 'number', lon: 'number', accuracyM: 'number | null' }).or('null'),
      outcome: "'verified' | 'likely' | 'none'",
      signals: { likeness: 'number', composition: 'number', geometry: 'number', palette: 'number' },
      margin: 'number',
      canvasQuad: type([point, point, point, point]).or('null'),
      record: record.or('null'),
      museum: type({ id: 'string', name: 'string' }).or('null'),
      userDecision: "'pending' | 'confirmed' | 'rejected' | null",
      findId: id.or('null'),
    }),
    find: type({
      id,
      recordId: 'string',
      museumId: 'string | null',
      museumName: 'string | null',
      scanId: id,
      addedAt: time,
      record,
    }),
  };
}
