import { companyTable } from '../ddl';

export const recoveryChanges: string[] = [
  `alter table "companies" add column "restored" text`,
  companyTable('journal', `"kind" text not null, "entry" text not null`, ['id', 'kind']),
];
