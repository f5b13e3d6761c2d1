import type { ControlKind, ControlType } from '@/domain/enums';
import { i18n } from '@/lib/i18n/i18n';

export const CONTROL_ICONS = {
  occupancy_sensor: 'motion-sensor',
  daylight_sensor: 'weather-sunny',
  timer: 'timer-outline',
  switch: 'light-switch',
  dimmer: 'tune-vertical-variant',
  networked: 'access-point',
  other: 'dots-horizontal-circle-outline',
} as const satisfies Record<ControlType, string>;

export const CONTROL_TONES = { existing: 'info', proposed: 'success' } as const satisfies Record<ControlKind, string>;

export function getControlTypeLabel(controlType: ControlType): string {
  return i18n.t(`types.${controlType}`, { ns: 'controls' });
}

export function getControlKindLabel(kind: ControlKind): string {
  return i18n.t(`kinds.${kind}`, { ns: 'controls' });
}
