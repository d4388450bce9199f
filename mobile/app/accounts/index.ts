import type { ScreenTable } from '@/app/screen-table';
import { InboxScreen } from './InboxScreen';
import { PasswordScreen } from './PasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export const accountScreens: ScreenTable = {
  Inbox: InboxScreen,
  Settings: SettingsScreen,
  Password: PasswordScreen,
};
