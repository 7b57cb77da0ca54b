import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../utils/pageGeometry';

/** Returns a view's size, once it is laid out, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>();
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      // A screen under another one can report an empty layout.
      if (layout.width > 0) {
        setSize({ width: layout.width, height: layout.height });
      }
    },
  ];
}
