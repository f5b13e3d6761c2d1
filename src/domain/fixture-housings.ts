import type { Technology } from './enums';
import type { FixtureStyle } from './fixture-type';
import type { WattsByLampCount } from './lamp-watts';
import { pick, pickBy } from 'es-toolkit';
import {
  CFL_TWIN_TUBE_WATTS,
  CFL_WATTS,
  EXIT_SIGN_WATTS,
  HALOGEN_WATTS,
  HPS_WATTS,
  INCANDESCENT_WATTS,
  MERCURY_VAPOR_WATTS,
  METAL_HALIDE_WATTS,
  T5_WATTS,
  T8_HIGH_BAY_WATTS,
  T8_WATTS,
  T12_WATTS,
} from './lamp-watts';

/** Watts by size, then by lamp count. Null watts mean that the table has no typical value. The size '' means that none is listed. */
type Sizes = Record<string, Record<number, number | null>>;

/** Selects the sizes whose leading number, the nominal lamp watts, is from `minWatts` to `maxWatts`. */
function selectSizes(sizes: Record<string, WattsByLampCount>, minWatts: number, maxWatts: number): Sizes {
  return pickBy(sizes, (_, size) => Number.parseInt(size) >= minWatts && Number.parseInt(size) <= maxWatts) as Sizes;
}

function createDischargeHousings(sizes: Record<string, WattsByLampCount>) {
  return {
    high_bay: selectSizes(sizes, 175, 1000),
    wall_pack: selectSizes(sizes, 35, 400),
    pole: selectSizes(sizes, 70, 1500),
    canopy: selectSizes(sizes, 70, 400),
    flood: selectSizes(sizes, 70, 1500),
    downlight: selectSizes(sizes, 35, 175),
    other: sizes,
  };
}

const T8_4_FT = pick(T8_WATTS['4 ft 32 W'], [1, 2, 3, 4]);
const T8_LINEAR: Sizes = {
  '4 ft 32 W': T8_4_FT,
  '8 ft 59 W': T8_WATTS['8 ft 59 W'],
  '8 ft tandem 32 W': pick(T8_4_FT, [2, 4]),
  '4 ft 28 W': T8_WATTS['4 ft 28 W'],
  '8 ft HO 86 W': T8_WATTS['8 ft HO 86 W'],
  '2 ft 17 W': T8_WATTS['2 ft 17 W'],
  '3 ft 25 W': T8_WATTS['3 ft 25 W'],
};

const T5_4_FT_HO = pick(T5_WATTS['4 ft HO 54 W'], [1, 2, 3, 4]);
const T5_LINEAR: Sizes = {
  '4 ft 28 W': T5_WATTS['4 ft 28 W'],
  '4 ft HO 54 W': T5_4_FT_HO,
  '2 ft 14 W': T5_WATTS['2 ft 14 W'],
  '2 ft HO 24 W': T5_WATTS['2 ft HO 24 W'],
};

const T12_8_FT = pick(T12_WATTS, ['8 ft 60 W', '8 ft 75 W', '8 ft HO 95 W', '8 ft HO 110 W']);
const T12_LINEAR: Sizes = {
  ...pick(T12_WATTS, ['4 ft 34 W', '4 ft 40 W']),
  ...T12_8_FT,
  ...pick(T12_WATTS, ['4 ft HO 60 W', '2 ft 20 W', '3 ft 30 W']),
};

const LED_INTEGRATED = { 1: null };
const LED_TUBES = { 1: null, 2: null, 3: null, 4: null };
const LED_LINEAR: Sizes = { '4 ft': LED_TUBES, '8 ft': LED_TUBES, '2 ft': LED_TUBES };
const LED_UNSIZED: Sizes = { '': LED_INTEGRATED };

