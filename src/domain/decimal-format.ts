type DecimalFormat = {
  decimalSeparator: string;
  groupingSeparator: string;
  minFractionDigits?: number;
  maxFractionDigits: number;
};

/** Rounds the decimal value, not its binary approximation: 1.005 becomes 1.01, where `toFixed` gives 1.00. */
export function roundHalfUp(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  return Math.round(Number((value * factor).toPrecision(15))) / factor;
}

export function formatDecimal(value: number, format: DecimalFormat): string {
  const { decimalSeparator, groupingSeparator, minFractionDigits = 0, maxFractionDigits } = format;
  const [integerDigits = '', fractionDigits = ''] = roundHalfUp(value, maxFractionDigits).toFixed(maxFractionDigits).split('.');
  const integerText = integerDigits.replace(/\B(?=(?:\d{3})+$)/g, groupingSeparator);
  const fractionText = fractionDigits.replace(/0+$/, '').padEnd(minFractionDigits, '0');
  return fractionText === '' ? integerText : integerText + decimalSeparator + fractionText;
}
