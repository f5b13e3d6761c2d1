import type { ReactElement } from 'react';
import type { IconSource } from './icon';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';
import { createRequiredContext } from '@/lib/create-required-context';
import { hideToast } from './toast';

export type SheetEntry = { id: number; element: ReactElement; isClosing: boolean };

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconSource;
  tone?: 'danger' | 'accent';
};

export type DialogEntry = Confirmation & { resolve: (isConfirmed: boolean) => void };

type OverlayState = {
  /** At most one is open. The others are animating out. */
  sheets: SheetEntry[];
  dialog: DialogEntry | null;
  /** The height of each visible screen footer, by its id. */
  footerHeights: Record<string, number>;
};

export function createOverlayStore() {
  const store = createStore<OverlayState>(() => ({ sheets: [], dialog: null, footerHeights: {} }));
  let nextSheetId = 1;

  function markSheetsClosing(): SheetEntry[] {
    return store.getState().sheets.map(sheet => ({ ...sheet, isClosing: true }));
  }

  return {
    store,
    openSheet(element: ReactElement): void {
      Keyboard.dismiss();
      hideToast();
      store.setState({ sheets: [...markSheetsClosing(), { id: nextSheetId++, element, isClosing: false }] });
    },
    closeSheet(): void {
      Keyboard.dismiss();
      store.setState({ sheets: markSheetsClosing() });
    },
    removeSheet(sheetId: number): void {
      store.setState(({ sheets }) => ({ sheets: sheets.filter(sheet => sheet.id !== sheetId) }));
    },
    confirm(confirmation: Confirmation): Promise<boolean> {
      Keyboard.dismiss();
      store.getState().dialog?.resolve(false);
      return new Promise((resolvePromise) => {
        function resolve(isConfirmed: boolean) {
          store.setState({ dialog: null });
          resolvePromise(isConfirmed);
        }
        store.setState({ dialog: { ...confirmation, resolve } });
      });
    },
    setFooterHeight(footerId: string, height: number | null): void {
      const { [footerId]: _previousHeight, ...otherHeights } = store.getState().footerHeights;
      store.setState({ footerHeights: height === null ? otherHeights : { ...otherHeights, [footerId]: height } });
    },
  };
}

export const [OverlayContext, useOverlays] = createRequiredContext<ReturnType<typeof createOverlayStore>>('OverlayContext');
