import type { ScreenTable } from '@/app/screen-table';
import { ReportFormScreen } from './ReportFormScreen';

export const reportScreens: ScreenTable = { ReportForm: ReportFormScreen };
