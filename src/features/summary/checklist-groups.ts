import type { FixtureVariant } from '@/domain/fixture-type';
import type { Checklist, SpaceLoad } from '@/domain/summary';
import type { SpaceSection } from '@/lib/navigation/routes';
import { joinDetails } from '@/features/fixtures/fixture-labels';

export type ChecklistKind = keyof Checklist;

/** The screen that fixes an entry. */
type ChecklistTarget = { spaceId: string; section: SpaceSection } | { fixtureLineId: string };

export type ChecklistEntry = { id: string; title: string; location: string | null; target: ChecklistTarget };
export type ChecklistGroup = { kind: ChecklistKind; entries: ChecklistEntry[] };

export const CHECKLIST_ICONS = {
  notCounted: 'alert-outline',
  noAccess: 'lock-outline',
  noSchedule: 'clock-outline',
  noMountHeight: 'arrow-expand-vertical',
  noPhoto: 'camera-outline',
} as const satisfies Record<ChecklistKind, string>;

function createSpaceEntries(spaces: SpaceLoad[], section: SpaceSection): ChecklistEntry[] {
  return spaces.map(({ id, name, floorName }) => ({ id, title: name, location: floorName, target: { spaceId: id, section } }));
}

/** The groups that have an entry, the costliest omission first. */
export function createChecklistGroups(checklist: Checklist, getVariantLabel: (variant: FixtureVariant) => string): ChecklistGroup[] {
  const groups: ChecklistGroup[] = [
    { kind: 'notCounted', entries: createSpaceEntries(checklist.notCounted, 'fixtures') },
    { kind: 'noAccess', entries: createSpaceEntries(checklist.noAccess, 'fixtures') },
    { kind: 'noSchedule', entries: createSpaceEntries(checklist.noSchedule, 'details') },
    {
      kind: 'noMountHeight',
      entries: checklist.noMountHeight.map(line => ({
        id: line.id,
        title: getVariantLabel(line),
        location: joinDetails([line.spaceName, line.floorName]),
        target: { fixtureLineId: line.id },
      })),
    },
    {
      kind: 'noPhoto',
      entries: checklist.noPhoto.map(variant => ({
        id: variant.exampleLineId,
        title: getVariantLabel(variant),
        location: null,
        target: { fixtureLineId: variant.exampleLineId },
      })),
    },
  ];
  return groups.filter(group => group.entries.length > 0);
}
