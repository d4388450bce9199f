import type { CoreTables, GlobalTables } from './core';
import type { DocumentTables } from './documents';
import type { ImportTables } from './imports';
import type { RecoveryTables } from './recovery';
import type { RepairTables } from './repairs';
import type { WebhookTables } from './webhooks';

export type CompanyTables = CoreTables &
  DocumentTables &
  ImportTables &
  RecoveryTables &
  RepairTables &
  WebhookTables;
export type Tables = CompanyTables & GlobalTables;
