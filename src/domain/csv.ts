import Papa from 'papaparse';

/** Null is an empty cell. */
export type CsvValue = string | number | null;

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// papaparse's default pattern misses a formula that has a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
// A spreadsheet would turn room numbers such as 007, 1E01, 2-14 and 1.10 into numbers or dates. A plain integer survives.
const NUMERIC_TEXT_PATTERN = /^(?![1-9]\d{0,10}$)\d[\d.,:/E-]*\d$/;
const ESCAPED_TEXT_PATTERN = new RegExp(`${FORMULA_PATTERN.source}|${NUMERIC_TEXT_PATTERN.source}`, 'i');
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_FILE_NAME_CODE_POINTS = 60;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. Numbers are written as they are. */
export function formatCsv(headers: string[], rows: CsvValue[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse([headers, ...rows], { escapeFormulae: ESCAPED_TEXT_PATTERN });
}

/** Keeps the letters and digits of any script, so that the name is valid in a path and in a URI on every system. */
export function createCsvFileName(title: string, suffix: string): string {
  const joinWords = (text: string) => text.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? '';
  const shortTitle = [...joinWords(title)].slice(0, MAX_FILE_NAME_CODE_POINTS - suffix.length).join('');
  return `${joinWords(`${shortTitle} ${suffix}`)}.csv`;
}
