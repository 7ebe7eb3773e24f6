export interface StoredRow {
  tableId: string;
  rowId: string;
  json: string;
}

/** A null `json` deletes the row. */
export interface RowChange {
  tableId: string;
  rowId: string;
  json: string | null;
}

export interface RowStorage {
  /** Reads one page of all rows, in an order that is stable between writes. */
  readRows(offset: number, limit: number): Promise<StoredRow[]>;
  /** Applies all changes in order, or none. */
  writeRows(changes: readonly RowChange[]): Promise<void>;
}

/** Every `path` is relative, because iOS moves the document directory on app updates. */
export interface PhotoStorage {
  writePhoto(path: string, jpegBytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readPhoto(path: string): Promise<Uint8Array | null>;
  /** Succeeds when the file does not exist. */
  deletePhoto(path: string): Promise<void>;
  getPhotoUri(path: string): Promise<string>;
}

export interface UserStorage extends RowStorage, PhotoStorage {}
