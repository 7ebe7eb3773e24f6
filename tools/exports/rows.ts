// Row formats of the export files. `XExportRow` is what an importer writes; the schemas also accept
// the same rows as people save them, after `normalizeRow` has removed null and blank fields.

import { type } from 'arktype';

import type { LocalizedText, RecordSource } from '../../src/domain/catalogue';

export interface MuseumExportRow {
  id: string;
  name: string;
  lat?: number;
  lon?: number;
  /** Used when `lat` and `lon` are absent. */
  center?: { lat: number; lon: number };
  website?: string;
  opening_hours?: string;
  address?: string;
  summaries?: LocalizedText;
  localizedNames?: LocalizedText;
  countryCode?: string;
  radiusM?: number;
  sitelinkCount?: number;
  wikidataId?: string;
  parentMuseumId?: string;
  previousIds?: string[];
}

export interface RecordExportRow {
  id: string;
  title: string;
  museumId: string;
  source: RecordSource;
  /** Relative to the export directory. */
  imageFile: string;
  artist?: string;
  date?: string;
  accessionNumber?: string;
  imageUrl?: string;
  wikidataId?: string;
  localizedTitles?: LocalizedText;
  medium?: string;
  dimensions?: string;
  recordUrl?: string;
  previousIds?: string[];
}

export interface ChecklistExportRow {
  museumId: string;
  recordId: string;
  rank: number;
}

export interface SaleExportRow {
  recordId: string;
  amount: number;
  currency: string;
  saleDate: string;
  sourceName: string;
  sourceUrl?: string;
}

const textSchema = type('string | number').pipe(String);
const localizedTextSchema = type({ '[string]': 'string' });

/** JSON.parse rounds larger integers, which would silently change an id. */
const idSchema = type('string | number.safe').pipe(String);

const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;

const numberSchema = type('string | number').pipe((value, context) =>
  DECIMAL_PATTERN.test(String(value))
    ? Number(value)
    : context.error('a number with a decimal point and no group separators'),
);
const latitudeSchema = numberSchema.to('-90 <= number <= 90');
const longitudeSchema = numberSchema.to('-180 <= number <= 180');

function createCodeSchema(letterCount: number, standard: string) {
  return type('string').pipe((code, context) =>
    new RegExp(`^[a-z]{${letterCount}}$`, 'i').test(code)
      ? code.toUpperCase()
      : context.error(`a ${letterCount}-letter ${standard} code`),
  );
}

const saleDateSchema = textSchema.pipe((text, context) => {
  const date = /^(\d{4}(?:-\d\d){0,2})(?:[T ]\d\d:.*)?$/.exec(text)?.[1];
  const isValid = date !== undefined && new Date(date).toJSON()?.startsWith(date);
  return isValid ? date : context.error('a date in the form YYYY, YYYY-MM or YYYY-MM-DD');
});

export const museumRowSchema = type({
  id: idSchema,
  name: textSchema,
  'lat?': latitudeSchema,
  'lon?': longitudeSchema,
  'center?': { lat: latitudeSchema, lon: longitudeSchema },
  'website?': 'string',
  'opening_hours?': 'string',
  'address?': 'string',
  'summaries?': localizedTextSchema,
  'localizedNames?': localizedTextSchema,
  'countryCode?': createCodeSchema(2, 'ISO 3166-1'),
  'radiusM?': numberSchema.to('number >= 1'),
  'sitelinkCount?': numberSchema.to('number.integer >= 0'),
  'wikidataId?': 'string',
  'parentMuseumId?': idSchema,
  'previousIds?': idSchema.array(),
});

export const recordRowSchema = type({
  id: idSchema,
  title: textSchema,
  museumId: idSchema,
  source: "'met' | 'aic' | 'wikidata'",
  imageFile: 'string',
  'artist?': 'string',
  'date?': textSchema,
  // A JSON number loses trailing zeros: 1993.20 and 1993.2 are different works.
  'accessionNumber?': type('string | number.integer')
    .configure({ expected: 'a string, because a number loses trailing zeros' })
    .pipe(String),
  'imageUrl?': 'string',
  'wikidataId?': 'string',
  'localizedTitles?': localizedTextSchema,
  'medium?': 'string',
  'dimensions?': 'string',
  'recordUrl?': 'string',
  'previousIds?': idSchema.array(),
});

export const checklistRowSchema = type({
  museumId: idSchema,
  recordId: idSchema,
  rank: numberSchema.to('number.integer >= 0'),
});

export const saleRowSchema = type({
  recordId: idSchema,
  amount: numberSchema.to('number > 0'),
  currency: createCodeSchema(3, 'ISO 4217'),
  saleDate: saleDateSchema,
  sourceName: 'string',
  'sourceUrl?': 'string',
});
