import { FTS_TOKENIZER } from '../../src/pack/searchText';

// The app attaches all three databases to one connection, so table names are unique across them.
// Columns that hold localized text contain a JSON object, or NULL when it would be empty.

export const MUSEUMS_SCHEMA = `
  CREATE TABLE museums (
    museum_index INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    localized_names TEXT,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radius_m INTEGER NOT NULL,
    country_code TEXT,
    address TEXT,
    website TEXT,
    hours TEXT,
    summaries TEXT,
    sitelink_count INTEGER NOT NULL,
    has_checklist INTEGER NOT NULL
  );
  CREATE TABLE museum_aliases (previous_id TEXT PRIMARY KEY, museum_id TEXT NOT NULL) WITHOUT ROWID;
`;

export const CATALOGUE_SCHEMA = `
  CREATE TABLE records (
    record_index INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    browse_order INTEGER NOT NULL UNIQUE,
    source TEXT NOT NULL,
    title TEXT NOT NULL,
    localized_titles TEXT,
    artist TEXT,
    date TEXT,
    accession_number TEXT,
    museum_id TEXT NOT NULL,
    medium TEXT,
    dimensions TEXT,
    image_url TEXT,
    record_url TEXT,
    aspect_ratio REAL NOT NULL
  );
  CREATE TABLE record_aliases (previous_id TEXT PRIMARY KEY, record_id TEXT NOT NULL) WITHOUT ROWID;
  CREATE VIRTUAL TABLE record_search USING fts5(
    titles, artist, accession_number, content = '', tokenize = '${FTS_TOKENIZER}'
  );
  CREATE TABLE checklist_items (
    museum_id TEXT NOT NULL,
    rank INTEGER NOT NULL,
    record_id TEXT NOT NULL,
    PRIMARY KEY (museum_id, rank)
  ) WITHOUT ROWID;
  CREATE TABLE auction_sales (
    record_id TEXT NOT NULL,
    amount REAL NOT NULL,
    currency TEXT NOT NULL,
    sale_date TEXT NOT NULL,
    source_name TEXT NOT NULL,
    source_url TEXT
  );
  CREATE INDEX auction_sales_by_record ON auction_sales (record_id);
`;

/** Small pages waste less space at the end of each thumbnail of about 6 KB. */
export const IMAGES_SCHEMA = `
  PRAGMA page_size = 1024;
  CREATE TABLE record_images (record_id TEXT PRIMARY KEY, thumbnail BLOB NOT NULL, large_image BLOB);
`;
