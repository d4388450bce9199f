import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '@/theme';
import { Label } from './Label';

/** A label and its value. A false entry is left out. */
export type Fact = [label: string, value: ReactNode] | false | null | undefined;

export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {facts
        .filter((fact) => !!fact)
        .map(([label, value], index) => (
          <View
            key={label}
            role="group"
            aria-label={label}
            style={[styles.fact, index > 0 && styles.divided]}
          >
            <Label variant="detail" style={styles.label}>
              {label}
            </Label>
            <View style={styles.value}>
              {typeof value === 'string' ? (
                <Label selectable style={styles.text}>
                  {value}
                </Label>
              ) : (
                value
              )}
            </View>
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 40,
    paddingVertical: space.xs,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.well },
  label: { width: '34%' },
  value: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
}));
