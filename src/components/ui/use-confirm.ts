import { useOverlays } from './overlay-store';

/** Returns a function that shows the confirmation dialog and resolves to the auditor's answer. */
export function useConfirm() {
  return useOverlays().confirm;
}
