import { buildEmailUrl, buildWebSearchUrl } from './aiUrls';

it('keeps a search query inside its parameter', () => {
  expect(buildWebSearchUrl('Mars & Venus #2 é')).toBe(
    'https://www.google.com/search?q=Mars%20%26%20Venus%20%232%20%C3%A9',
  );
});

it('replaces an unpaired surrogate and keeps a pair', () => {
  expect(buildWebSearchUrl('🎨\ud83c')).toBe(
    'https://www.google.com/search?q=%F0%9F%8E%A8%EF%BF%BD',
  );
});

it('keeps the text of an email inside its parameters', () => {
  expect(buildEmailUrl({ address: 'help@example.com', subject: 'A?', body: 'a\n&bcc=b' })).toBe(
    'mailto:help@example.com?subject=A%3F&body=a%0D%0A%26bcc%3Db',
  );
});
