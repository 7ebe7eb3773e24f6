type Locales = string | string[];

/** Phone date formatters switch to the Julian calendar before this year, which shifts the day. */
const FIRST_GREGORIAN_YEAR = 1583;

/** A withdrawn currency such as FRF has no symbol in most locales and is shown by its code. */
export function formatAmount(amount: number, currency: string, locales: Locales): string {
  const fractionDigitCount = Number.isInteger(amount) ? 0 : 2;
  return new Intl.NumberFormat(locales, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(amount);
}

/** Formats `YYYY`, `YYYY-MM` or `YYYY-MM-DD` with no more precision than it has. */
export function formatSaleDate(saleDate: string, locales: Locales): string {
  const [year = 0, month, day] = saleDate.split('-').map(Number);
  if (month === undefined || year < FIRST_GREGORIAN_YEAR) return saleDate;
  return new Intl.DateTimeFormat(locales, {
    calendar: 'gregory',
    timeZone: 'UTC',
    year: 'numeric',
    month: 'long',
    day: day === undefined ? undefined : 'numeric',
  }).format(Date.UTC(year, month - 1, day ?? 1, 12));
}
