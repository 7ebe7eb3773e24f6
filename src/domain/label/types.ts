export interface TextLine {
  text: string;
  /** The engine's own estimate, from 0 to 1. */
  confidence: number;
}

/** The lines of one recognition pass over a photo, in reading order. */
export type TextPass = TextLine[];

export const LABEL_FIELDS = ['title', 'artist', 'date', 'accession'] as const;

export type LabelField = (typeof LABEL_FIELDS)[number];

export type LabelStatus = 'match' | 'partial' | 'mismatch' | 'absent';

export interface FieldComparison {
  status: LabelStatus;
  /** The label's wording for the field; null when none was found. */
  labelText: string | null;
}

export interface LabelComparison {
  rawText: string;
  fields: Record<LabelField, FieldComparison>;
}

/** The values of a record that a wall label can state. */
export interface LabelRecord {
  /** The catalogue title, then its translations. */
  titles: string[];
  artist: string | null;
  date: string | null;
  accessionNumber: string | null;
}
