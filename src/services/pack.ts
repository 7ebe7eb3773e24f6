import type { Database } from '../pack/database';
import type { PackFileName } from '../pack/manifest';

/** One flat directory that holds installed packs and partial downloads. */
export interface PackStorage {
  listFileNames(): Promise<string[]>;
  /** Resolves to null when the file does not exist. */
  getByteCount(fileName: string): Promise<number | null>;
  readText(fileName: string): Promise<string>;
  readFile(fileName: string): Promise<Uint8Array>;
  readRange(fileName: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates or extends the file, and overwrites any bytes in the range. */
  writeRange(fileName: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Atomic. `targetName` must not exist. */
  renameFile(sourceName: string, targetName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Copies a file of the pack that ships with the app. `targetName` must not exist. */
  copyBundledFile(packFileName: PackFileName, targetName: string): Promise<void>;
  /** Opens the first file and attaches the others. */
  openDatabase(fileNames: string[]): Promise<Database>;
}

/** Both methods reject when the server cannot be reached or answers with an error. */
export interface PackServer {
  fetchManifest(): Promise<string>;
  fetchRange(packFileName: PackFileName, offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface PackService {
  storage: PackStorage;
  server: PackServer;
  readBundledManifest(): Promise<string>;
  /** Resolves to a lower-case hexadecimal digest. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /**
   * Resolves to the local URI of a record's full-size image, which is downloaded on first use, or
   * to null when the image is neither cached nor downloadable.
   */
  loadRecordImage(imageUrl: string): Promise<string | null>;
}
