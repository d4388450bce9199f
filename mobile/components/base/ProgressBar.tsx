import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction || 0) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    height: 6,
    marginVertical: 3,
    borderRadius: radius.round,
    backgroundColor: palette.line,
  },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: palette.primary },
}));
