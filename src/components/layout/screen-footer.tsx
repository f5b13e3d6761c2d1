import type { ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';
import { useOverlays } from '@/components/ui/overlay-store';
import { ScreenMarginsContext } from './screen-margins-context';

const MIN_BOTTOM_PADDING = 12;

type ScreenFooterProps = { variant?: 'bar' | 'plain'; className?: string; children: ReactNode };

/** Holds a screen's primary actions, and reports its height so that the toast appears above it. */
export function ScreenFooter({ variant = 'bar', className, children }: ScreenFooterProps) {
  const footerId = useId();
  const { setFooterHeight } = useOverlays();
  const insets = useSafeAreaInsets();
  const margins = use(ScreenMarginsContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    setFooterHeight(footerId, height);
    return () => setFooterHeight(footerId, null);
  }, [footerId, height, isFocused, setFooterHeight]);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      className={cn('gap-3 px-4 pt-3', className)}
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      {variant === 'bar' && <View pointerEvents="none" className="absolute inset-y-0 border-t border-border bg-surface" style={{ left: -margins.left, right: -margins.right }} />}
      {children}
    </View>
  );
}
