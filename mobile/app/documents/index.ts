import type { ScreenTable } from '@/app/screen-table';
import { DocumentScreen } from './DocumentScreen';
import { MonthVisitsScreen } from './MonthVisitsScreen';
import { OwnerReportsScreen } from './OwnerReportsScreen';

export const documentScreens: ScreenTable = {
  Document: DocumentScreen,
  MonthVisits: MonthVisitsScreen,
  OwnerReports: OwnerReportsScreen,
};
