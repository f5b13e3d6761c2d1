import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tv } from 'tailwind-variants';
import { Glow } from './glow';

const contentStyles = tv({
  base: 'w-full flex-1 self-center',
  variants: { width: { form: 'max-w-160', content: 'max-w-240', full: '' } },
});

type ScreenProps = { width?: 'form' | 'content' | 'full'; className?: string; children: ReactNode };

/** The background and the top and side insets. `ScreenFooter` or `ScreenScrollView` adds the bottom inset. */
export function Screen({ width = 'content', className, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-background" style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <Glow />
      <View className={contentStyles({ width, className })}>{children}</View>
    </View>
  );
}
