import type { AreaUnit, HeightUnit, LightUnit } from '@/domain/enums';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createRequiredContext } from '@/lib/create-required-context';

export const THEMES = ['system', 'light', 'dark'] as const;

export type Preferences = {
  theme: (typeof THEMES)[number];
  /** The units of a new space. */
  areaUnit: AreaUnit;
  heightUnit: HeightUnit;
  lightUnit: LightUnit;
};

const DEFAULT_PREFERENCES: Preferences = { theme: 'system', areaUnit: 'ft2', heightUnit: 'ft', lightUnit: 'fc' };

export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore(persist(() => DEFAULT_PREFERENCES, { name: 'preferences', storage: createJSONStorage(() => storage) }));
}

export const [PreferencesContext, usePreferencesStore] = createRequiredContext<ReturnType<typeof createPreferencesStore>>('PreferencesContext');

export function usePreferences(): Preferences {
  return useStore(usePreferencesStore());
}
