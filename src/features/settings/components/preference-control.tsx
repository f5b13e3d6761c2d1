import type { Preferences } from '@/stores/preferences-store';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { usePreferences, usePreferencesStore } from '@/stores/preferences-store';

type PreferenceControlProps<Name extends keyof Preferences> = {
  name: Name;
  label: string;
  values: readonly Preferences[Name][];
  getValueLabel: (value: Preferences[Name]) => string;
};

export function PreferenceControl<Name extends keyof Preferences>({ name, label, values, getValueLabel }: PreferenceControlProps<Name>) {
  const preferences = usePreferences();
  const store = usePreferencesStore();
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={values.map(value => ({ value, label: getValueLabel(value) }))}
        value={preferences[name]}
        onChange={value => store.setState({ [name]: value })}
      />
    </Field>
  );
}
