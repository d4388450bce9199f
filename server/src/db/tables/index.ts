import type { CoreTables, GlobalTables } from './core';
import type { ImportTables } from './imports';
import type { WebhookTables } from './webhooks';

export type CompanyTables = CoreTables & ImportTables & WebhookTables;
export type Tables = CompanyTables & GlobalTables;
