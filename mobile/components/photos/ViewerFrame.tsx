import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Feedback,
  Label,
  ModalLayer,
  Touchable,
  type IconName,
  type LabelProps,
} from '@/components/base';
import { viewerColors, space } from '@/theme';

interface ViewerFrameProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The whole screen in black, for looking at a photo. Open while it is mounted. */
export function ViewerFrame({ label, onClose, children }: ViewerFrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <ModalLayer label={label} onClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.ground}>
        <KeyboardAvoidingView behavior="padding" style={[styles.ground, { paddingTop: top }]}>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      <Feedback />
    </ModalLayer>
  );
}

export function LightLabel({ style, ...label }: LabelProps): ReactNode {
  return <Label {...label} style={[styles.text, style]} />;
}

interface LightButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Shows the label under the icon, and shares a row with its neighbours. */
  labelled?: boolean;
  disabled?: boolean;
}

export function LightButton({ icon, label, labelled, ...touch }: LightButtonProps): ReactNode {
  return (
    <Touchable {...touch} aria-label={label} style={[styles.button, labelled && styles.labelled]}>
      <Ionicons name={icon} size={24} color={viewerColors.text} aria-hidden />
      {labelled && (
        <LightLabel variant="caption" centered maxFontSizeMultiplier={1.3}>
          {label}
        </LightLabel>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: viewerColors.ground },
  text: { color: viewerColors.text },
  button: { alignItems: 'center' },
  labelled: { flex: 1, paddingVertical: space.xs },
});
