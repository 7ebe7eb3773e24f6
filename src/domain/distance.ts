export type MeasurementSystem = 'metric' | 'imperial';

export interface DisplayDistance {
  value: number;
  unit: 'meter' | 'kilometer' | 'foot' | 'mile';
}

const UNIT_LENGTHS_M = { meter: 1, kilometer: 1000, foot: 0.3048, mile: 1609.344 };

const MAX_SHORT_VALUE = 1000;

const SYSTEM_UNITS = {
  metric: { shortUnit: 'meter', longUnit: 'kilometer' },
  imperial: { shortUnit: 'foot', longUnit: 'mile' },
} as const;

/** Rounds to the precision of a location fix: tens of the short unit, then tenths of the long. */
export function getDisplayDistance(distanceM: number, system: MeasurementSystem): DisplayDistance {
  const { shortUnit, longUnit } = SYSTEM_UNITS[system];
  const shortValue = Math.round(distanceM / UNIT_LENGTHS_M[shortUnit] / 10) * 10;
  if (shortValue < MAX_SHORT_VALUE) return { value: shortValue, unit: shortUnit };
  const longValue = distanceM / UNIT_LENGTHS_M[longUnit];
  const value = longValue < 10 ? Math.round(longValue * 10) / 10 : Math.round(longValue);
  return { value, unit: longUnit };
}

/** The longest distance up to `maxDistanceM` that is 1, 2 or 5 times a power of ten of a unit. */
export function getScaleDistanceM(maxDistanceM: number, system: MeasurementSystem): number {
  'worklet';
  const { shortUnit, longUnit } = SYSTEM_UNITS[system];
  const usesLongUnit = maxDistanceM / UNIT_LENGTHS_M[shortUnit] >= MAX_SHORT_VALUE;
  const unitLengthM = UNIT_LENGTHS_M[usesLongUnit ? longUnit : shortUnit];
  const maxValue = maxDistanceM / unitLengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const factor = [5, 2].find((candidate) => candidate * magnitude <= maxValue) ?? 1;
  return factor * magnitude * unitLengthM;
}
