import type { Space } from './records';
import { uniqBy } from 'es-toolkit';

export type Schedule = Pick<Space, 'hoursPerDay' | 'daysPerWeek'>;

export const STANDARD_SCHEDULES = {
  alwaysOn: { hoursPerDay: 24, daysPerWeek: 7 },
  // Nights average 12 hours over a year.
  duskToDawn: { hoursPerDay: 12, daysPerWeek: 7 },
  unknown: { hoursPerDay: null, daysPerWeek: null },
} as const satisfies Record<string, Schedule>;

export function getScheduleKey({ hoursPerDay, daysPerWeek }: Schedule): string {
  return `${hoursPerDay}x${daysPerWeek}`;
}

/** The schedule that a new space starts with. A schedule with one part missing counts as unknown. */
export function getInheritedSchedule(previousSpace: Schedule | null): Schedule {
  const { hoursPerDay, daysPerWeek } = previousSpace ?? STANDARD_SCHEDULES.unknown;
  return hoursPerDay === null || daysPerWeek === null ? STANDARD_SCHEDULES.unknown : { hoursPerDay, daysPerWeek };
}

/** `initialSchedule` comes first, so that the selected chip is visible without scrolling. */
export function listScheduleChoices(initialSchedule: Schedule, recentSchedules: Schedule[]): Schedule[] {
  return uniqBy([initialSchedule, ...recentSchedules, ...Object.values(STANDARD_SCHEDULES)], getScheduleKey);
}
