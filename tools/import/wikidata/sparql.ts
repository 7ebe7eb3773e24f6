import { type } from 'arktype';

import { removeDuplicates, splitIntoBatches } from '../arrays';
import { QueryTimeoutError } from '../http/errors';
import { POLICIES } from '../http/policies';
import type { ImportContext } from '../types';

const BATCH_SIZE = 200;
const ENTITY_IRI = /^http:\/\/www\.wikidata\.org\/entity\/(?=Q\d+$)/;

const PREFIXES = `PREFIX wd: <http://www.wikidata.org/entity/>
PREFIX wdt: <http://www.wikidata.org/prop/direct/>
PREFIX p: <http://www.wikidata.org/prop/>
PREFIX ps: <http://www.wikidata.org/prop/statement/>
PREFIX psv: <http://www.wikidata.org/prop/statement/value/>
PREFIX pq: <http://www.wikidata.org/prop/qualifier/>
PREFIX pqv: <http://www.wikidata.org/prop/qualifier/value/>
PREFIX pr: <http://www.wikidata.org/prop/reference/>
PREFIX wikibase: <http://wikiba.se/ontology#>
PREFIX prov: <http://www.w3.org/ns/prov#>
PREFIX rdfs: <http://www.w3.org/2000/01/rdf-schema#>
PREFIX owl: <http://www.w3.org/2002/07/owl#>
PREFIX schema: <http://schema.org/>
`;

const resultsSchema = type({
  results: {
    bindings: type({ '[string]': { type: 'string', value: 'string' } }).array(),
  },
});

/** Values by variable name. An entity is its id, such as "Q42"; an unbound variable is absent. */
export type SparqlRow = Partial<Record<string, string>>;

function toRow(binding: (typeof resultsSchema.infer)['results']['bindings'][number]): SparqlRow {
  // Wikidata represents "unknown value" as a blank node or its skolem IRI.
  const knownTerms = Object.entries(binding).filter(
    ([, term]) => term.type !== 'bnode' && !term.value.includes('/.well-known/genid/'),
  );
  return Object.fromEntries(
    knownTerms.map(([variable, term]) => [variable, term.value.replace(ENTITY_IRI, '')]),
  );
}

export async function runQuery(context: ImportContext, query: string): Promise<SparqlRow[]> {
  const { results } = await context.http.fetchJson(
    {
      policy: POLICIES.sparql,
      url: context.endpoints.sparql,
      form: { query: PREFIXES + query },
      accept: 'application/sparql-results+json',
      // The stack trace comes with status 500, or after truncated results with status 200.
      isQueryTimeout: (body) => body.includes('java.util.concurrent.TimeoutException'),
    },
    resultsSchema,
  );
  return results.bindings.map(toRow);
}

async function runBatch(
  context: ImportContext,
  values: string[],
  buildQuery: (values: string[]) => string,
): Promise<SparqlRow[]> {
  try {
    return await runQuery(context, buildQuery(values));
  } catch (error) {
    if (!(error instanceof QueryTimeoutError)) throw error;
    if (values.length === 1) throw new Error(`The query for ${values[0]} failed`, { cause: error });
    const middle = Math.ceil(values.length / 2);
    const firstRows = await runBatch(context, values.slice(0, middle), buildQuery);
    return firstRows.concat(await runBatch(context, values.slice(middle), buildQuery));
  }
}

/** Runs a query over `values` in batches, and halves a batch that exceeds the 60-second limit. */
export async function runBatchedQuery(
  context: ImportContext,
  label: string,
  values: readonly string[],
  buildQuery: (values: string[]) => string,
): Promise<SparqlRow[]> {
  const batches = splitIntoBatches(removeDuplicates(values).sort(), BATCH_SIZE);
  const rowLists: SparqlRow[][] = [];
  for (const batch of context.reporter.trackProgress(label, batches)) {
    rowLists.push(await runBatch(context, batch, buildQuery));
  }
  return rowLists.flat();
}
