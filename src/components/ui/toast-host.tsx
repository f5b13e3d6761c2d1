import type { MessageComponentProps } from 'react-native-flash-message';
import { View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useOverlays } from './overlay-store';

function ToastMessage({ message, renderCustomContent }: MessageComponentProps) {
  return <View className="w-full max-w-130 self-center p-3">{renderCustomContent?.({ message: message.message })}</View>;
}

/** Shows the toast above the screen's footer or the keyboard, or at the top while a sheet is open. */
export function ToastHost({ isAtTop }: { isAtTop: boolean }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const footerHeight = useStore(useOverlays().store, state => Math.max(0, ...Object.values(state.footerHeights)));
  const keyboardHeight = useKeyboardState(state => state.isVisible ? state.height : 0);
  return (
    <View pointerEvents="box-none" className="absolute" style={{ top, left, right, bottom: Math.max(bottom, footerHeight, keyboardHeight) }}>
      {/* The library's own hide animation removes a message that is shown while it runs. */}
      <FlashMessage position={isAtTop ? 'top' : 'bottom'} animated={false} hideOnPress={false} MessageComponent={ToastMessage} />
    </View>
  );
}
