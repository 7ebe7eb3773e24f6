import { Canvas, Group, Path, Rect } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Extrapolation, interpolate, useDerivedValue } from 'react-native-reanimated';

import { getWorldScale } from '../../domain/mercator';
import type { Size } from '../../domain/types';
import { TILE_EXTENT } from '../../pack/map/mapFormat';
import { type MapColors, useMapColors } from './mapColors';
import { type BasemapTile, useBasemapTiles } from './useBasemapTiles';
import type { MapCamera } from './useMapCamera';
import type { Viewport } from './viewport';

/** Paths reach 16 units past a tile. Water overlaps less than land, which hides the seams. */
const WATER_OVERLAP = 8;
/** Hides the outline that tiling adds where it cuts the land. */
const COAST_CLIP = { x: -12, y: -12, width: TILE_EXTENT + 24, height: TILE_EXTENT + 24 };

/** Inland water and borders are accurate to a few kilometres, so they fade before street zoom. */
const INLAND_FADE_ZOOMS = [10, 11.5];
/** A grid replaces them, so that empty land still shows movement. */
const GRID_FADE_ZOOMS = [10.5, 12];
/** A power of two, which aligns the grid with the world at every integer zoom. */
const GRID_SPACING = 64;

interface TileProps {
  tile: BasemapTile;
  camera: MapCamera;
  colors: MapColors;
}

const Tile = memo(function Tile({ tile, camera, colors }: TileProps): ReactElement {
  const { level, tileX, tileY, layers } = tile;
  const { x, y, zoom, size } = camera;
  // The camera is subtracted here in doubles; Skia's floats cannot hold world pixels at street zoom.
  const transform = useDerivedValue(() => {
    const scale = getWorldScale(zoom.get());
    return [
      { translateX: (tileX / 2 ** level - x.get()) * scale + size.width / 2 },
      { translateY: (tileY / 2 ** level - y.get()) * scale + size.height / 2 },
      { scale: scale / 2 ** level / TILE_EXTENT },
    ];
  });
  const strokeWidth = useDerivedValue(() => (TILE_EXTENT * 2 ** level) / getWorldScale(zoom.get()));
  const inlandOpacity = useDerivedValue(() =>
    interpolate(zoom.get(), INLAND_FADE_ZOOMS, [1, 0], Extrapolation.CLAMP),
  );
  const stroke = { style: 'stroke', strokeJoin: 'round', strokeWidth } as const;
  const waterSize = TILE_EXTENT + 2 * WATER_OVERLAP;
  return (
    <Group transform={transform}>
      <Rect
        x={-WATER_OVERLAP}
        y={-WATER_OVERLAP}
        width={waterSize}
        height={waterSize}
        color={colors.water}
      />
      {layers.land && <Path path={layers.land} color={colors.land} />}
      <Group clip={COAST_CLIP}>
        {layers.land && <Path path={layers.land} color={colors.coast} {...stroke} />}
      </Group>
      <Group opacity={inlandOpacity}>
        {layers.rivers && <Path path={layers.rivers} color={colors.river} {...stroke} />}
        {layers.lakes && <Path path={layers.lakes} color={colors.water} />}
        {layers.borders && <Path path={layers.borders} color={colors.border} {...stroke} />}
      </Group>
    </Group>
  );
});

/** Lines around the origin that cover `size` at any offset of up to one cell. */
function createGridPath({ width, height }: Size): string {
  const lineCount = Math.ceil(Math.max(width, height) / 2 / GRID_SPACING) + 1;
  const reach = lineCount * GRID_SPACING;
  return Array.from({ length: 2 * lineCount + 1 }, (_, index) => {
    const offset = index * GRID_SPACING - reach;
    return `M${offset} ${-reach}V${reach}M${-reach} ${offset}H${reach}`;
  }).join('');
}

interface GridProps {
  camera: MapCamera;
  color: string;
  hasBasemap: boolean;
}

function Grid({ camera: { x, y, zoom, size }, color, hasBasemap }: GridProps): ReactElement {
  const transform = useDerivedValue(() => {
    const scale = getWorldScale(zoom.get());
    const cellScale = 2 ** (zoom.get() % 1);
    return [
      { translateX: size.width / 2 - ((x.get() * scale) % (GRID_SPACING * cellScale)) },
      { translateY: size.height / 2 - ((y.get() * scale) % (GRID_SPACING * cellScale)) },
      { scale: cellScale },
    ];
  });
  const opacity = useDerivedValue(() =>
    hasBasemap ? interpolate(zoom.get(), GRID_FADE_ZOOMS, [0, 1], Extrapolation.CLAMP) : 1,
  );
  return (
    <Group transform={transform} opacity={opacity}>
      <Path path={createGridPath(size)} style="stroke" strokeWidth={0.7} color={color} />
    </Group>
  );
}

interface BasemapProps {
  camera: MapCamera;
  viewport: Viewport;
}

export const Basemap = memo(function Basemap({ camera, viewport }: BasemapProps): ReactElement {
  const colors = useMapColors();
  const tiles = useBasemapTiles(viewport) ?? [];
  return (
    <Canvas style={StyleSheet.absoluteFill} pointerEvents="none">
      {tiles.map((tile) => (
        <Tile
          key={`${tile.level}/${tile.tileX}/${tile.tileY}`}
          tile={tile}
          camera={camera}
          colors={colors}
        />
      ))}
      <Grid camera={camera} color={colors.grid} hasBasemap={tiles.length > 0} />
    </Canvas>
  );
});
