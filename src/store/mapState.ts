import type { Coordinates } from '../domain/types';
import { defineSetting } from './table';

export const mapStateSetting = defineSetting<{
  lastRegion: (Coordinates & { zoom: number }) | null;
}>('mapState', { lastRegion: null });
