import type { ScreenTable } from '@/app/screen-table';
import { DocumentScreen } from './DocumentScreen';

export const documentScreens: ScreenTable = { Document: DocumentScreen };
