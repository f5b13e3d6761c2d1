import type { ReactNode } from 'react';
import type { SheetEntry } from './overlay-store';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '@/lib/i18n/i18n';
import { Dialog } from './dialog';
import { TRANSITION_DURATION_MS } from './motion';
import { createOverlayStore, OverlayContext, useOverlays } from './overlay-store';
import { SheetEntryContext } from './sheet-context';
import { ToastHost } from './toast-host';

function SheetHost({ sheet }: { sheet: SheetEntry }) {
  const { removeSheet } = useOverlays();
  useEffect(() => {
    if (!sheet.isClosing) {
      return;
    }
    // A timer, because the bottom sheet reports no close when it is closed before its first layout.
    const timeoutId = setTimeout(removeSheet, TRANSITION_DURATION_MS, sheet.id);
    return () => clearTimeout(timeoutId);
  }, [sheet.id, sheet.isClosing, removeSheet]);
  return <SheetEntryContext value={sheet}>{sheet.element}</SheetEntryContext>;
}

/** Hosts the sheets, the dialog and the toast. Sheets render here, so every context that they use must be above it. */
export function UiProvider({ children }: { children: ReactNode }) {
  const [overlays] = useState(createOverlayStore);
  const sheets = useStore(overlays.store, state => state.sheets);
  const dialog = useStore(overlays.store, state => state.dialog);
  const hasOpenSheet = sheets.some(sheet => !sheet.isClosing);

  return (
    <I18nextProvider i18n={i18n}>
      <OverlayContext value={overlays}>
        <View aria-hidden={dialog !== null} collapsable={false} className="flex-1">
          <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">{children}</View>
          {sheets.map(sheet => <SheetHost key={sheet.id} sheet={sheet} />)}
        </View>
        <ToastHost isAtTop={hasOpenSheet} />
        {dialog !== null && <Dialog {...dialog} />}
      </OverlayContext>
    </I18nextProvider>
  );
}
