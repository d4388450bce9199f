import type { ScreenTable } from '@/app/screen-table';
import { EventFormScreen } from './EventFormScreen';

export const scheduleScreens: ScreenTable = { EventForm: EventFormScreen };
