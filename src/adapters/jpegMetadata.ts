const START_OF_IMAGE = '\xff\xd8';
const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const MARKER_LENGTH = 2;
/** APP1 holds EXIF and XMP, APP13 holds IPTC, and COM holds comments. */
const METADATA_MARKERS = new Set([0xe1, 0xed, 0xfe]);

/**
 * Removes the metadata segments of a base64 JPEG without decoding its pixels. It works on a binary
 * string because `atob`, `btoa` and `slice` are native on Hermes, where a loop over bytes is slow.
 */
export function stripJpegMetadata(jpegBase64: string): string {
  // Android's encoder wraps base64 lines.
  const jpeg = atob(jpegBase64.replace(/\s/g, ''));
  if (!jpeg.startsWith(START_OF_IMAGE)) throw new Error('jpegBase64 has no JPEG signature');

  let header = START_OF_IMAGE;
  let offset = START_OF_IMAGE.length;
  while (jpeg.charCodeAt(offset) === MARKER_PREFIX) {
    const marker = jpeg.charCodeAt(offset + 1);
    if (marker === START_OF_SCAN) return btoa(header + jpeg.slice(offset));

    const segmentLength = (jpeg.charCodeAt(offset + 2) << 8) | jpeg.charCodeAt(offset + 3);
    const endOffset = offset + MARKER_LENGTH + segmentLength;
    if (!METADATA_MARKERS.has(marker)) header += jpeg.slice(offset, endOffset);
    offset = endOffset;
  }
  throw new Error(`jpegBase64 has no segment marker at offset ${offset}`);
}
