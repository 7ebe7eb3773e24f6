import { LANGUAGE_TAGS, type LanguageTag } from '../../../src/domain/languages';
import { groupBy, splitIntoBatches } from '../arrays';
import { cleanText } from '../text';
import type { ImportContext, LocalizedText } from '../types';
import { buildArticlesQuery } from '../wikidata/queries';
import { runBatchedQuery } from '../wikidata/sparql';
import { fetchPages } from './mediaWiki';

/** The maximum of the `exlimit` parameter. */
const BATCH_SIZE = 20;
const MAX_SUMMARY_LENGTH = 400;

/** Languages whose Wikipedia is not at the subdomain of their tag. */
const EDITIONS: Partial<Record<LanguageTag, { subdomain: string; variant?: string }>> = {
  fil: { subdomain: 'tl' },
  nb: { subdomain: 'no' },
  'zh-Hans': { subdomain: 'zh', variant: 'zh-cn' },
  'zh-Hant': { subdomain: 'zh', variant: 'zh-tw' },
};

/**
 * Keeps the whole sentences of the first paragraph that fit the limit. The API's `exsentences`
 * is not used because it also cuts after abbreviations such as "St.".
 */
export function shortenExtract(extract: string, language: string): string | undefined {
  const paragraph = cleanText(
    extract
      .trim()
      .split('\n')[0]
      ?.replace(/ ?\([\s,;]*\)/g, ''),
  );
  if (!paragraph || paragraph.length <= MAX_SUMMARY_LENGTH) return paragraph;
  const findLastBoundary = (granularity: 'sentence' | 'word') =>
    new Intl.Segmenter(language, { granularity }).segment(paragraph).containing(MAX_SUMMARY_LENGTH)
      ?.index ?? 0;
  const sentenceBoundary = findLastBoundary('sentence');
  if (sentenceBoundary >= MAX_SUMMARY_LENGTH / 4)
    return paragraph.slice(0, sentenceBoundary).trim();
  return `${paragraph.slice(0, findLastBoundary('word')).trim()}…`;
}

/** Returns the article introductions in the app's languages, by Wikidata id. */
export async function fetchSummaries(
  context: ImportContext,
  wikidataIds: readonly string[],
): Promise<Map<string, LocalizedText>> {
  const articles = await runBatchedQuery(
    context,
    'Article titles',
    wikidataIds,
    buildArticlesQuery,
  );
  const articlesBySite = groupBy(articles, (article) => article.site);
  const batches = LANGUAGE_TAGS.flatMap((language) => {
    const { subdomain, variant } = EDITIONS[language] ?? { subdomain: language };
    const siteArticles = articlesBySite.get(`https://${subdomain}.wikipedia.org/`) ?? [];
    const url = context.endpoints.getWikipediaUrl(subdomain);
    return splitIntoBatches(siteArticles, BATCH_SIZE).map((rows) => ({
      language,
      variant,
      url,
      rows,
    }));
  });
  const summaries = new Map<string, LocalizedText>();
  for (const batch of context.reporter.trackProgress('Wikipedia summaries', batches)) {
    const { language, variant, url, rows } = batch;
    const titles = rows.flatMap(({ title }) => title ?? []);
    // Redirects are not followed: their target describes something else, such as the town.
    const pages = await fetchPages(context, url, titles, {
      prop: 'extracts',
      exintro: '1',
      explaintext: '1',
      exlimit: String(BATCH_SIZE),
      ...(variant && { variant }),
    });
    for (const { item = '', title = '' } of rows) {
      const summary = shortenExtract(pages.get(title)?.extract ?? '', language);
      if (summary) summaries.set(item, { ...summaries.get(item), [language]: summary });
    }
  }
  return summaries;
}
