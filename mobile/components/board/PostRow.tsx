import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconRow, Row } from '@/components/base';
import { RowThumbnail } from '@/components/photos/Picture';
import { useFormats } from '@/hooks/formats';
import { useAppNavigation } from '@/hooks/navigation';
import { useAccount } from '@/hooks/workspace';
import type { Shown } from '@/services/cache/overlay';
import { dotted, placeName } from '@/utils/formats';

export const PostRow = memo(function PostRow({ item }: { item: Shown<'posts'> }): ReactNode {
  const { t } = useTranslation();
  const [navigation, format, { user }] = [useAppNavigation(), useFormats(), useAccount()];
  const { done, commentCount } = item;
  const mentionsMe = item.mentions.includes(user.id);
  return (
    <IconRow
      icon="chatbubble-ellipses"
      tone={done ? 'neutral' : 'secondary'}
      leading={
        item.thumbnailUrl && <RowThumbnail url={item.thumbnailUrl} marked={item.thumbnailMarks} />
      }
      title={item.body}
      subtitle={dotted(item.authorName, format.moment(item.createdAt), placeName(item))}
      onPress={() => navigation.push('Post', { id: item.id })}
    >
      {(done || mentionsMe || commentCount > 0) && (
        <Row wrap gap="xs">
          {done && <Badge icon="checkmark" tone="success" label={t('common.done')} />}
          {mentionsMe && <Badge icon="at" tone="secondary" label={t('home.mentionsYou')} />}
          {commentCount > 0 && <Badge label={t('home.postComments', { total: commentCount })} />}
        </Row>
      )}
    </IconRow>
  );
});
