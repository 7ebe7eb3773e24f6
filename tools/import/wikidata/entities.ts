import type { Coordinates } from '../../../src/domain/types';
import { groupBy } from '../arrays';
import { cleanText } from '../text';
import type { ImportContext } from '../types';
import { buildEntitiesQuery, PROPERTY } from './queries';
import { runBatchedQuery, type SparqlRow } from './sparql';

export interface Entity {
  id: string;
  /** By lower-case language code. */
  labels: Record<string, string>;
  sitelinkCount: number;
  /** The best-ranked values by property id, sorted. */
  claims: Partial<Record<string, string[]>>;
}

/** The keys are the requested ids; the entity of a merged item has the id of its redirect target. */
export type EntityMap = Map<string, Entity>;

function toEntity(id: string, rows: SparqlRow[]): Entity {
  const rowsByPredicate = groupBy(rows, ({ predicate }) => predicate?.split(/[/#]/).pop() ?? '');
  const claims = Object.fromEntries(
    [...rowsByPredicate]
      .filter(([predicate]) => predicate !== 'label')
      .map(([predicate, group]) => [predicate, group.flatMap(({ value }) => value ?? []).sort()]),
  );
  const labels = (rowsByPredicate.get('label') ?? [])
    .map(({ language = '', value = '' }) => [language.toLowerCase(), value] as const)
    .sort();
  const sitelinkCount = Number(claims.sitelinks?.[0] ?? 0);
  return { id, labels: Object.fromEntries(labels), sitelinkCount, claims };
}

/** A deleted item is absent from the result. */
export async function fetchEntities(
  context: ImportContext,
  label: string,
  ids: readonly string[],
  propertyIds: readonly string[] = [],
): Promise<EntityMap> {
  const fetchWithoutRedirects = async (itemIds: readonly string[]): Promise<EntityMap> => {
    const rows = await runBatchedQuery(context, label, itemIds, (batch) =>
      buildEntitiesQuery(batch, propertyIds),
    );
    const groups = [...groupBy(rows, ({ item = '' }) => item)];
    return new Map(groups.map(([id, group]) => [id, toEntity(id, group)]));
  };
  const entities = await fetchWithoutRedirects(ids);
  const targets = await fetchWithoutRedirects(
    [...entities.values()].flatMap(({ claims }) => claims.sameAs ?? []),
  );
  for (const [id, { claims }] of entities) {
    const target = targets.get(claims.sameAs?.[0] ?? '');
    if (target) entities.set(id, target);
  }
  return entities;
}

/** Prefers English, then the multilingual default label, then any language. */
export function getDefaultLabel(entity: Entity | undefined): string | undefined {
  const labels = entity?.labels ?? {};
  return cleanText(labels.en ?? labels.mul ?? labels['en-gb'] ?? Object.values(labels)[0]);
}

export function getCoordinates(entity: Entity | undefined): Coordinates | undefined {
  const point = entity?.claims[PROPERTY.coordinates]?.[0] ?? '';
  const [, lon, lat] = /^Point\((\S+) (\S+)\)$/i.exec(point) ?? [];
  const coordinates = { lat: Number(lat), lon: Number(lon) };
  return Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lon) <= 180
    ? coordinates
    : undefined;
}
