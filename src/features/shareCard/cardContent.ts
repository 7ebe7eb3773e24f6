import type { Tier } from '../../domain/types';

export type CardImageSource =
  { kind: 'record'; recordId: string } | { kind: 'photo'; photoPath: string };

export interface CardTotal {
  countText: string;
  unit: string;
}

export interface CardProgress {
  /** From 0 to 1. */
  fraction: number;
  percentText: string;
  tier: Tier | null;
  headline: string;
  caption: string;
}

/** Everything on a card, as translated text and image references. */
export interface CardContent {
  /** A work's title goes below its image, in italics; any other title goes above. */
  layout: 'work' | 'group';
  eyebrow: string | null;
  title: string;
  subtitle: string | null;
  images: CardImageSource[];
  /** The record whose colours paint the wall. */
  paletteRecordId: string;
  progress: CardProgress | null;
  totals: CardTotal[];
  appName: string;
  language: string;
}
