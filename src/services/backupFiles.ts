export interface BackupWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
  /** Closes and deletes the incomplete file. */
  discard(): Promise<void>;
}

export interface BackupReader {
  byteLength: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface BackupFileService {
  /** Asks the user for a destination. Resolves to null when the user cancels. */
  createFile(fileName: string): Promise<BackupWriter | null>;
  /** Asks the user for a file. Resolves to null when the user cancels. */
  pickFile(): Promise<BackupReader | null>;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
}
