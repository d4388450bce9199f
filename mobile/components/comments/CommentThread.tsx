import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  DeliveryBadge,
  Entry,
  IconButton,
  IconCircle,
  Label,
  Loaded,
  Row,
  SectionCard,
} from '@/components/base';
import { useCommentForm, useComments, type CommentParent } from '@/hooks/data/comments';
import { useFormats } from '@/hooks/formats';
import type { EntryPlace } from '@/services/outbox/entries';
import { TOUCH_SIZE } from '@/theme';

export function CommentThread(parent: CommentParent): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  return (
    <SectionCard title={t('common.comments')}>
      <Loaded from={useComments(parent)}>
        {(comments) =>
          comments.length === 0 ? (
            <Label variant="detail">{t('common.noComments')}</Label>
          ) : (
            comments.map(({ id, authorName, body, createdAt, delivery }) => (
              <Row key={id} gap="md" style={styles.comment}>
                <IconCircle name="person" />
                <Column grow gap="xs">
                  <Row wrap>
                    <Label variant="strong">{authorName}</Label>
                    <Label variant="caption">{format.moment(createdAt)}</Label>
                    <DeliveryBadge delivery={delivery} />
                  </Row>
                  <Label selectable>{body}</Label>
                </Column>
              </Row>
            ))
          )
        }
      </Loaded>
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
  const prompt = t('common.writeComment');
  return (
    <>
      <Entry
        multiline
        label={prompt}
        placeholder={prompt}
        value={body}
        onChangeText={setBody}
        style={[styles.input, body === '' && styles.oneLine]}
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
  input: { flex: 1, minHeight: TOUCH_SIZE, maxHeight: 120 },
  oneLine: { height: TOUCH_SIZE + 2 },
});
