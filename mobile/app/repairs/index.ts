import type { ScreenTable } from '@/app/screen-table';
import { RepairIntakeScreen } from './RepairIntakeScreen';
import { RepairScreen } from './RepairScreen';

export const repairScreens: ScreenTable = {
  Repair: RepairScreen,
  RepairIntake: RepairIntakeScreen,
};
