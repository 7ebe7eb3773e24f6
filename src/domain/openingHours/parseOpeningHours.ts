/** Minutes from midnight. `end` exceeds 1440 for a span that runs into the next day. */
export interface TimeSpan {
  start: number;
  end: number;
}

/** Inclusive, as `month * 100 + day`. `end` precedes `start` for a range across the new year. */
export interface DateRange {
  start: number;
  end: number;
}

export interface HoursRule {
  /** Null selects every date. */
  dates: DateRange[] | null;
  /** 0 is Monday. Null selects every day, and an empty list only public holidays. */
  weekdays: number[] | null;
  includesHolidays: boolean;
  /** Empty when the rule closes its days. */
  spans: TimeSpan[];
  /** An additional rule follows a comma and adds to earlier rules instead of replacing them. */
  isAdditional: boolean;
}

export const MINUTES_PER_DAY = 24 * 60;

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const MONTH = `(?:${MONTHS.join('|')})`;
const DAY = '(?:3[01]|[12]\\d|0?[1-9])(?!\\d|:\\d)';
const TIME = '(?:(?:[01]?\\d|2[0-3]):[0-5]\\d|24:00)';
const DATE_RANGE = `(?:${MONTH} ${DAY}(?:-(?:${MONTH} )?${DAY})?|${MONTH}(?:-${MONTH})?)`;

function createListPattern(item: string): string {
  return `${item}(?:,${item})*`;
}

const RULE = new RegExp(
  `^(?:(${createListPattern(DATE_RANGE)})(?:: ?| ))?` +
    `(?:(${createListPattern(`(?:${WEEKDAY}(?:-${WEEKDAY})?|PH)`)}):? )?` +
    `(${createListPattern(`${TIME}-${TIME}`)}|off|closed)$`,
);

/** A comma after a time or a closure, and before a selector, starts an additional rule. */
const ADDITIONAL_RULE_SEPARATOR = /(:\d\d|off|closed),(?=[A-Z])/g;

function parseDateRange(text: string): DateRange | null {
  const [from, to = from] = text.split('-').map((part) => part.split(' ')) as [string[], string[]?];
  const [endMonth, endDay = '31'] = /^\d/.test(to[0]!) ? [from[0], to[0]] : to;
  const start = (MONTHS.indexOf(from[0]!) + 1) * 100 + Number(from[1] ?? 1);
  const end = (MONTHS.indexOf(endMonth!) + 1) * 100 + Number(endDay);
  const isReversedWithinMonth = endMonth === from[0] && end < start;
  return isReversedWithinMonth ? null : { start, end };
}

function parseWeekdayRange(text: string): number[] {
  const [first, last = first] = text.split('-').map((day) => WEEKDAYS.indexOf(day)) as [
    number,
    number?,
  ];
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, offset) => (first + offset) % 7);
}

function parseTime(text: string): number {
  const [hours, minutes] = text.split(':').map(Number) as [number, number];
  return hours * 60 + minutes;
}

function parseTimeSpan(text: string): TimeSpan | null {
  const [start, end] = text.split('-').map(parseTime) as [number, number];
  // Sources write "00:00-00:00" for both "closed" and "all day".
  if (start === end || start === MINUTES_PER_DAY) return null;
  return { start, end: end < start ? end + MINUTES_PER_DAY : end };
}

function hasNoNull<Item>(items: (Item | null)[]): items is Item[] {
  return !items.includes(null);
}

function parseRule(text: string, isAdditional: boolean): HoursRule | null {
  const match = RULE.exec(text === '24/7' ? '00:00-24:00' : text);
  if (!match) return null;
  const [, datesText, weekdaysText, timesText] = match;
  const dates = datesText?.split(',').map(parseDateRange) ?? null;
  const selectors = weekdaysText?.split(',');
  const spans = /^\d/.test(timesText!) ? timesText!.split(',').map(parseTimeSpan) : [];
  if ((dates !== null && !hasNoNull(dates)) || !hasNoNull(spans)) return null;
  return {
    dates,
    weekdays: selectors?.filter((day) => day !== 'PH').flatMap(parseWeekdayRange) ?? null,
    includesHolidays: selectors?.includes('PH') ?? false,
    spans,
    isAdditional,
  };
}

/**
 * A later rule with no weekday replaces every earlier rule by the grammar, but its author usually
 * meant it to add to them, as in "Tu-Su 10:00-13:00; 14:00-18:00". Evaluators also disagree on it.
 */
function isAmbiguous(rule: HoursRule, index: number): boolean {
  return index > 0 && rule.dates === null && rule.weekdays === null;
}

/**
 * Parses the subset of OpenStreetMap's `opening_hours` grammar that has month, date, weekday and
 * public-holiday selectors with fixed times. Returns null when any part of `text` is outside it.
 */
export function parseOpeningHours(text: string): HoursRule[] | null {
  const rules = text
    .replace(/\s+/g, ' ')
    .replace(/ ?([,;-]) ?/g, '$1')
    .trim()
    .replace(/;$/, '')
    .split(';')
    .flatMap((ruleGroup) =>
      ruleGroup
        .replace(ADDITIONAL_RULE_SEPARATOR, '$1;')
        .split(';')
        .map((ruleText, index) => parseRule(ruleText, index > 0)),
    );
  if (!hasNoNull(rules) || rules.some(isAmbiguous)) return null;
  // Closures alone, such as "Mo off", do not say when the museum is open.
  return rules.some(({ spans }) => spans.length > 0) ? rules : null;
}
