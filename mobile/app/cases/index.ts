import type { ScreenTable } from '@/app/screen-table';
import { CaseScreen } from './CaseScreen';

export const caseScreens: ScreenTable = { Case: CaseScreen };
