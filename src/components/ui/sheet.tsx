import type { ReactNode } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsShortWindow } from '@/components/layout/use-is-short-window';
import { Button } from './button';
import { useOverlays } from './overlay-store';
import { SheetBody } from './sheet-body';
import { SheetSubmitContext, useSheetEntry } from './sheet-context';
import { SheetFrame } from './sheet-frame';

type SheetProps = {
  title: string;
  /** The label of the primary button. Without it the sheet has none. */
  submitLabel?: string;
  /** Closes the sheet itself once its write has succeeded. */
  onSubmit?: () => unknown;
  isSubmitDisabled?: boolean;
  /** Asks before a swipe, a tap outside or Android's back button closes the sheet. */
  hasUnsavedInput?: boolean;
  /** Stays above the keyboard, with the primary button. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** The root of an element that is passed to `openSheet`. */
export function Sheet({ title, submitLabel, onSubmit, isSubmitDisabled = false, hasUnsavedInput = false, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const { store, closeSheet, confirm } = useOverlays();
  const { id } = useSheetEntry();
  const isSubmittingRef = useRef(false);
  const isShortWindow = useIsShortWindow();

  async function submitOnce() {
    // Read from the store, because a second tap can arrive before the closing state renders.
    const isOpen = store.getState().sheets.some(sheet => sheet.id === id && !sheet.isClosing);
    if (!isOpen || isSubmitDisabled || isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    // The query client reports a failed write. The sheet stays open with its input.
    await Promise.allSettled([onSubmit?.()]);
    isSubmittingRef.current = false;
  }

  async function requestDismissal() {
    const shouldClose = !hasUnsavedInput || await confirm({
      icon: 'pencil-off-outline',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    });
    if (shouldClose) {
      closeSheet();
    }
  }

  return (
    <SheetSubmitContext value={submitOnce}>
      <SheetFrame title={title} shouldResistSwipe={hasUnsavedInput} onRequestDismissal={requestDismissal}>
        <SheetBody>{children}</SheetBody>
        {submitLabel !== undefined && (
          <View className={isShortWindow ? 'flex-row items-end gap-3 border-t border-border px-4 pt-2' : 'gap-2.5 border-t border-border px-4 pt-3'}>
            {Boolean(footer) && <View className={isShortWindow ? 'flex-2 gap-2.5' : 'gap-2.5'}>{footer}</View>}
            <Button label={submitLabel} isDisabled={isSubmitDisabled} onPress={submitOnce} className={isShortWindow ? 'min-h-13 flex-1' : undefined} />
          </View>
        )}
      </SheetFrame>
    </SheetSubmitContext>
  );
}
