import type { ReactNode } from 'react';
import { PostFeed } from '@/components/board/PostFeed';
import type { ScreenProps } from '@/hooks/navigation';

export function PostsScreen({ route }: ScreenProps<'Posts'>): ReactNode {
  return <PostFeed place={route.params} />;
}
