import type { Post } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, Card, IconRow, Label, Row } from '@/components/base';
import { useMemberNames } from '@/hooks/board/members';
import { usePostActions } from '@/hooks/board/post';
import { useFormats } from '@/hooks/formats';
import { Reactions } from './Reactions';

export function PostCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const [format, nameOf] = [useFormats(), useMemberNames()];
  const { setDone, busy } = usePostActions(post.id);
  const { done, doneAt, doneByName, mentions } = post;
  return (
    <Card>
      <IconRow
        icon="person"
        title={post.authorName}
        subtitle={format.dayAndClock(post.createdAt)}
      />
      <Label selectable>{post.body}</Label>
      {mentions.length > 0 && (
        <Row role="group" aria-label={t('board.mentioned')} wrap gap="xs">
          {mentions.map((id) => (
            <Badge key={id} tone="secondary" label={`@${nameOf(id)}`} />
          ))}
        </Row>
      )}
      <Reactions post={post} />
      {doneAt && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          text={t('board.doneBy', { name: doneByName, time: format.moment(doneAt) })}
        />
      )}
      <Button
        variant="outline"
        icon={done ? 'arrow-undo' : 'checkmark'}
        tone={done ? 'neutral' : 'success'}
        label={t(done ? 'board.reopen' : 'board.markDone')}
        busy={busy}
        onPress={() => setDone(!done)}
      />
    </Card>
  );
}
