import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The lines of the English catalogue that hold message text, without comments. */
const messageLines = readFileSync(path.join(__dirname, 'locales/en.po'), 'utf8')
  .split('\n')
  .filter((line) => !line.startsWith('#'));

it('covers the screens that describe a work', () => {
  expect(messageLines).toEqual(
    expect.arrayContaining(['msgid "Verified Match"', 'msgid "Opinion, not an appraisal"']),
  );
});

it('never says "authentic" or "original"', () => {
  expect(messageLines.filter((line) => /authentic|original/i.test(line))).toEqual([]);
});
