import type { PhotoCategory } from '@/domain/enums';
import type { FixtureTypeFields } from '@/domain/fixture-type';
import type { NewRecord } from '@/lib/database/record-writes';
import { range } from 'es-toolkit';

export type SampleLine = FixtureTypeFields & Partial<NewRecord<'fixtureLine'>> & { photos?: PhotoCategory[] };
export type SampleSpace = Partial<NewRecord<'space'>> & { lines?: SampleLine[]; controls?: Partial<NewRecord<'control'>>[]; photos?: PhotoCategory[] };
type SampleSite = Partial<NewRecord<'audit'>> & { floors: Record<string, SampleSpace[]> };

const TROFFER_2_LAMP = { technology: 't8', style: 'troffer', size: '2×4 32 W', lampsPerFixture: 2 } as const;
const TROFFER_3_LAMP = { ...TROFFER_2_LAMP, lampsPerFixture: 3 } as const;
const WRAP = { technology: 't8', style: 'wrap', size: '4 ft 32 W', lampsPerFixture: 2 } as const;
const VAPOR_TIGHT = { ...WRAP, style: 'vapor_tight' } as const;
const T12_STRIP = { technology: 't12', style: 'strip', size: '8 ft 60 W', lampsPerFixture: 2 } as const;
const T5_HIGH_BAY = { technology: 't5', style: 'high_bay', size: '4 ft HO 54 W', lampsPerFixture: 6 } as const;
const HALIDE_HIGH_BAY = { technology: 'metal_halide', style: 'high_bay', size: '400 W', lampsPerFixture: 1 } as const;
const HALIDE_WALL_PACK = { ...HALIDE_HIGH_BAY, style: 'wall_pack', size: '250 W' } as const;
const SODIUM_CANOPY = { technology: 'hps', style: 'canopy', size: '150 W', lampsPerFixture: 1 } as const;
const SODIUM_POLE = { ...SODIUM_CANOPY, style: 'pole', size: '400 W' } as const;
const DOWNLIGHT = { technology: 'cfl', style: 'downlight', size: '18 W pin', lampsPerFixture: 2 } as const;

const SCHOOL_DAY = { voltage: 277, hoursPerDay: 10, daysPerWeek: 5 };
const TWO_SHIFTS = { voltage: 277, hoursPerDay: 16, daysPerWeek: 6 };
const ALWAYS_ON = { voltage: 277, hoursPerDay: 24, daysPerWeek: 7 };
const DUSK_TO_DAWN = { voltage: 277, hoursPerDay: 12, daysPerWeek: 7 };

const WALL_SWITCHES = { kind: 'existing', controlType: 'switch', quantity: 2 } as const;
const PROPOSED_SENSOR = { kind: 'proposed', controlType: 'occupancy_sensor', quantity: 1 } as const;

const CLASSROOM = { ...SCHOOL_DAY, areaValue: 900, ceilingHeight: 9, colorTempK: 4100, lightLevel: 50, controls: [WALL_SWITCHES, PROPOSED_SENSOR] };

const SCHOOL: SampleSite = {
  siteName: 'Riverside Middle School',
  client: 'Riverside School District',
  addressText: '1200 River Road',
  buildingType: 'school',
  floors: {
    'Floor 1': [
      { ...SCHOOL_DAY, name: 'Main office', areaValue: 640, ceilingHeight: 9, lightLevel: 42, lines: [{ ...TROFFER_2_LAMP, quantity: 12 }], controls: [WALL_SWITCHES] },
      {
        ...CLASSROOM,
        name: 'Classroom 101',
        photos: ['ceiling'],
        lines: [
          { ...DOWNLIGHT, quantity: 4, location: 'Over the whiteboard' },
          { ...TROFFER_3_LAMP, quantity: 2, hasBatteryBackup: true, location: 'By the doors' },
          { ...TROFFER_3_LAMP, quantity: 18, condition: 'fair', ballast: 'Electronic, instant start', notes: 'Four lenses are yellowed.', photos: ['fixture', 'ballast'] },
        ],
      },
      {
        ...SCHOOL_DAY,
        name: 'Gym',
        hoursPerDay: 14,
        daysPerWeek: 6,
        areaValue: 7200,
        ceilingHeight: 26,
        lightLevel: 32,
        lines: [{ ...HALIDE_HIGH_BAY, quantity: 24, mountHeight: 24, condition: 'poor', notes: 'Needs a lift. Keep the wire guards.', photos: ['nameplate'] }],
        controls: [WALL_SWITCHES, { ...PROPOSED_SENSOR, quantity: 4, note: 'High-mount lens, one for each half court' }],
      },
      { ...SCHOOL_DAY, name: 'Boiler room' },
    ],
    'Floor 2': [
      { ...ALWAYS_ON, name: 'Corridor', lightLevel: 18, lines: [{ ...WRAP, quantity: 28 }], controls: [{ ...PROPOSED_SENSOR, quantity: 6 }] },
      ...range(201, 213).map(roomNumber => ({ ...CLASSROOM, name: `Classroom ${roomNumber}`, lines: [{ ...TROFFER_3_LAMP, quantity: 20 }] })),
      {
        ...CLASSROOM,
        name: 'Library',
        areaValue: 3100,
        photos: ['ceiling'],
        lines: [{ ...DOWNLIGHT, quantity: 16, location: 'Reading corner' }, { ...TROFFER_3_LAMP, quantity: 48 }],
        controls: [WALL_SWITCHES, { kind: 'proposed', controlType: 'daylight_sensor', quantity: 3, note: 'Row along the south windows' }],
      },
      { name: 'Server closet', skipReason: 'no_access', notes: 'The district office has the key.' },
    ],
  },
};

