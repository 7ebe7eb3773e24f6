/** Builders of Turtle in Wikidata's RDF mapping. They use no constant of the importer. */

export const TURTLE_PREFIXES = `
@prefix wd: <http://www.wikidata.org/entity/> .
@prefix wdt: <http://www.wikidata.org/prop/direct/> .
@prefix p: <http://www.wikidata.org/prop/> .
@prefix ps: <http://www.wikidata.org/prop/statement/> .
@prefix psv: <http://www.wikidata.org/prop/statement/value/> .
@prefix pq: <http://www.wikidata.org/prop/qualifier/> .
@prefix pqv: <http://www.wikidata.org/prop/qualifier/value/> .
@prefix pr: <http://www.wikidata.org/prop/reference/> .
@prefix wikibase: <http://wikiba.se/ontology#> .
@prefix prov: <http://www.w3.org/ns/prov#> .
@prefix rdfs: <http://www.w3.org/2000/01/rdf-schema#> .
@prefix owl: <http://www.w3.org/2002/07/owl#> .
@prefix schema: <http://schema.org/> .
@prefix geo: <http://www.opengis.net/ont/geosparql#> .
@prefix xsd: <http://www.w3.org/2001/XMLSchema#> .
wd:Q207694 wdt:P279 wd:Q33506 .
wd:Q4917 wdt:P498 "USD" .
`;

interface MuseumFacts {
  name: string;
  lat: number;
  lon: number;
  sitelinkCount?: number;
}

export function describeMuseum(
  id: string,
  { name, lat, lon, sitelinkCount = 50 }: MuseumFacts,
): string {
  return `wd:${id} wdt:P31 wd:Q207694 ; rdfs:label "${name}"@en ; wikibase:sitelinks ${sitelinkCount} ;
    wdt:P625 "Point(${lon} ${lat})"^^geo:wktLiteral .`;
}

export function describeStatement(
  id: string,
  property: string,
  value: string,
  qualifiers = '',
  rank: 'Normal' | 'Deprecated' = 'Normal',
): string {
  const statement = `wd:${id} p:${property} [ ps:${property} ${value} ;
    wikibase:rank wikibase:${rank}Rank ; ${qualifiers} ] .`;
  return rank === 'Normal' ? `${statement} wd:${id} wdt:${property} ${value} .` : statement;
}

export function describeTime(date: string, precision: number): string {
  return `[ wikibase:timeValue "${date}T00:00:00Z"^^xsd:dateTime ; wikibase:timePrecision ${precision} ]`;
}

/** The image is the Commons file "Painting <id>.jpg". */
export function describePainting(
  id: string,
  collectionId: string | null,
  sitelinkCount = 0,
): string {
  const painting = `wd:${id} wdt:P31 wd:Q3305213 ; rdfs:label "Painting ${id}"@en ;
    wikibase:sitelinks ${sitelinkCount} ;
    wdt:P18 <http://commons.wikimedia.org/wiki/Special:FilePath/Painting%20${id}.jpg> .`;
  return collectionId ? painting + describeStatement(id, 'P195', `wd:${collectionId}`) : painting;
}

export function describeArticle(id: string, subdomain: string, title: string): string {
  return `<https://${subdomain}.wikipedia.org/wiki/${encodeURIComponent(title)}> schema:about wd:${id} ;
    schema:isPartOf <https://${subdomain}.wikipedia.org/> ; schema:name "${title}"@${subdomain} .`;
}

export function describeSale(id: string, eventId: string, time: string, reference = ''): string {
  const price = '[ wikibase:quantityAmount +82500000.0 ; wikibase:quantityUnit wd:Q4917 ]';
  const source = reference && `prov:wasDerivedFrom [ pr:P854 <${reference}> ]`;
  return describeStatement(
    id,
    'P793',
    `wd:${eventId}`,
    `pqv:P2284 ${price} ; pqv:P585 ${time} ; ${source}`,
  );
}
