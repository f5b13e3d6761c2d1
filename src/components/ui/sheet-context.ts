import type { SheetEntry } from './overlay-store';
import { createContext } from 'react';
import { createRequiredContext } from '@/lib/create-required-context';

export const [SheetEntryContext, useSheetEntry] = createRequiredContext<SheetEntry>('SheetEntryContext');

/** Presses the primary button of the enclosing sheet. */
export const SheetSubmitContext = createContext<(() => void) | undefined>(undefined);
