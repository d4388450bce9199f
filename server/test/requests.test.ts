import { randomUUID } from 'node:crypto';
import { limits, noticeText } from '@genba/contract';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { testPhoto } from './support/images';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const company = await world.addCompany();
const { sato, suzuki, tanaka } = company;
const ito = await company.addMember('ito', '伊藤 優', 'approver');

const expense = { type: 'expense', amountYen: 1200, reason: '電球の購入' };
const leave = { type: 'leave', leaveFrom: '2027-04-01', leaveTo: '2027-04-01', reason: '私用' };
const pdf = Buffer.from('%PDF-1.4\n%%EOF\n');

const draft = async (member = sato) => (await member.create('/requests', expense)).id;
const step = async (member, id, name, body?) =>
  (await member.post(`/requests/${id}/${name}`, body)).body;
async function pending(member = sato) {
  return (await step(member, await draft(member), 'submit')).id;
}
const noticesOf = async (member, id) =>
  (await member.list('/notifications'))
    .filter((item) => item.targetId === id)
    .map((item) => item.notice.reason);
const officeFeedOf = async (id) =>
  (await company.changes())
    .filter((change) => change.recordId === id && change.forOffice)
    .map((change) => change.type);
const attach = (requestId, bytes, name = '領収書.pdf', id = randomUUID()) =>
  sato.upload(`/requests/${requestId}/attachments`, { id }, bytes, name);

describe("an approver's notice", () => {
  const unread = async (id) =>
    (await ito.list('/notifications?unread=true')).filter((item) => item.targetId === id);

  it.each([
    [expense, 'Expense ¥1,200 · 電球の購入'],
    [leave, 'Paid leave 4/1 · 私用'],
    [{ ...leave, leaveTo: '2027-04-12' }, 'Paid leave 4/1–4/12 · 私用'],
  ])('says what is asked for', async (fields, about) => {
    const { id } = await sato.create('/requests', fields);
    await step(sato, id, 'submit');
    expect(noticeText((await unread(id))[0].notice, 'en')).toBe(
      `佐藤 花 asks for approval: ${about}`,
    );
  });

  it('counts as read once the request is withdrawn, or decided by another', async () => {
    const withdrawn = await pending();
    const approved = await pending();
    const waiting = await pending();
    await step(sato, withdrawn, 'withdraw');
    await step(tanaka, approved, 'approve');
    expect([...(await unread(withdrawn)), ...(await unread(approved))]).toEqual([]);
    expect(await unread(waiting)).toHaveLength(1);
  });
});

