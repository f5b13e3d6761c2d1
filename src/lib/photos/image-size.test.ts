import fc from 'fast-check';
import { limitImageSize } from './image-size';

it.each([
  [{ width: 4032, height: 3024 }, { width: 2048, height: 1536 }],
  [{ width: 3024, height: 4032 }, { width: 1536, height: 2048 }],
  [{ width: 2049, height: 2049 }, { width: 2048, height: 2048 }],
  [{ width: 20_000, height: 2 }, { width: 2048, height: 1 }],
])('scales %j down to %j', (size, expectedSize) => {
  expect(limitImageSize(size)).toEqual(expectedSize);
});

it('never enlarges a small image', () => {
  const edge = fc.integer({ min: 1, max: 2048 });
  fc.assert(fc.property(edge, edge, (width, height) => {
    expect(limitImageSize({ width, height })).toEqual({ width, height });
  }), { seed: 1 });
});
