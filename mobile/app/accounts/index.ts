import type { ScreenTable } from '@/app/screen-table';
import { PasswordScreen } from './PasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export const accountScreens: ScreenTable = {
  Settings: SettingsScreen,
  Password: PasswordScreen,
};
