import type { MigrationStep } from '../ddl';

export const syncChanges: MigrationStep[] = [
  `alter table "changes" add column "touched" text`,
  `create index "unreadNotifications" on "notifications" ("companyId", "userId") where "read" = 0`,
];
