import { found, Refusal } from '../../refusal';
import type { Runtime } from '../../runtime';
import type { CompanyRecord, Reader, Write } from '../../scope/scope';
import { companyColumns } from './companies';
import { hashSecret, newSecret } from './secrets';

/** A key's first characters are its id, so whoever holds a key can tell which one to revoke. */
const KEY_ID_LENGTH = 11;

export interface KeyEntry {
  id: string;
  name: string | null;
  createdAt: string;
}

export async function addKey(write: Write, name: string | null = null): Promise<string> {
  const key = newSecret('gk');
  const id = key.slice(0, KEY_ID_LENGTH);
  await write.db
    .insertInto('apiKeys')
    .values({ id, name, keyHash: hashSecret(key), createdAt: write.now() })
    .execute();
  return key;
}

export function listKeys({ db }: Reader): Promise<KeyEntry[]> {
  return db
    .selectFrom('apiKeys')
    .select(['id', 'name', 'createdAt'])
    .orderBy('createdAt')
    .execute();
}

export async function revokeKey({ db }: Write, idOrKey: string): Promise<void> {
  const id = idOrKey.slice(0, KEY_ID_LENGTH);
  const revoked = await db
    .deleteFrom('apiKeys')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  found(revoked, `key: "${id}"`);
}

export async function authenticateKey(runtime: Runtime, key: string): Promise<CompanyRecord> {
  const company = await runtime.database.reader
    .selectFrom('apiKeys')
    .innerJoin('companies', 'companies.id', 'apiKeys.companyId')
    .select(companyColumns)
    .where('keyHash', '=', hashSecret(key))
    .executeTakeFirst();
  if (!company)
    throw new Refusal('invalid_key', 'Send a key from "genba key add" as a bearer token');
  return company;
}
