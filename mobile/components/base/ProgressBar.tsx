import type { ReactNode } from 'react';
import { radius, themedStyles } from '@/theme';
import { Box } from './Stack';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction || 0) * 100);
  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Box style={[styles.fill, { width: `${percent}%` }]} />
    </Box>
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
