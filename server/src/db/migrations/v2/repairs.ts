import { dayAt } from '@genba/contract';
import type { Kysely } from 'kysely';
import type { Tables } from '../../tables';
import { companyTable, references, type MigrationStep } from '../ddl';

const repairColumns = [
  '"estimateYen" integer',
  `"estimateFiles" text not null default '[]'`,
  '"costYen" integer',
  '"payer" text',
  '"ownerDecision" text',
  '"ownerAskedOn" text',
  '"ownerDecidedOn" text',
  '"completedOn" text',
  '"ownerSummary" text',
];

/** A repair completed under version 1 takes the day of that step in its history. */
async function fillCompletionDays(db: Kysely<Tables>): Promise<void> {
  const completed = await db
    .selectFrom('repairs')
    .innerJoin('companies', 'companies.id', 'repairs.companyId')
    .select(['repairs.companyId', 'repairs.id', 'repairs.createdAt', 'companies.timeZone'])
    .select((eb) =>
      eb
        .selectFrom('history')
        .select((step) => step.fn.max<string | null>('history.at').as('at'))
        .whereRef('history.companyId', '=', 'repairs.companyId')
        .where('history.recordType', '=', 'repair')
        .whereRef('history.recordId', '=', 'repairs.id')
        .where('history.edits', 'like', '%"field":"status"%')
        .as('completedAt'),
    )
    .where('repairs.status', '=', 'completed')
    .execute();
  for (const { companyId, id, createdAt, completedAt, timeZone } of completed) {
    await db
      .updateTable('repairs')
      .set({ completedOn: dayAt(completedAt ?? createdAt, timeZone) })
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .execute();
  }
}

export const repairChanges: MigrationStep[] = [
  ...repairColumns.map((column) => `alter table "repairs" add column ${column}`),
  fillCompletionDays,
  `create index "repairsWaitingForOwner" on "repairs" ("companyId", "priority", "number") where "ownerDecision" = 'asked'`,

  companyTable(
    'vendors',
    `"name" text not null, "trade" text, "phone" text, unique ("companyId", "name")`,
  ),

  companyTable(
    'estimates',
    `"repairId" text not null, "fileKey" text not null, "uploaderUserId" text not null,
    ${references('repairId', 'repairs')}, ${references('uploaderUserId', 'users')}`,
  ),

  `alter table "requests" add column "repairId" text`,
  `create index "requestsByRepair" on "requests" ("companyId", "repairId") where "repairId" is not null`,
];
