import { addDays, reactionEmoji, repairStatuses, startOfDay } from '@genba/contract';
import { addUser, setEnabled } from '../../src/features/accounts/users';
import { filesOf } from './files';
import { SMALL_PHOTO } from './furnished';

// Everything that can happen to a company's records, for tests that compare phones with the server.
// A new route or import needs one entry here: a test fails until it has one. Each entry takes a
// `Play`, and resolves to a reply. It may be refused now and then, but must sometimes succeed.

const words = ['水漏れ', '給湯器の故障', '2階の廊下', 'メゾン青葉', 'コーポ桜', '緑ヶ丘ハイツ'];
const buildingCodes = ['P1', 'P2', 'P3'];
const unitNumbers = ['101', '102'];
const logins = ['sato', 'suzuki', 'tanaka'];
const parentTables = { repair: 'repairs', report: 'reports', post: 'posts', moveout: 'moveOuts' };

async function place(play) {
  const unit = await play.row('units');
  return { propertyId: unit.propertyId, unitId: play.maybe(unit.id) };
}

async function parent(play, types) {
  const parentType = play.pick(types);
  return { parentType, parentId: (await play.row(parentTables[parentType])).id };
}

const photoIds = (play) => (play.chance(3) ? [play.id()] : []);

/** Near today, and near each edge of what phones keep. */
const someDay = (play) =>
  addDays(play.today(), play.pick([-70, -35, -31, -2, -1, 0, 1, 14, 15, 30, 31, 91, 92, 115]));

function event(play) {
  const start =
    Date.parse(startOfDay(someDay(play), 'Asia/Tokyo')) + play.pick([0, 23]) * 3_600_000;
  const end = start + play.pick([1, 2, 900]) * 3_600_000;
  return {
    title: play.pick(words),
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
    assigneeId: play.member().id,
  };
}

const expense = (play) => ({ type: 'expense', amountYen: play.number(1, 9000), reason: '電球' });

/** Acts on a record as whoever `column` names, who is the one allowed to. */
function asOwner(table, column, act, where = {}) {
  return async (play) => {
    const row = await play.row(table, where);
    return act(play.member(row[column]), row, play);
  };
}

function asAnyone(table, act, where = {}) {
  return async (play) => act(play.member(), await play.row(table, where), play);
}

function decide(step) {
  return async (play) => {
    const { id } = await play.row('requests', { status: 'pending' });
    return play.company.tanaka.post(`/requests/${id}/${step}`, { comment: '確認済み' });
  };
}

function editMessage(table) {
  return asOwner(table, 'authorId', (member, { id }, play) =>
    member.patch(`/${table}/${id}`, { body: play.pick(words), mentions: [play.member().id] }),
  );
}

const draft = { status: 'draft' };
const present = { removedAt: null };

