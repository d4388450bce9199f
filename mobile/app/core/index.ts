import type { ScreenTable } from '@/app/screen-table';
import { PropertyScreen } from './PropertyScreen';
import { RenewalsScreen } from './RenewalsScreen';
import { UnitScreen } from './UnitScreen';

export const coreScreens: ScreenTable = {
  Property: PropertyScreen,
  Unit: UnitScreen,
  Renewals: RenewalsScreen,
};
