import { getDisplayDistance, getScaleDistanceM } from './distance';
import { getDistanceM } from './geo';

it('measures the short way across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

it.each([
  [447, 'metric', 450, 'meter'],
  [996, 'metric', 1, 'kilometer'],
  [1240, 'metric', 1.2, 'kilometer'],
  [25_600, 'metric', 26, 'kilometer'],
  [100, 'imperial', 330, 'foot'],
  [2414, 'imperial', 1.5, 'mile'],
] as const)('shows %i m in %s as %d %s', (distanceM, system, value, unit) => {
  expect(getDisplayDistance(distanceM, system)).toEqual({ value, unit });
});

it.each([
  [740, 'metric', 500, 'meter'],
  [4900, 'metric', 2, 'kilometer'],
  [100, 'imperial', 200, 'foot'],
  [1000, 'imperial', 0.5, 'mile'],
] as const)(
  'gives a %i m scale bar in %s the length %d %s',
  (maxDistanceM, system, value, unit) => {
    const distanceM = getScaleDistanceM(maxDistanceM, system);
    expect(getDisplayDistance(distanceM, system)).toEqual({ value, unit });
  },
);
