import { RowIndex } from './rowIndex';

/**
 * A row is one JSON cell because tinybase has a cost per cell, and because it drops string cells
 * that start with U+FFFD, which recognized and typed text can.
 */
export const JSON_CELL_ID = 'json';

/**
 * Indexed fields by table id, so that list queries parse no JSON. tinybase's own indexes need a
 * cell per field, which makes opening a large store several times slower on Hermes.
 */
export interface StoreIndexes {
  scans: Record<'savedAt' | 'findId', RowIndex>;
  finds: Record<'addedAt' | 'recordId' | 'museumId', RowIndex>;
}

export function createIndexes(): StoreIndexes {
  return {
    scans: { savedAt: new RowIndex(), findId: new RowIndex() },
    finds: { addedAt: new RowIndex(), recordId: new RowIndex(), museumId: new RowIndex() },
  };
}

/** Throws when `json` is not a JSON object. */
export function parseFields(json: string): Record<string, unknown> {
  const fields: unknown = JSON.parse(json);
  if (typeof fields !== 'object' || fields === null) {
    throw new TypeError(`Row json of type ${typeof fields} is not an object`);
  }
  return fields as Record<string, unknown>;
}
