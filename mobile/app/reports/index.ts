import type { ScreenTable } from '@/app/screen-table';
import { ReportAmendmentScreen } from './ReportAmendmentScreen';
import { ReportFormScreen } from './ReportFormScreen';
import { ReportScreen } from './ReportScreen';
import { RoundScreen } from './RoundScreen';

export const reportScreens: ScreenTable = {
  Report: ReportScreen,
  ReportForm: ReportFormScreen,
  ReportAmendment: ReportAmendmentScreen,
  Round: RoundScreen,
};
