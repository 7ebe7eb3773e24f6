import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database, SqlValue } from '../pack/database';
import type { PackStorage } from '../services/pack';
import { getBundledFileUri } from './bundledPack';

function accessFile<Result>(
  file: File,
  mode: FileMode,
  offset: number,
  access: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return access(handle);
  } finally {
    handle.close();
  }
}

async function openDatabase(directory: Directory, fileNames: string[]): Promise<Database> {
  const [mainName, ...attachedNames] = fileNames;
  if (mainName === undefined) throw new Error('fileNames is empty');
  const directoryPath = decodeURIComponent(new URL(directory.uri).pathname).replace(/\/$/, '');
  const options = {
    // A cached connection would still have the previous pack's files attached.
    useNewConnection: true,
    // FTS5 finalizes its own statements on close, and finalizing them twice crashes.
    finalizeUnusedStatementsBeforeClosing: false,
  };
  const connection = await openDatabaseAsync(mainName, options, directory.uri);
  for (const [index, fileName] of attachedNames.entries()) {
    await connection.runAsync(`ATTACH DATABASE ? AS attached_${index}`, [
      `${directoryPath}/${fileName}`,
    ]);
  }
  await connection.execAsync('PRAGMA query_only = ON');
  return {
    all: <Row>(sql: string, params: SqlValue[] = []) => connection.getAllAsync<Row>(sql, params),
  };
}

export function createPhonePackStorage(): PackStorage {
  const directory = new Directory(Paths.document, 'packs');
  const getFile = (fileName: string): File => new File(directory, fileName);
  const createDirectory = (): void => directory.create({ idempotent: true });

  return {
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    async getByteCount(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.size : null;
    },
    readText: (fileName) => getFile(fileName).text(),
    readFile: (fileName) => getFile(fileName).bytes(),
    readRange: async (fileName, offset, byteCount) =>
      accessFile(getFile(fileName), FileMode.ReadOnly, offset, (handle) =>
        handle.readBytes(byteCount),
      ),
    async writeRange(fileName, offset, bytes) {
      createDirectory();
      const file = getFile(fileName);
      if (!file.exists) file.create();
      accessFile(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
    },
    renameFile: (sourceName, targetName) => getFile(sourceName).move(getFile(targetName)),
    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
    async copyBundledFile(packFileName, targetName) {
      createDirectory();
      await new File(await getBundledFileUri(packFileName)).copy(getFile(targetName));
    },
    openDatabase: (fileNames) => openDatabase(directory, fileNames),
  };
}