const WAREHOUSE: SampleSite = {
  siteName: 'Dock 9 Warehouse',
  client: 'Eastport Logistics',
  addressText: '9 Harbor Way',
  buildingType: 'warehouse',
  status: 'complete',
  floors: {
    'Ground floor': [
      {
        ...TWO_SHIFTS,
        name: 'Racking aisles',
        areaValue: 48_000,
        ceilingHeight: 32,
        lightLevel: 14,
        lines: [{ ...HALIDE_HIGH_BAY, quantity: 96, mountHeight: 30, condition: 'fair', photos: ['nameplate'] }],
        controls: [{ ...WALL_SWITCHES, note: 'Switched at the breaker panel' }, { ...PROPOSED_SENSOR, quantity: 96, note: 'One on each fixture' }],
      },
      { ...TWO_SHIFTS, name: 'Loading dock', areaValue: 9600, ceilingHeight: 24, lightLevel: 28, lines: [{ ...T5_HIGH_BAY, quantity: 32, mountHeight: 22 }] },
      { ...TWO_SHIFTS, name: 'Battery room', lightLevel: 22, lines: [{ ...T12_STRIP, quantity: 14, ballast: 'Magnetic', condition: 'poor' }] },
      { ...SCHOOL_DAY, name: 'Shipping office', voltage: 120, lightLevel: 55, photos: ['ceiling'], lines: [{ ...TROFFER_3_LAMP, quantity: 26, photos: ['fixture', 'ballast'] }] },
    ],
    'Exterior': [
      { ...DUSK_TO_DAWN, name: 'Truck court', lightLevel: 2, lines: [{ ...HALIDE_WALL_PACK, quantity: 18, mountHeight: 20 }], controls: [{ kind: 'existing', controlType: 'timer', quantity: 1 }] },
    ],
  },
};

function createParkingLevel(canopyCount: number): SampleSpace[] {
  return [
    { ...ALWAYS_ON, name: 'Parking deck', areaValue: 31_000, ceilingHeight: 8.5, colorTempK: 2100, lightLevel: 5, lines: [{ ...SODIUM_CANOPY, quantity: canopyCount }], controls: [{ ...PROPOSED_SENSOR, quantity: 12 }] },
    { ...ALWAYS_ON, name: 'Stairwells', lightLevel: 11, lines: [{ ...VAPOR_TIGHT, quantity: 8, hasBatteryBackup: true }] },
  ];
}

const GARAGE: SampleSite = {
  siteName: 'Elm Street Garage',
  client: 'City Parking Authority',
  addressText: '455 Elm Street',
  buildingType: 'parking',
  floors: {
    'Level 1': [...createParkingLevel(64), { ...ALWAYS_ON, name: 'Attendant booth', voltage: 120, lines: [{ ...TROFFER_3_LAMP, quantity: 2, photos: ['fixture'] }] }],
    'Level 2': createParkingLevel(68),
    'Level 3': createParkingLevel(68),
    'Roof': [{ ...DUSK_TO_DAWN, name: 'Open deck', voltage: 480, lines: [{ ...SODIUM_POLE, quantity: 14, mountHeight: 20, notes: 'Seven poles with two heads each.' }] }],
  },
};

/** Oldest first. */
export const SAMPLE_SITES = [GARAGE, WAREHOUSE, SCHOOL];
