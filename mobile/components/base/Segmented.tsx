import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tapFeedback } from '@/services/device/haptics';
import {
  filledWith,
  radius,
  space,
  styleMaker,
  themedStyles,
  usePalette,
  type Tone,
} from '@/theme';
import { Label } from './Label';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** The colour when chosen. */
  tone?: Tone;
}

export interface SegmentedProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Wraps into rows of this many. */
  columns?: number;
}

const shareOfRow = styleMaker((columns: number) => ({
  flexBasis: `${Math.floor(100 / columns)}%`,
}));

export function Segmented<Value extends string | boolean>(props: SegmentedProps<Value>): ReactNode {
  const { label, options, value, onChange, columns = options.length } = props;
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => {
              tapFeedback();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              shareOfRow(columns),
              chosen && filledWith(palette[option.tone ?? 'primary']),
            ]}
          >
            <Label
              variant="detail"
              centered
              bold={chosen}
              color={chosen ? 'onTone' : 'text'}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: palette.well,
  },
  segment: { flexGrow: 1, padding: space.xs, borderRadius: radius.md },
}));
