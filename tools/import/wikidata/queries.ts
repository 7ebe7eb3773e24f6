/** Wikidata property ids by meaning. */
export const PROPERTY = {
  address: 'P6375',
  aicId: 'P4610',
  closureDate: 'P3999',
  collection: 'P195',
  coordinates: 'P625',
  creator: 'P170',
  currencyCode: 'P498',
  date: 'P585',
  dissolutionDate: 'P576',
  earliestDate: 'P1319',
  endDate: 'P582',
  event: 'P793',
  image: 'P18',
  inception: 'P571',
  instanceOf: 'P31',
  inventoryNumber: 'P217',
  latestDate: 'P1326',
  location: 'P276',
  metId: 'P3634',
  partOf: 'P361',
  price: 'P2284',
  referenceUrl: 'P854',
  sourcingCircumstances: 'P1480',
  subclassOf: 'P279',
  website: 'P856',
} as const;

/** Wikidata item ids by meaning. */
export const ITEM = {
  artAuction: 'Q74570489',
  auction: 'Q177923',
  circa: 'Q5727902',
  human: 'Q5',
  museum: 'Q33506',
  painting: 'Q3305213',
} as const;

function bindItems(variable: string, ids: readonly string[]): string {
  const invalidId = ids.find((id) => !/^Q\d+$/.test(id));
  if (invalidId !== undefined) throw new Error(`"${invalidId}" is not a Wikidata item id`);
  return `VALUES ${variable} { ${ids.map((id) => `wd:${id}`).join(' ')} }`;
}

function excludeDeprecated(statement: string): string {
  return `FILTER NOT EXISTS { ${statement} wikibase:rank wikibase:DeprecatedRank }`;
}

function excludeEnded(statement: string): string {
  return `${excludeDeprecated(statement)}
  FILTER NOT EXISTS { ${statement} pq:${PROPERTY.endDate} [] }`;
}

const IS_PAINTING_WITH_IMAGE = `?item wdt:${PROPERTY.instanceOf} wd:${ITEM.painting} ;
    wdt:${PROPERTY.image} [] .`;

/** One triple pattern, which the service counts from its index without a join. */
export function buildCollectionsQuery(): string {
  return `SELECT ?collection (COUNT(?item) AS ?itemCount) WHERE {
  ?item wdt:${PROPERTY.collection} ?collection .
} GROUP BY ?collection`;
}

export function buildPaintingCountsQuery(collectionIds: string[]): string {
  return `SELECT ?collection (COUNT(DISTINCT ?item) AS ?paintingCount) WHERE {
  ${bindItems('?collection', collectionIds)}
  ?item wdt:${PROPERTY.collection} ?collection .
  ${IS_PAINTING_WITH_IMAGE}
} GROUP BY ?collection`;
}

export function buildBestKnownPaintingsQuery(collectionIds: string[], limit: number): string {
  return `SELECT DISTINCT ?item ?sitelinkCount WHERE {
  ${bindItems('?collection', collectionIds)}
  ?statement ps:${PROPERTY.collection} ?collection .
  ?item p:${PROPERTY.collection} ?statement ; wikibase:sitelinks ?sitelinkCount .
  ${IS_PAINTING_WITH_IMAGE}
  ${excludeEnded('?statement')}
} ORDER BY DESC(?sitelinkCount) ?item LIMIT ${limit}`;
}

/** Departments and other collections that are part of a museum. */
export function buildPartsQuery(museumIds: string[]): string {
  return `SELECT DISTINCT ?part WHERE {
  ${bindItems('?museum', museumIds)}
  ?part wdt:${PROPERTY.partOf} ?museum .
  FILTER EXISTS { [] wdt:${PROPERTY.collection} ?part }
}`;
}

