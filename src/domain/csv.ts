import Papa from 'papaparse';

/** Null is an empty cell. */
export type CsvValue = string | number | null;

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// papaparse's default pattern misses a formula that has a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_FILE_NAME_CODE_POINTS = 60;

export function formatCsv(headers: string[], rows: CsvValue[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN });
}

/** Keeps the letters and digits of any script, so that the name is valid in a path and in a URI on every system. */
export function createCsvFileName(title: string, suffix: string): string {
  const joinWords = (text: string) => text.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? '';
  const shortTitle = [...joinWords(title)].slice(0, MAX_FILE_NAME_CODE_POINTS - suffix.length).join('');
  return `${joinWords(`${shortTitle} ${suffix}`)}.csv`;
}
