import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import type { Size } from './zoomTransform';

interface ViewportProps extends Omit<ViewProps, 'children'> {
  children: (size: Size) => ReactNode;
}

/** Fills its parent, clips, and renders `children` once its size is known. */
export function Viewport({ children, style, ...props }: ViewportProps) {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    const hasChanged = width !== size?.width || height !== size.height;
    // A screen that another one covers may report an empty size.
    if (hasChanged && width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View style={[styles.viewport, style]} onLayout={updateSize} {...props}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
