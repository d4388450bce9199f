// Writes the current version's sample database, media and backup. Once a version is released, its
// samples never change: they stand for what companies have on disk.
//   npx tsx server/test/stored-formats/make-server-data.ts
import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { SCHEMA_VERSION } from '../../src/db/migrations';
import { backUp } from '../../src/operations/backup/backup';
import { succeeded } from '../support/client';
import { testPhoto } from '../support/images';
import { startWorld } from '../support/world';

const folder = join(import.meta.dirname, `server-v${SCHEMA_VERSION}`);
rmSync(folder, { recursive: true, force: true });
mkdirSync(folder);

const world = await startWorld();
const { sato, suzuki, office } = await world.addCompany({ code: 'aoba' });
const load = async (kind, row) => succeeded(await office.post(`/back-office/imports/${kind}`, { rows: [row] }));
await load('properties', { code: 'P1', name: 'メゾン髙橋', address: '練馬区青葉町1-2-3', lat: 35.7378, lng: 139.6542 });
await load('units', { propertyCode: 'P1', number: '0101', status: 'occupied', rentYen: 85_000 });
const [{ id: unitId, propertyId }] = await sato.list('/units');

const image = await testPhoto({ width: 30, height: 40 });
const checklist = [{ id: randomUUID(), title: '共用灯', result: 'problem', note: '切れている' }];
const report = await sato.create('/reports', { propertyId, kind: 'patrol', date: '2027-01-05', checklist, note: '' });
const onReport = { parentType: 'report', parentId: report.id };
succeeded(await sato.uploadPhoto(image, onReport));
await suzuki.create('/comments', { ...onReport, body: '確認しました' });
await sato.create('/repairs', { propertyId, unitId, category: 'water', urgency: 'urgent', description: '水漏れ' });
const photoId = succeeded(await sato.uploadPhoto(image)).id;
await sato.create('/meter-readings', { unitId, meterType: 'water', value: 1200.5, readAt: '2026-01-05T00:00:00.000Z', photoId });
const request = await sato.create('/requests', { type: 'expense', amountYen: 3300, reason: '電球' });
succeeded(await sato.upload(`/requests/${request.id}/attachments`, { id: randomUUID() }, image, '領収書.jpg'));
await suzuki.create('/posts', { body: '鍵は管理室', mentions: [sato.id], propertyId });

const { storage, database } = world.runtime;
await backUp(storage, join(folder, 'backup.zip'));
await sql`pragma wal_checkpoint(truncate)`.execute(database.writer);
writeFileSync(join(folder, 'genba.sqlite.gz'), gzipSync(readFileSync(storage.database.file)));
cpSync(storage.media.path, join(folder, 'media'), { recursive: true });
await world.stop();
