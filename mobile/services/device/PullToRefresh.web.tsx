import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';

const PULL_TO_REFRESH_PX = 70;

/** React Native for Web's RefreshControl does nothing. Like it, this one wraps its scroll view. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactNode {
  const frame = useRef<View>(null);
  const [armed, setArmed] = useState(false);

  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { passive: true, signal: listening.signal };
    let startY: number | null = null;
    let pulled = false;
    const start = ({ touches }: TouchEvent): void => {
      startY = element.firstElementChild?.scrollTop === 0 ? (touches[0]?.clientY ?? null) : null;
    };
    const move = ({ touches }: TouchEvent): void => {
      pulled = startY !== null && (touches[0]?.clientY ?? 0) - startY > PULL_TO_REFRESH_PX;
      setArmed(pulled);
    };
    const end = (): void => {
      if (pulled) void onRefresh?.();
      pulled = false;
      setArmed(false);
    };
    element.addEventListener('touchstart', start, options);
    element.addEventListener('touchmove', move, options);
    element.addEventListener('touchend', end, options);
    return () => listening.abort();
  }, [onRefresh]);

  return (
    <View ref={frame} style={styles.frame}>
      {children}
      {(armed || refreshing) && (
        <ActivityIndicator color={tintColor} style={styles.spinner} aria-hidden />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  spinner: { position: 'absolute', top: 12, alignSelf: 'center' },
});
