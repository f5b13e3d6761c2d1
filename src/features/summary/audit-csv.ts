import type { CsvValue } from '@/domain/csv';
import type { Control, FixtureLine, Space } from '@/domain/records';
import type { Reader } from '@/lib/database/database';
import type { SpaceContents } from '@/lib/database/repositories/summary-repository';
import { memoize, round, sumBy } from 'es-toolkit';
import { createCsvFileName, formatCsv } from '@/domain/csv';
import { getSpaceState } from '@/domain/summary';
import { calculateAnnualKilowattHours, calculateConnectedWatts, convertWattsToKilowatts, getLineAnnualHours, getLineVoltage } from '@/domain/totals';
import { getControlKindLabel, getControlTypeLabel } from '@/features/controls/control-labels';
import { getConditionLabel } from '@/features/fixtures/fixture-labels';
import { getLiveRecord } from '@/lib/database/record-reads';
import { listSpaceContents } from '@/lib/database/repositories/summary-repository';
import { getStyleLabel, getTechnologyLabel } from '@/lib/i18n/fixture-title';
import { i18n } from '@/lib/i18n/i18n';
import summaryText from '@/translations/en/summary.json';

type Column = keyof typeof summaryText.csv.columns;
type Cells = Partial<Record<Column, CsvValue>>;

// The order of the headings in the translation file is the order of the columns.
const COLUMNS = Object.keys(summaryText.csv.columns) as Column[];

// Drops floating-point noise, yet keeps the column sums equal to the totals that the app shows.
const FRACTION_DIGITS = 6;

// A large audit repeats a few labels 100,000 times, and translating each one would take most of the export's time.
const t = memoize(i18n.getFixedT(null, ['summary', 'common']));
const getTechnologyCell = memoize(getTechnologyLabel);
const getStyleCell = memoize(getStyleLabel);

function getUnitCell(value: number | null, unit: Space['areaUnit' | 'heightUnit' | 'lightUnit']): CsvValue {
  return value === null ? null : t(`common:units.${unit}`);
}

function getSpaceCells({ floorName, space, lines }: SpaceContents): Cells {
  return {
    floor: floorName,
    space: space.name,
    spaceState: t(`spaceStates.${getSpaceState({ skipReason: space.skipReason, fixtureCount: sumBy(lines, line => line.quantity) })}`),
    area: space.areaValue,
    areaUnit: getUnitCell(space.areaValue, space.areaUnit),
    ceilingHeight: space.ceilingHeight,
    ceilingHeightUnit: getUnitCell(space.ceilingHeight, space.heightUnit),
    spaceColorTemp: space.colorTempK,
    spaceVoltage: space.voltage,
    hoursPerDay: space.hoursPerDay,
    daysPerWeek: space.daysPerWeek,
    spaceAnnualHours: space.annualHours,
    lightLevel: space.lightLevel,
    lightUnit: getUnitCell(space.lightLevel, space.lightUnit),
    spaceNotes: space.notes,
  };
}

function getLineCells(line: FixtureLine, space: Space): Cells {
  const connectedWatts = calculateConnectedWatts(line);
  const annualHours = getLineAnnualHours(line, space);
  return {
    rowType: t('csv.rowTypes.fixture'),
    technology: getTechnologyCell(line.technology),
    style: getStyleCell(line.style),
    size: line.size,
    lamps: line.lampsPerFixture,
    watts: line.wattsPerFixture,
    quantity: line.quantity,
    kilowatts: round(convertWattsToKilowatts(connectedWatts), FRACTION_DIGITS),
    annualHours,
    kilowattHours: annualHours === null ? null : round(calculateAnnualKilowattHours(connectedWatts, annualHours), FRACTION_DIGITS),
    voltage: getLineVoltage(line, space),
    hoursOverride: line.hoursOverride,
    voltageOverride: line.voltageOverride,
    mountHeight: line.mountHeight,
    mountHeightUnit: getUnitCell(line.mountHeight, line.mountHeightUnit),
    condition: line.condition === null ? null : getConditionLabel(line.condition),
    fixtureColorTemp: line.colorTempK,
    ballast: line.ballast,
    location: line.location,
    batteryBackup: t(line.hasBatteryBackup ? 'csv.yes' : 'csv.no'),
    fixtureNotes: line.notes,
  };
}

/** A control has its own quantity column, so that it never adds to the fixture sums. */
function getControlCells(control: Control): Cells {
  return {
    rowType: t('csv.rowTypes.control'),
    controlKind: getControlKindLabel(control.kind),
    controlType: getControlTypeLabel(control.controlType),
    controlQuantity: control.quantity,
    controlNote: control.note,
  };
}

function getSpaceRows(siteName: string, contents: SpaceContents): CsvValue[][] {
  const { space, lines, controls } = contents;
  const sharedCells: Cells = { site: siteName, ...getSpaceCells(contents) };
  const lineRows: Cells[] = lines.length > 0 ? lines.map(line => getLineCells(line, space)) : [{ rowType: t('csv.rowTypes.space') }];
  return [...lineRows, ...controls.map(getControlCells)].map(cells => COLUMNS.map(column => cells[column] ?? sharedCells[column] ?? null));
}

/** One row for each fixture line, for each control, and for each space that has no line. */
export async function createAuditCsvFile(reader: Reader, auditId: string) {
  const { siteName } = await getLiveRecord(reader, 'audit', auditId);
  const rows = (await listSpaceContents(reader, auditId)).flatMap(contents => getSpaceRows(siteName, contents));
  return {
    fileName: createCsvFileName(siteName, t('csv.fileSuffix')),
    mimeType: 'text/csv',
    text: formatCsv(COLUMNS.map(column => t(`csv.columns.${column}`)), rows),
  };
}
