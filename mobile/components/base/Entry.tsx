import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ownTextScale } from '@/services/device/text-scale';
import {
  CARD_SHADOW,
  radius,
  space,
  textSize,
  themedStyles,
  TOUCH_SIZE,
  usePalette,
} from '@/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';

export interface EntryProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** The look of anything that takes a value. */
export function useEntryStyle(): TextStyle {
  const { well, text } = usePalette();
  return {
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: well,
    color: text,
    fontSize: textSize.md * ownTextScale,
  };
}

/** A text input. Never rewrite its value or set `maxLength`: either breaks Japanese composition on iOS. */
export function Entry({ label, style, ...input }: EntryProps): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={usePalette().textFaint}
      {...input}
      style={[useEntryStyle(), styles.input, input.multiline && styles.multiline, style]}
    />
  );
}

interface SearchBoxProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  /** Outside a card, it is one itself. */
  onGround?: boolean;
}

export function SearchBox({ placeholder, value, onChange, onGround }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.search, onGround && styles.onGround]}>
      <Icon name="search" size={18} color="textFaint" />
      <Entry
        role="searchbox"
        label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.searchInput}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textFaint"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  input: { minHeight: TOUCH_SIZE },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: palette.well,
  },
  onGround: { marginTop: space.xs, backgroundColor: palette.card, boxShadow: CARD_SHADOW },
  searchInput: {
    backgroundColor: 'transparent',
    flex: 1,
    minWidth: 0,
    paddingLeft: space.sm,
    paddingVertical: space.sm,
  },
}));
