import type { ScreenTable } from '@/app/screen-table';
import { RequestFormScreen } from './RequestFormScreen';
import { RequestScreen } from './RequestScreen';

export const requestScreens: ScreenTable = {
  Request: RequestScreen,
  RequestForm: RequestFormScreen,
};
