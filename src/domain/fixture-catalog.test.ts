import type { FixtureTypeFields } from './fixture-type';
import { TECHNOLOGIES } from './enums';
import { abbreviateSize, findTypicalWatts, FIXTURE_TYPES, listLampCounts, listSizes, listStyles } from './fixture-catalog';
import { fixtureLineSchema } from './records';

const T8_TROFFER: FixtureTypeFields = { technology: 't8', style: 'troffer', size: '2×4 32 W', lampsPerFixture: 2 };

describe('the fixture type table', () => {
  it('has a unique key for each row', () => {
    expect(new Set(FIXTURE_TYPES.map(type => type.key)).size).toBe(FIXTURE_TYPES.length);
  });

  it('holds only lamp counts and watts that a line accepts', () => {
    const { lampsPerFixture, wattsPerFixture } = fixtureLineSchema.shape;
    const invalidTypes = FIXTURE_TYPES.filter(type =>
      !lampsPerFixture.safeParse(type.lamps).success || !wattsPerFixture.nullable().safeParse(type.defaultWatts).success);

    expect(invalidTypes).toEqual([]);
  });

  it.each(TECHNOLOGIES)('offers a size for every style of %s', (technology) => {
    expect(listStyles(technology).filter(style => listSizes(technology, style).length === 0)).toEqual([]);
  });

  it.each(TECHNOLOGIES)('offers a custom style for %s', (technology) => {
    expect(listStyles(technology)).toContain('other');
  });
});

describe('findTypicalWatts', () => {
  it.each<[string, FixtureTypeFields, number]>([
    ['a two-lamp 4 ft T8, with its ballast', T8_TROFFER, 59],
    ['28 W lamps in the same housing', { ...T8_TROFFER, size: '2×4 28 W' }, 48],
    ['a six-lamp T8 high bay', { technology: 't8', style: 'high_bay', size: '4 ft 32 W', lampsPerFixture: 6 }, 226],
    ['a six-lamp T8 with a custom style', { technology: 't8', style: 'Cove', size: '4 ft 32 W', lampsPerFixture: 6 }, 175],
    ['one 400 W metal halide pole head', { technology: 'metal_halide', style: 'pole', size: '400 W', lampsPerFixture: 1 }, 458],
    ['an LED exit sign', { technology: 'led', style: 'exit_sign', size: '', lampsPerFixture: 1 }, 2],
  ])('gives the input watts of %s', (_, type, expectedWatts) => {
    expect(findTypicalWatts(type)).toBe(expectedWatts);
  });

  it.each<[string, FixtureTypeFields]>([
    ['an LED troffer', { technology: 'led', style: 'troffer', size: '2×4', lampsPerFixture: 1 }],
    ['a custom size', { ...T8_TROFFER, size: '5 ft' }],
    ['a custom lamp count', { ...T8_TROFFER, lampsPerFixture: 5 }],
  ])('has no value for %s', (_, type) => {
    expect(findTypicalWatts(type)).toBeNull();
  });
});

describe('listLampCounts', () => {
  it('narrows the lamp counts to the size', () => {
    expect(listLampCounts('t8', 'high_bay', '4 ft 32 W')).toEqual([4, 6, 8]);
  });

  it('offers the common lamp counts for a custom size', () => {
    expect(listLampCounts('t8', 'troffer', '5 ft')).toEqual([1, 2, 3, 4]);
  });
});

describe('abbreviateSize', () => {
  it('drops the standard lamp', () => {
    expect(abbreviateSize(T8_TROFFER)).toBe('2×4');
  });

  it.each(['2×4 28 W', '2×4 25 W'])('keeps the lamp of %s, which is not the standard one', (size) => {
    expect(abbreviateSize({ ...T8_TROFFER, size })).toBe(size);
  });
});
