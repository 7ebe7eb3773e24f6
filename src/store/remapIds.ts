import type { RecordSnapshot } from '../domain/collection';
import { remapAiRecordIds } from './aiAnswers';
import type { AppStore, WriteBatch } from './appStore';
import {
  findsTable,
  getFind,
  getFindAtMuseum,
  getScan,
  listScansOfFind,
  scansTable,
} from './finds';
import { forEachBatch } from './forEachBatch';
import { getPickedMuseumId, setPickedMuseumId } from './pickedMuseum';

/** Each map is from a previous id to the current id. */
export interface IdMappings {
  museumIds: ReadonlyMap<string, string>;
  recordIds: ReadonlyMap<string, string>;
}

/** Follows the id changes of a pack update. It is idempotent, so an interrupted run is repeated. */
export async function remapIds(store: AppStore, mappings: IdMappings): Promise<void> {
  if (mappings.museumIds.size === 0 && mappings.recordIds.size === 0) return;
  // One find per commit, because the duplicate check must see the finds that were already moved.
  await forEachBatch(store.listRowIds(findsTable), async (findIds) => {
    for (const id of findIds) await store.commit((batch) => remapFind(store, batch, id, mappings));
  });
  await forEachBatch(store.listRowIds(scansTable), (scanIds) =>
    store.commit((batch) => scanIds.forEach((id) => remapScan(store, batch, id, mappings))),
  );
  await remapAiRecordIds(store, mappings.recordIds);
  const pickedMuseumId = mappings.museumIds.get(getPickedMuseumId(store) ?? '');
  if (pickedMuseumId) await setPickedMuseumId(store, pickedMuseumId);
}

function remapRecord(record: RecordSnapshot, mappings: IdMappings): RecordSnapshot {
  return {
    ...record,
    id: mappings.recordIds.get(record.id) ?? record.id,
    museumId: mappings.museumIds.get(record.museumId) ?? record.museumId,
  };
}

function remapFind(store: AppStore, batch: WriteBatch, findId: string, mappings: IdMappings): void {
  const find = getFind(store, findId);
  if (!find) return;
  const record = remapRecord(find.record, mappings);
  const museumId = find.museumId && (mappings.museumIds.get(find.museumId) ?? find.museumId);
  const remappedFind = { ...find, record, recordId: record.id, museumId };
  if (JSON.stringify(remappedFind) === JSON.stringify(find)) return;
  const existingFind = getFindAtMuseum(store, record.id, museumId);
  if (!existingFind || existingFind.id === findId) {
    return batch.setRow(findsTable, findId, remappedFind);
  }
  batch.deleteRow(findsTable, findId);
  for (const scan of listScansOfFind(store, findId)) {
    batch.setRow(scansTable, scan.id, { ...scan, findId: existingFind.id });
  }
}

function remapScan(store: AppStore, batch: WriteBatch, scanId: string, mappings: IdMappings): void {
  const scan = getScan(store, scanId);
  if (!scan) return;
  const { record, museum } = scan;
  const remappedScan = {
    ...scan,
    record: record && remapRecord(record, mappings),
    museum: museum && { ...museum, id: mappings.museumIds.get(museum.id) ?? museum.id },
  };
  if (JSON.stringify(remappedScan) !== JSON.stringify(scan)) {
    batch.setRow(scansTable, scanId, remappedScan);
  }
}
