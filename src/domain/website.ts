const WEB_ADDRESS =
  /^(?:(https?):\/{1,2})?((?:[\p{L}\p{N}\p{M}_-]+\.)+[\p{L}][\p{L}\p{N}\p{M}-]+\.?(?::\d+)?)([/?#].*)?$/iu;

/** Characters that a URL cannot contain. A percent sign passes, so escapes are not doubled. */
const UNSAFE_CHARACTERS = /[^\w!#$%&'()*+,./:;=?@~-]+/gu;

/**
 * Returns an http or https URL for a published website, or null for any other scheme or for text
 * that is no address. OpenStreetMap separates several websites with a semicolon; the first is used.
 */
export function getWebsiteUrl(website: string | null): string | null {
  const [firstWebsite = ''] = (website ?? '').split(/;\s*(?=https?:|www\.)/i);
  const match = WEB_ADDRESS.exec(firstWebsite.trim());
  if (!match) return null;
  const [, scheme = 'https', host, path = ''] = match;
  return `${scheme.toLowerCase()}://${host}${path.replace(UNSAFE_CHARACTERS, encodeURIComponent)}`;
}
