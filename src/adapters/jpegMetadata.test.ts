import { stripJpegMetadata } from './jpegMetadata';

const JFIF_SEGMENT = 'ffe000064a464946';
const SCAN = 'ffda00020102ffd9';

function encodeJpeg(segmentsHex: string): string {
  return Buffer.from(`ffd8${segmentsHex}`, 'hex').toString('base64');
}

it.each([
  ['EXIF', 'ffe10008457869660000'],
  ['IPTC', 'ffed00041c02'],
  ['comment', 'fffe00046869'],
])('removes the %s segment', (_name, segment) => {
  expect(stripJpegMetadata(encodeJpeg(JFIF_SEGMENT + segment + SCAN))).toBe(
    encodeJpeg(JFIF_SEGMENT + SCAN),
  );
});

it('keeps the colour profile', () => {
  const jpeg = encodeJpeg(`ffe20005494343${SCAN}`);

  expect(stripJpegMetadata(jpeg)).toBe(jpeg);
});

it('accepts base64 with line breaks', () => {
  expect(stripJpegMetadata('/9j/2gAC\nAQL/2Q==\n')).toBe('/9j/2gACAQL/2Q==');
});

it('rejects a file that is not a JPEG', () => {
  expect(() => stripJpegMetadata('iVBORw0KGgo=')).toThrow('no JPEG signature');
});

it('rejects a truncated JPEG', () => {
  expect(() => stripJpegMetadata(encodeJpeg(JFIF_SEGMENT))).toThrow('marker at offset 10');
});
