import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Label } from '@/components/base';
import { radius, space, themedStyles } from '@/theme';

/** A stop's place in the round, or a tick once it is done. */
export function StopNumber({ number, isDone }: { number: number; isDone: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.disc, isDone && styles.done]}>
      {isDone ? (
        <Icon name="checkmark" color="onTone" />
      ) : (
        <Label variant="strong" color="onTone" maxFontSizeMultiplier={1.2}>
          {number}
        </Label>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.primary,
  },
  done: { backgroundColor: palette.success },
}));
