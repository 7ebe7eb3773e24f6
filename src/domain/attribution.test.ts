import fc from 'fast-check';

import { attributeMuseum, type AttributionCandidate } from './attribution';
import { EARTH_RADIUS_M, toRadians } from './geo';
import type { Coordinates } from './types';

const PARAMETERS = { seed: 1, numRuns: 1000 };
const MUSEUM = { lat: 48.8606, lon: 2.3376, radiusM: 150 };

/** Moves along a great circle with 3D vectors, which have no singularity at the poles. */
function createMuseumAt(
  origin: Coordinates,
  distanceM: number,
  bearing: number,
  radiusM = 150,
): AttributionCandidate {
  const [lat, lon] = [toRadians(origin.lat), toRadians(origin.lon)];
  const angle = distanceM / EARTH_RADIUS_M;
  const up = Math.cos(angle);
  const north = Math.sin(angle) * Math.cos(bearing);
  const east = Math.sin(angle) * Math.sin(bearing);
  const outward = up * Math.cos(lat) - north * Math.sin(lat);
  const x = outward * Math.cos(lon) - east * Math.sin(lon);
  const y = outward * Math.sin(lon) + east * Math.cos(lon);
  const z = up * Math.sin(lat) + north * Math.cos(lat);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / toRadians(1),
    lon: Math.atan2(y, x) / toRadians(1),
    radiusM,
  };
}

function createRange(min: number, max: number): fc.Arbitrary<number> {
  return fc.nat(1_000_000).map((step) => min + ((max - min) * step) / 1_000_000);
}

const bearingArbitrary = createRange(0, 2 * Math.PI);

describe.each([
  ['anywhere', createRange(-90, 90), createRange(-180, 180)],
  ['at the north pole', createRange(89.999, 90), createRange(-180, 180)],
  ['at the south pole', createRange(-90, -89.999), createRange(-180, 180)],
  ['west of the antimeridian', createRange(-80, 80), createRange(179.999, 180)],
  ['east of the antimeridian', createRange(-80, 80), createRange(-180, -179.999)],
])('attributeMuseum %s', (_region, lat, lon) => {
  const fixArbitrary = fc.record({ lat, lon, accuracyM: fc.constant(10) });

  it('attributes a fix inside the radius', () => {
    const property = fc.property(
      fixArbitrary,
      createRange(0, 149.9),
      bearingArbitrary,
      (fix, distanceM, bearing) => {
        const museum = createMuseumAt(fix, distanceM, bearing);
        expect(attributeMuseum(fix, [museum])).toBe(museum);
      },
    );
    fc.assert(property, PARAMETERS);
  });

  it('attributes no fix outside the radius', () => {
    const property = fc.property(
      fixArbitrary,
      createRange(150.1, 2000),
      bearingArbitrary,
      (fix, distanceM, bearing) => {
        expect(attributeMuseum(fix, [createMuseumAt(fix, distanceM, bearing)])).toBeNull();
      },
    );
    fc.assert(property, PARAMETERS);
  });

  it('picks the nearest of two museums in either order', () => {
    const property = fc.property(
      fixArbitrary,
      createRange(0, 148),
      fc.tuple(bearingArbitrary, bearingArbitrary),
      (fix, distanceM, bearings) => {
        const nearer = createMuseumAt(fix, distanceM, bearings[0]);
        const farther = createMuseumAt(fix, distanceM + 1, bearings[1]);
        expect(attributeMuseum(fix, [nearer, farther])).toBe(nearer);
        expect(attributeMuseum(fix, [farther, nearer])).toBe(nearer);
      },
    );
    fc.assert(property, PARAMETERS);
  });
});

describe('attributeMuseum', () => {
  it('skips a nearer museum whose radius does not contain the fix', () => {
    const small = createMuseumAt(MUSEUM, 200, 0, 150);
    const large = createMuseumAt(MUSEUM, 300, 0, 400);
    expect(attributeMuseum({ ...MUSEUM, accuracyM: 10 }, [small, large])).toBe(large);
  });

  it.each([
    [200, MUSEUM],
    [201, null],
    [null, MUSEUM],
  ])('handles an accuracy of %s m', (accuracyM, expected) => {
    expect(attributeMuseum({ ...MUSEUM, accuracyM }, [MUSEUM])).toBe(expected);
  });

  it('attributes nothing without a fix', () => {
    expect(attributeMuseum(null, [MUSEUM])).toBeNull();
  });
});
