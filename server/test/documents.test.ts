import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import yauzl from 'yauzl';
import { fileReport } from '../src/features/reports/service';
import { succeeded } from './support/client';
import { runGenba } from './support/command';
import { rowsOf } from './support/files';
import { testPhoto } from './support/images';
import { readPdf } from './support/pdf';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const photo = await testPhoto();
const folder = mkdtempSync(join(tmpdir(), 'genba-documents-'));
afterAll(() => rmSync(folder, { recursive: true }));

const light = { id: 'a', title: '共用灯', result: 'problem', note: '2階が点滅' };
let company, property, patrol, leak;

beforeEach(async () => {
  company = await world.addCompany();
  property = await company.addProperty({
    code: 'A-01',
    accessNotes: '暗証番号4821',
    units: [{ number: '203', tenantLabel: '山﨑様' }],
  });
  patrol = { propertyId: property.id, kind: 'patrol', date: '2026-04-10', checklist: [light] };
  leak = {
    propertyId: property.id,
    unitId: property.units[0].id,
    description: 'シンク下の水漏れ',
    category: 'water',
    urgency: 'low',
    reporterName: '清水様',
    reporterPhone: '090-0000-1234',
  };
});

const fetchPdf = async (path, client = company.suzuki) =>
  readPdf(succeeded(await client.get(path)));
const on = (parentType, { id }) => ({ parentType, parentId: id });

async function unzip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: false });
  const entries = [];
  await new Promise((resolve) =>
    zip.on('entry', (entry) => entries.push(entry)).on('end', resolve),
  );
  const read = async (entry) => buffer(await promisify(zip.openReadStream.bind(zip))(entry));
  return Object.fromEntries(
    await Promise.all(entries.map(async (entry) => [entry.fileName, await read(entry)])),
  );
}

