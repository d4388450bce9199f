import type { ScreenTable } from '@/app/screen-table';
import { MeterFormScreen } from './MeterFormScreen';

export const meterScreens: ScreenTable = { MeterForm: MeterFormScreen };