/** By the route's name. */
export const routeActs = {
  'POST /repairs': async (play) =>
    play.member().post('/repairs', {
      id: play.id(),
      ...(await place(play)),
      category: 'water',
      urgency: play.pick(['normal', 'urgent']),
      description: play.pick(words),
      reporterPhone: play.maybe('090-1234-5678'),
      reportItemId: play.maybe(play.nextItemId),
      photoIds: photoIds(play),
    }),
  'PATCH /repairs/:id': asAnyone('repairs', async (member, { id, version }, play) => {
    const change = play.pick([
      { status: play.pick(repairStatuses) },
      { status: play.pick(['completed', 'received']) },
      { assigneeId: play.member().id, ownerDecision: play.pick(['asked', 'approved']) },
      { unitId: null, ...(await place(play)) },
    ]);
    return member.patch(`/repairs/${id}`, { version, ...change });
  }),
  'POST /repairs/:id/reported-again': asAnyone('repairs', (member, { id }, play) =>
    member.post(`/repairs/${id}/reported-again`, { id: play.id(), urgency: 'urgent' }),
  ),
  'POST /repairs/:id/estimates': asAnyone('repairs', (member, { id }, play) =>
    member.upload(`/repairs/${id}/estimates`, { id: play.id() }, SMALL_PHOTO),
  ),
  'DELETE /estimates/:id': asOwner('estimates', 'uploaderUserId', (member, { id }) =>
    member.delete(`/estimates/${id}`),
  ),

  'POST /reports': async (play) =>
    play.member().post('/reports', {
      id: play.id(),
      propertyId: (await play.row('properties')).id,
      kind: play.pick(['patrol', 'patrol', 'cleaning']),
      date: addDays(play.today(), play.pick([-70, -40, -1, 0, 0, 1])),
      checklist: [{ id: play.takeItemId(), title: '共用灯', result: play.pick(['ok', 'problem']) }],
      photoIds: photoIds(play),
    }),
  'PATCH /reports/:id': asOwner('reports', 'authorUserId', (member, { id, version }, play) =>
    member.patch(`/reports/${id}`, { version, date: addDays(play.today(), -play.number(0, 80)) }),
  ),
  'POST /reports/:id/void': asOwner('reports', 'authorUserId', (member, { id, version }) =>
    member.post(`/reports/${id}/void`, { version }),
  ),
  'POST /reports/:id/link-repair': asOwner(
    'reports',
    'authorUserId',
    async (member, report, play) => {
      const { id: repairId } = await play.row('repairs', { propertyId: report.propertyId });
      const [{ id: itemId }] = JSON.parse(report.checklist);
      return member.post(`/reports/${report.id}/link-repair`, { itemId, repairId });
    },
    { problemCount: 1 },
  ),
  'PATCH /comments/:id': editMessage('comments'),
  'DELETE /comments/:id': asOwner('comments', 'authorId', (member, { id }) =>
    member.delete(`/comments/${id}`),
  ),
  'POST /comments': async (play) =>
    play.member().post('/comments', {
      id: play.id(),
      ...(await parent(play, ['repair', 'report', 'post'])),
      body: play.pick(words),
      mentions: [play.member().id],
    }),

  'POST /media': async (play) => {
    const awaited = play.chance(2) && (await play.row('awaitedPhotos'));
    if (!awaited) {
      const fields = { id: play.id(), ...(await parent(play, Object.keys(parentTables))) };
      return play.member().upload('/media', fields, SMALL_PHOTO);
    }
    const bytes = play.chance(4) ? Buffer.from('not a photo') : SMALL_PHOTO;
    return play.member(awaited.uploaderUserId).upload('/media', { id: awaited.id }, bytes);
  },
  'POST /back-office/media': async (play) => {
    const { id: parentId } = await play.row('reports', { authorUserId: null });
    const fields = { id: play.id(), parentType: 'report', parentId };
    return play.company.office.upload('/back-office/media', fields, SMALL_PHOTO);
  },
  'PUT /photos/:id/markup': asOwner(
    'photos',
    'uploaderUserId',
    (member, { id }, play) => {
      const marks = [
        {
          tool: 'arrow',
          points: [
            [0, 0],
            [1, play.number(0, 9) / 10],
          ],
        },
      ];
      return member.put(`/photos/${id}/markup`, { caption: play.pick(words), marks });
    },
    present,
  ),
  'PUT /photos/:id/phase': asOwner(
    'photos',
    'uploaderUserId',
    (member, { id, phase }) =>
      member.put(`/photos/${id}/phase`, { phase: phase === 'after' ? 'before' : 'after' }),
    present,
  ),
  'DELETE /photos/:id': async (play) => {
    const { id, uploaderUserId } = await play.row(play.pick(['photos', 'photos', 'awaitedPhotos']));
    return play.member(uploaderUserId).delete(`/photos/${id}`);
  },

  'POST /meter-readings': asAnyone(
    'units',
    async (member, unit, play) => {
      const photoId = play.id();
      await member.upload('/media', { id: photoId }, SMALL_PHOTO);
      return member.post('/meter-readings', {
        id: play.id(),
        unitId: unit.id,
        meterType: 'water',
        value: play.number(0, 500),
        readAt: `${addDays(play.today(), -play.number(1, 90))}T00:00:00Z`,
        replaced: true,
        photoId,
      });
    },
    { number: '101' },
  ),
  'PATCH /meter-readings/:id': asOwner('meterReadings', 'readBy', (member, { id }, play) =>
    member.patch(`/meter-readings/${id}`, { value: play.number(0, 500), replaced: play.chance(2) }),
  ),
  'POST /meter-readings/:id/void': asOwner('meterReadings', 'readBy', (member, { id }) =>
    member.post(`/meter-readings/${id}/void`, {}),
  ),
  'POST /units/:id/renewal/undo': async (play) => {
    const { recordId, actorId } = await play.row('history', { recordType: 'unit' });
    const { renewalDate } = await play.row('units', { id: recordId });
    return play.member(actorId).post(`/units/${recordId}/renewal/undo`, { dueDate: renewalDate });
  },
  'POST /units/:id/renewal': asAnyone('units', (member, { id, renewalDate }) =>
    member.post(`/units/${id}/renewal`, { dueDate: renewalDate }),
  ),
  'PUT /properties/:id/position': asAnyone('properties', (member, { id }, play) =>
    member.put(`/properties/${id}/position`, { lat: play.number(33, 38), lng: 139 }),
  ),
  'PUT /tasks/:id/done': asOwner('tasks', 'doneBy', (member, { id, doneAt }, play) =>
    member.put(`/tasks/${id}/done`, { done: doneAt === null, at: play.company.scope.now() }),
  ),

  'POST /posts': async (play) =>
    play.member().post('/posts', {
      id: play.id(),
      ...play.maybe(await place(play)),
      body: play.pick(words),
      mentions: [play.member().id],
      photoIds: photoIds(play),
    }),
  'PATCH /posts/:id': editMessage('posts'),
  'DELETE /posts/:id': asOwner('posts', 'authorId', (member, { id }) =>
    member.delete(`/posts/${id}`),
  ),
  'PUT /posts/:id/done': asAnyone('posts', (member, { id, doneAt }) =>
    member.put(`/posts/${id}/done`, { done: doneAt === null }),
  ),
  'PUT /posts/:id/reactions': asAnyone('posts', (member, { id }, play) =>
    member.put(`/posts/${id}/reactions`, { emoji: reactionEmoji[0], on: !play.chance(3) }),
  ),

  'POST /events': async (play) =>
    play
      .member()
      .post('/events', { id: play.id(), ...play.maybe(await place(play)), ...event(play) }),
  'PUT /events/:id': asOwner('events', 'assigneeId', (member, { id }, play) =>
    member.put(`/events/${id}`, event(play)),
  ),
  'DELETE /events/:id': asOwner('events', 'assigneeId', (member, { id }) =>
    member.delete(`/events/${id}`),
  ),

  'POST /requests': (play) => play.member().post('/requests', { id: play.id(), ...expense(play) }),
  'PUT /requests/:id': asOwner(
    'requests',
    'applicantId',
    (member, { id }, play) => member.put(`/requests/${id}`, expense(play)),
    draft,
  ),
  'DELETE /requests/:id': asOwner('requests', 'applicantId', (member, { id }) =>
    member.delete(`/requests/${id}`),
  ),
  'POST /requests/:id/attachments': asOwner(
    'requests',
    'applicantId',
    (member, { id }, play) =>
      member.upload(`/requests/${id}/attachments`, { id: play.id() }, SMALL_PHOTO),
    draft,
  ),
  'DELETE /attachments/:id': asOwner(
    'requests',
    'applicantId',
    async (member, request, play) => {
      const id = play.id();
      await member.upload(`/requests/${request.id}/attachments`, { id }, SMALL_PHOTO);
      await play.meanwhile();
      return member.delete(`/attachments/${id}`);
    },
    draft,
  ),
  'POST /requests/:id/submit': asOwner(
    'requests',
    'applicantId',
    (member, { id }) => member.post(`/requests/${id}/submit`, {}),
    draft,
  ),
  'POST /requests/:id/withdraw': asOwner(
    'requests',
    'applicantId',
    (member, { id }) => member.post(`/requests/${id}/withdraw`, {}),
    { status: 'pending' },
  ),
  'POST /requests/:id/approve': decide('approve'),
  'POST /requests/:id/reject': decide('reject'),

  'POST /notifications/read': asOwner('notifications', 'userId', (member, { id }, play) =>
    member.post('/notifications/read', { ids: play.maybe([id]) }),
  ),
};

