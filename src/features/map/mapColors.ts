import { useTheme } from '../../ui/useTheme';

const LIGHT_MAP_COLORS = {
  land: '#F3EFE4',
  water: '#D2DEE1',
  coast: '#BCCACC',
  river: '#BFD2D8',
  border: '#CBC1AE',
  grid: '#1F1B160D',
  userPosition: '#1F6FD0',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  land: '#26221D',
  water: '#10171A',
  coast: '#34393A',
  river: '#2A3B42',
  border: '#4C453B',
  grid: '#F4EFE60D',
  userPosition: '#5AA5FF',
};

export function useMapColors(): MapColors {
  return useTheme().isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}

/** Lifts a control off the map. */
export const FLOATING_SHADOW = '0 2px 10px rgba(12, 11, 9, 0.18)';
