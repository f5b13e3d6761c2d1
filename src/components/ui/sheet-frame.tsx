import type { ReactNode } from 'react';
import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '@/components/layout/use-is-short-window';
import { TRANSITION_DURATION_MS } from './motion';
import { SheetHeaderContext, useSheetEntry } from './sheet-context';
import { SheetHeader } from './sheet-header';
import { useAndroidBack } from './use-android-back';

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };
const TOP_MARGIN = 8;
const BOTTOM_PADDING = 12;

type SheetFrameProps = {
  title: string;
  /** Brings the sheet back after a swipe, while `onRequestDismissal` asks. */
  shouldResistSwipe: boolean;
  onRequestDismissal: () => void;
  children: ReactNode;
};

function SheetBackground() {
  return <View pointerEvents="none" className="absolute inset-0 rounded-t-sheet bg-surface" />;
}

/**
 * Positions and animates a sheet. The keyboard's height is bottom padding of the content, so the sheet grows with the
 * keyboard up to the top of the window, and then its body shrinks. The footer stays above the keyboard either way.
 */
export function SheetFrame({ title, shouldResistSwipe, onRequestDismissal, children }: SheetFrameProps) {
  const { isClosing } = useSheetEntry();
  const sheetRef = useRef<BottomSheet>(null);
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const isFullScreen = useIsShortWindow();
  const keyboardHeight = useKeyboardState(state => state.isVisible ? state.height : 0);
  const [frameHeight, setFrameHeight] = useState(windowHeight);
  const [headerHeight, setHeaderHeight] = useState(0);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  const sidePadding = isFullScreen ? { paddingLeft: insets.left, paddingRight: insets.right } : {};
  const maxContentHeight = frameHeight - insets.top - TOP_MARGIN - headerHeight;

  useAndroidBack(onRequestDismissal, !isClosing);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.forceClose();
    }
  }, [isClosing]);

  function handleSwipeClose() {
    if (shouldResistSwipe) {
      sheetRef.current?.snapToIndex(0);
    }
    onRequestDismissal();
  }

  return (
    <View role="dialog" aria-modal={!isClosing} aria-label={title} aria-hidden={isClosing} onAccessibilityEscape={onRequestDismissal} onLayout={event => setFrameHeight(event.nativeEvent.layout.height)} className="absolute inset-0 overflow-hidden">
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable testID="sheet-scrim" accessible={false} tabIndex={-1} onPress={onRequestDismissal} className="flex-1 bg-scrim" />
      </Animated.View>
      <View pointerEvents="box-none" className={isFullScreen ? 'flex-1' : 'w-full max-w-160 flex-1 self-center'}>
        <SheetHeaderContext value={{ title, sidePadding, isHidden: isFullScreen && keyboardHeight > 0, onLayout: event => setHeaderHeight(event.nativeEvent.layout.height) }}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityLabel={null}
            accessibilityRole={null}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHeader}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enablePanDownToClose
            onClose={isClosing ? undefined : handleSwipeClose}
          >
            <BottomSheetView>
              <View style={{ ...sidePadding, minHeight: isFullScreen ? maxContentHeight : 0, maxHeight: maxContentHeight, paddingBottom: Math.max(keyboardHeight, insets.bottom) + BOTTOM_PADDING }}>
                {children}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </SheetHeaderContext>
      </View>
      {/* Absorbs the second tap of a double tap, which would otherwise reach the scrim or the screen. */}
      {isClosing && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}
