import type { Toast } from './toast-card';
import { once } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';
import { UNDO_PERIOD_MS } from '@/domain/limits';
import { ToastCard } from './toast-card';

let currentToastId = 0;

export function hideToast(): void {
  hideMessage();
}

/**
 * Replaces the current toast. An action runs at most once, and hides the toast.
 * Returns a function that hides this toast, unless another has replaced it.
 */
export function showToast({ actions = [], ...toast }: Toast): () => void {
  const toastId = ++currentToastId;
  const runAction = once((onPress: () => void) => {
    hideToast();
    onPress();
  });
  const guardedActions = actions.map(({ label, onPress }) => ({ label, onPress: () => runAction(onPress) }));

  showMessage({
    message: toast.message,
    duration: UNDO_PERIOD_MS,
    renderCustomContent: () => <ToastCard key={toastId} {...toast} actions={guardedActions} />,
  });
  AccessibilityInfo.announceForAccessibility(toast.message);

  return () => {
    if (toastId === currentToastId) {
      hideToast();
    }
  };
}
