const DAY_MS = 24 * 60 * 60 * 1000;

/** Days since the Unix epoch in the local time zone; daylight saving does not affect it. */
export function getLocalDayNumber(time: number): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}
