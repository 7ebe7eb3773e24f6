import { createIndexes, type Indexes } from 'tinybase/indexes';
import { createStore, type Row, type Store } from 'tinybase/store';

import type { StoredRow } from '../services/userStorage';

/**
 * A row is one JSON cell because tinybase has a cost per cell, and because it drops string cells
 * that start with U+FFFD, which recognized and typed text can.
 */
export const JSON_CELL_ID = 'json';

/** Fields that are also copied to cells, so that indexes and list queries parse no JSON. */
const KEY_FIELDS: Record<string, readonly string[]> = {
  scans: ['savedAt', 'findId'],
  finds: ['addedAt', 'recordId', 'museumId'],
};

const INDEX_DEFINITIONS = {
  scansByFind: { tableId: 'scans', cellId: 'findId' },
  findsByRecord: { tableId: 'finds', cellId: 'recordId' },
  findsByMuseum: { tableId: 'finds', cellId: 'museumId' },
} as const;

export type IndexId = keyof typeof INDEX_DEFINITIONS;

export function createTinybase(): { tinybase: Store; indexes: Indexes } {
  const tinybase = createStore();
  const indexes = createIndexes(tinybase);
  for (const [indexId, { tableId, cellId }] of Object.entries(INDEX_DEFINITIONS)) {
    indexes.setIndexDefinition(indexId, tableId, (getCell) => {
      const key = getCell(cellId);
      return typeof key === 'string' ? [key] : [];
    });
  }
  return { tinybase, indexes };
}

/** Throws when `json` is not a JSON object. */
export function createCells({ tableId, rowId, json }: StoredRow): Row {
  const fields: unknown = JSON.parse(json);
  if (typeof fields !== 'object' || fields === null) {
    throw new TypeError(`Row ${tableId}/${rowId} is not a JSON object`);
  }
  const cells: Row = { [JSON_CELL_ID]: json };
  for (const field of KEY_FIELDS[tableId] ?? []) {
    const value = (fields as Row)[field] ?? null;
    if (value !== null) cells[field] = value;
  }
  return cells;
}
