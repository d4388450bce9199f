import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  DeliveryBadge,
  Entry,
  IconButton,
  IconCircle,
  Label,
  RefreshFailure,
  Row,
  SectionCard,
} from '@/components/base';
import { useCommentForm, useComments, type CommentParent } from '@/hooks/data/comments';
import { useFormats } from '@/hooks/formats';
import { useTextScale } from '@/hooks/text-scale';
import type { Shown } from '@/services/cache/overlay';
import type { EntryPlace } from '@/services/outbox/entries';
import { space, TOUCH_SIZE } from '@/theme';

const LINE = 22;

const Comment = memo(function Comment({ comment }: { comment: Shown<'comments'> }): ReactNode {
  const { authorName, body, createdAt, delivery } = comment;
  const format = useFormats();
  return (
    <Row gap="md" style={styles.comment}>
      <IconCircle name="person" />
      <Column grow gap="xs">
        <Row wrap gap="xs">
          <Label variant="strong" style={styles.author}>
            {authorName}
          </Label>
          <Label variant="caption">{format.moment(createdAt)}</Label>
          <DeliveryBadge delivery={delivery} />
        </Row>
        <Label selectable>{body}</Label>
      </Column>
    </Row>
  );
});

export function CommentThread(parent: CommentParent): ReactNode {
  const { t } = useTranslation();
  const thread = useComments(parent);
  const { data: comments, error } = thread;
  const nothing = comments ? 'noComments' : error ? 'commentsNotLoaded' : 'loading';
  return (
    <SectionCard title={t('common.comments')}>
      <RefreshFailure {...thread} />
      {!comments?.length && <Label variant="detail">{t(`common.${nothing}`)}</Label>}
      {comments?.map((comment) => (
        <Comment key={comment.id} comment={comment} />
      ))}
    </SectionCard>
  );
}

/** Goes in the page's footer. `place` names the comment in the outbox. */
export function CommentComposer({
  place,
  ...parent
}: CommentParent & { place: EntryPlace | null }): ReactNode {
  const { t } = useTranslation();
  const { body, setBody, send } = useCommentForm(parent, place);
  // A browser would make an empty one two lines high.
  const oneLine = { height: 2 * space.md + LINE * useTextScale() };
  const prompt = t('common.writeComment');
  return (
    <>
      <Entry
        multiline
        label={prompt}
        placeholder={prompt}
        value={body}
        onChangeText={setBody}
        style={[styles.input, body === '' && oneLine]}
      />
      <IconButton
        icon="send"
        label={t('common.send')}
        disabled={body.trim() === ''}
        onPress={send}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comment: { alignItems: 'flex-start' },
  author: { flexShrink: 1, marginRight: space.xs },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_SIZE, maxHeight: 120 },
});
