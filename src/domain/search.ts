import { deburr } from 'es-toolkit';

/** Removes case, accents and the typographic quotes that phone keyboards substitute, in any script. */
export function foldSearchText(text: string): string {
  // Upper case has one form of the Greek sigma and of the Turkish i, where lower case has two.
  return deburr(text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase())
    .toUpperCase()
    .replace(/[‘’]/g, '\'')
    .replace(/[“”]/g, '"');
}

/** The predicate accepts a folded text that contains every word of `searchText`, in any order. */
export function createSearchMatcher(searchText: string): (foldedText: string) => boolean {
  const words = foldSearchText(searchText).split(/\s+/);
  return foldedText => words.every(word => foldedText.includes(word));
}
