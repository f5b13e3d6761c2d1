import { convertArea, convertHeight, convertLightLevel } from './units';

it('converts 50 fc to 538.2 lux', () => {
  expect(convertLightLevel(50, 'fc', 'lux')).toBeCloseTo(538.2, 6);
});

it('converts 100 m² to 1,076.39 ft²', () => {
  expect(convertArea(100, 'm2', 'ft2')).toBeCloseTo(1076.39, 2);
});

it('converts 10 ft to 3.048 m', () => {
  expect(convertHeight(10, 'ft', 'm')).toBeCloseTo(3.048, 6);
});

it('returns the exact value when both units are the same', () => {
  expect(convertArea(0.7, 'ft2', 'ft2')).toBe(0.7);
});
