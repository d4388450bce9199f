import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { useIsInFront } from '@/hooks/navigation';
import { useBackCloses } from '@/hooks/back-button';

interface ModalLayerProps {
  label: string;
  /** Android's back button, or a browser's Back or Escape. */
  onClose: () => void;
  animation?: 'none' | 'fade';
  children: ReactNode;
}

// iOS may refuse a modal while the last one is leaving, and React Native does not try again.
const waitsItsTurn = Platform.OS === 'ios';
const LEAVING_MS = { none: 100, fade: 500 };
let lastGoneAt = 0;

/**
 * A see-through layer over the whole screen, bars included. Open while it is mounted, except that
 * it steps aside while a notification or a link has put another screen in front of its own.
 */
export function ModalLayer(props: ModalLayerProps): ReactNode {
  return useIsInFront() && <Layer {...props} />;
}

function Layer(props: ModalLayerProps): ReactNode {
  const { label, onClose, animation = 'none', children } = props;
  useBackCloses(onClose);
  const [visible, setVisible] = useState(!waitsItsTurn);

  useLayoutEffect(() => {
    if (!waitsItsTurn) return undefined;
    const turn = setTimeout(() => setVisible(true), Math.max(0, lastGoneAt - performance.now()));
    return () => {
      clearTimeout(turn);
      lastGoneAt = performance.now() + LEAVING_MS[animation];
    };
  }, [animation]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      // A browser's modal takes the focus when its fade ends, even from a dialog opened meanwhile.
      animationType={Platform.OS === 'web' ? 'none' : animation}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
