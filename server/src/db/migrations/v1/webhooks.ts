import { companyTable } from '../ddl';

export const webhookSchema: string[] = [
  companyTable(
    'webhooks',
    `"url" text not null, "secret" text not null, "position" bigint not null,
    "notBefore" text not null, "holder" text, "failures" integer not null default 0,
    "lastError" text, "createdAt" text not null, unique ("companyId", "url")`,
  ),
];
