import type { Control } from './records';

export function hasExistingSwitch(controls: Control[]): boolean {
  return controls.some(control => control.kind === 'existing' && control.controlType === 'switch');
}
