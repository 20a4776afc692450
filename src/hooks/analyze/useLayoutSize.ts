import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/types/geometry.types';

/** A view's size, and its `onLayout`. A screen that is hidden keeps its last size. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, onLayout];
}
