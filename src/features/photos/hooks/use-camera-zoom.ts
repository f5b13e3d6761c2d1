import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

export const ZOOM_STEP_COUNT = 4;

// `zoom` is a fraction of the device's maximum. That is near 8× on Android, and over 100× on iOS, where the scale is exponential.
const MAX_ZOOM = Platform.OS === 'ios' ? 0.5 : 1;

/** `level` runs from 0 to `ZOOM_STEP_COUNT`. A button moves it by 1, and so does a pinch to twice the distance. */
export function useCameraZoom() {
  const [level, setLevel] = useState(0);
  const changeLevel = (delta: number) => setLevel(currentLevel => clamp(currentLevel + delta, 0, ZOOM_STEP_COUNT));
  const pinchGesture = Gesture.Pinch().runOnJS(true).onChange(({ scaleChange }) => changeLevel(Math.log2(scaleChange)));
  return { level, zoom: level / ZOOM_STEP_COUNT * MAX_ZOOM, changeLevel, pinchGesture };
}