/** Routes that write, and change no record that a phone keeps. Imports have their own list. */
export const routesWithoutRecords = [
  'POST /auth/sign-in',
  'POST /auth/sign-out',
  'POST /auth/end-session',
  'PUT /me/password',
  'PUT /me/push-preferences',
  'POST /recovery/find',
  'POST /back-office/imports/:kind',
];

const unitCells = (play) => ({
  propertyCode: play.pick(buildingCodes),
  unitNumber: play.pick(unitNumbers),
});
const oneHourOn = (day) => ({ start: `${day} 10:00`, end: `${day} 11:00` });
const someCode = (play, prefix) => `${prefix}${play.number(1, 3)}`;

/** By the kind's name: one row of a file. */
export const importRows = {
  users: (play) => ({
    loginId: play.pick(['sato', 'suzuki']),
    displayName: play.pick(['山田 花', '高橋 健', '伊藤 誠']),
    role: play.pick(['staff', 'approver']),
  }),
  properties: (play) => ({
    code: play.pick([...buildingCodes, 'P4']),
    name: play.pick(words),
    nameKana: play.pick(['', 'アオバ']),
    address: '練馬区青葉町二丁目10番1号',
    assignee: play.pick(logins),
    archived: play.chance(4),
  }),
  units: (play) => ({
    propertyCode: play.pick(buildingCodes),
    number: play.pick([...unitNumbers, '201']),
    status: play.pick(['occupied', 'occupied', 'vacant']),
    rentYen: play.number(50, 99) * 1000,
    renewalDate: someDay(play),
    archived: play.chance(6),
  }),
  templates: (play) => ({
    kind: play.pick(['patrol', 'move_in']),
    propertyCode: play.pick(['', 'P1']),
    title: play.pick(words),
  }),
  applications: (play) => ({
    code: someCode(play, 'A'),
    ...unitCells(play),
    applicantLabel: '山田 様',
    status: play.pick(['received', 'contracted', 'moved_in']),
    moveInDate: someDay(play),
    assignee: play.pick(logins),
  }),
  'move-outs': (play) => ({
    code: someCode(play, 'M'),
    ...unitCells(play),
    status: play.pick(['scheduled', 'inspected', 'closed']),
    moveOutDate: someDay(play),
  }),
  tasks: (play) => ({
    ...play.pick([
      { parentType: 'application', caseCode: someCode(play, 'A') },
      { parentType: 'moveout', caseCode: someCode(play, 'M') },
    ]),
    title: play.pick(words),
  }),
  events: (play) => ({
    code: someCode(play, 'E'),
    title: play.pick(words),
    ...oneHourOn(someDay(play)),
    propertyCode: play.pick(['', ...buildingCodes]),
    assignee: play.pick(['', ...logins]),
  }),
  reports: (play) => ({
    code: someCode(play, 'V'),
    propertyCode: play.pick(buildingCodes),
    kind: play.pick(['patrol', 'cleaning']),
    date: addDays(play.today(), -play.number(0, 70)),
    itemTitle: '廊下',
    result: play.pick(['ok', 'problem']),
  }),
  repairs: (play) => {
    const code = someCode(play, 'R');
    return {
      code,
      propertyCode: code.replace('R', 'P'),
      description: play.pick(words),
      status: play.pick(repairStatuses),
      assignee: play.pick(logins),
    };
  },
  vendors: (play) => ({ name: someCode(play, '青葉設備'), trade: play.pick(['水道', '電気']) }),
  passwords: () => ({ loginId: 'leaver' }),
  handovers: (play) => ({ from: play.pick(logins), to: play.pick(['', ...logins]) }),
  'meter-readings': (play) => {
    const age = play.number(0, 400);
    const readAt = `${addDays('2026-01-01', -age)} 09:00`;
    return { ...unitCells(play), meterType: 'water', readAt, value: 400 - age };
  },
};

