import type { ScreenTable } from '@/app/screen-table';
import { OutboxScreen } from './OutboxScreen';

export const outboxScreens: ScreenTable = { Outbox: OutboxScreen };