describe('a draft', () => {
  it('takes an amount as typed, or dates for leave', async () => {
    const typed = await sato.create('/requests', { ...expense, amountYen: '１２，０００' });
    expect(typed).toMatchObject({ status: 'draft', amountYen: 12000, applicantName: '佐藤 花' });
    const { body } = await sato.put(`/requests/${typed.id}`, { ...leave, amountYen: 5 });
    expect(body).toMatchObject({ ...leave, amountYen: null });
  });

  it.each([
    ['amountYen', { ...expense, amountYen: 0 }],
    ['amountYen', { ...expense, type: 'cash_out', amountYen: 10_000_001 }],
    ['amountYen', { ...expense, type: 'cash_in', amountYen: null }],
    ['leaveTo', { ...leave, leaveTo: '2027-03-31' }],
    ['reason', { ...expense, reason: '　' }],
  ])('is refused for a bad %s', async (field, fields) => {
    const answer = await sato.post('/requests', { id: randomUUID(), ...fields });
    expect(answer).toMatchObject({ status: 422, body: { errors: [{ field }] } });
  });

  it('is known to its applicant alone', async () => {
    const { cursor } = (await tanaka.get('/sync')).body;
    const id = await draft();
    const { url } = (await attach(id, pdf)).body;
    const answers = await Promise.all([
      tanaka.get(`/requests/${id}`),
      tanaka.get(url),
      tanaka.put(`/requests/${id}`, expense),
      tanaka.post(`/requests/${id}/approve`),
      tanaka.delete(`/requests/${id}`),
      tanaka.delete(url),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(404));
    expect(await tanaka.list('/requests?status=draft')).toEqual([]);
    expect((await tanaka.get(`/sync?cursor=${cursor}`)).body.stale).toEqual([]);
    expect(await officeFeedOf(id)).toEqual([]);
  });

  it('is deleted with its files', async () => {
    const id = await draft();
    await attach(id, pdf);
    const files = company.scope.db.selectFrom('attachments').where('requestId', '=', id);
    const { fileKey } = await files.select('fileKey').executeTakeFirstOrThrow();
    expect((await sato.delete(`/requests/${id}`)).status).toBe(204);
    expect((await sato.get(`/requests/${id}`)).status).toBe(404);
    expect(await world.runtime.media.get(fileKey)).toBeNull();
  });
});

describe('a submitted request', () => {
  it('reaches the other approvers once, and no other staff', async () => {
    const id = await pending(tanaka);
    expect((await step(tanaka, id, 'submit')).status).toBe('pending');
    expect(await noticesOf(ito, id)).toEqual(['request_submitted']);
    expect(await noticesOf(tanaka, id)).toEqual([]);
    const inBox = async (member, box) =>
      (await member.list(`/requests?box=${box}`)).some((request) => request.id === id);
    expect([await inBox(ito, 'to_approve'), await inBox(ito, 'mine')]).toEqual([true, false]);
    expect([await inBox(tanaka, 'to_approve'), await inBox(tanaka, 'mine')]).toEqual([false, true]);
    expect(await suzuki.list('/requests')).toEqual([]);
    expect((await step(suzuki, id, 'approve')).code).toBe('not_found');
  });

  it('can no longer be edited, deleted or given other files', async () => {
    const id = await draft();
    const { url } = (await attach(id, pdf)).body;
    await step(sato, id, 'submit');
    const answers = await Promise.all([
      sato.put(`/requests/${id}`, leave),
      sato.delete(`/requests/${id}`),
      sato.delete(url),
      attach(id, pdf),
    ]);
    expect(answers.map(({ body }) => body.code)).toEqual(Array(4).fill('wrong_state'));
  });

  it('is rejected only with a comment, and its applicant is told once', async () => {
    const id = await pending();
    const blank = await step(tanaka, id, 'reject', { comment: '　' });
    expect(blank).toMatchObject({ status: 422, errors: [{ field: 'comment' }] });
    const rejected = await step(tanaka, id, 'reject', { comment: '領収書が必要です' });
    expect(rejected).toMatchObject({ status: 'rejected', approverName: '田中 誠' });
    expect(await step(tanaka, id, 'reject', { comment: '領収書が必要です' })).toEqual(rejected);
    expect(await noticesOf(sato, id)).toEqual(['request_rejected']);
    expect(await officeFeedOf(id)).toEqual(['request.submitted', 'request.rejected']);
  });

  it('is never decided by its applicant', async () => {
    expect((await step(tanaka, await pending(tanaka), 'approve')).code).toBe('own_request');
    expect((await step(sato, await pending(), 'approve')).code).toBe('own_request');
  });

  it('lets one of two approvers win, and tells the other', async () => {
    const id = await pending();
    const answers = await Promise.all([tanaka, ito].map((member) => step(member, id, 'approve')));
    const outcomes = answers.map((answer) => answer.code ?? answer.status);
    expect(outcomes.sort()).toEqual(['already_decided', 'approved']);
    expect(await noticesOf(sato, id)).toEqual(['request_approved']);
    expect((await step(sato, id, 'withdraw')).code).toBe('already_decided');
  });

  it('is withdrawn by its applicant alone, for good', async () => {
    expect((await step(sato, await draft(), 'withdraw')).code).toBe('wrong_state');
    const id = await pending();
    expect((await step(tanaka, id, 'withdraw')).code).toBe('not_allowed');
    expect((await step(sato, id, 'withdraw')).status).toBe('withdrawn');
    expect((await step(tanaka, id, 'approve')).code).toBe('wrong_state');
    expect((await step(sato, id, 'submit')).code).toBe('wrong_state');
  });
});

describe('an attachment', () => {
  it('is stored once, and opens for approvers but not for other staff', async () => {
    const requestId = await draft();
    const { status, body } = await attach(requestId, pdf);
    expect(status).toBe(201);
    expect(body).toMatchObject({ fileName: '領収書.pdf', sizeBytes: pdf.length });
    await step(sato, requestId, 'submit');
    expect((await attach(requestId, pdf, '領収書.pdf', body.id)).status).toBe(200);
    const other = await attach(requestId, Buffer.concat([pdf, pdf]), '領収書.pdf', body.id);
    expect(other.body.code).toBe('id_reused');

    expect((await tanaka.get(`/requests/${requestId}`)).body.attachments).toEqual([body]);
    const opened = await tanaka.get(body.url);
    expect(opened.body).toEqual(pdf);
    expect(opened.headers.get('content-type')).toBe('application/pdf');
    expect((await suzuki.get(body.url)).status).toBe(404);
  });

  it('reaches its own back office, once submitted', async () => {
    const requestId = await draft();
    const path = `/back-office/attachments/${(await attach(requestId, pdf)).body.id}`;
    expect((await company.office.get(path)).status).toBe(404);
    await step(sato, requestId, 'submit');
    expect((await company.office.get(path)).body).toEqual(pdf);
    expect((await (await world.addCompany()).office.get(path)).status).toBe(404);
  });

  it('is judged by its content, and an image loses its location', async () => {
    const requestId = await draft();
    const { body } = await attach(requestId, await testPhoto({ gps: true }), '4:1 領収書.pdf');
    expect(body).toMatchObject({ mime: 'image/jpeg', fileName: '4_1 領収書.jpg' });
    expect((await sharp((await sato.get(body.url)).body).metadata()).exif).toBeUndefined();
    for (const text of ['', '<html>not a document</html>']) {
      expect((await attach(requestId, Buffer.from(text))).body.code).toBe('unsupported_file');
    }
  });

  it('may be 10 MB and no more, and can be removed again', async () => {
    const requestId = await draft();
    const sized = (size) => attach(requestId, Buffer.concat([pdf], size));
    expect((await sized(limits.attachmentBytes + 1)).status).toBe(413);
    const { url } = (await sized(limits.attachmentBytes)).body;
    expect((await sato.delete(url)).status).toBe(204);
    expect((await sato.get(`/requests/${requestId}`)).body.attachments).toEqual([]);
  });
});
