import { roundHalfUp } from './decimal-format';

export const MAX_FRACTION_DIGITS = 6;

/** The code point of zero in each script that a phone's number pad can type: Arabic, Persian, Devanagari, Bengali, full-width. */
const ZERO_CODE_POINTS = [0x660, 0x6F0, 0x966, 0x9E6, 0xFF10];
// Groups of three digits, or the Indian form: groups of two before the last three.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d{2},)+\d{3}$/;
const SIGN_INTEGER_FRACTION = /^([+-]?)(.*?)(?:([.,])(\d*))?$/;

function normalizeCharacters(text: string): string {
  return Array.from(text, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(candidate => codePoint >= candidate && codePoint <= candidate + 9);
    return zero === undefined ? character : String(codePoint - zero);
  })
    .join('')
    .replace(/[\u200B\u200E\u200F\u061C]/g, '')
    .replace(/[\u066B\uFF0E]/g, '.')
    .replace(/\uFF0C/g, ',')
    .replace(/[\u066C\u2019]/g, '\'')
    .replace(/\s/g, ' ')
    .trim();
}

/**
 * Reads a typed number, and returns null when `text` is not one. Both `.` and `,` are decimal separators.
 * `decimalSeparator` decides only the ambiguous form, one separator before exactly three digits (`1,500`).
 */
export function parseDecimalInput(text: string, decimalSeparator: string): number | null {
  const [, sign = '', integerPart = '', separator = '', fractionPart = ''] = SIGN_INTEGER_FRACTION.exec(normalizeCharacters(text)) ?? [];
  const isLastSeparatorGrouping = GROUPED_INTEGER.test(integerPart + separator + fractionPart)
    && (separator !== normalizeCharacters(decimalSeparator) || integerPart.includes(separator));
  const [integerText, fractionText] = isLastSeparatorGrouping ? [integerPart + separator + fractionPart, ''] : [integerPart, fractionPart];

  const hasValidInteger = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  const hasRepeatedDecimalSeparator = !isLastSeparatorGrouping && separator !== '' && integerPart.includes(separator);
  if (!hasValidInteger || hasRepeatedDecimalSeparator || integerText + fractionText === '') {
    return null;
  }
  const magnitude = roundHalfUp(Number(`0${integerText.replace(/\D/g, '')}.${fractionText}`), MAX_FRACTION_DIGITS);
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}