function importAct(kind) {
  return async (play) => {
    const { errors } = await filesOf(play.company).put(kind, [importRows[kind](play)]);
    return { status: errors.length > 0 ? 422 : 200, body: errors };
  };
}

/** What only the command does. */
const commandActs = {
  async 'user add'(play) {
    const user = { loginId: play.id(), displayName: '新人', password: play.id() };
    return { status: 200, body: await addUser(play.company.scope, user) };
  },
  async 'user disable'(play) {
    const { isActive, ...user } = await play.row('users', { loginId: 'leaver' });
    await play.company.scope.write((write) => setEnabled(write, user, !isActive));
    return { status: 200 };
  },
};

export const acts = {
  ...routeActs,
  ...commandActs,
  ...Object.fromEntries(Object.keys(importRows).map((kind) => [`import ${kind}`, importAct(kind)])),
};

/** Records must be made more often than they are changed, or most acts would find none. */
export const creations = [
  ...['repairs', 'reports', 'posts', 'comments', 'media', 'meter-readings'].map(
    (name) => `POST /${name}`,
  ),
  ...Array(3).fill('POST /requests'),
  'import reports',
  'import move-outs',
];

/** Three buildings of two units, and one more member, for the acts to begin with. */
export async function addBuildings(company) {
  const { load } = filesOf(company);
  await load('users', [{ loginId: 'leaver', displayName: '退職 予定' }]);
  await load(
    'properties',
    buildingCodes.map((code) => ({ code, name: code, address: '練馬区' })),
  );
  const unitsOf = (propertyCode) =>
    unitNumbers.map((number) => ({
      propertyCode,
      number,
      status: 'occupied',
      renewalDate: '2027-02-20',
    }));
  await load('units', buildingCodes.flatMap(unitsOf));
}
