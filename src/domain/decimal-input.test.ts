import fc from 'fast-check';
import { formatDecimal } from './decimal-format';
import { MAX_FRACTION_DIGITS, parseDecimalInput } from './decimal-input';

describe('parseDecimalInput', () => {
  it.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    ['.5', 0.5],
    ['12.', 12],
    ['007', 7],
    ['+12', 12],
    ['-3', -3],
    ['-0', 0],
    [' 12\t', 12],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['1,500.25', 1500.25],
    ['1.500,25', 1500.25],
    ['1,500.250', 1500.25],
    ['1,234,567', 1_234_567],
    ['1.234.567', 1_234_567],
    ['12,34,567', 1_234_567],
    ['1 500', 1500],
    ['1\u202F500,5', 1500.5],
    ['1\u00A0500', 1500],
    ['1’500.5', 1500.5],
    ['１２．５', 12.5],
    ['\u200F٧٫٥', 7.5],
    ['۱۲', 12],
  ])('reads %j as %d in every locale', (text, expected) => {
    expect(['.', ','].map(separator => parseDecimalInput(text, separator))).toEqual([expected, expected]);
  });

  it.each([
    [' 1,500 ', '.', 1500],
    ['1,500', ',', 1.5],
    ['1.500', '.', 1.5],
    ['1.500', ',', 1500],
  ])('reads %j by the decimal separator %j', (text, separator, expected) => {
    expect(parseDecimalInput(text, separator)).toBe(expected);
  });

  it.each(['', '.', '-', '1e3', '0x10', 'Infinity', '12 W', '1 2', '1,2,3', '1.2.3', '1,50,0', '1,500,5', '12,34.5', '5²', '1½', '9\'6', '1\n2', '--1'])('refuses %j', (text) => {
    expect(['.', ','].map(separator => parseDecimalInput(text, separator))).toEqual([null, null]);
  });

  it.each([['.', ''], [',', ''], ['٫', ''], ['.', ','], [',', '.'], [',', '\u202F'], ['.', '’'], ['٫', '٬']])(
    'reads back a value formatted with the separators %j and %j',
    (decimalSeparator, groupingSeparator) => {
      const values = fc.tuple(fc.nat(10_000_000), fc.nat(MAX_FRACTION_DIGITS)).map(([digits, exponent]) => digits / 10 ** exponent);
      fc.assert(fc.property(values, (value) => {
        const text = formatDecimal(value, { decimalSeparator, groupingSeparator, maxFractionDigits: MAX_FRACTION_DIGITS });
        expect(parseDecimalInput(text, decimalSeparator)).toBe(value);
      }), { seed: 1, numRuns: 500 });
    },
  );
});
