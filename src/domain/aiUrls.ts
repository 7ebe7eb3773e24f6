const WEB_SEARCH_URL = 'https://www.google.com/search';

/** With the `u` flag this matches only unpaired surrogates, on which encodeURIComponent throws. */
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

function encodeParameter(text: string): string {
  return encodeURIComponent(text.replace(UNPAIRED_SURROGATE_PATTERN, '\ufffd'));
}

export function buildWebSearchUrl(searchQuery: string): string {
  return `${WEB_SEARCH_URL}?q=${encodeParameter(searchQuery)}`;
}

export function buildEmailUrl(email: { address: string; subject: string; body: string }): string {
  // RFC 6068 requires CRLF line breaks in the body.
  const body = encodeParameter(email.body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${email.address}?subject=${encodeParameter(email.subject)}&body=${body}`;
}
