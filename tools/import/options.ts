import path from 'node:path';
import { parseArgs } from 'node:util';

import type { ImportDirectories } from './records/images';
import type { DiscoveryOptions } from './wikidata/discovery';

const SOURCES = ['met', 'aic', 'wikidata', 'museums', 'images'] as const;

export interface ImportOptions extends DiscoveryOptions, ImportDirectories {
  sources: readonly (typeof SOURCES)[number][];
  contact: string;
  allowShrink: boolean;
  restart: boolean;
}

export const USAGE = `Usage: npm run data:import -- --contact EMAIL_OR_URL [options]

  --contact VALUE        Sent in the User-Agent, as Wikimedia requires (or set IMPORT_CONTACT)
  --source NAME          Refresh only ${SOURCES.join(', ')}; repeatable
  --museum QID           Refresh only the records of this museum, such as Q190804
  --museum-count N       Museums to take from Wikidata (default 500)
  --works-per-museum N   Paintings to take from Wikidata for each (default 30)
  --output-dir DIR       Default data/exports
  --cache-dir DIR        Default data/cache
  --restart              Discard the responses of an interrupted import
  --allow-shrink         Publish even if more than a tenth of the previous rows are gone`;

function parseCount(name: string, value: string): number {
  if (!/^[1-9]\d*$/.test(value)) throw new Error(`--${name} "${value}" is not a positive integer`);
  return Number(value);
}

function parseSource(value: string): (typeof SOURCES)[number] {
  const source = SOURCES.find((candidate) => candidate === value);
  if (!source) throw new Error(`--source "${value}" is not one of ${SOURCES.join(', ')}`);
  return source;
}

function parseMuseum(value: string): string {
  const wikidataId = /^(?:wd-)?(Q\d+)$/.exec(value)?.[1];
  if (!wikidataId) throw new Error(`--museum "${value}" is not a Wikidata id such as Q190804`);
  return wikidataId;
}

function parseContact(value: string | undefined): string {
  if (!value) throw new Error('--contact or IMPORT_CONTACT is required');
  if (!/^[!-~]+$/.test(value) || !/^https?:\/\/.|.@./.test(value)) {
    throw new Error(`--contact "${value}" is not an ASCII email address or URL`);
  }
  return value;
}

export function parseOptions(
  args: string[],
  environment: Partial<Record<string, string>>,
): ImportOptions {
  const { values } = parseArgs({
    args,
    options: {
      contact: { type: 'string' },
      source: { type: 'string', multiple: true },
      museum: { type: 'string' },
      'museum-count': { type: 'string', default: '500' },
      'works-per-museum': { type: 'string', default: '30' },
      'output-dir': { type: 'string', default: 'data/exports' },
      'cache-dir': { type: 'string', default: 'data/cache' },
      restart: { type: 'boolean', default: false },
      'allow-shrink': { type: 'boolean', default: false },
    },
  });
  const museumWikidataId = values.museum === undefined ? undefined : parseMuseum(values.museum);
  const defaultSources = museumWikidataId ? (['met', 'aic', 'wikidata'] as const) : SOURCES;
  return {
    sources: values.source?.map(parseSource) ?? defaultSources,
    museumWikidataId,
    museumCount: parseCount('museum-count', values['museum-count']),
    worksPerMuseum: parseCount('works-per-museum', values['works-per-museum']),
    outputDirectory: path.resolve(values['output-dir']),
    // The importer deletes its cache, so it never uses the given directory itself.
    cacheDirectory: path.resolve(values['cache-dir'], 'import-progress'),
    contact: parseContact(values.contact ?? environment.IMPORT_CONTACT),
    allowShrink: values['allow-shrink'],
    restart: values.restart,
  };
}
