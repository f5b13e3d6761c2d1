import { formatDecimal } from './decimal-format';

const US_SEPARATORS = { decimalSeparator: '.', groupingSeparator: ',' };

describe('formatDecimal', () => {
  it.each([[0.384, '0.38'], [1.005, '1.01'], [0.145, '0.15'], [0, '0.00'], [0.995, '1.00'], [19_998, '19,998.00']])('rounds %d half up to %s', (value, expected) => {
    expect(formatDecimal(value, { ...US_SEPARATORS, minFractionDigits: 2, maxFractionDigits: 2 })).toBe(expected);
  });

  it('omits trailing zeros of the fraction only', () => {
    expect([2600, 7.5].map(value => formatDecimal(value, { ...US_SEPARATORS, maxFractionDigits: 2 }))).toEqual(['2,600', '7.5']);
  });

  it('uses the given separators', () => {
    expect(formatDecimal(1_234_567.5, { decimalSeparator: ',', groupingSeparator: '.', maxFractionDigits: 2 })).toBe('1.234.567,5');
  });
});
