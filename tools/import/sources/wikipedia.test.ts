import { shortenExtract } from './wikipedia';

it('removes the parentheses that a stripped pronunciation leaves', () => {
  expect(shortenExtract('The Louvre ( ; ) is a museum.', 'en')).toBe('The Louvre is a museum.');
});

it('cuts a long paragraph after a sentence', () => {
  const sentence = `It has ${'many '.repeat(50)}rooms.`;
  expect(shortenExtract(`${sentence} ${sentence}`, 'en')).toBe(sentence);
});

it('cuts one long sentence after a word', () => {
  expect(shortenExtract('paintings '.repeat(50), 'en')).toBe(
    `${'paintings '.repeat(39)}paintings…`,
  );
});
