import type { AppConfig } from '../services/device';

/** Wikimedia serves only a fixed set of thumbnail widths; the originals can exceed 100 MB. */
const COMMONS_IMAGE_WIDTH = 1280;

export interface ImageRequest {
  url: string;
  headers: Record<string, string>;
}

/** Returns null unless `imageUrl` is an HTTP or HTTPS URL. The request always uses HTTPS. */
export function buildImageRequest(
  imageUrl: string,
  config: Pick<AppConfig, 'appVersion' | 'supportEmail'>,
): ImageRequest | null {
  const host = /^https?:\/\/([^/?#]+)/i.exec(imageUrl)?.[1]?.toLowerCase();
  if (host === undefined) return null;
  const url = imageUrl.replace(/^http:/i, 'https:');
  // Wikimedia refuses generic agents, such as the platform's default one.
  const userAgent = `MuseumArtIdentifier/${config.appVersion} (${config.supportEmail})`;
  const headers = { 'User-Agent': userAgent };

  if (host === 'artic.edu' || host.endsWith('.artic.edu')) {
    return { url, headers: { ...headers, 'AIC-User-Agent': userAgent } };
  }
  if (url.includes('commons.wikimedia.org/wiki/Special:FilePath/') && !url.includes('?')) {
    return { url: `${url}?width=${COMMONS_IMAGE_WIDTH}`, headers };
  }
  return { url, headers };
}
