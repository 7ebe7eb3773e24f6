import { readFile } from 'node:fs/promises';

import type { Outcome, Signals } from '../../src/domain/types';
import type { Pack } from '../../src/pack/openPack';
import { PhotoError, type PhotoErrorReason } from '../../src/recognition/photoError';

export interface FileResult {
  file: string;
  outcome: Outcome;
  recordId: string | null;
  signals: Signals;
  /** From the file's bytes to the outcome. */
  durationMs: number;
}

export interface FileFailure {
  file: string;
  error: PhotoErrorReason | 'unreadable';
  message: string;
}

/** A file that is not a usable photo is a failure of that file alone; any other error rejects. */
export async function identifyFile(
  pack: Pick<Pack, 'identifyPhoto'>,
  file: string,
): Promise<FileResult | FileFailure> {
  let photoBytes: Uint8Array;
  try {
    photoBytes = await readFile(file);
  } catch (error) {
    return { file, error: 'unreadable', message: (error as Error).message };
  }

  try {
    const startMs = performance.now();
    const { outcome, recordId, signals } = await pack.identifyPhoto(photoBytes);
    return {
      file,
      outcome,
      recordId,
      signals,
      durationMs: Math.round(performance.now() - startMs),
    };
  } catch (error) {
    if (!(error instanceof PhotoError)) throw error;
    return { file, error: error.reason, message: error.message };
  }
}
