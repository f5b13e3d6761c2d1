import type { Technology } from './enums';
import type { FixtureStyle, FixtureTypeFields } from './fixture-type';
import { groupBy, uniq } from 'es-toolkit';
import { TECHNOLOGIES } from './enums';
import { FIXTURE_HOUSINGS } from './fixture-housings';
import { getFixtureTypeKey, isStandardStyle } from './fixture-type';

type FixtureType = {
  key: string;
  technology: Technology;
  style: FixtureStyle;
  size: string;
  lamps: number;
  /** Typical input watts. Null where no value is typical, as for most LED fixtures. */
  defaultWatts: number | null;
};

export const FIXTURE_TYPES: FixtureType[] = TECHNOLOGIES.flatMap(technology =>
  Object.entries(FIXTURE_HOUSINGS[technology]).flatMap(([style, sizes]) =>
    Object.entries(sizes).flatMap(([size, wattsByLampCount]) =>
      Object.entries(wattsByLampCount).map(([lampCount, defaultWatts]) => {
        const lamps = Number(lampCount);
        const key = getFixtureTypeKey({ technology, style, size, lampsPerFixture: lamps });
        return { key, technology, style: style as FixtureStyle, size, lamps, defaultWatts };
      }))));

const TYPES_BY_STYLE: Partial<Record<string, FixtureType[]>> = groupBy(FIXTURE_TYPES, type => `${type.technology}/${type.style}`);

export const COMMON_LAMP_COUNTS = [1, 2, 3, 4];

// The lamp that an auditor assumes for a T8 or T5 housing of that length, unless the size names another.
const STANDARD_LAMP_PATTERNS: Partial<Record<Technology, RegExp>> = {
  t8: / (?:17|25|32|59|86) W$/,
  t5: / (?:14|24|28|54) W$/,
};

export function listStyles(technology: Technology): FixtureStyle[] {
  return Object.keys(FIXTURE_HOUSINGS[technology]) as FixtureStyle[];
}

/** Returns `style` if the table lists it for `technology`, and otherwise `other`. */
export function getListedStyle(technology: Technology, style: string): FixtureStyle {
  return isStandardStyle(style) && listStyles(technology).includes(style) ? style : 'other';
}

function listTypes(technology: Technology, style: string): FixtureType[] {
  return TYPES_BY_STYLE[`${technology}/${getListedStyle(technology, style)}`] ?? [];
}

export function listSizes(technology: Technology, style: string): string[] {
  return uniq(listTypes(technology, style).map(type => type.size));
}

/** A custom `size` gets the common lamp counts. */
export function listLampCounts(technology: Technology, style: string, size: string): number[] {
  const lampCounts = listTypes(technology, style).filter(type => type.size === size).map(type => type.lamps);
  return lampCounts.length > 0 ? lampCounts : COMMON_LAMP_COUNTS;
}

export function findTypicalWatts({ technology, style, size, lampsPerFixture }: FixtureTypeFields): number | null {
  return listTypes(technology, style).find(type => type.size === size && type.lamps === lampsPerFixture)?.defaultWatts ?? null;
}

/** Drops the standard lamp from a listed size: "2×4 32 W" becomes "2×4", while "2×4 28 W" and custom sizes stay whole. */
export function abbreviateSize({ technology, style, size }: FixtureTypeFields): string {
  const pattern = STANDARD_LAMP_PATTERNS[technology];
  return pattern !== undefined && listSizes(technology, style).includes(size) ? size.replace(pattern, '') : size;
}
