import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Press, type PressProps } from '@/services/device/elements';
import { TOUCH_SIZE } from '@/theme';

/** Anything tappable: big enough for a thumb, and it shows the press. */
export function Touchable({ style, role = 'button', ...press }: PressProps): ReactNode {
  return <Press {...press} role={role} style={[styles.target, style]} />;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
});
