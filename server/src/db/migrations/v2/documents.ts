import { companyTable, references } from '../ddl';

const ofProperty = references('id', 'properties');

export const documentChanges: string[] = [
  `alter table "apiKeys" add column "vendor" text`,

  companyTable('letterheads', `"phone" text, "address" text, "logo" text`),

  companyTable('formerTenants', `"tenantLabel" text not null, ${ofProperty}`, [
    'id',
    'tenantLabel',
  ]),

  companyTable(
    'occupancies',
    `"day" text not null, "unitCount" integer not null, "occupiedCount" integer not null, ${ofProperty}`,
    ['id', 'day'],
  ),
  // Version 1 kept only the present counts, so their history starts with the upgrade.
  `insert into "occupancies" ("companyId", "id", "day", "unitCount", "occupiedCount")
    select "companyId", "id", cast(current_date as text), "unitCount", "occupiedCount"
    from "properties" where "unitCount" > 0`,
];
