import type { PixelSize } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Takes the room that is left, and tells its content how large that is. */
export function Frame({ children }: { children: (size: PixelSize) => ReactNode }): ReactNode {
  const [size, setSize] = useState<PixelSize>({ width: 0, height: 0 });
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        {size.width > 0 && size.height > 0 && children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
