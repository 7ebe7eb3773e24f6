import type { BackupReader, BackupWriter } from '../../services/backupFiles';
import { BackupError } from './backupErrors';

// The subset of POSIX ustar that a backup needs: regular files with short ASCII names.
const BLOCK_LENGTH = 512;
const END_MARKER_LENGTH = 2 * BLOCK_LENGTH;
const FIELDS = {
  name: { offset: 0, length: 100 },
  mode: { offset: 100, length: 8 },
  ownerId: { offset: 108, length: 8 },
  groupId: { offset: 116, length: 8 },
  size: { offset: 124, length: 12 },
  modifiedAt: { offset: 136, length: 12 },
  checksum: { offset: 148, length: 8 },
  type: { offset: 156, length: 1 },
  magic: { offset: 257, length: 6 },
  version: { offset: 263, length: 2 },
};

type Field = (typeof FIELDS)['name'];

export interface TarEntry {
  name: string;
  dataOffset: number;
  byteLength: number;
}

function writeText(header: Uint8Array, field: Field, text: string): void {
  if (text.length > field.length) {
    throw new RangeError(`Tar field "${text}" is longer than ${field.length} characters`);
  }
  header.set(new TextEncoder().encode(text), field.offset);
}

function writeOctal(header: Uint8Array, field: Field, value: number): void {
  writeText(header, field, value.toString(8).padStart(field.length - 1, '0'));
}

function readText(header: Uint8Array, { offset, length }: Field): string {
  return String.fromCharCode(...header.subarray(offset, offset + length)).replace(/\0+$/, '');
}

/** The sum of the header's bytes, with the checksum field counted as spaces. */
function computeHeaderChecksum(header: Uint8Array): number {
  const { offset, length } = FIELDS.checksum;
  return header
    .slice()
    .fill(0x20, offset, offset + length)
    .reduce((sum, byte) => sum + byte, 0);
}

function getPaddedLength(byteLength: number): number {
  return Math.ceil(byteLength / BLOCK_LENGTH) * BLOCK_LENGTH;
}

export async function appendTarEntry(
  writer: BackupWriter,
  name: string,
  data: Uint8Array,
): Promise<void> {
  const header = new Uint8Array(BLOCK_LENGTH);
  writeText(header, FIELDS.name, name);
  writeOctal(header, FIELDS.mode, 0o644);
  writeOctal(header, FIELDS.ownerId, 0);
  writeOctal(header, FIELDS.groupId, 0);
  writeOctal(header, FIELDS.size, data.length);
  writeOctal(header, FIELDS.modifiedAt, Math.floor(Date.now() / 1000));
  writeText(header, FIELDS.type, '0');
  writeText(header, FIELDS.magic, 'ustar');
  writeText(header, FIELDS.version, '00');
  writeOctal(header, FIELDS.checksum, computeHeaderChecksum(header));

  const entryBytes = new Uint8Array(BLOCK_LENGTH + getPaddedLength(data.length));
  entryBytes.set(header);
  entryBytes.set(data, BLOCK_LENGTH);
  await writer.appendBytes(entryBytes);
}

export function appendTarEndMarker(writer: BackupWriter): Promise<void> {
  return writer.appendBytes(new Uint8Array(END_MARKER_LENGTH));
}

function assertAvailable(reader: BackupReader, endOffset: number): void {
  if (endOffset > reader.byteLength) {
    const message = `File has ${reader.byteLength} bytes; at least ${endOffset} are expected`;
    throw new BackupError('truncated', message);
  }
}

/** Reads the header that follows `previous`. Resolves to null at the end marker. */
export async function readNextTarEntry(
  reader: BackupReader,
  previous: TarEntry | null,
): Promise<TarEntry | null> {
  const offset = previous ? previous.dataOffset + getPaddedLength(previous.byteLength) : 0;
  assertAvailable(reader, offset + END_MARKER_LENGTH);
  const header = await reader.readBytes(offset, BLOCK_LENGTH);
  if (header.every((byte) => byte === 0)) return null;

  const byteLength = parseInt(readText(header, FIELDS.size), 8);
  const checksum = parseInt(readText(header, FIELDS.checksum), 8);
  if (checksum !== computeHeaderChecksum(header) || !(byteLength >= 0)) {
    throw new BackupError('damaged', `Tar header at offset ${offset} is invalid`);
  }
  const dataOffset = offset + BLOCK_LENGTH;
  assertAvailable(reader, dataOffset + byteLength);
  return { name: readText(header, FIELDS.name), dataOffset, byteLength };
}
