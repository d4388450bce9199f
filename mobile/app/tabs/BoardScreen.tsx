import type { ReactNode } from 'react';
import { PostFeed } from '@/components/board/PostFeed';
import { OutboxCount } from '@/components/outbox/OutboxCount';

export function BoardScreen(): ReactNode {
  return <PostFeed accessories={<OutboxCount />} />;
}
