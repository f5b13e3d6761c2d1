import type { SortKey } from './sort-order';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { getAppendSortOrder, planInsertion } from './sort-order';

function createSiblings(sortOrders: number[]): SortKey[] {
  return sortOrders.map((sortOrder, index) => ({ id: `sibling-${String(index).padStart(2, '0')}`, sortOrder }));
}

describe('getAppendSortOrder', () => {
  it('leaves room for an insertion before the appended row', () => {
    const first = getAppendSortOrder(null);

    expect(planInsertion(createSiblings([first, getAppendSortOrder(first)]), 1, 100).shiftedSiblings).toEqual([]);
  });
});

describe('planInsertion', () => {
  it('takes the middle of a gap and shifts no sibling', () => {
    expect(planInsertion(createSiblings([10, 20]), 1, 1)).toEqual({ sortOrders: [15], shiftedSiblings: [] });
  });

  it('shifts no sibling to insert before the first one', () => {
    expect(planInsertion(createSiblings([0, 0]), 0, 3).shiftedSiblings).toEqual([]);
  });

  it('shifts only the tied sibling when the following one leaves room', () => {
    expect(planInsertion(createSiblings([10, 10, 40]), 1, 1)).toEqual({ sortOrders: [20], shiftedSiblings: [{ id: 'sibling-01', sortOrder: 30 }] });
  });

  it('puts the rows at the index, whatever the ties and exhausted gaps', () => {
    const sortOrdersArbitrary = fc.array(fc.integer({ min: -10, max: 10 }), { maxLength: 12 });
    fc.assert(fc.property(sortOrdersArbitrary, fc.nat(), fc.integer({ min: 1, max: 5 }), (values, position, rowCount) => {
      const siblings = createSiblings([...values].sort((left, right) => left - right));
      const index = position % (siblings.length + 1);

      const { sortOrders, shiftedSiblings } = planInsertion(siblings, index, rowCount);

      // Descending ids expose a tie among the inserted rows.
      const insertedRows = sortOrders.map((sortOrder, offset) => ({ id: `inserted-${rowCount - offset}`, sortOrder }));
      const nextSiblings = siblings.map(sibling => shiftedSiblings.find(({ id }) => id === sibling.id) ?? sibling);
      const expectedRows = [...nextSiblings.slice(0, index), ...insertedRows, ...nextSiblings.slice(index)];
      expect(sortBy(expectedRows, ['sortOrder', 'id'])).toEqual(expectedRows);
      expect(expectedRows.every(row => Number.isInteger(row.sortOrder))).toBe(true);
    }), { seed: 1 });
  });
});
