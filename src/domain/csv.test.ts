import { Buffer } from 'node:buffer';
import Papa from 'papaparse';
import { createCsvFileName, formatCsv } from './csv';

function parseCell(value: string): string | undefined {
  return Papa.parse<string[]>(formatCsv(['Notes', 'Quantity'], [[value, 1]])).data[1]?.[0];
}

describe('formatCsv', () => {
  it('starts with a byte order mark', () => {
    expect(formatCsv(['Étage'], [])).toBe('\uFEFFÉtage');
  });

  it('writes 0 as a number and null as an empty cell', () => {
    expect(formatCsv(['a', 'b', 'c'], [[0, null, 7.5]])).toBe('\uFEFFa,b,c\r\n0,,7.5');
  });

  it('preserves commas, quotes, line breaks and emoji', () => {
    expect(parseCell('Café, "B"\nside 💡')).toBe('Café, "B"\nside 💡');
  });

  it.each(['=1+1', '+1 lamp', '-2 level', '@dock', '=1+1\nsecond line'])('keeps %j from being read as a formula', (text) => {
    expect(parseCell(text)).toBe(`'${text}`);
  });

  it.each(['007', '1E01', '2-14', '1/2', '1.10'])('keeps the name %s from being read as a number or a date', (text) => {
    expect(parseCell(text)).toBe(`'${text}`);
  });

  it.each(['0', '101', '1A01', '2E', '1E01 Office', '2×4 32 W'])('leaves the name %s unchanged', (text) => {
    expect(parseCell(text)).toBe(text);
  });
});

describe('createCsvFileName', () => {
  it.each([
    ['École Sainte-Thérèse', 'École-Sainte-Thérèse-audit.csv'],
    ['../Dock 9/B: 100% "new"?', 'Dock-9-B-100-new-audit.csv'],
    ['💡', 'audit.csv'],
  ])('turns %s into %s', (title, expectedFileName) => {
    expect(createCsvFileName(title, 'audit')).toBe(expectedFileName);
  });

  it('stays within 255 bytes', () => {
    expect(Buffer.byteLength(createCsvFileName('𠮷'.repeat(100), 'audit'))).toBeLessThanOrEqual(255);
  });
});
