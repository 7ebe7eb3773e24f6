/** The interface languages by BCP 47 tag, each under its own name. */
export const LANGUAGE_NAMES = {
  ar: 'العربية',
  bg: 'Български',
  bn: 'বাংলা',
  ca: 'Català',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  en: 'English',
  es: 'Español',
  et: 'Eesti',
  fa: 'فارسی',
  fi: 'Suomi',
  fil: 'Filipino',
  fr: 'Français',
  he: 'עברית',
  hi: 'हिन्दी',
  hr: 'Hrvatski',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  lt: 'Lietuvių',
  lv: 'Latviešu',
  ms: 'Bahasa Melayu',
  nb: 'Norsk bokmål',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sl: 'Slovenščina',
  sr: 'Српски',
  sv: 'Svenska',
  sw: 'Kiswahili',
  ta: 'தமிழ்',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  ur: 'اردو',
  vi: 'Tiếng Việt',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
} as const;

export type LanguageTag = keyof typeof LANGUAGE_NAMES;

export type LayoutDirection = 'ltr' | 'rtl';

export const LANGUAGE_TAGS = Object.keys(LANGUAGE_NAMES) as LanguageTag[];

const RIGHT_TO_LEFT_LANGUAGES: readonly LanguageTag[] = ['ar', 'fa', 'he', 'ur'];
const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];

/** Deprecated or macrolanguage codes that operating systems still report. */
const LANGUAGE_ALIASES: Record<string, LanguageTag> = {
  in: 'id',
  iw: 'he',
  nn: 'nb',
  no: 'nb',
  tl: 'fil',
};

export function getLayoutDirection(language: LanguageTag): LayoutDirection {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

function matchLanguage(tag: string): LanguageTag | undefined {
  const [language = '', ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (language === 'zh') {
    const hasTraditionalRegion = subtags.some((subtag) =>
      TRADITIONAL_CHINESE_REGIONS.includes(subtag),
    );
    const isTraditional =
      subtags.includes('hant') || (hasTraditionalRegion && !subtags.includes('hans'));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGE_ALIASES[language] ?? LANGUAGE_TAGS.find((supported) => supported === language);
}

/** Returns the first supported language of `preferredTags`, or English. */
export function resolveLanguage(preferredTags: readonly string[]): LanguageTag {
  return preferredTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}
