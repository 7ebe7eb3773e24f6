import { formatAmount, formatSaleDate } from './saleFormat';

describe('formatAmount', () => {
  it('shows no decimals for a whole amount', () => {
    expect(formatAmount(1800, 'USD', 'en')).toBe('$1,800');
  });

  it('keeps a fractional amount', () => {
    expect(formatAmount(90.3, 'GBP', 'en')).toBe('£90.30');
  });

  it('shows a withdrawn currency by its code', () => {
    expect(formatAmount(9000, 'FRF', 'en')).toBe('FRF\u00a09,000');
  });

  it("follows the user's locale", () => {
    expect(formatAmount(9000, 'EUR', 'de')).toBe('9.000\u00a0€');
  });
});

describe('formatSaleDate', () => {
  it.each([
    ['1897-02-01', 'February 1, 1897'],
    ['1897-02', 'February 1897'],
    ['1897', '1897'],
    ['1550-03-04', '1550-03-04'],
  ])('formats %s as %s', (saleDate, expected) => {
    expect(formatSaleDate(saleDate, 'en')).toBe(expected);
  });

  it('keeps the Gregorian year in a locale with another calendar', () => {
    expect(formatSaleDate('1897-02', 'th')).toContain('1897');
  });
});
