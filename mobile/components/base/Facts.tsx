import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '@/hooks/text-scale';
import { space, themedStyles } from '@/theme';
import { Label } from './Label';

/** A label and its value. A false entry is left out. */
export type Fact = [label: string, value: ReactNode] | false | null | undefined;

export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  const styles = useStyles();
  const stacked = useIsCramped();
  return (
    <View>
      {facts
        .filter((fact) => !!fact)
        .map(([label, value], index) => (
          <View
            key={label}
            role="group"
            aria-label={label}
            style={[styles.fact, !stacked && styles.across, index > 0 && styles.divided]}
          >
            <Label variant="detail" style={!stacked && styles.label}>
              {label}
            </Label>
            <View style={[styles.value, !stacked && styles.rest]}>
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
  fact: { minHeight: 40, paddingVertical: space.xs },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  divided: { borderTopWidth: 1, borderTopColor: palette.well },
  label: { width: '34%' },
  value: { alignItems: 'flex-start' },
  rest: { flex: 1 },
  text: { maxWidth: '100%' },
}));
