import { companyTable, references } from '../ddl';

const textColumns = [
  'owner',
  'ownerCode',
  'patrolPlan',
  'cleaningPlan',
  'patrolVendor',
  'cleaningVendor',
].map((name) => `"${name}" text`);

export const visitChanges: string[] = [
  ...textColumns.map((column) => `alter table "properties" add column ${column}`),
  `alter table "properties" add column "planHistory" text not null default '[]'`,
  `alter table "comments" add column "mentions" text not null default '[]'`,
  `alter table "templates" add column "items" text`,
  `alter table "templates" add column "adds" integer not null default 0`,
  `alter table "reports" add column "vendor" text`,

  companyTable(
    'propertyTerms',
    `"month" text not null, ${textColumns.join(', ')}, "assigneeId" text,
    "patrolEveryDays" integer, "cleaningEveryDays" integer, "archived" integer not null,
    ${references('id', 'properties')}`,
    ['id', 'month'],
  ),
  // When a building was imported is not known, so its intervals count from the company's start.
  `insert into "propertyTerms"
    ("companyId", "id", "month", "assigneeId", "patrolEveryDays", "cleaningEveryDays", "archived")
    select "companyId", "properties"."id", substr("companies"."createdAt", 1, 7), "assigneeId",
      "patrolEveryDays", "cleaningEveryDays", "archived"
    from "properties" join "companies" on "companies"."id" = "companyId"`,
  `update "properties" set "planHistory" =
    '[{"month":"' || (select substr("createdAt", 1, 7) from "companies" where "id" = "companyId")
    || '","patrol":' || coalesce(cast("patrolEveryDays" as text), 'null')
    || ',"cleaning":' || coalesce(cast("cleaningEveryDays" as text), 'null') || '}]'
    where "archived" = 0 and coalesce("patrolEveryDays", "cleaningEveryDays") is not null`,
];
