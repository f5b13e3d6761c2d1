import type { IconSource } from './icon';

type Option<Value> = { value: Value; label: string; icon?: IconSource };

/** The props of a control that selects one option. `label` is the group's accessible name, and is not shown. */
export type OptionGroupProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
};
