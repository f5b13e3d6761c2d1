import type { LayoutChangeEvent } from 'react-native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_WIDTH = 340;

/** The number of cards that fit side by side in the view that receives `onLayout`. Large text widens the columns. */
export function useColumnCount(minColumnWidth = MIN_COLUMN_WIDTH) {
  const { fontScale } = useWindowDimensions();
  const [columnCount, setColumnCount] = useState(1);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen can report a width of 0.
    if (layout.width > 0) {
      setColumnCount(Math.max(1, Math.floor(layout.width / (minColumnWidth * Math.max(1, fontScale)))));
    }
  }

  return { columnCount, onLayout };
}
