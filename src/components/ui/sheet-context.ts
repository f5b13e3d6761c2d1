import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import type { SheetEntry } from './overlay-store';
import { createContext } from 'react';
import { createRequiredContext } from '@/lib/create-required-context';

export const [SheetEntryContext, useSheetEntry] = createRequiredContext<SheetEntry>('SheetEntryContext');

/** Presses the primary button of the enclosing sheet. */
export const SheetSubmitContext = createContext<(() => void) | undefined>(undefined);

type SheetHeaderState = { title: string; sidePadding: ViewStyle; isHidden: boolean; onLayout: (event: LayoutChangeEvent) => void };

/** The bottom sheet mounts its handle with no props of ours, so they travel by context. */
export const [SheetHeaderContext, useSheetHeaderState] = createRequiredContext<SheetHeaderState>('SheetHeaderContext');
