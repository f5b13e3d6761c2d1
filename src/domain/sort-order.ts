/** Siblings sort by `sortOrder`, and by `id` when two devices chose the same value. */
export type SortKey = { id: string; sortOrder: number };

type InsertionPlan = {
  /** Ascending, one for each inserted row. */
  sortOrders: number[];
  /** New values for the siblings that must make room. Empty while the gap at the index is wide enough. */
  shiftedSiblings: SortKey[];
};

const SORT_ORDER_GAP = 65_536;

/** The value for a row that follows `lastSortOrder`, which is null when there is no sibling. */
export function getAppendSortOrder(lastSortOrder: number | null): number {
  return (lastSortOrder ?? 0) + SORT_ORDER_GAP;
}

/** Plans the insertion of `rowCount` rows before `siblings[index]`. `siblings` must be sorted. */
export function planInsertion(siblings: SortKey[], index: number, rowCount: number): InsertionPlan {
  const followers = siblings.slice(index);
  const lowerBound = siblings[index - 1]?.sortOrder ?? (followers[0]?.sortOrder ?? 0) - SORT_ORDER_GAP * (rowCount + 1);

  // The first follower that leaves one integer for each inserted row and for each follower before it.
  const boundIndex = followers.findIndex((follower, offset) => follower.sortOrder - lowerBound > rowCount + offset);
  const upperBound = followers[boundIndex]?.sortOrder;
  const shiftedFollowers = upperBound === undefined ? followers : followers.slice(0, boundIndex);
  const step = upperBound === undefined ? SORT_ORDER_GAP : Math.floor((upperBound - lowerBound) / (rowCount + shiftedFollowers.length + 1));
  const getSortOrder = (offset: number) => lowerBound + step * (offset + 1);

  return {
    sortOrders: Array.from({ length: rowCount }, (_, offset) => getSortOrder(offset)),
    shiftedSiblings: shiftedFollowers.map(({ id }, offset) => ({ id, sortOrder: getSortOrder(rowCount + offset) })),
  };
}
