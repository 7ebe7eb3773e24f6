import type { Sale } from '../types';

type Price = Pick<Sale, 'amount' | 'currency'>;

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const MONTH = `(?<month>${MONTHS.join('|')})[a-z]*\\.?`;
const DAY_RANGE = String.raw`(?<day>\d{1,2})(?:[-–]\d{1,2})?`;
/** A lot number marks an auction. The buyer's name follows it, then the price. */
const LOT_AND_PRICE = String.raw`,? (?<year>\d{4}), (?:lot no\.|lot|no\.) ?\d+[a-z]?\b(?<buyer>\D{0,120}?)\bfor (?<price>(?:£ ?|\$|Fr\.? )?\d.*)`;
const SALE_PATTERNS = [
  new RegExp(`${MONTH} ${DAY_RANGE}${LOT_AND_PRICE}`),
  new RegExp(`\\b${DAY_RANGE} ${MONTH}${LOT_AND_PRICE}`),
];

const UNCERTAIN_SALE = /\b(?:possibl|probabl|perhaps|presumabl|bought[- ]in|unsold|withdrawn)/i;
const SHARED_OR_LATER_SALE = /\b(?:with|pair|pendant|sold)\b/i;

const AMOUNT = String.raw`(?<amount>\d{1,3}(?:,\d{3})+|\d+)`;
/** Rejects a price that continues with pence, decimals, an alternative or a second work. */
const PRICE_END = String.raw`(?= ?$|\.$|[,.] (?:[A-Z]|to )| to )`;
const SHILLINGS_PER_POUND = 20;
const POUNDS_PER_GUINEA = 1.05;

/** `city` tells French francs from Swiss ones, and US dollars from others. */
const PRICE_FORMATS = [
  { pattern: `£ ?${AMOUNT}(?: (?<shillings>\\d{1,2})s\\.?)?`, currency: 'GBP' },
  { pattern: `${AMOUNT} (?:gns|guineas)\\.?`, currency: 'GBP', factor: POUNDS_PER_GUINEA },
  { pattern: `\\$${AMOUNT}`, currency: 'USD', city: 'New York' },
  { pattern: `${AMOUNT} (?:francs|fr\\.?)`, currency: 'FRF', city: 'Paris' },
  { pattern: `Fr\\.? ${AMOUNT}`, currency: 'FRF', city: 'Paris' },
];

function parsePrice(text: string, venue: string): Price | null {
  for (const { pattern, currency, city = '', factor = 1 } of PRICE_FORMATS) {
    const { amount, shillings = 0 } =
      new RegExp(`^${pattern}${PRICE_END}`).exec(text)?.groups ?? {};
    if (!amount || !venue.includes(city)) continue;
    const units = Number(amount.replaceAll(',', '')) + Number(shillings) / SHILLINGS_PER_POUND;
    return { amount: Math.round(units * factor * 100) / 100, currency };
  }
  return null;
}

function parseClause(clause: string): (Price & Pick<Sale, 'saleDate'>) | null {
  const match = SALE_PATTERNS.map((pattern) => pattern.exec(clause)).find(Boolean);
  if (!match?.groups || UNCERTAIN_SALE.test(clause)) return null;
  const { year, month = '', day = '', buyer = '', price: priceText = '' } = match.groups;
  if (SHARED_OR_LATER_SALE.test(buyer)) return null;
  // The auction house and its city are the two phrases before the date.
  const venue = clause.slice(0, match.index).split(',').slice(-3).join();
  const price = parsePrice(priceText, venue);
  const monthNumber = String(MONTHS.indexOf(month) + 1).padStart(2, '0');
  return price && { ...price, saleDate: `${year}-${monthNumber}-${day.padStart(2, '0')}` };
}

/**
 * Extracts auction sales from the Art Institute's provenance prose, such as "sold, Drouot, Paris,
 * May 7, 1926, lot 35, to Guérin for 900 francs". Anything ambiguous is omitted.
 */
export function parseProvenanceSales(provenance: string): (Price & Pick<Sale, 'saleDate'>)[] {
  return provenance
    .replace(/\s*\[[^\]]*\]\.?/g, (citation) => (citation.endsWith('.') ? ';' : ''))
    .replace(/\s+/g, ' ')
    .split(';')
    .flatMap((clause) => parseClause(clause.trim()) ?? []);
}
