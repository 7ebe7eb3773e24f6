import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import fc from 'fast-check';

import { createWallOptions } from './wallColors';

extend([a11yPlugin]);

const channel = fc.integer({ min: 0, max: 255 });
const palettes = fc.array(
  fc.record({ red: channel, green: channel, blue: channel, weight: fc.constant(0.125) }),
  { maxLength: 8 },
);

it('keeps text at a contrast of 4.5 on every wall', () => {
  fc.assert(
    fc.property(palettes, (palette) => {
      const contrasts = createWallOptions(palette).flatMap(({ lit, shade, text, secondaryText }) =>
        [lit, shade].flatMap((wall) =>
          [text, secondaryText].map((ink) => colord(ink).contrast(wall)),
        ),
      );
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

it('prefers a small blue area to a large brown one', () => {
  const [wall] = createWallOptions([
    { red: 110, green: 85, blue: 50, weight: 0.8 },
    { red: 40, green: 80, blue: 160, weight: 0.2 },
  ]);
  expect(colord(wall.lit).hue()).toBeCloseTo(220, -1);
});