/** The sizes that each style takes, in picker order. A custom style takes the sizes of `other`. */
export const FIXTURE_HOUSINGS: Record<Technology, Partial<Record<FixtureStyle, Sizes>>> = {
  t8: {
    troffer: {
      '2×4 32 W': T8_4_FT,
      '1×4 32 W': pick(T8_4_FT, [1, 2, 3]),
      '2×2 17 W': pick(T8_WATTS['2 ft 17 W'], [2, 3, 4]),
      '2×2 U-bend 32 W': T8_WATTS['U-bend 32 W'],
      '2×4 28 W': T8_WATTS['4 ft 28 W'],
      '1×4 28 W': pick(T8_WATTS['4 ft 28 W'], [1, 2, 3]),
      '4×4 32 W': pick(T8_WATTS['4 ft 32 W'], [4, 6, 8]),
    },
    strip: T8_LINEAR,
    wrap: T8_LINEAR,
    high_bay: { '4 ft 32 W': pick(T8_HIGH_BAY_WATTS, [4, 6, 8]), '8 ft HO 86 W': pick(T8_WATTS['8 ft HO 86 W'], [2, 4]) },
    vapor_tight: T8_LINEAR,
    pendant: T8_LINEAR,
    other: T8_WATTS,
  },
  t5: {
    troffer: {
      '2×4 28 W': T5_WATTS['4 ft 28 W'],
      '2×4 HO 54 W': T5_4_FT_HO,
      '1×4 28 W': pick(T5_WATTS['4 ft 28 W'], [1, 2]),
      '2×2 14 W': T5_WATTS['2 ft 14 W'],
      '2×2 HO 24 W': T5_WATTS['2 ft HO 24 W'],
    },
    high_bay: { '4 ft HO 54 W': pick(T5_WATTS['4 ft HO 54 W'], [3, 4, 6, 8]) },
    strip: T5_LINEAR,
    wrap: T5_LINEAR,
    vapor_tight: T5_LINEAR,
    pendant: T5_LINEAR,
    other: T5_WATTS,
  },
  t12: {
    troffer: {
      '2×4 34 W': T12_WATTS['4 ft 34 W'],
      '2×4 40 W': T12_WATTS['4 ft 40 W'],
      '1×4 34 W': pick(T12_WATTS['4 ft 34 W'], [1, 2]),
      '1×4 40 W': pick(T12_WATTS['4 ft 40 W'], [1, 2]),
      '2×2 U-bend 34 W': T12_WATTS['U-bend 34 W'],
      '2×2 20 W': pick(T12_WATTS['2 ft 20 W'], [2, 4]),
    },
    strip: T12_LINEAR,
    wrap: T12_LINEAR,
    high_bay: T12_8_FT,
    vapor_tight: T12_LINEAR,
    pendant: T12_LINEAR,
    other: T12_WATTS,
  },
  metal_halide: createDischargeHousings(METAL_HALIDE_WATTS),
  hps: createDischargeHousings(HPS_WATTS),
  cfl: {
    downlight: CFL_WATTS,
    pendant: CFL_WATTS,
    wall_pack: CFL_WATTS,
    troffer: { '2×2 40 W twin tube': CFL_TWIN_TUBE_WATTS },
    canopy: CFL_WATTS,
    exit_sign: EXIT_SIGN_WATTS.cfl,
    other: { ...CFL_WATTS, '40 W twin tube': CFL_TWIN_TUBE_WATTS },
  },
  incandescent: {
    downlight: INCANDESCENT_WATTS,
    pendant: INCANDESCENT_WATTS,
    track: INCANDESCENT_WATTS,
    exit_sign: EXIT_SIGN_WATTS.incandescent,
    flood: INCANDESCENT_WATTS,
    vapor_tight: INCANDESCENT_WATTS,
    other: INCANDESCENT_WATTS,
  },
  halogen: {
    downlight: selectSizes(HALOGEN_WATTS, 35, 150),
    track: selectSizes(HALOGEN_WATTS, 35, 90),
    flood: selectSizes(HALOGEN_WATTS, 60, 500),
    pendant: selectSizes(HALOGEN_WATTS, 35, 150),
    other: HALOGEN_WATTS,
  },
  led: {
    troffer: { '2×4': LED_TUBES, '2×2': LED_TUBES, '1×4': LED_TUBES },
    downlight: { '4 in': LED_INTEGRATED, '6 in': LED_INTEGRATED, '8 in': LED_INTEGRATED },
    exit_sign: EXIT_SIGN_WATTS.led,
    strip: LED_LINEAR,
    wrap: LED_LINEAR,
    high_bay: LED_UNSIZED,
    vapor_tight: LED_LINEAR,
    wall_pack: LED_UNSIZED,
    pole: LED_UNSIZED,
    canopy: LED_UNSIZED,
    flood: LED_UNSIZED,
    pendant: LED_UNSIZED,
    track: LED_UNSIZED,
    other: LED_UNSIZED,
  },
  other: createDischargeHousings(MERCURY_VAPOR_WATTS),
};
