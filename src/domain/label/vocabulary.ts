// Words that identify the role of a label's line, in the languages most often printed on labels:
// English, French, Italian, Spanish, Portuguese, German and Dutch.

function createAlternation(words: string): string {
  return words.trim().split(/\s+/).join('|');
}

function createWordPattern(words: string): RegExp {
  return new RegExp(`(?:^|[^a-zà-ÿ])(?:${createAlternation(words)})(?![a-zà-ÿ])`, 'i');
}

export const CREDIT_PATTERN = createWordPattern(`
  gift given bequest bequeathed purchased? bought acquired acquisition presented donated lent loan
  funds? endowment foundation collection don legs achat acquis dépôt dono
  donazione lascito legato acquisto acquistato collezione donación legado adquirido adquisición
  colección doação coleção erworben ankauf schenkung geschenk vermächtnis leihgabe stiftung sammlung
  schenking legaat aankoop aangekocht verworven bruikleen collectie
`);

export const MEDIUM_PATTERN = createWordPattern(`
  oil tempera canvas panel paper acrylic watercolou?r gouache pastel fresco engraving etching
  huile toile olio tela tavola affresco óleo oleo lienzo öl leinwand olieverf doek paneel
`);

/** Marks the year that follows as the artist's. */
export const LIFE_EVENT_PATTERN = createWordPattern(`
  born died active documented b\\. d\\. fl\\. act\\. née? morte? actif nat[oa] morto attivo nacid[oa]
  activo geb\\. gest\\. geboren gestorben tätig werkzaam overleden †
`);

export const NATIONALITY_PATTERN = createWordPattern(`
  american austrian belgian british danish dutch english flemish french german italian japanese
  mexican netherlandish norwegian russian scottish spanish swedish swiss
`);

const APPROXIMATION_WORDS = `
  ca? circa about around approx probably possibly before after by vers env um hacia verso omstreeks
`;

export const APPROXIMATION_PATTERN = createWordPattern(APPROXIMATION_WORDS);

/** A whole word that can precede the year of a date. */
export const DATE_QUALIFIER_PATTERN = new RegExp(
  `^(?:${createAlternation(`
    ${APPROXIMATION_WORDS} early mid late shortly begun completed finished painted dated
  `)})[.-]?$`,
  'i',
);

/** A whole word that cannot start a field, so a line that begins with it continues the last. */
export const CONNECTIVE_PATTERN = /^(?:a|an|and|as|at|for|from|in|near|of|on|or|the|to|with)$/;

const MIN_PROSE_WORD_COUNT = 7;
const MIN_PROSE_LOWERCASE_SHARE = 0.65;

/** A line of the description, which can name other works, artists and years. */
export function isProse(line: string): boolean {
  const words = line.split(' ').filter((word) => /^[A-Za-zÀ-ÿ]{2}/.test(word));
  const lowercaseCount = words.filter((word) => /^[a-zß-ÿ]/.test(word)).length;
  return (
    words.length >= MIN_PROSE_WORD_COUNT &&
    lowercaseCount / words.length >= MIN_PROSE_LOWERCASE_SHARE
  );
}
