import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';

/** Leaves room for the focused field's error message above the keyboard. */
const KEYBOARD_OFFSET = 56;

/** `className` styles the content. */
export function ScreenScrollView({ className, children }: { className?: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <View className={cn('grow gap-3 px-4 pb-4', className)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
