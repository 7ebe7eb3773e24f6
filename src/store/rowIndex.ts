type IndexKey = string | number;

/** The value of one field for each row, and the rows that share each string value. */
export class RowIndex {
  private readonly keysByRowId = new Map<string, IndexKey>();
  private readonly rowIdsByKey = new Map<string, Set<string>>();

  getKey(rowId: string): IndexKey | undefined {
    return this.keysByRowId.get(rowId);
  }

  listKeys(): string[] {
    return Array.from(this.rowIdsByKey.keys());
  }

  listRowIds(key: string): string[] {
    return Array.from(this.rowIdsByKey.get(key) ?? []);
  }

  /** A `key` that is neither a string nor a number removes the row. */
  setKey(rowId: string, key: unknown): void {
    this.deleteRow(rowId);
    if (typeof key === 'string' || typeof key === 'number') this.keysByRowId.set(rowId, key);
    if (typeof key === 'string') {
      this.rowIdsByKey.set(key, (this.rowIdsByKey.get(key) ?? new Set<string>()).add(rowId));
    }
  }

  private deleteRow(rowId: string): void {
    const key = this.keysByRowId.get(rowId);
    this.keysByRowId.delete(rowId);
    if (typeof key !== 'string') return;
    const rowIds = this.rowIdsByKey.get(key);
    rowIds?.delete(rowId);
    if (rowIds?.size === 0) this.rowIdsByKey.delete(key);
  }
}
