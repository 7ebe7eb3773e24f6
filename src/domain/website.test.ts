import { getWebsiteUrl } from './website';

it.each([
  ['adds a missing scheme', 'louvre.fr', 'https://louvre.fr'],
  ['keeps http', 'http://museum.org/a?b=c#d', 'http://museum.org/a?b=c#d'],
  ['reads a port as a port', 'museum.org:8080/a', 'https://museum.org:8080/a'],
  ['repairs a single slash', 'Https:/museum.org', 'https://museum.org'],
  ['takes the first of several', 'a.org/x;https://b.org', 'https://a.org/x'],
  ['escapes a path once', 'a.org/é b%20c', 'https://a.org/%C3%A9%20b%20c'],
  ['keeps an international host', 'музей.рф', 'https://музей.рф'],
])('%s', (_, website, expectedUrl) => {
  expect(getWebsiteUrl(website)).toBe(expectedUrl);
});

it.each([
  'javascript:alert(1)',
  'file:///museum.html',
  'tel:5551234',
  'mailto:info@museum.org',
  'ftp://museum.org',
  'https://museum.org@other.org',
  'https:',
  'see the town website',
  null,
])('rejects %s', (website) => {
  expect(getWebsiteUrl(website)).toBeNull();
});
