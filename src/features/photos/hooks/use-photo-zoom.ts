import type { ShownPhoto } from './use-photos';
import type { ImageSize } from '@/lib/photos/photo-services';
import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '@/components/ui/motion';

/** `x` and `y` move the scaled image away from the center of the frame. */
export type ZoomTransform = { scale: number; x: number; y: number };

export const NO_ZOOM: ZoomTransform = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 3;
const MAX_SCALE = 6;
/** A smaller zoom is not visible, yet it would block the swipe. */
const MIN_KEPT_SCALE = 1.1;
const TIMING = { duration: TRANSITION_DURATION_MS };

/** Keeps the image's edges from moving inside the frame. */
function limitTransform({ scale, x, y }: ZoomTransform, image: ImageSize, frame: ImageSize): ZoomTransform {
  'worklet';
  const shownScale = scale * Math.min(frame.width / image.width, frame.height / image.height);
  const maxX = Math.max(0, (image.width * shownScale - frame.width) / 2);
  const maxY = Math.max(0, (image.height * shownScale - frame.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales about `point`, so that the detail under the fingers stays there. */
function scaleAboutPoint(transform: ZoomTransform, targetScale: number, point: { x: number; y: number }, frame: ImageSize): ZoomTransform {
  'worklet';
  const scale = clamp(targetScale, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const pointX = point.x - frame.width / 2;
  const pointY = point.y - frame.height / 2;
  return { scale, x: pointX - (pointX - transform.x) * ratio, y: pointY - (pointY - transform.y) * ratio };
}

/** Pinch, double tap and drag for one photo. The zoom resets when the photo or the frame changes. */
export function usePhotoZoom({ id, width, height, fileUri }: ShownPhoto, frame: ImageSize) {
  const transform = useSharedValue(NO_ZOOM);
  const image = { width, height };
  const hasImage = fileUri !== null;
  useEffect(() => transform.set(NO_ZOOM), [transform, id, frame]);

  const pinch = Gesture.Pinch().enabled(hasImage).onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    const current = transform.get();
    transform.set(limitTransform(scaleAboutPoint(current, current.scale * scaleChange, { x: focalX, y: focalY }, frame), image, frame));
  }).onEnd(() => {
    'worklet';
    if (transform.get().scale < MIN_KEPT_SCALE) {
      transform.set(withTiming(NO_ZOOM, TIMING));
    }
  });

  const drag = Gesture.Pan().enabled(hasImage).averageTouches(true).onChange(({ changeX, changeY }) => {
    'worklet';
    const { scale, x, y } = transform.get();
    transform.set(limitTransform({ scale, x: x + changeX, y: y + changeY }, image, frame));
  });

  const doubleTap = Gesture.Tap().enabled(hasImage).numberOfTaps(2).maxDistance(20).onEnd((point) => {
    'worklet';
    const current = transform.get();
    const target = scaleAboutPoint(current, current.scale > 1 ? 1 : DOUBLE_TAP_SCALE, point, frame);
    transform.set(withTiming(limitTransform(target, image, frame), TIMING));
  });

  return { transform, gestures: [pinch, drag, doubleTap] };
}