describe("the owner's report", () => {
  it('shows the checklist, marked photos and repairs, but no comment or tenant', async () => {
    const id = randomUUID();
    const checklist = [{ ...light, photoIds: [id] }];
    const report = await company.sato.create('/reports', { ...patrol, checklist });
    await company.sato.uploadPhoto(photo, {
      ...on('report', report),
      id,
      caption: '手前の1灯',
      takenAt: '2026-04-09T23:30:00Z',
      marks: '[{"tool":"circle","points":[[0,0],[1,1]]}]',
    });
    await company.sato.create('/repairs', { ...leak, reportId: report.id });
    await company.sato.create('/repairs', { ...leak, description: '無関係の修繕' });
    await company.sato.create('/comments', { ...on('report', report), body: '社内メモ' });

    const pdf = await fetchPdf(`/reports/${report.id}/pdf`);
    expect(pdf).toMatchObject({ pages: 1, images: 1, marks: 1 });
    expect(pdf.text).toContain('共用灯×要対応2階が点滅写真1');
    expect(pdf.text).toContain('共用灯—手前の1灯2026-04-1008:30佐藤花');
    expect(pdf.text).toContain('#1203号室水回り受付済み');
    expect(pdf.text).not.toMatch(/社内メモ|清水|山﨑|090|4821|シンク下|#2/);
  });

  it('keeps rare characters and every line of long notes', async () => {
    const note = Array.from({ length: 250 }, (_, line) => `髙橋①𠮷${line}。`).join('\n');
    const checklist = [{ ...light, note: `${'あ'.repeat(3000)}終わり` }];
    const emoji = '済✅👍🏽👨‍👩‍👧1️⃣ሀ';
    const report = await company.sato.create('/reports', {
      ...patrol,
      checklist,
      note: note + emoji,
    });
    const { text } = await fetchPdf(`/reports/${report.id}/pdf`);
    expect(text.match(/髙橋①𠮷\d+。/g)).toEqual(note.split('\n'));
    expect(text.match(/あ(?!お)/g)).toHaveLength(3000);
    expect(text).toContain('済✓1〓');
  });

  it('prints names in other scripts', async () => {
    const names = ['张伟', '김민준', 'Dvořák', 'Nguyễn', 'Şahin', 'राम', 'สมชาย', 'Олексій'];
    const note = names.join('、');
    const report = await company.sato.create('/reports', { ...patrol, note });
    expect((await fetchPdf(`/reports/${report.id}/pdf`)).text).toContain(note);
  });

  it('says how many photos are on their way, until they arrive or are given up', async () => {
    const photoIds = [randomUUID(), randomUUID()];
    const report = await company.sato.create('/reports', { ...patrol, photoIds });
    const repair = await company.sato.create('/repairs', { ...leak, photoIds: [randomUUID()] });
    const paths = [
      `/reports/${report.id}/pdf`,
      '/properties/A-01/reports-pdf?month=2026-04',
      `/repairs/${repair.id}/pdf`,
    ];
    const awaitedIn = async (path) =>
      /写真(\d)枚は発行時点で未着/.exec((await fetchPdf(path)).text)?.[1];
    expect(await Promise.all(paths.map(awaitedIn))).toEqual(['2', '2', '1']);
    await company.sato.uploadPhoto(photo, { id: photoIds[0] });
    await company.sato.delete(`/photos/${photoIds[1]}`);
    expect(await Promise.all(paths.map(awaitedIn))).toEqual([undefined, undefined, '1']);
  });

  it('waits for the photos that a completion lists, also when it is sent twice', async () => {
    const { id } = await company.sato.create('/repairs', leak);
    const photoIds = [randomUUID(), randomUUID()];
    const change = {
      status: 'completed',
      base: { status: 'received' },
      changeId: randomUUID(),
      photoIds,
    };
    const complete = async () => succeeded(await company.sato.patch(`/repairs/${id}`, change));
    const report = () => fetchPdf(`/repairs/${id}/completion-pdf`);
    await complete();
    expect((await report()).text).toContain('写真2枚は発行時点で未着');
    await company.sato.uploadPhoto(photo, { ...on('repair', { id }), id: photoIds[0] });
    await company.sato.delete(`/photos/${photoIds[1]}`);
    expect((await complete()).photoIds).toEqual([photoIds[0]]);
    expect(await report()).toMatchObject({ images: 1, text: expect.not.stringContaining('未着') });
  });

  it('wraps an endless word without losing any of it', async () => {
    const report = await company.sato.create('/reports', { ...patrol, note: 'x'.repeat(10_000) });
    expect((await fetchPdf(`/reports/${report.id}/pdf`)).text.match(/x/g)).toHaveLength(10_000);
  });

  it('is small enough to email with 30 photos that compress badly', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    const grainy = sharp({ create: { width: 1000, height: 1000, channels: 3, noise } });
    const bytes = await grainy.jpeg().toBuffer();
    const report = await company.sato.create('/reports', patrol);
    const uploads = Array.from({ length: 30 }, () =>
      company.sato.uploadPhoto(bytes, on('report', report)),
    );
    (await Promise.all(uploads)).forEach(succeeded);
    const { body } = await company.sato.get(`/reports/${report.id}/pdf`);
    expect(body.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(30);
    expect(body.length).toBeLessThan(5_000_000);
  });

  it('says so where a photo is lost, and still prints', async () => {
    const report = await company.sato.create('/reports', patrol);
    await company.sato.uploadPhoto(photo, on('report', report));
    const { fileKey } = await company.scope.db.selectFrom('photos').selectAll().executeTakeFirst();
    await company.scope.media.remove(fileKey);
    expect((await fetchPdf(`/reports/${report.id}/pdf`)).text).toContain('読み込めませんでした');
    const zip = await unzip((await company.office.get('/back-office/photos.zip')).body);
    expect(Object.keys(zip)).toEqual(['photos.csv', 'missing-photos.txt']);
  });

  it("covers one property's month in order, without voided reports", async () => {
    const file = (date, note) => company.sato.create('/reports', { ...patrol, date, note });
    await Promise.all([file('2026-03-31', '三月'), file('2026-04-30', '月末')]);
    const voided = await file('2026-04-15', '誤り');
    await company.sato.post(`/reports/${voided.id}/void`, { version: 1 });
    const vendors = { ...patrol, id: randomUUID(), date: '2026-04-01', note: '月初', photoIds: [] };
    await company.scope.write((write) =>
      fileReport(write, { ...vendors, kind: 'cleaning', checklist: [] }),
    );

    const path = '/back-office/properties/A-01/reports-pdf?month=';
    const { text } = await fetchPdf(`${path}2026-04&language=en`, company.office);
    expect(text).toMatch(/1patrol,1cleaning.*CleaningVendor.*月初.*月末/);
    expect(text).not.toMatch(/三月|誤り/);
    expect((await fetchPdf(`${path}2026-04`, company.office)).text).toContain('清掃協力会社');
    expect((await fetchPdf(`${path}2026-05`, company.office)).text).toContain('報告はありません');
    expect((await company.office.get(`${path}2026-13`)).body.errors[0].field).toBe('month');
    expect((await company.sato.get(`/reports/${voided.id}/pdf`)).body.code).toBe('wrong_state');
  });
});

describe('a work request', () => {
  it('leaves out access notes and the phone number unless each is asked for', async () => {
    const path = `/repairs/${(await company.sato.create('/repairs', leak)).id}/pdf`;
    const secretsIn = async (query) =>
      (await fetchPdf(path + query)).text.match(/4821|090-0000-1234|清水|山﨑/g);
    expect(await secretsIn('')).toBeNull();
    expect(await secretsIn('?accessNotes=true&phone=false')).toEqual(['4821']);
    expect(await secretsIn('?phone=true')).toEqual(['090-0000-1234', '清水']);
  });

  it.each([10, 700, 2000])('is one page with ten photos and %i characters', async (length) => {
    const repair = await company.sato.create('/repairs', {
      ...leak,
      description: '漏'.repeat(length),
    });
    const fields = { ...on('repair', repair), caption: '長い説明'.repeat(30) };
    await Promise.all(Array.from({ length: 10 }, () => company.sato.uploadPhoto(photo, fields)));
    const { pages, images, text } = await fetchPdf(`/repairs/${repair.id}/pdf`);
    expect(pages).toBe(1);
    expect(text).toContain('漏'.repeat(length));
    expect(images).toBeGreaterThan(0);
    if (images < 10) expect(text).toContain(`全10枚のうち${images}枚`);
  });
});

describe('the zip of photos', () => {
  it("holds a property's photos of the company's days, under names that stay in their folder", async () => {
    const odd = await company.addProperty({ code: '../x', name: 'C:\\荘/"A"\n.' });
    const report = await company.sato.create('/reports', { ...patrol, propertyId: odd.id });
    const repair = await company.sato.create('/repairs', {
      ...leak,
      createdAt: '2026-03-30T15:00:00Z',
    });
    const upload = async (parent, takenAt) =>
      succeeded(await company.sato.uploadPhoto(photo, { ...parent, takenAt }));
    const first = await upload(on('repair', repair), '2026-03-31T15:00:00Z');
    await upload(on('repair', repair), '2026-03-31T15:00:00Z');
    await upload(on('repair', repair), '2026-04-01T15:00:00Z');
    await upload(on('report', report), '2026-04-01T14:59:59Z');
    const removed = await upload(on('repair', repair), '2026-04-01T00:00:00Z');
    await company.sato.delete(`/photos/${removed.id}`);

    const zipOf = async (query) =>
      unzip(succeeded(await company.office.get(`/back-office/photos.zip?${query}`)));
    const { 'photos.csv': list, ...day } = await zipOf('from=2026-04-01&to=2026-04-01');
    expect(Object.keys(day).map((path) => path.replace(/_\w{8}\.jpg$/, ''))).toEqual([
      '-x_C-荘-A-/2026-04-10_巡回/20260401-235959',
      'A-01_メゾン青葉/2026-03-31_修繕_1/20260401-000000',
      'A-01_メゾン青葉/2026-03-31_修繕_1/20260401-000000',
    ]);
    expect(Object.values(day)[1]).toEqual((await company.sato.get(first.url)).body);
    expect(rowsOf(list).map((row) => row.ファイル.replace(/^'/, ''))).toEqual(Object.keys(day));
    expect(rowsOf(list)[0]).toMatchObject({ 記録ID: report.id, 撮影日時: '2026-04-01 23:59:59' });
    expect(Object.keys(await zipOf('property=A-01'))).toHaveLength(4);
    const backwards = '/back-office/photos.zip?from=2026-04-02&to=2026-04-01';
    expect((await company.office.get(backwards)).status).toBe(422);
  });
});

it("gives no company another's documents", async () => {
  const report = await company.sato.create('/reports', patrol);
  const repair = await company.sato.create('/repairs', leak);
  await company.sato.uploadPhoto(photo, on('repair', repair));
  const other = await world.addCompany();
  const month = '/properties/A-01/reports-pdf?month=2026-04';
  for (const path of [`/reports/${report.id}/pdf`, '/repairs/1/pdf', month]) {
    expect((await other.sato.get(path)).status).toBe(404);
    expect((await other.office.get(`/back-office${path}`)).status).toBe(404);
  }
  const { 'photos.csv': list, ...files } = await unzip(
    (await other.office.get('/back-office/photos.zip')).body,
  );
  expect([rowsOf(list), files]).toEqual([[], {}]);
});

it('makes the same documents by command', async () => {
  const report = await company.sato.create('/reports', patrol);
  await company.sato.uploadPhoto(photo, on('repair', await company.sato.create('/repairs', leak)));
  async function written(...args) {
    const out = join(folder, randomUUID());
    const { code, stderr } = await runGenba(world.env, [
      ...args,
      '--company',
      company.code,
      '--out',
      out,
    ]);
    return code === 0 ? readFileSync(out) : stderr;
  }
  const [one, month, request, zip, unknown] = await Promise.all([
    written('pdf', 'report', report.id, '--language', 'en'),
    written('pdf', 'month', 'A-01', '--month', '2026-04'),
    written('pdf', 'repair', '1', '--access-notes'),
    written('photos', '--property', 'A-01'),
    written('pdf', 'repair', '2'),
  ]);
  expect((await readPdf(one)).text).toContain('Patrolreport');
  expect((await readPdf(month)).text).toContain('2階が点滅');
  expect((await readPdf(request)).text.match(/4821|090/g)).toEqual(['4821']);
  expect(Object.keys(await unzip(zip))).toHaveLength(2);
  expect(unknown).toBe('error: No such repair\n');
});
