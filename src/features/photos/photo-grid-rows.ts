import type { ShownPhoto } from './hooks/use-photos';
import { chunk, groupBy } from 'es-toolkit';

export type PhotoGridRow
  = | { type: 'heading'; key: string; fixtureLine: ShownPhoto['fixtureLine'] }
    | { type: 'tiles'; key: string; tiles: (ShownPhoto | 'add')[] };

const SPACE_KEY = 'space';
const MIN_COLUMN_COUNT = 2;
/** Each of these window widths adds a column. */
const COLUMN_BREAKPOINTS = [360, 560, 1100];

/** Taken from the window, because measuring the list would draw its first frame with the wrong count. */
export function getPhotoColumnCount(windowWidth: number): number {
  return MIN_COLUMN_COUNT + COLUMN_BREAKPOINTS.filter(breakpoint => windowWidth >= breakpoint).length;
}

/** The space's own section, which starts with the Add tile, and then a section for each line that has photos. */
export function createPhotoGridRows(photos: ShownPhoto[], columnCount: number): PhotoGridRow[] {
  const photosByParent: Record<string, ShownPhoto[]> = { [SPACE_KEY]: [], ...groupBy(photos, photo => photo.fixtureLineId ?? SPACE_KEY) };
  return Object.entries(photosByParent).flatMap(([key, parentPhotos]): PhotoGridRow[] => {
    const tiles = key === SPACE_KEY ? ['add' as const, ...parentPhotos] : parentPhotos;
    return [
      { type: 'heading', key, fixtureLine: parentPhotos[0]?.fixtureLine ?? null },
      ...chunk(tiles, columnCount).map((rowTiles, index) => ({ type: 'tiles' as const, key: `${key}/${index}`, tiles: rowTiles })),
    ];
  });
}
