import {
  type DateRange,
  type HoursRule,
  MINUTES_PER_DAY,
  type TimeSpan,
} from './parseOpeningHours';

export const MS_PER_DAY = MINUTES_PER_DAY * 60_000;

/** A wall-clock time. `day` counts calendar days since 1 January 1970. */
export interface LocalTime {
  day: number;
  minute: number;
}

export type OpenState =
  | {
      isOpen: true;
      /** Null when it stays open for the next 24 hours. */ closesAt: LocalTime | null;
    }
  | { isOpen: false; /** Null when it stays closed for a week. */ opensAt: LocalTime | null };

const clockFormats = new Map<string, Intl.DateTimeFormat>();

/** Constructing a format is slow on phones, so each zone has one. */
function getClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    clockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  clockFormats.set(timeZone, format);
  return format;
}

/** Returns null for a zone that is newer than the device's time zone database. */
export function getLocalTime(timeMs: number, timeZone: string): LocalTime | null {
  try {
    const fields = getClockFormat(timeZone).format(timeMs).match(/\d+/g)!.map(Number);
    const [month, date, year, hour, minute] = fields as [number, number, number, number, number];
    // Some engines write the hour after midnight as 24.
    return { day: Date.UTC(year, month - 1, date) / MS_PER_DAY, minute: (hour % 24) * 60 + minute };
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

function containsDate({ start, end }: DateRange, monthDay: number): boolean {
  return start <= end ? monthDay >= start && monthDay <= end : monthDay >= start || monthDay <= end;
}

function mergeSpans(spans: TimeSpan[]): TimeSpan[] {
  const merged: TimeSpan[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    const previous = merged[merged.length - 1];
    if (previous && span.start <= previous.end) previous.end = Math.max(previous.end, span.end);
    else merged.push({ ...span });
  }
  return merged;
}

/** The spans that start on `day`, in order. The app has no holiday calendar, so `day` is not one. */
export function listDaySpans(rules: HoursRule[], day: number, isHoliday = false): TimeSpan[] {
  const date = new Date(day * MS_PER_DAY);
  const monthDay = (date.getUTCMonth() + 1) * 100 + date.getUTCDate();
  const weekday = (date.getUTCDay() + 6) % 7;
  let spans: TimeSpan[] = [];
  for (const rule of rules) {
    const matchesDate = rule.dates?.some((range) => containsDate(range, monthDay)) ?? true;
    const matchesDay =
      (rule.weekdays?.includes(weekday) ?? true) || (isHoliday && rule.includesHolidays);
    if (!matchesDate || !matchesDay) continue;
    spans = rule.isAdditional && rule.spans.length > 0 ? [...spans, ...rule.spans] : rule.spans;
  }
  return mergeSpans(spans);
}

/** True when a public holiday on `day` would change its hours. */
export function dependsOnHoliday(rules: HoursRule[], day: number): boolean {
  return (
    JSON.stringify(listDaySpans(rules, day)) !== JSON.stringify(listDaySpans(rules, day, true))
  );
}

export function getOpenState(rules: HoursRule[], now: LocalTime): OpenState {
  // Minutes from today's midnight, from yesterday (which can run past it) to six days ahead.
  const spans = mergeSpans(
    [-1, 0, 1, 2, 3, 4, 5, 6].flatMap((dayOffset) =>
      listDaySpans(rules, now.day + dayOffset).map(({ start, end }) => ({
        start: start + dayOffset * MINUTES_PER_DAY,
        end: end + dayOffset * MINUTES_PER_DAY,
      })),
    ),
  );
  function toLocalTime(minute: number): LocalTime {
    return {
      day: now.day + Math.floor(minute / MINUTES_PER_DAY),
      minute: minute % MINUTES_PER_DAY,
    };
  }
  const span = spans.find(({ end }) => end > now.minute);
  if (!span) return { isOpen: false, opensAt: null };
  if (span.start > now.minute) return { isOpen: false, opensAt: toLocalTime(span.start) };
  const closesWithinDay = span.end - now.minute < MINUTES_PER_DAY;
  return { isOpen: true, closesAt: closesWithinDay ? toLocalTime(span.end) : null };
}
