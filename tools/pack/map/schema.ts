import { FTS_TOKENIZER } from '../../../src/pack/searchText';

/**
 * `museum_index` and `city_id` ascend from the best known, so a search needs no sorting.
 * `leaf_index` follows a depth-first walk of the cluster tree, so the members of a cluster are a
 * contiguous range. A marker or city is stored once, in its tile at the zoom where it appears.
 */
export const MAP_SCHEMA = `
CREATE TABLE map_museums (
  museum_index INTEGER PRIMARY KEY,
  leaf_index INTEGER NOT NULL,
  has_checklist INTEGER NOT NULL,
  city_id INTEGER,
  time_zone TEXT
);
CREATE TABLE map_markers (
  min_zoom INTEGER,
  tile_x INTEGER,
  tile_y INTEGER,
  first_leaf_index INTEGER,
  max_zoom INTEGER NOT NULL,
  museum_count INTEGER NOT NULL,
  top_museum_index INTEGER NOT NULL,
  x INTEGER NOT NULL,
  y INTEGER NOT NULL,
  PRIMARY KEY (min_zoom, tile_x, tile_y, first_leaf_index)
) WITHOUT ROWID;
CREATE TABLE map_bucket_groups (
  first_bucket_id INTEGER PRIMARY KEY,
  last_bucket_id INTEGER NOT NULL,
  min_x INTEGER NOT NULL, max_x INTEGER NOT NULL,
  min_y INTEGER NOT NULL, max_y INTEGER NOT NULL,
  min_z INTEGER NOT NULL, max_z INTEGER NOT NULL
);
CREATE TABLE map_buckets (
  bucket_id INTEGER PRIMARY KEY,
  min_x INTEGER NOT NULL, max_x INTEGER NOT NULL,
  min_y INTEGER NOT NULL, max_y INTEGER NOT NULL,
  min_z INTEGER NOT NULL, max_z INTEGER NOT NULL
);
CREATE TABLE map_bucket_points (
  bucket_id INTEGER,
  museum_index INTEGER,
  x INTEGER NOT NULL, y INTEGER NOT NULL, z INTEGER NOT NULL,
  PRIMARY KEY (bucket_id, museum_index)
) WITHOUT ROWID;
CREATE TABLE map_cities (
  city_id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  x INTEGER NOT NULL,
  y INTEGER NOT NULL,
  min_zoom INTEGER NOT NULL,
  tile_x INTEGER NOT NULL,
  tile_y INTEGER NOT NULL,
  museum_count INTEGER NOT NULL
);
CREATE TABLE map_tiles (
  level INTEGER NOT NULL,
  tile_x INTEGER NOT NULL,
  tile_y INTEGER NOT NULL,
  land TEXT NOT NULL,
  lakes TEXT NOT NULL,
  rivers TEXT NOT NULL,
  borders TEXT NOT NULL
);
CREATE VIRTUAL TABLE map_museum_search USING fts5(
  names, city, content = '', columnsize = 0, prefix = '1 2 3 4 5 6', tokenize = '${FTS_TOKENIZER}'
);
CREATE VIRTUAL TABLE map_city_search USING fts5(
  name, content = '', columnsize = 0, tokenize = '${FTS_TOKENIZER}'
);`;

/** Created after the rows, which fills the index pages completely. */
export const MAP_INDEXES = `
CREATE INDEX map_museums_with_checklist ON map_museums (leaf_index) WHERE has_checklist;
CREATE INDEX map_cities_by_tile ON map_cities (min_zoom, tile_x, tile_y);
CREATE UNIQUE INDEX map_tiles_by_tile ON map_tiles (level, tile_x, tile_y);
INSERT INTO map_museum_search (map_museum_search) VALUES ('optimize');
INSERT INTO map_city_search (map_city_search) VALUES ('optimize');`;
