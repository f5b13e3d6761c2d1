import type { RecordStore } from '@/lib/database/record-store';
import { seedAudit, seedAuditWithSpace, seedControl, seedFixtureLine, seedFloor, seedSpace } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import Papa from 'papaparse';
import { createAuditCsvFile } from './audit-csv';

jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: '.', digitGroupingSeparator: ',' }] }));

async function readCsvRows(store: RecordStore, auditId: string) {
  const { text } = await createAuditCsvFile(store.database.reader, auditId);
  return Papa.parse<Record<string, string>>(text, { header: true }).data;
}

describe('createAuditCsvFile', () => {
  it('writes every field of a line with its space\'s details', async () => {
    const store = await createTestStore();
    const details = { areaValue: 83.5, areaUnit: 'm2', ceilingHeight: 9, colorTempK: 4100, voltage: 277, hoursPerDay: 10, daysPerWeek: 5, lightLevel: 538, lightUnit: 'lux' } as const;
    const { audit, space } = await seedAuditWithSpace(store, { ...details, name: 'Café', notes: 'Key at desk' });
    await seedFixtureLine(store, space, {
      wattsPerFixture: 32,
      voltageOverride: 120,
      mountHeight: 2.5,
      mountHeightUnit: 'm',
      condition: 'fair',
      colorTempK: 3500,
      ballast: 'Magnetic',
      location: 'North wall',
      hasBatteryBackup: true,
      notes: '=2 lenses\ncracked',
    });

    expect(await readCsvRows(store, audit.id)).toEqual([{
      'Site': 'Riverside Middle School',
      'Floor': 'Floor 1',
      'Space': 'Café',
      'Row type': 'Fixture',
      'Technology': 'T8',
      'Style': 'Troffer',
      'Size': '2×4 32 W',
      'Lamps per fixture': '2',
      'Watts per fixture': '32',
      'Fixture quantity': '12',
      'Connected kW': '0.384',
      'Hours a year': '2600',
      'kWh a year': '998.4',
      'Voltage': '120',
      'Hours override': '',
      'Voltage override': '120',
      'Mount height': '2.5',
      'Mount height unit': 'm',
      'Condition': 'Fair',
      'Fixture color temp (K)': '3500',
      'Ballast': 'Magnetic',
      'Location': 'North wall',
      'Battery backup': 'Yes',
      'Fixture notes': '\'=2 lenses\ncracked',
      'Existing or proposed': '',
      'Control type': '',
      'Control quantity': '',
      'Control note': '',
      'Space status': 'Counted',
      'Area': '83.5',
      'Area unit': 'm²',
      'Ceiling height': '9',
      'Ceiling height unit': 'ft',
      'Space color temp (K)': '4100',
      'Space voltage': '277',
      'Hours a day': '10',
      'Days a week': '5',
      'Space hours a year': '2600',
      'Light level': '538',
      'Light level unit': 'lux',
      'Space notes': 'Key at desk',
    }]);
  });

  it('leaves unknown hours and energy empty', async () => {
    const store = await createTestStore();
    const { audit, space } = await seedAuditWithSpace(store);
    await seedFixtureLine(store, space);

    expect(await readCsvRows(store, audit.id)).toMatchObject([{ 'Hours a year': '', 'kWh a year': '', 'Light level unit': '' }]);
  });

  it('includes a space with no line and a control, with empty fixture figures', async () => {
    const store = await createTestStore();
    const { audit, space } = await seedAuditWithSpace(store, { skipReason: 'no_access', hoursPerDay: 24, daysPerWeek: 7 });
    await seedControl(store, space, { kind: 'proposed', controlType: 'occupancy_sensor', quantity: 4 });
    const emptyFigures = { 'Fixture quantity': '', 'Connected kW': '', 'kWh a year': '' };

    expect(await readCsvRows(store, audit.id)).toMatchObject([
      { 'Row type': 'Space', 'Space status': 'No access', ...emptyFigures },
      { 'Row type': 'Control', 'Existing or proposed': 'Proposed', 'Control type': 'Occupancy sensor', 'Control quantity': '4', ...emptyFigures },
    ]);
  });

  it('follows the order of the tree', async () => {
    const store = await createTestStore();
    const audit = await seedAudit(store);
    await seedSpace(store, await seedFloor(store, audit, { sortOrder: 2 }), { name: 'Third', sortOrder: 0 });
    const firstFloor = await seedFloor(store, audit, { sortOrder: 1 });
    await seedSpace(store, firstFloor, { name: 'Second', sortOrder: 2 });
    await seedSpace(store, firstFloor, { name: 'First', sortOrder: 1 });

    expect((await readCsvRows(store, audit.id)).map(row => row.Space)).toEqual(['First', 'Second', 'Third']);
  });
});
