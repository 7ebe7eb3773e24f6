import type { LocationFix } from './types';

/** EXIF tags by name, as the system photo pickers report them. */
export type ExifTags = Record<string, unknown>;

const DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})$/;
const UTC_OFFSET_PATTERN = /^[+-]\d{2}:\d{2}$/;

/** Without `OffsetTimeOriginal`, the time is read in the device's time zone. */
export function readExifTime({
  DateTimeOriginal: dateTime,
  OffsetTimeOriginal: offset,
}: ExifTags): number | null {
  if (typeof dateTime !== 'string' || !DATE_TIME_PATTERN.test(dateTime)) return null;
  const utcOffset = typeof offset === 'string' && UTC_OFFSET_PATTERN.test(offset) ? offset : '';
  const time = Date.parse(dateTime.replace(DATE_TIME_PATTERN, '$1-$2-$3T$4') + utcOffset);
  return Number.isNaN(time) ? null : time;
}

/** iOS reports unsigned degrees with a hemisphere; Android reports signed degrees. */
function readDegrees(
  degrees: unknown,
  isNegativeHemisphere: boolean,
  maxDegrees: number,
): number | null {
  if (typeof degrees !== 'number' || !(Math.abs(degrees) <= maxDegrees)) return null;
  return isNegativeHemisphere ? -Math.abs(degrees) : degrees;
}

export function readExifLocation(tags: ExifTags): LocationFix | null {
  const lat = readDegrees(tags.GPSLatitude, tags.GPSLatitudeRef === 'S', 90);
  const lon = readDegrees(tags.GPSLongitude, tags.GPSLongitudeRef === 'W', 180);
  // Android's photo picker redacts a location by zeroing both coordinates.
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  const accuracyM = Number(tags.GPSHPositioningError);
  return { lat, lon, accuracyM: accuracyM > 0 ? accuracyM : null };
}
