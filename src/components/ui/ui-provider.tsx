import type { ReactNode } from 'react';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '@/lib/i18n/i18n';
import { Dialog } from './dialog';
import { createOverlayStore, OverlayContext } from './overlay-store';
import { SheetEntryContext } from './sheet-context';
import { ToastHost } from './toast-host';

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
          {sheets.map(sheet => <SheetEntryContext key={sheet.id} value={sheet}>{sheet.element}</SheetEntryContext>)}
        </View>
        <ToastHost isAtTop={hasOpenSheet} />
        {dialog !== null && <Dialog {...dialog} />}
      </OverlayContext>
    </I18nextProvider>
  );
}
