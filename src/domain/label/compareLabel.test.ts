import { compareLabel } from './compareLabel';
import type { LabelRecord, TextPass } from './types';

const RECORD: LabelRecord = {
  titles: ['Wheat Field with Cypresses'],
  artist: 'Vincent van Gogh',
  date: '1889',
  accessionNumber: '1993.132',
};

function createPass(lines: string[], confidence = 0.95): TextPass {
  return lines.map((text) => ({ text, confidence }));
}

function compareLines(lines: string[], record: Partial<LabelRecord> = {}) {
  return compareLabel([createPass(lines)], { ...RECORD, ...record })?.fields;
}

function getTitleStatus(labelTitle: string, ...titles: string[]) {
  return compareLines(['Vincent van Gogh', ...labelTitle.split('\n'), 'Oil on canvas'], { titles })
    ?.title.status;
}

function getArtistStatus(labelArtist: string, artist: string) {
  return compareLines([labelArtist, 'Wheat Field with Cypresses'], { artist })?.artist.status;
}

describe('layouts', () => {
  const expectedFields = {
    title: { status: 'match', labelText: 'Wheat Field with Cypresses' },
    artist: { status: 'match', labelText: 'Vincent van Gogh' },
    date: { status: 'match', labelText: '1889' },
    accession: { status: 'match', labelText: '1993.132' },
  };

  it.each([
    [
      'artist first',
      'Vincent van Gogh|Dutch, 1853–1890|Wheat Field with Cypresses, 1889|Purchase, 1993|1993.132',
    ],
    [
      'title first',
      'Wheat Field with Cypresses|1889|Vincent van Gogh (1853-1890)|Thorne Collection, 1993.132',
    ],
    [
      'two languages',
      'Vincent van Gogh|Champ de blé avec cyprès / Wheat Field with Cypresses|1889|Inv. 1993.132',
    ],
    ['wrapped title', 'Vincent van Gogh|Wheat Field|with Cypresses, 1889|1993.132'],
    ['one line', 'Vincent van Gogh, Wheat Field with Cypresses, 1889 (1993.132)|Oil on canvas'],
  ])('reads all four fields: %s', (_layoutName, text) => {
    expect(compareLines(text.split('|'))).toEqual(expectedFields);
  });

  it("reports what another work's label says", () => {
    const lines = ['Claude Monet', 'French, 1840–1926', 'Water Lilies, 1906', '1933.1157'];
    expect(compareLines(lines)).toEqual({
      title: { status: 'mismatch', labelText: 'Water Lilies' },
      artist: { status: 'mismatch', labelText: 'Claude Monet' },
      date: { status: 'mismatch', labelText: '1906' },
      accession: { status: 'mismatch', labelText: '1933.1157' },
    });
  });

  it("reports every line of another work's title", () => {
    const lines = ['Claude Monet (1840–1926)', 'Nymphéas', 'Water Lilies, 1906', 'Gallery East'];
    expect(compareLines(lines)?.title.labelText).toBe('Nymphéas\nWater Lilies');
  });
});

describe('title', () => {
  it.each([
    ['case and diacritics', 'MAESTA', 'Maestà'],
    ['a parenthetical in the record', 'Ia Orana Maria', 'Ia Orana Maria (Hail Mary)'],
    [
      'a parenthetical on the label',
      'Madame Manet (Suzanne) at Bellevue',
      'Madame Manet at Bellevue',
    ],
    ['recognition confusions', 'The Com F1e1d at Davvn', 'The Corn Field at Dawn'],
    ["the label's border", '| Venus i', 'Venus'],
  ])('ignores %s', (_difference, labelTitle, title) => {
    expect(getTitleStatus(labelTitle, title)).toBe('match');
  });

  it('matches a localized title', () => {
    expect(getTitleStatus('星月夜', 'The Starry Night', '星月夜')).toBe('match');
  });

  it.each([
    [0.85, 'abcdefghjkmnpqtuxZZZ', 'match'],
    [0.8, 'abcdefghjkmnpqtuZZZZ', 'partial'],
    [0.6, 'abcdefghjkmnZZZZZZZZ', 'partial'],
    [0.55, 'abcdefghjkmZZZZZZZZZ', 'mismatch'],
  ])('grades a ratio of %d (%s) as %s', (_ratio, labelTitle, expectedStatus) => {
    expect(getTitleStatus(labelTitle, 'abcdefghjkmnpqtuxyab')).toBe(expectedStatus);
  });

  it('grades the start of a longer title as partial', () => {
    expect(getTitleStatus('Portrait of a Man\nwith a Pink', 'Portrait of a Man')).toBe('partial');
  });

  it('ignores the title inside the description', () => {
    const text = 'Irises\nHe turned to landscape when he moved to the south';
    expect(getTitleStatus(text, 'Landscape')).toBe('mismatch');
  });
});

describe('artist', () => {
  it.each([
    ['Rembrandt van Rijn', 'Rembrandt'],
    ['Goya', 'Goya (Francisco de Goya y Lucientes)'],
    ['Francisco de Goya y Lucientes', 'Goya (Francisco de Goya y Lucientes)'],
    ['VAN GOGH, Vincent', 'Vincent van Gogh'],
    ['J. M. W. Turner', 'Joseph Mallord William Turner'],
    ['Anonymous', 'Unknown Artist'],
  ])('matches "%s" with "%s"', (labelArtist, artist) => {
    expect(getArtistStatus(labelArtist, artist)).toBe('match');
  });

  it.each([
    ['Monet', 'Claude Monet'],
    ['Lucas Cranach the Younger', 'Lucas Cranach the Elder'],
  ])('grades "%s" as partial for "%s"', (labelArtist, artist) => {
    expect(getArtistStatus(labelArtist, artist)).toBe('partial');
  });

  it('is absent when the record has no artist', () => {
    expect(compareLines(['Claude Monet', 'Water Lilies'], { artist: null })?.artist.status).toBe(
      'absent',
    );
  });
});

it('does not read the years in a title as its date', () => {
  const title = 'Madame Manet (Suzanne Leenhoff, 1829–1836) at Bellevue';
  const fields = compareLines(['Edouard Manet', title, '1880'], { titles: [title], date: '1880' });
  expect(fields?.date).toEqual({ status: 'match', labelText: '1880' });
});

describe('recognition quality', () => {
  it('combines the fields that different passes read', () => {
    const passes = [
      createPass(['Vincent van Gogh', 'Wheat Field with Cypresses, 1889']),
      createPass(['Wheat Field with Cypresses', '1993.132']),
    ];
    const fields = compareLabel(passes, RECORD)?.fields;
    expect([fields?.date.status, fields?.accession.status]).toEqual(['match', 'match']);
  });

  it('does not contradict a date from an uncertain line', () => {
    const pass = [
      ...createPass(['Vincent van Gogh', 'Wheat Field with Cypresses']),
      ...createPass(['1689'], 0.6),
    ];
    expect(compareLabel([pass], RECORD)?.fields.date.status).toBe('absent');
  });

  it.each([
    ['no passes', []],
    ['no text', [[]]],
    ['noise', [createPass(['ee es a 5)', 'Port an For ru 2359', 'Pr de Forrom Brus'], 0.3)]],
    ['a sign', [createPass(['EXIT'])]],
    ['only the largest line', [createPass(['Vincent van Gogh (1853–1890)'])]],
  ])('reports a photo with %s as unreadable', (_content, passes) => {
    expect(compareLabel(passes, RECORD)).toBeNull();
  });
});
