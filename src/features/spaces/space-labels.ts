import type { Schedule } from '@/domain/schedules';
import { findKey } from 'es-toolkit';
import { getScheduleKey, STANDARD_SCHEDULES } from '@/domain/schedules';
import { i18n } from '@/lib/i18n/i18n';

const t = i18n.getFixedT(null, ['spaces', 'common']);

export const SKIP_ICONS = { no_fixtures: 'lightbulb-off-outline', no_access: 'lock-outline' } as const;

export function getScheduleLabel(schedule: Schedule): string {
  const standardName = findKey(STANDARD_SCHEDULES, standard => getScheduleKey(standard) === getScheduleKey(schedule));
  return standardName === undefined
    ? t('schedule.custom', { hours: schedule.hoursPerDay, count: schedule.daysPerWeek ?? 0 })
    : t(`schedule.${standardName}`);
}

const CONTENT_KINDS = ['floors', 'spaces', 'fixtures', 'controls', 'photos'] as const;

/** "24 fixtures, 2 controls and 3 photos", without the counts that are 0. */
export function formatContents(counts: Partial<Record<(typeof CONTENT_KINDS)[number], number>>): string {
  const items = CONTENT_KINDS.flatMap((kind) => {
    const count = counts[kind] ?? 0;
    return count > 0 ? t(`common:counts.${kind}`, { count }) : [];
  });
  return items.length > 1 ? t('delete.lastListItem', { items: items.slice(0, -1).join(', '), lastItem: items.at(-1) }) : items.join('');
}
