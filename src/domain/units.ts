import type { AreaUnit, HeightUnit, LightUnit } from './enums';

const LUX_PER_UNIT: Record<LightUnit, number> = { fc: 10.764, lux: 1 };
const METERS_PER_UNIT: Record<HeightUnit, number> = { ft: 0.3048, m: 1 };
const SQUARE_METERS_PER_UNIT: Record<AreaUnit, number> = { ft2: 0.3048 ** 2, m2: 1 };

function createConverter<Unit extends string>(factors: Record<Unit, number>) {
  return (value: number, fromUnit: Unit, toUnit: Unit): number => value * (factors[fromUnit] / factors[toUnit]);
}

export const convertLightLevel = createConverter(LUX_PER_UNIT);
export const convertHeight = createConverter(METERS_PER_UNIT);
export const convertArea = createConverter(SQUARE_METERS_PER_UNIT);