/** One row a value, so that properties with several values do not multiply each other. */
export function buildEntitiesQuery(ids: string[], propertyIds: readonly string[]): string {
  const predicates = ['rdfs:label', 'wikibase:sitelinks', 'owl:sameAs'].concat(
    propertyIds.map((id) => `wdt:${id}`),
  );
  return `SELECT ?item ?predicate ?value ?language WHERE {
  ${bindItems('?item', ids)}
  ?item ?predicate ?value .
  FILTER(?predicate IN (${predicates.join(', ')}))
  BIND(LANG(?value) AS ?language)
}`;
}

export function buildClassesQuery(classIds: string[]): string {
  return `SELECT DISTINCT ?class ?superclass WHERE {
  ${bindItems('?class', classIds)}
  ?class wdt:${PROPERTY.subclassOf}+ ?superclass .
}`;
}

export function buildArticlesQuery(ids: string[]): string {
  return `SELECT ?item ?site ?title WHERE {
  ${bindItems('?item', ids)}
  ?article schema:about ?item ; schema:isPartOf ?site ; schema:name ?title .
} ORDER BY ?item`;
}

export function buildExternalIdsQuery(externalIds: string[], propertyId: string): string {
  return `SELECT ?item ?externalId WHERE {
  VALUES ?externalId { ${externalIds.map((id) => JSON.stringify(id)).join(' ')} }
  ?item wdt:${propertyId} ?externalId .
} ORDER BY ?item`;
}

export function buildCurrentCollectionsQuery(ids: string[]): string {
  return `SELECT ?item ?collection ?number WHERE {
  ${bindItems('?item', ids)}
  ?item p:${PROPERTY.collection} ?statement .
  ?statement ps:${PROPERTY.collection} ?collection .
  OPTIONAL { ?statement pq:${PROPERTY.inventoryNumber} ?number }
  ${excludeEnded('?statement')}
} ORDER BY ?collection ?number`;
}

export function buildInventoryNumbersQuery(ids: string[]): string {
  return `SELECT ?item ?collection ?number WHERE {
  ${bindItems('?item', ids)}
  ?item p:${PROPERTY.inventoryNumber} ?statement .
  ?statement ps:${PROPERTY.inventoryNumber} ?number ; wikibase:rank ?rank .
  OPTIONAL { ?statement pq:${PROPERTY.collection} ?collection }
  ${excludeEnded('?statement')}
} ORDER BY DESC(?rank) ?number`;
}

export function buildInceptionsQuery(ids: string[]): string {
  return `SELECT ?item ?time ?precision ?circumstances ?earliest ?latest WHERE {
  ${bindItems('?item', ids)}
  ?item p:${PROPERTY.inception} ?statement .
  ?statement a wikibase:BestRank ;
    psv:${PROPERTY.inception} [ wikibase:timeValue ?time ; wikibase:timePrecision ?precision ] .
  OPTIONAL { ?statement pq:${PROPERTY.sourcingCircumstances} ?circumstances }
  OPTIONAL { ?statement pq:${PROPERTY.earliestDate} ?earliest ; pq:${PROPERTY.latestDate} ?latest }
} ORDER BY ?time`;
}

export function buildSalesQuery(ids: string[]): string {
  return `SELECT ?item ?amount ?currency ?time ?precision ?url WHERE {
  ${bindItems('?item', ids)}
  ?item p:${PROPERTY.event} ?statement .
  ?statement ps:${PROPERTY.event} ?event ;
    pqv:${PROPERTY.price} [ wikibase:quantityAmount ?amount ; wikibase:quantityUnit ?unit ] ;
    pqv:${PROPERTY.date} [ wikibase:timeValue ?time ; wikibase:timePrecision ?precision ] .
  ?unit wdt:${PROPERTY.currencyCode} ?currency .
  OPTIONAL { ?event wdt:${PROPERTY.instanceOf} ?eventClass }
  OPTIONAL { ?statement prov:wasDerivedFrom/pr:${PROPERTY.referenceUrl} ?url }
  FILTER(?event IN (wd:${ITEM.auction}, wd:${ITEM.artAuction})
    || ?eventClass IN (wd:${ITEM.auction}, wd:${ITEM.artAuction}))
  ${excludeDeprecated('?statement')}
} ORDER BY ?time ?url`;
}
