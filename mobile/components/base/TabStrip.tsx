import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tapFeedback } from '@/services/device/haptics';
import { space, themedStyles } from '@/theme';
import { widthOf } from '@/utils/formats';
import { Label } from './Label';
import type { SegmentedProps } from './Segmented';
import { Touchable } from './Touchable';

/** Labels that are wider than this in all, in half-width characters, are set smaller. */
const ROOMY_LABELS = 36;

/** One line of tabs along the foot of a header card. A label may break after a slash. */
export function TabStrip<Value extends string>(props: SegmentedProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const isCrowded = widthOf(options.map((option) => option.label).join('')) > ROOMY_LABELS;
  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => {
              tapFeedback();
              onChange(option.value);
            }}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Label
              variant={isCrowded ? 'caption' : 'detail'}
              centered
              bold={chosen}
              color={chosen ? 'primary' : 'text'}
            >
              {option.label.replace('/', '/\n')}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    marginHorizontal: -space.md,
    marginBottom: -space.sm,
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  tab: { flexGrow: 1, borderBottomWidth: 3, borderBottomColor: 'transparent' },
  chosen: { borderBottomColor: palette.primary },
}));
