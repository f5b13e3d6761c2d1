import { MAX_SHORT_TEXT_LENGTH } from './limits';
import { getNextName, getNextUnusedNames } from './name-sequence';

describe('getNextName', () => {
  it.each([
    ['Classroom 101', 'Classroom 102'],
    ['Room 009', 'Room 010'],
    ['Bay 99', 'Bay 100'],
    ['1A09 Office', '1A10 Office'],
    ['Level 2 room 14 (east)', 'Level 2 room 15 (east)'],
    ['2nd floor', '3rd floor'],
    ['10th floor', '11th floor'],
    ['20th floor', '21st floor'],
    ['Gym', 'Gym 2'],
    ['教室 3', '教室 4'],
    ['Tag 12345678901234567890', 'Tag 12345678901234567891'],
  ])('follows %j with %j', (name, expected) => {
    expect(getNextName(name)).toBe(expected);
  });

  it('shortens a name at the length limit and keeps its number', () => {
    expect(getNextName('a'.repeat(MAX_SHORT_TEXT_LENGTH))).toBe(`${'a'.repeat(MAX_SHORT_TEXT_LENGTH - 2)} 2`);
  });

  it('removes a whole emoji when it shortens a name', () => {
    expect(getNextName(`${'💡'.repeat(99)} 9`)).toBe(`${'💡'.repeat(98)} 10`);
  });
});

describe('getNextUnusedNames', () => {
  it('skips names that are in use', () => {
    expect(getNextUnusedNames('Room 1', 3, ['Room 1', 'Room 3'])).toEqual(['Room 2', 'Room 4', 'Room 5']);
  });
});
