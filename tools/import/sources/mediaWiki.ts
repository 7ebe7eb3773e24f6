import { type } from 'arktype';

import { TransientError } from '../http/errors';
import { POLICIES } from '../http/policies';
import type { ImportContext } from '../types';

const TRANSIENT_ERROR_CODE = /^(?:maxlag|ratelimited|readonly|internal_api_error)/;

const pageSchema = type({
  title: 'string',
  'extract?': 'string',
  'imageinfo?': type({
    'thumburl?': 'string',
    // An empty object is serialized as an empty array.
    'extmetadata?': type({ '[string]': { value: 'unknown' } }),
  }).array(),
});
const responseSchema = type({
  'error?': { code: 'string', 'info?': 'string' },
  'continue?': 'Record<string, string | number>',
  'query?': {
    'normalized?': type({ from: 'string', to: 'string' }).array(),
    'redirects?': type({ from: 'string', to: 'string' }).array(),
    'pages?': pageSchema.array(),
  },
});

export type MediaWikiPage = typeof pageSchema.infer;

/** The Action API reports errors with status 200. */
function parseResponse(json: unknown): typeof responseSchema.infer | type.errors {
  const response = responseSchema(json);
  if (response instanceof type.errors || !response.error) return response;
  const { code, info = '' } = response.error;
  const message = `MediaWiki error "${code}": ${info}`;
  throw TRANSIENT_ERROR_CODE.test(code) ? new TransientError(message) : new Error(message);
}

/** Runs an Action API query with its continuations. The result's keys are the requested titles. */
export async function fetchPages(
  context: ImportContext,
  url: string,
  titles: readonly string[],
  parameters: Record<string, string>,
): Promise<Map<string, MediaWikiPage>> {
  const pages = new Map<string, MediaWikiPage>();
  const targetTitles = new Map<string, string>();
  const baseForm = { action: 'query', format: 'json', formatversion: '2', maxlag: '5' };
  let continuation: Record<string, string | number> | undefined = {};
  while (continuation) {
    const form: Record<string, string> = { ...baseForm, ...parameters, titles: titles.join('|') };
    for (const [key, value] of Object.entries(continuation)) form[key] = String(value);
    const response = await context.http.fetchJson(
      { policy: POLICIES.mediaWiki, url, form },
      parseResponse,
    );
    const { normalized = [], redirects = [], pages: responsePages = [] } = response.query ?? {};
    for (const { from, to } of [...normalized, ...redirects]) targetTitles.set(from, to);
    for (const page of responsePages) pages.set(page.title, { ...page, ...pages.get(page.title) });
    continuation = response.continue;
  }
  return new Map(
    titles.flatMap((title) => {
      const normalizedTitle = targetTitles.get(title) ?? title;
      const page = pages.get(targetTitles.get(normalizedTitle) ?? normalizedTitle);
      return page ? [[title, page] as const] : [];
    }),
  );
}
