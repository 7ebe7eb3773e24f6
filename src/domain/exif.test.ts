import { readExifLocation, readExifTime } from './exif';

describe('readExifTime', () => {
  it('applies the recorded UTC offset', () => {
    const tags = { DateTimeOriginal: '2026:03:12 14:30:00', OffsetTimeOriginal: '-04:00' };
    expect(readExifTime(tags)).toBe(Date.UTC(2026, 2, 12, 18, 30));
  });

  it('uses the local time zone without an offset', () => {
    expect(readExifTime({ DateTimeOriginal: '2026:03:12 14:30:00' })).toBe(
      new Date(2026, 2, 12, 14, 30).getTime(),
    );
  });

  it.each([undefined, '', '0000:00:00 00:00:00'])('returns null for %p', (value) => {
    expect(readExifTime({ DateTimeOriginal: value })).toBeNull();
  });
});

describe('readExifLocation', () => {
  it.each([73.96, -73.96])('reads longitude %p with reference W as negative', (longitude) => {
    const tags = { GPSLatitude: 40.78, GPSLongitude: longitude, GPSLongitudeRef: 'W' };
    expect(readExifLocation(tags)).toEqual({ lat: 40.78, lon: -73.96, accuracyM: null });
  });

  it('returns null for a redacted location', () => {
    expect(readExifLocation({ GPSLatitude: 0, GPSLongitude: 0 })).toBeNull();
  });

  it('returns null for a latitude out of range', () => {
    expect(readExifLocation({ GPSLatitude: 91, GPSLongitude: 2 })).toBeNull();
  });
});
