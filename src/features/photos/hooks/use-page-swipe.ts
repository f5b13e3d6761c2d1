import type { SharedValue } from 'react-native-reanimated';
import type { ZoomTransform } from './use-photo-zoom';
import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '@/components/ui/motion';

type PageSwipeOptions = {
  index: number;
  pageCount: number;
  pageWidth: number;
  zoom: SharedValue<ZoomTransform>;
  onIndexChange: (index: number) => void;
};

const TIMING = { duration: TRANSITION_DURATION_MS };
/** How far the first and the last page can be pulled, in pages. */
const OVERSCROLL = 0.15;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.25;

/** `position` is the index under the frame, and is fractional during a swipe. A zoomed photo does not swipe. */
export function usePageSwipe({ index, pageCount, pageWidth, zoom, onIndexChange }: PageSwipeOptions) {
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, TIMING)), [position, index]);

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-10, 10])
    .onChange(({ changeX }) => {
      'worklet';
      if (zoom.get().scale === 1) {
        position.set(clamp(position.get() - changeX / pageWidth, -OVERSCROLL, pageCount - 1 + OVERSCROLL));
      }
    })
    .onEnd(({ velocityX }, hasCompleted) => {
      'worklet';
      const projectedIndex = Math.round(position.get() - velocityX * FLICK_PROJECTION_SECONDS / pageWidth);
      const isSwipe = hasCompleted && zoom.get().scale === 1;
      const nextIndex = isSwipe ? clamp(projectedIndex, Math.max(0, index - 1), Math.min(pageCount - 1, index + 1)) : index;
      position.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  return { position, gesture };
}
