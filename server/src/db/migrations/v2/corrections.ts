export const correctionChanges: string[] = [
  `alter table "meterReadings" add column "voidedAt" text`,
  `alter table "posts" add column "editedAt" text`,
  `alter table "posts" add column "removedAt" text`,
  `alter table "comments" add column "editedAt" text`,
  `alter table "comments" add column "removedAt" text`,
  `create index "notificationsByTarget" on "notifications" ("companyId", "targetId")`,
];
