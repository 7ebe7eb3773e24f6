const SIGNATURE_BYTE_COUNT = 8;
/** A chunk's length, type and checksum, four bytes each. */
const CHUNK_OVERHEAD_BYTE_COUNT = 12;

/** The chunk types that can hold text, EXIF data or a time. */
const METADATA_CHUNK_TYPES = ['eXIf', 'iTXt', 'tEXt', 'tIME', 'zTXt'];

export function describePng(bytes: Uint8Array) {
  const buffer = Buffer.from(bytes);
  const chunkTypes: string[] = [];
  for (let offset = SIGNATURE_BYTE_COUNT; offset < buffer.length;) {
    chunkTypes.push(buffer.toString('latin1', offset + 4, offset + 8));
    offset += buffer.readUInt32BE(offset) + CHUNK_OVERHEAD_BYTE_COUNT;
  }
  return {
    format: buffer.toString('latin1', 1, 4),
    width: buffer.readUInt32BE(16),
    height: buffer.readUInt32BE(20),
    metadataChunkTypes: chunkTypes.filter((type) => METADATA_CHUNK_TYPES.includes(type)),
  };
}
