import { useOverlays } from './overlay-store';

/**
 * `openSheet` takes an element that renders a `Sheet`, and replaces the open sheet.
 * The element mounts in `UiProvider`, so it outlives its opener and keeps the props that it was opened with.
 */
export function useSheet() {
  const { openSheet, closeSheet } = useOverlays();
  return { openSheet, closeSheet };
}
