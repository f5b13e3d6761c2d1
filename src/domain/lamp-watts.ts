/** Typical input watts of one fixture (lamps plus ballast), by lamp count. */
export type WattsByLampCount = Record<number, number>;

export const T8_WATTS = {
  '2 ft 17 W': { 1: 20, 2: 33, 3: 53, 4: 61 },
  '3 ft 25 W': { 1: 26, 2: 46, 3: 67, 4: 87 },
  '4 ft 32 W': { 1: 31, 2: 59, 3: 88, 4: 112, 6: 175, 8: 224 },
  '4 ft 28 W': { 1: 26, 2: 48, 3: 72, 4: 99 },
  '8 ft 59 W': { 1: 58, 2: 109, 4: 219 },
  '8 ft HO 86 W': { 1: 85, 2: 160, 4: 320 },
  'U-bend 32 W': { 1: 31, 2: 59, 3: 89 },
};

/** A six-lamp high bay has a high ballast factor, so it draws more than other fixtures with the same lamps. */
export const T8_HIGH_BAY_WATTS = { ...T8_WATTS['4 ft 32 W'], 6: 226 };

export const T5_WATTS = {
  '2 ft 14 W': { 1: 18, 2: 33 },
  '2 ft HO 24 W': { 1: 29, 2: 55 },
  '4 ft 28 W': { 1: 32, 2: 63, 3: 95, 4: 126 },
  '4 ft HO 54 W': { 1: 59, 2: 117, 3: 177, 4: 234, 6: 351, 8: 468 },
};

export const T12_WATTS = {
  '2 ft 20 W': { 1: 28, 2: 56, 4: 112 },
  '3 ft 30 W': { 1: 46, 2: 81 },
  '4 ft 34 W': { 1: 43, 2: 72, 3: 115, 4: 144 },
  '4 ft 40 W': { 1: 50, 2: 86, 3: 136, 4: 172 },
  '4 ft HO 60 W': { 1: 85, 2: 145 },
  '8 ft 60 W': { 1: 75, 2: 123, 4: 246 },
  '8 ft 75 W': { 1: 91, 2: 158, 4: 316 },
  '8 ft HO 95 W': { 1: 112, 2: 207, 4: 414 },
  '8 ft HO 110 W': { 2: 237 },
  'U-bend 34 W': { 1: 43, 2: 72 },
};

export const METAL_HALIDE_WATTS = {
  '50 W': { 1: 72 },
  '70 W': { 1: 95 },
  '100 W': { 1: 128 },
  '150 W': { 1: 190 },
  '175 W': { 1: 215 },
  '250 W': { 1: 295 },
  '360 W': { 1: 430 },
  '400 W': { 1: 458 },
  '750 W': { 1: 850 },
  '1000 W': { 1: 1080 },
  '1500 W': { 1: 1610 },
  '175 W pulse start': { 1: 208 },
  '200 W pulse start': { 1: 232 },
  '250 W pulse start': { 1: 288 },
  '320 W pulse start': { 1: 365 },
  '350 W pulse start': { 1: 400 },
  '400 W pulse start': { 1: 456 },
  '750 W pulse start': { 1: 818 },
};

export const HPS_WATTS = {
  '35 W': { 1: 46 },
  '50 W': { 1: 66 },
  '70 W': { 1: 95 },
  '100 W': { 1: 138 },
  '150 W': { 1: 188 },
  '200 W': { 1: 250 },
  '250 W': { 1: 295 },
  '400 W': { 1: 465 },
  '750 W': { 1: 840 },
  '1000 W': { 1: 1100 },
};

export const MERCURY_VAPOR_WATTS = {
  '100 W mercury vapor': { 1: 125 },
  '175 W mercury vapor': { 1: 205 },
  '250 W mercury vapor': { 1: 290 },
  '400 W mercury vapor': { 1: 455 },
  '1000 W mercury vapor': { 1: 1075 },
};

export const CFL_WATTS = {
  '13 W pin': { 1: 17, 2: 31 },
  '18 W pin': { 1: 26, 2: 45 },
  '26 W pin': { 1: 27, 2: 50 },
  '32 W pin': { 1: 34, 2: 62 },
  '42 W pin': { 1: 48, 2: 100 },
  '9 W screw': { 1: 9 },
  '13 W screw': { 1: 13 },
  '15 W screw': { 1: 15 },
  '18 W screw': { 1: 18 },
  '23 W screw': { 1: 23 },
  '26 W screw': { 1: 26 },
};

export const CFL_TWIN_TUBE_WATTS = { 2: 72, 3: 105 };

export const INCANDESCENT_WATTS = {
  '40 W': { 1: 40 },
  '60 W': { 1: 60, 2: 120 },
  '75 W': { 1: 75 },
  '100 W': { 1: 100 },
  '150 W': { 1: 150 },
};

export const HALOGEN_WATTS = {
  '35 W MR16': { 1: 45 },
  '50 W MR16': { 1: 60 },
  '60 W': { 1: 60 },
  '75 W': { 1: 75 },
  '90 W': { 1: 90 },
  '150 W': { 1: 150 },
  '300 W': { 1: 300 },
  '500 W': { 1: 500 },
};

export const EXIT_SIGN_WATTS = {
  incandescent: { '15 W': { 2: 30 }, '20 W': { 2: 40 } },
  cfl: { '7 W': { 1: 10, 2: 21 } },
  led: { '': { 1: 2 } },
};
