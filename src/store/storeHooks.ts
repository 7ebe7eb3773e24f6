import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useCell } from 'tinybase/ui-react';

import type { AppStore } from './appStore';
import { JSON_CELL_ID } from './schema';
import { useAppStore } from './StoreProvider';
import { SETTING_ROW_ID, type Setting, type Table } from './table';

/** Returns the same object until the row changes, and null once the row is deleted. */
export function useRow<Row>(table: Table<Row>, rowId: string | null | undefined): Row | null {
  const json = useCell(table.id, rowId ?? '', JSON_CELL_ID, useAppStore().tinybase);
  return useMemo(() => (typeof json === 'string' ? table.parseRow(json) : null), [table, json]);
}

export function useSetting<Value>(setting: Setting<Value>): Value {
  const storedFields = useRow(setting.table, SETTING_ROW_ID);
  return useMemo(() => ({ ...setting.defaultValue, ...storedFields }), [setting, storedFields]);
}

/** Runs `query` again when one of `tables` changes. `query` must be a stable reference. */
export function useStoreQuery<Result>(
  tables: readonly Table<unknown>[],
  query: (store: AppStore) => Result,
): Result {
  const store = useAppStore();
  const subscribe = useCallback(
    (listener: () => void) => {
      const listenerId = store.tinybase.addDidFinishTransactionListener(listener);
      return () => void store.tinybase.delListener(listenerId);
    },
    [store],
  );
  const revision = useSyncExternalStore(subscribe, () => store.getRevision(tables));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` invalidates the result.
  return useMemo(() => query(store), [store, query, revision]);
}
