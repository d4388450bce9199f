import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Label, Touchable } from '@/components/base';
import { useUnreadCount } from '@/hooks/inbox/inbox';
import { useAppNavigation } from '@/hooks/navigation';
import { radius, space, themedStyles } from '@/theme';

const MOST_SHOWN = 99;

export function InboxBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const unread = useUnreadCount();
  const total = unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread;
  return (
    <Touchable
      aria-label={unread > 0 ? t('inbox.withUnread', { total }) : t('inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
      style={styles.bell}
    >
      <Icon name="notifications-outline" size={24} />
      {unread > 0 && (
        <View style={styles.count}>
          <Label variant="caption" bold centered color="onTone" maxFontSizeMultiplier={1.2}>
            {total}
          </Label>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  bell: { alignItems: 'center' },
  count: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: palette.danger,
  },
}));
