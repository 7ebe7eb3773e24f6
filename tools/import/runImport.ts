import { rm } from 'node:fs/promises';
import path from 'node:path';

import { completePublication, publishCatalogue, readCatalogue } from './exportFiles';
import { HttpClient, type Clock } from './http/httpClient';
import { ResponseCache } from './http/responseCache';
import { addMissingHolders, importAllMuseums } from './museums/importMuseums';
import { createMuseumIdResolver } from './museums/parentMuseums';
import type { ImportOptions } from './options';
import { carryOverPaintingIds } from './previousIds';
import { downloadImages } from './records/images';
import { importPaintings } from './records/importPaintings';
import { mergePaintings } from './records/mergePaintings';
import { assertNoShrinkage } from './shrinkCheck';
import type { Catalogue, Endpoints, ImportContext, Reporter } from './types';

interface ImportEnvironment {
  endpoints: Endpoints;
  reporter: Reporter;
  clock: Clock;
}

async function buildCatalogue(
  context: ImportContext,
  options: ImportOptions,
  previous: Catalogue,
): Promise<Catalogue> {
  const sourcePaintings = await importPaintings(context, options, previous.paintings);
  const holderIds = sourcePaintings.map(({ museumId }) => museumId);
  const importMuseums = options.sources.includes('museums') ? importAllMuseums : addMissingHolders;
  const museums = await importMuseums(context, previous.museums, holderIds);

  const resolveMuseumId = createMuseumIdResolver(museums);
  const placedPaintings = sourcePaintings.flatMap((painting) => {
    const museumId = resolveMuseumId(painting.museumId);
    if (museumId) return [{ ...painting, museumId }];
    context.reporter.logWarning(`Skipping record ${painting.id}: no museum ${painting.museumId}`);
    return [];
  });
  const paintings = await downloadImages(context, mergePaintings(placedPaintings), options);
  return { museums, paintings: carryOverPaintingIds(paintings, previous.paintings) };
}

/** Writes to `outputDirectory` only after every download and check has succeeded. */
export async function runImport(
  options: ImportOptions,
  { endpoints, reporter, clock }: ImportEnvironment,
): Promise<Catalogue> {
  const { outputDirectory, cacheDirectory, contact } = options;
  const responseDirectory = path.join(cacheDirectory, 'responses');
  if (options.restart) await rm(responseDirectory, { recursive: true, force: true });
  const http = new HttpClient({
    userAgent: `MuseumArtIdentifierBot/1.0 (${contact})`,
    cache: new ResponseCache(responseDirectory),
    clock,
    logWarning: (message) => reporter.logWarning(message),
  });

  await completePublication(outputDirectory);
  const previous = readCatalogue(outputDirectory);
  const catalogue = await buildCatalogue({ endpoints, http, reporter }, options, previous);
  if (!options.allowShrink) assertNoShrinkage(previous, catalogue, options);
  await publishCatalogue(catalogue, options);
  await rm(cacheDirectory, { recursive: true, force: true });
  return catalogue;
}
