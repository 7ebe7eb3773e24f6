export type Outcome = 'verified' | 'likely' | 'none';

/** Each value is in the range 0 to 1. */
export interface Signals {
  likeness: number;
  composition: number;
  geometry: number;
  palette: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Corners in the order top-left, top-right, bottom-right, bottom-left. */
export type Quad = [Point, Point, Point, Point];

/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Coordinates {
  /** Null when the source reports no accuracy, as EXIF usually does. */
  accuracyM: number | null;
}

export type CollectorType = 'detective' | 'collector' | 'wanderer' | 'storyteller';

export type GatedAction = 'scan' | 'question' | 'estimate' | 'websearch' | 'card';

export type Tier = 'bronze' | 'silver' | 'gold';

/** An upright JPEG with no metadata. */
export interface Photo {
  jpegBytes: Uint8Array;
  width: number;
  height: number;
}
