import type { MigrationStep } from '../ddl';
import { repairSearchChanges } from './repair-search';

export const syncChanges: MigrationStep[] = [
  `alter table "changes" add column "touched" text`,
  `create index "unreadNotifications" on "notifications" ("companyId", "userId") where "read" = 0`,
  ...repairSearchChanges,
];
