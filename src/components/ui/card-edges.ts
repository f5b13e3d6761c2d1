export type CardEdges = { isFirst: boolean; isLast: boolean };

/** Marks the rows that form one card of `CardSegment`s. */
export function addCardEdges<Row>(rows: Row[]): (Row & CardEdges)[] {
  return rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 }));
}
