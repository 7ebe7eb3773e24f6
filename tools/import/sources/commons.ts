import { removeDuplicates, splitIntoBatches } from '../arrays';
import type { ImportContext } from '../types';
import { fetchPages, type MediaWikiPage } from './mediaWiki';

const BATCH_SIZE = 50;

/** One of the fixed thumbnail widths that Commons serves. */
const THUMBNAIL_WIDTH = 960;

function getPublicDomainUrl(page: MediaWikiPage | undefined): string | undefined {
  const { thumburl, extmetadata } = page?.imageinfo?.[0] ?? {};
  const isPublicDomain =
    extmetadata?.Copyrighted?.value === 'False' || extmetadata?.LicenseShortName?.value === 'CC0';
  return isPublicDomain ? thumburl : undefined;
}

/** Maps file names to thumbnail URLs, and omits files whose licence has conditions. */
export async function fetchPublicDomainImageUrls(
  context: ImportContext,
  fileNames: readonly string[],
): Promise<Map<string, string>> {
  const imageUrls = new Map<string, string>();
  const batches = splitIntoBatches(removeDuplicates(fileNames), BATCH_SIZE);
  for (const batch of context.reporter.trackProgress('Commons licences', batches)) {
    const titles = batch.map((fileName) => `File:${fileName}`);
    const pages = await fetchPages(context, context.endpoints.commons, titles, {
      prop: 'imageinfo',
      redirects: '1',
      iiprop: 'url|extmetadata',
      iiurlwidth: String(THUMBNAIL_WIDTH),
      iiextmetadatafilter: 'Copyrighted|LicenseShortName',
    });
    for (const fileName of batch) {
      const imageUrl = getPublicDomainUrl(pages.get(`File:${fileName}`));
      if (imageUrl) imageUrls.set(fileName, imageUrl);
    }
  }
  return imageUrls;
}
