import { useEffect, useEffectEvent } from 'react';
import { useOverlays } from './overlay-store';
import { showToast } from './toast';

type MissingRecordExitOptions = { isMissing: boolean; message: string; onExit: () => void };

/** Leaves a screen whose record was deleted on another device, and says why. */
export function useMissingRecordExit({ isMissing, message, onExit }: MissingRecordExitOptions): void {
  const { store, closeSheet } = useOverlays();
  const exitScreen = useEffectEvent(() => {
    store.getState().dialog?.resolve(false);
    closeSheet();
    showToast({ tone: 'info', message });
    onExit();
  });
  useEffect(() => {
    if (isMissing) {
      exitScreen();
    }
  }, [isMissing]);
}
