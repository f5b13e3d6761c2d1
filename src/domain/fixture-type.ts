import type { FixtureLine } from './records';
import { pick } from 'es-toolkit';

/** A line's `style` is one of these keys, or the auditor's own text. */
export const FIXTURE_STYLES = [
  'troffer',
  'strip',
  'wrap',
  'high_bay',
  'vapor_tight',
  'pendant',
  'downlight',
  'track',
  'wall_pack',
  'canopy',
  'pole',
  'flood',
  'exit_sign',
  'other',
] as const;

export type FixtureStyle = (typeof FIXTURE_STYLES)[number];

export const TYPE_FIELDS = ['technology', 'style', 'size', 'lampsPerFixture'] as const;
export const VARIANT_FIELDS = [...TYPE_FIELDS, 'wattsPerFixture', 'hasBatteryBackup'] as const;

/** The fields that identify a fixture type. */
export type FixtureTypeFields = Pick<FixtureLine, (typeof TYPE_FIELDS)[number]>;

/** A type with its confirmed watts and battery backup: the fields that a reuse chip carries to a new line. */
export type FixtureVariant = Pick<FixtureLine, (typeof VARIANT_FIELDS)[number]>;

export function isStandardStyle(style: string): style is FixtureStyle {
  return (FIXTURE_STYLES as readonly string[]).includes(style);
}

export function getFixtureTypeKey(type: FixtureTypeFields): string {
  return JSON.stringify(TYPE_FIELDS.map(field => type[field]));
}

export function getFixtureVariantKey(variant: FixtureVariant): string {
  return JSON.stringify(VARIANT_FIELDS.map(field => variant[field]));
}

export function pickFixtureVariant(line: FixtureVariant): FixtureVariant {
  return pick(line, VARIANT_FIELDS);
}
