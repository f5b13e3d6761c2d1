import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glow } from './glow';
import { ScreenMarginsContext } from './screen-margins-context';

const MAX_CONTENT_WIDTHS = { form: 640, content: 960, full: Infinity };

type ScreenProps = { width?: keyof typeof MAX_CONTENT_WIDTHS; children: ReactNode };

/** The background and the top and side insets. `ScreenFooter` or `ScreenScrollView` adds the bottom inset. */
export function Screen({ width = 'content', children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - insets.left - insets.right;
  const centeringMargin = Math.max(0, safeWidth - MAX_CONTENT_WIDTHS[width]) / 2;
  const margins = { left: insets.left + centeringMargin, right: insets.right + centeringMargin };
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <Glow />
      <ScreenMarginsContext value={margins}>
        <View className="flex-1" style={{ marginTop: insets.top, marginLeft: margins.left, marginRight: margins.right }}>{children}</View>
      </ScreenMarginsContext>
    </View>
  );
}
