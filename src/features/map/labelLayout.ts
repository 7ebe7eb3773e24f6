import { getMuseumName } from '../../domain/catalogue';
import { getWorldScale } from '../../domain/mercator';
import type { Point } from '../../domain/types';
import type { MapCity } from '../../pack/map/cities';
import { type Box, BoxIndex } from './BoxIndex';
import type { Marker } from './markerModel';
import { MIN_CITY_ZOOM } from './viewport';

/** In screen points at a text scale of 1. */
export const LABEL_WIDTH = 124;
export const LABEL_LINE_HEIGHT = 16;
export const MAX_LABEL_LINE_COUNT = 2;

const LABEL_GAP = 3;
const NARROW_CHARACTER_WIDTH = 6.8;
const WIDE_CHARACTER_WIDTH = 12;
/** Han, kana and Hangul start here. */
const FIRST_WIDE_CHARACTER_CODE = 0x2e80;

const MIN_PIN_LABEL_ZOOM = 8;
/** A city this close to a marker, in screen points beyond its edge, is labelled at the marker. */
const CITY_SNAP_DISTANCE = 10;

export interface MapLabel extends Point {
  key: string;
  kind: 'museum' | 'city';
  text: string;
  /** Screen points from the position to the top of the text or, if negative, to its bottom. */
  offsetY: number;
}

interface LayoutInput {
  /** Best known first. */
  markers: Marker[];
  /** Most populous first. */
  cities: MapCity[];
  zoom: number;
  language: string;
  textScale: number;
}

/** Native text cannot be measured before it is drawn. */
function estimateTextWidth(text: string): number {
  const isWide = text.charCodeAt(text.length >> 1) >= FIRST_WIDE_CHARACTER_CODE;
  return text.length * (isWide ? WIDE_CHARACTER_WIDTH : NARROW_CHARACTER_WIDTH);
}

function listMarkerOffsets(marker: Marker): number[] {
  const offset = marker.diameter / 2 + LABEL_GAP;
  return [offset, -offset];
}

/** Places labels in order of importance, and omits any that would cover a marker or a label. */
export function layOutLabels(input: LayoutInput): MapLabel[] {
  const { markers, cities, zoom, language, textScale } = input;
  const scale = getWorldScale(zoom);
  const labels: MapLabel[] = [];
  const labelledMarkers = new Set<Marker>();
  const occupiedBoxes = new BoxIndex<Box & { marker?: Marker }>();
  for (const marker of markers) {
    const radius = marker.diameter / 2;
    const { x, y } = marker;
    occupiedBoxes.add({
      x: x * scale,
      y: y * scale,
      halfWidth: radius,
      halfHeight: radius,
      marker,
    });
  }

  function placeLabel(label: Omit<MapLabel, 'offsetY'>, offsets: number[]): void {
    const textWidth = estimateTextWidth(label.text);
    const lineCount = textWidth > LABEL_WIDTH ? MAX_LABEL_LINE_COUNT : 1;
    const halfWidth = (Math.min(textWidth, LABEL_WIDTH) * textScale) / 2 + LABEL_GAP;
    const halfHeight = (lineCount * LABEL_LINE_HEIGHT * textScale) / 2;
    for (const offsetY of offsets) {
      const y = label.y * scale + offsetY + Math.sign(offsetY) * halfHeight;
      const box = { x: label.x * scale, y, halfWidth, halfHeight };
      if (occupiedBoxes.findOverlap(box)) continue;
      occupiedBoxes.add(box);
      labels.push({ ...label, offsetY });
      return;
    }
  }

  function labelMuseum(marker: Marker): void {
    if (labelledMarkers.has(marker)) return;
    const { key, x, y, topMuseum } = marker;
    const text = getMuseumName(topMuseum, language);
    placeLabel({ key, kind: 'museum', text, x, y }, listMarkerOffsets(marker));
    labelledMarkers.add(marker);
  }

  function labelCity(city: MapCity): void {
    const marker = occupiedBoxes.findOverlap({
      x: city.x * scale,
      y: city.y * scale,
      halfWidth: CITY_SNAP_DISTANCE,
      halfHeight: CITY_SNAP_DISTANCE,
    })?.marker;
    if (marker && labelledMarkers.has(marker)) return;
    const { x, y } = marker ?? city;
    const key = `city-${city.id}/${Math.floor(city.x)}`;
    const offsets = marker ? listMarkerOffsets(marker) : [1, -1];
    placeLabel({ key, kind: 'city', text: city.name, x, y }, offsets);
    if (marker) labelledMarkers.add(marker);
  }

  // Within a city, a cluster takes the name of its best-known museum; further out, of its city.
  if (zoom >= MIN_CITY_ZOOM) markers.forEach(labelMuseum);
  cities.forEach(labelCity);
  if (zoom >= MIN_PIN_LABEL_ZOOM) {
    markers.filter(({ museumCount }) => museumCount === 1).forEach(labelMuseum);
  }
  return labels;
}
