import { useEffect, useEffectEvent } from 'react';
import { subscribeToForeground } from '@/lib/subscribe-to-foreground';

/** Runs `effect` on mount, and each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => unknown): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    runEffect();
    return subscribeToForeground(() => runEffect());
  }, []);
}
