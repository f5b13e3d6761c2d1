import type { ReactNode } from 'react';
import type { LayoutChangeEvent, TextInput } from 'react-native';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsShortWindow } from '@/components/layout/use-is-short-window';
import { FocusedFieldContext } from './sheet-context';

const FOCUSED_FIELD_MARGIN = 32;

/** The scrolling part of a sheet. When the keyboard shortens it, the focused field is scrolled back into view. */
export function SheetBody({ children }: { children: ReactNode }) {
  const isShortWindow = useIsShortWindow();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [focusedField, setFocusedField] = useState<TextInput | null>(null);

  function revealFocusedField({ nativeEvent: { layout: viewport } }: LayoutChangeEvent) {
    if (contentRef.current === null) {
      return;
    }
    focusedField?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollViewRef.current?.scrollTo({ y: Math.min(top, Math.max(0, top + height + FOCUSED_FIELD_MARGIN - viewport.height)) });
    });
  }

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} onLayout={revealFocusedField} className={isShortWindow ? 'shrink grow' : 'shrink grow-0'}>
      <View ref={contentRef} collapsable={false} className="gap-3 px-4 pt-1 pb-3">
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
