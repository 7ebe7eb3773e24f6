/** A handle that ties a table id to its row type. A row is any JSON-serializable object. */
export interface Table<Row> {
  id: string;
  parseRow(json: string): Row;
}

/** A table with exactly one row, which has `defaultValue` until it is first written. */
export interface Setting<Value> {
  table: Table<Partial<Value>>;
  defaultValue: Value;
}

export const SETTING_ROW_ID = 'value';

export function defineTable<Row extends object>(id: string): Table<Row> {
  return { id, parseRow: (json) => JSON.parse(json) as Row };
}

export function defineSetting<Value extends object>(
  id: string,
  defaultValue: Value,
): Setting<Value> {
  return { table: defineTable(id), defaultValue };
}
