import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column, IconCircle, Label, Row, Touchable } from '@/components/base';
import { NewsBadge } from '@/components/inbox/NewsBadge';
import { RowThumbnail } from '@/components/photos/Picture';
import { useFormats } from '@/hooks/formats';
import { useAppNavigation } from '@/hooks/navigation';
import { useAccount } from '@/hooks/workspace';
import type { Shown } from '@/services/records/changes';
import { space } from '@/theme';
import { placeName } from '@/utils/formats';

export const PostRow = memo(function PostRow({ item }: { item: Shown<'posts'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormats();
  const { user } = useAccount();
  const { done, commentCount, thumbnailUrl } = item;
  const mentionsMe = item.mentions.includes(user.id);
  const place = placeName(item);
  return (
    <Touchable onPress={() => navigation.push('Post', { id: item.id })} style={styles.post}>
      <Row gap="md">
        <IconCircle name="chatbubble-ellipses" tone={done ? 'neutral' : 'secondary'} />
        <Column grow style={styles.byline}>
          <Label variant="strong" numberOfLines={1}>
            {item.authorName}
          </Label>
          <Label variant="caption">{format.moment(item.createdAt)}</Label>
        </Column>
        <NewsBadge recordId={item.id} />
      </Row>
      <Row gap="md">
        <Label numberOfLines={3} color={done ? 'textSoft' : 'text'} style={styles.body}>
          {item.body}
        </Label>
        {thumbnailUrl && <RowThumbnail url={thumbnailUrl} marked={item.thumbnailMarks} />}
      </Row>
      {(done || mentionsMe || place !== '' || commentCount > 0) && (
        <Row wrap gap="xs">
          {done && <Badge icon="checkmark" tone="success" label={t('common.done')} />}
          {mentionsMe && <Badge icon="at" tone="secondary" label={t('board.mentionsYou')} />}
          {place !== '' && <Badge icon="business" label={place} />}
          {commentCount > 0 && <Badge label={t('board.comments', { total: commentCount })} />}
        </Row>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  post: { gap: space.sm, paddingVertical: space.xs },
  byline: { gap: 0 },
  body: { flex: 1 },
});
