import type { LayoutChangeEvent, TextInput, ViewStyle } from 'react-native';
import type { SheetEntry } from './overlay-store';
import { createContext } from 'react';
import { createRequiredContext } from '@/lib/create-required-context';

export const [SheetEntryContext, useSheetEntry] = createRequiredContext<SheetEntry>('SheetEntryContext');

/** Tells the enclosing sheet's body which of its fields has the focus. */
export const FocusedFieldContext = createContext<((field: TextInput | null) => void) | undefined>(undefined);

/** Presses the primary button of the enclosing sheet. */
export const SheetSubmitContext = createContext<(() => void) | undefined>(undefined);

type SheetHeaderState = { title: string; sidePadding: ViewStyle; isHidden: boolean; onLayout: (event: LayoutChangeEvent) => void };

/** The bottom sheet mounts its handle with no props of ours, so they travel by context. */
export const [SheetHeaderContext, useSheetHeaderState] = createRequiredContext<SheetHeaderState>('SheetHeaderContext');
