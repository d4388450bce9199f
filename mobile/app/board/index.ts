import type { ScreenTable } from '@/app/screen-table';
import { PostFormScreen } from './PostFormScreen';
import { PostScreen } from './PostScreen';
import { PostsScreen } from './PostsScreen';

export const boardScreens: ScreenTable = {
  Posts: PostsScreen,
  Post: PostScreen,
  PostForm: PostFormScreen,
};
