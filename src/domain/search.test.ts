import { createSearchMatcher, foldSearchText } from './search';

function isMatch(searchText: string, name: string): boolean {
  return createSearchMatcher(searchText)(foldSearchText(name));
}

describe('createSearchMatcher', () => {
  it.each([
    ['ecole', 'École Sainte-Thérèse'],
    ['THÉRÈSE', 'ecole sainte-therese'],
    ['strasse', 'Hauptstraße 4'],
    ['lodz', 'Łódź Depot'],
    ['ισογειος', 'ΙΣΌΓΕΙΟΣ χώρος'],
    ['склад', 'СКЛАД №2'],
    ['istanbul', 'İSTANBUL'],
    ['phong hop', 'Phòng họp'],
    ['101', '会議室１０１'],
  ])('ignores case and accents: %s finds %s', (searchText, name) => {
    expect(isMatch(searchText, name)).toBe(true);
  });

  it.each(['100%', '"B"', 'a_b', '💡', '(east)'])('treats %s as text', (searchText) => {
    expect(isMatch(searchText, 'Hall "B" 100% a_b 💡 (east)')).toBe(true);
    expect(isMatch(searchText, 'Hall B 1000 axb east')).toBe(false);
  });

  it('treats straight and typographic quotes alike', () => {
    expect(isMatch('mary’s', 'St. Mary\'s')).toBe(true);
  });

  it('requires every word, in any order and with any spacing', () => {
    expect(isMatch(' 101  class ', 'Classroom 101')).toBe(true);
    expect(isMatch('102 class', 'Classroom 101')).toBe(false);
  });
});
