import { buildImageRequest } from './imageRequest';

const CONFIG = { appVersion: '1.2.0', supportEmail: 'help@example.com' };
const USER_AGENT = 'MuseumArtIdentifier/1.2.0 (help@example.com)';

it('sends AIC-User-Agent to the Art Institute of Chicago', () => {
  const request = buildImageRequest(
    'https://www.artic.edu/iiif/2/a/full/843,/0/default.jpg',
    CONFIG,
  );
  expect(request?.headers).toEqual({ 'User-Agent': USER_AGENT, 'AIC-User-Agent': USER_AGENT });
});

it('asks Wikimedia Commons for a fixed width over HTTPS', () => {
  const url = 'http://commons.wikimedia.org/wiki/Special:FilePath/A%20b.jpg';
  expect(buildImageRequest(url, CONFIG)).toEqual({
    url: 'https://commons.wikimedia.org/wiki/Special:FilePath/A%20b.jpg?width=1280',
    headers: { 'User-Agent': USER_AGENT },
  });
});

it('makes no request for a file URL', () => {
  expect(buildImageRequest('file:///photos/1.jpg', CONFIG)).toBeNull();
});
