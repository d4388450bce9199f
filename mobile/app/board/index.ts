import type { ScreenTable } from '@/app/screen-table';
import { MessageEditScreen } from './MessageEditScreen';
import { PostFormScreen } from './PostFormScreen';
import { PostScreen } from './PostScreen';
import { PostsScreen } from './PostsScreen';

export const boardScreens: ScreenTable = {
  Posts: PostsScreen,
  Post: PostScreen,
  MessageEdit: MessageEditScreen,
  PostForm: PostFormScreen,
};
