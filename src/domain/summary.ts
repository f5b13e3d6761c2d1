import type { AreaUnit, ControlKind, ControlType } from './enums';
import type { FixtureStyle, FixtureVariant } from './fixture-type';
import type { Space } from './records';
import { groupBy, sumBy } from 'es-toolkit';
import { getFixtureTypeKey } from './fixture-type';
import { convertWattsToKilowatts } from './totals';
import { convertArea } from './units';

/** The styles whose mount height decides the lift that the installer needs. */
export const ELEVATED_STYLES: FixtureStyle[] = ['high_bay', 'pole'];

type Load = { fixtureCount: number; connectedWatts: number };

export type SpaceLoad = Load & Pick<Space, 'id' | 'name' | 'areaValue' | 'areaUnit' | 'skipReason'> & {
  floorName: string;
  /** Summed over the lines whose hours are known. */
  annualWattHours: number;
  unscheduledLineCount: number;
};

export type VariantLoad = Load & FixtureVariant & { photographedLineCount: number; exampleLineId: string };
export type LocatedLine = FixtureVariant & { id: string; spaceName: string; floorName: string };
export type ControlTotal = { kind: ControlKind; controlType: ControlType; quantity: number };

type SummaryInput = {
  spaceLoads: SpaceLoad[];
  /** Largest load first. */
  variantLoads: VariantLoad[];
  linesWithoutMountHeight: LocatedLine[];
  controlTotals: ControlTotal[];
};

export type Checklist = {
  notCounted: SpaceLoad[];
  noAccess: SpaceLoad[];
  noSchedule: SpaceLoad[];
  noMountHeight: LocatedLine[];
  /** One variant for each type. */
  noPhoto: VariantLoad[];
};

export type AuditSummary = Load & Pick<SummaryInput, 'variantLoads' | 'controlTotals'> & {
  spaceCount: number;
  /** Null when the only energy is that of lines with unknown hours. */
  annualKilowattHours: number | null;
  /** Null when no space has an area. */
  wattsPerArea: Record<AreaUnit, number> | null;
  spaceCountWithoutArea: number;
  checklist: Checklist;
};

type SpaceState = 'counted' | 'not_counted' | 'no_fixtures' | 'no_access';

/** "No access" outlasts a partial count. "No fixtures here" is overruled by any count. */
export function getSpaceState({ fixtureCount, skipReason }: Pick<SpaceLoad, 'fixtureCount' | 'skipReason'>): SpaceState {
  return fixtureCount > 0 && skipReason !== 'no_access' ? 'counted' : skipReason ?? 'not_counted';
}

function calculateWattsPerArea(measuredSpaces: SpaceLoad[], unit: AreaUnit): number {
  const area = sumBy(measuredSpaces, space => convertArea(space.areaValue ?? 0, space.areaUnit, unit));
  return sumBy(measuredSpaces, space => space.connectedWatts) / area;
}

function listTypesWithoutPhoto(variantLoads: VariantLoad[]): VariantLoad[] {
  return Object.values(groupBy(variantLoads, getFixtureTypeKey))
    .filter(variants => variants.every(variant => variant.photographedLineCount === 0))
    .flatMap(variants => variants.slice(0, 1));
}

export function summarizeAudit({ spaceLoads, variantLoads, linesWithoutMountHeight, controlTotals }: SummaryInput): AuditSummary {
  const measuredSpaces = spaceLoads.filter(space => (space.areaValue ?? 0) > 0);
  const annualWattHours = sumBy(spaceLoads, space => space.annualWattHours);
  const noSchedule = spaceLoads.filter(space => space.unscheduledLineCount > 0);

  return {
    spaceCount: spaceLoads.length,
    fixtureCount: sumBy(variantLoads, variant => variant.fixtureCount),
    connectedWatts: sumBy(variantLoads, variant => variant.connectedWatts),
    annualKilowattHours: annualWattHours === 0 && noSchedule.length > 0 ? null : convertWattsToKilowatts(annualWattHours),
    wattsPerArea: measuredSpaces.length === 0
      ? null
      : { ft2: calculateWattsPerArea(measuredSpaces, 'ft2'), m2: calculateWattsPerArea(measuredSpaces, 'm2') },
    spaceCountWithoutArea: spaceLoads.length - measuredSpaces.length,
    variantLoads,
    controlTotals,
    checklist: {
      notCounted: spaceLoads.filter(space => getSpaceState(space) === 'not_counted'),
      noAccess: spaceLoads.filter(space => getSpaceState(space) === 'no_access'),
      noSchedule,
      noMountHeight: linesWithoutMountHeight,
      noPhoto: listTypesWithoutPhoto(variantLoads),
    },
  };
}

export function isChecklistEmpty(checklist: Checklist): boolean {
  return Object.values(checklist).every(entries => entries.length === 0);
}
