import type { ReactNode } from 'react';
import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { SelectedLayoutContext } from './selected-layout-context';

// Leaves the edge of the next option in view.
const TRAILING_MARGIN = 32;

/** A horizontal row of options that scrolls its selected option into view. */
export function OptionScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [selectedRightEdge, setSelectedRightEdge] = useState(0);

  useEffect(() => {
    const minOffset = selectedRightEdge + TRAILING_MARGIN - viewportWidth;
    if (viewportWidth > 0 && minOffset > scrollOffsetRef.current) {
      scrollViewRef.current?.scrollTo({ x: minOffset, animated: false });
    }
  }, [selectedRightEdge, viewportWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="gap-2 px-4"
      scrollEventThrottle={16}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.x;
      }}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
    >
      <SelectedLayoutContext value={({ nativeEvent: { layout } }) => setSelectedRightEdge(layout.x + layout.width)}>{children}</SelectedLayoutContext>
    </ScrollView>
  );
}
