import type { Museum } from '../../src/domain/catalogue';
import { writeMapTables } from './map/writeMapTables';
import { MUSEUMS_SCHEMA } from './schema';
import { insertRows, serializeLocalizedText, writeDatabase } from './sqliteWriter';

/** `aliases` maps a previous museum id to the current one. */
export function writeMuseumsDatabase(
  filePath: string,
  museums: Museum[],
  aliases = new Map<string, string>(),
): Promise<void> {
  return writeDatabase(filePath, MUSEUMS_SCHEMA, async (database) => {
    insertRows(database, 'museums', museums, (museum, museumIndex) => [
      museumIndex,
      museum.id,
      museum.name,
      serializeLocalizedText(museum.localizedNames),
      museum.lat,
      museum.lon,
      museum.radiusM,
      museum.countryCode,
      museum.address,
      museum.website,
      museum.hours,
      serializeLocalizedText(museum.summaries),
      museum.sitelinkCount,
      museum.hasChecklist,
    ]);
    insertRows(database, 'museum_aliases', aliases, (alias) => alias);
    await writeMapTables(database, museums);
  });
}
