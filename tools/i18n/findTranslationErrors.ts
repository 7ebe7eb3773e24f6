import { parse, type Token } from '@messageformat/parser';

function flattenTokens(tokens: Token[]): Token[] {
  return tokens.flatMap((token) =>
    'cases' in token
      ? [token, ...token.cases.flatMap((branch) => flattenTokens(branch.tokens))]
      : [token],
  );
}

function listPlaceholders(tokens: Token[]): string {
  const names = tokens.flatMap((token) => ('arg' in token ? [token.arg] : []));
  return [...new Set(names)].sort().join(', ');
}

/** The categories that counts below 1,000 select. Others fall back to `other`. */
function listRequiredPluralCategories(language: string): string[] {
  const rules = new Intl.PluralRules(language);
  return [
    ...new Set(['other', ...Array.from({ length: 1000 }, (_, count) => rules.select(count))]),
  ];
}

function findPluralErrors(tokens: Token[], language: string): string[] {
  return tokens.flatMap((token) => {
    if (token.type !== 'plural') return [];
    const keys = token.cases.map(({ key }) => key);
    return listRequiredPluralCategories(language)
      .filter((category) => !keys.includes(category))
      .map((category) => `plural "${token.arg}" has no "${category}" form`);
  });
}

/** Compares an ICU MessageFormat `translation` with its English `source`. */
export function findTranslationErrors(
  source: string,
  translation: string,
  language: string,
): string[] {
  if (translation.trim() === '') return ['translation is missing'];
  let tokens: Token[];
  try {
    tokens = flattenTokens(parse(translation));
  } catch {
    return ['translation is not valid ICU MessageFormat'];
  }
  const expected = listPlaceholders(flattenTokens(parse(source)));
  const actual = listPlaceholders(tokens);
  const placeholderErrors =
    actual === expected ? [] : [`placeholders are [${actual}], expected [${expected}]`];
  return [...placeholderErrors, ...findPluralErrors(tokens, language)];
}
