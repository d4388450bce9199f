import type { ScreenTable } from '@/app/screen-table';
import { RepairArrangeScreen } from './RepairArrangeScreen';
import { RepairCompleteScreen } from './RepairCompleteScreen';
import { RepairEditScreen } from './RepairEditScreen';
import { RepairMoneyScreen } from './RepairMoneyScreen';
import { RepairIntakeScreen } from './RepairIntakeScreen';
import { RepairScreen } from './RepairScreen';

export const repairScreens: ScreenTable = {
  Repair: RepairScreen,
  RepairArrange: RepairArrangeScreen,
  RepairComplete: RepairCompleteScreen,
  RepairEdit: RepairEditScreen,
  RepairMoney: RepairMoneyScreen,
  RepairIntake: RepairIntakeScreen,
};
