import { extendToPhrase, findBestWindow, type LabelWord, type WordWindow } from './labelWords';
import { foldText, getRatioStatus, MIN_MATCH_RATIO, removeParentheticals } from './similarity';
import type { LabelStatus } from './types';

/** Where on the label a title or an artist was found, and how well it agrees. */
export interface NameComparison {
  status: LabelStatus;
  /** Empty for a mismatch. */
  words: LabelWord[];
}

const MISMATCH: NameComparison = { status: 'mismatch', words: [] };
const MIN_SHORT_NAME_LENGTH = 4;
const ANONYMOUS_NAMES = ['Unknown', 'Unknown artist', 'Artist unknown', 'Anonymous', 'Anonyme'];

function createKeys(names: string[]): string[] {
  return [...new Set(names.map(foldText))].filter((key) => key !== '');
}

function findWholePhrases(words: LabelWord[], keys: string[]): WordWindow | null {
  const options = { wholePhrases: true };
  const window = findBestWindow(words, keys, options);
  if (window?.ratio === 1 || !words.some((word) => word.isParenthetical)) return window;
  const mainWords = words.filter((word) => !word.isParenthetical);
  const mainWindow = findBestWindow(mainWords, keys, options);
  return (mainWindow?.ratio ?? 0) > (window?.ratio ?? 0) ? mainWindow : window;
}

/** Returns the longer phrase, outside the description, that contains one of `keys`. */
function findContainingPhrase(words: LabelWord[], keys: string[]): LabelWord[] | null {
  const captionWords = words.filter((word) => !word.isProse);
  const options = { wholePhrases: false, minRatio: MIN_MATCH_RATIO };
  const window = findBestWindow(captionWords, keys, options);
  return window && extendToPhrase(captionWords, window.words);
}

/** "Portrait of a Man" inside "Portrait of a Man with a Pink" is partial, not a match. */
export function compareTitle(words: LabelWord[], titles: string[]): NameComparison {
  const keys = createKeys([...titles, ...titles.map(removeParentheticals)]);
  const window = findWholePhrases(words, keys);
  if (window) return { status: getRatioStatus(window.ratio), words: window.words };
  const phrase = findContainingPhrase(words, keys);
  return phrase ? { status: 'partial', words: phrase } : MISMATCH;
}

function isFullName(text: string): boolean {
  return /^[^\d,?]+ [^\d,?]+$/.test(text.trim());
}

/** The ways in which a label can print the record's artist. */
function listNameForms(artist: string): string[] {
  if (/^(unknown|anonym|unidentified)/i.test(artist)) return [artist, ...ANONYMOUS_NAMES];
  const name = removeParentheticals(artist).replace(/^Sir /, '');
  const alias = /\((?:called |or |formerly )?([^)]+)\)/.exec(artist)?.[1] ?? '';
  const collaborators = name.split(/, | and /);
  return [name, ...[alias, ...collaborators].filter(isFullName)];
}

/** "Monet, Claude" and "C. Monet". */
function listCatalogueForms(artist: string): string[] {
  const nameParts = removeParentheticals(artist).split(/\s+/);
  const givenNames = nameParts.slice(0, -1);
  const surname = nameParts.at(-1) ?? '';
  const initials = givenNames.map((part) => (/^[a-z]/.test(part) ? part : part.charAt(0)));
  const particles = givenNames.filter((part) => /^[a-z]/.test(part));
  const firstNames = givenNames.filter((part) => !particles.includes(part));
  return [
    [surname, ...givenNames],
    [...particles, surname, ...firstNames],
    [...initials, surname],
  ].map((parts) => parts.join(' '));
}

/** A phrase that is only the first or last name: "Rembrandt", "Monet". */
function findShortName(words: LabelWord[], artist: string): WordWindow | null {
  const nameParts = removeParentheticals(artist).split(/\s+/);
  const keys = createKeys([nameParts[0] ?? '', nameParts.at(-1) ?? '']).filter(
    (key) => key.length >= MIN_SHORT_NAME_LENGTH,
  );
  return findBestWindow(words, keys, { wholePhrases: true, minRatio: 1 });
}

export function compareArtist(words: LabelWord[], artist: string): NameComparison {
  const keys = createKeys(listNameForms(artist));
  const window = findWholePhrases(words, keys);
  if (window && window.ratio >= MIN_MATCH_RATIO) return { status: 'match', words: window.words };
  const phrase = findContainingPhrase(words, [...keys, ...createKeys(listCatalogueForms(artist))]);
  if (phrase) return { status: 'match', words: phrase };
  const partialWindow = window ?? findShortName(words, artist);
  return partialWindow ? { status: 'partial', words: partialWindow.words } : MISMATCH;
}
