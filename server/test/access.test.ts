import { randomUUID } from 'node:crypto';
import { DAY_MS, socketCloseCodes } from '@genba/contract';
import { describe, expect, it } from 'vitest';
import { addKey, revokeKey } from '../src/features/accounts/keys';
import { endSessions, setEnabled } from '../src/features/accounts/users';
import { addRequest, everyRowOf, furnishedCompany } from './support/furnished';
import {
  holdsId,
  isNewId,
  listOf,
  sendCall,
  validCall,
  withValue,
  worldWithRoutes,
} from './support/route-table';
import { listenAs, openSocket } from './support/socket';

// Every test here walks the server's own route table, so a new route is tried without being named.
// The two lists below are the exceptions: a route is taken to be closed until it is added to one.

const OPEN_TO_ALL = ['/health', '/auth/sign-in', '/auth/end-session', '/ws'];

/** What staff may do to a record that a colleague made. */
const SHARED_WORK = [
  'PATCH /repairs/:id',
  'POST /repairs/:id/estimates',
  'POST /repairs/:id/reported-again',
  'POST /reports/:id/link-repair',
  'POST /units/:id/renewal',
  'POST /units/:id/renewal/undo',
  'PUT /posts/:id/done',
  'PUT /posts/:id/reactions',
  'PUT /properties/:id/position',
  'PUT /tasks/:id/done',
];

const { world, routes: all } = await worldWithRoutes();
const guarded = all.filter(({ url }) => !OPEN_TO_ALL.includes(url));
const routes = guarded.filter(({ method }) => method !== 'HEAD');
const send = (caller, route, call) => sendCall(world, caller.token, route, call);
const callerFor = (route, company) => (route.forOffice ? company.office : company.sato);

// A PDF is slow to make and its text cannot be searched. Its ids are tried with all the others.
const searchable = routes.filter(({ method, url }) => method === 'GET' && !url.endsWith('pdf'));

/** A call of each GET route with the company's own ids, and one for each choice that it offers. */
async function readsOf(company, forOffice) {
  const reads = [];
  for (const route of searchable.filter((one) => one.forOffice === forOffice)) {
    const choices = route.slots.filter(({ schema }) => schema.enum);
    reads.push([route, await validCall(route, company)]);
    for (const slot of choices) {
      for (const choice of slot.schema.enum) {
        reads.push([route, await validCall(route, company, slot, { [slot.name]: choice })]);
      }
    }
  }
  return reads;
}

/** The reads whose answers hold any of these texts. */
async function readsShowing(texts, caller, company) {
  const showing = [];
  for (const [route, call] of await readsOf(company, caller === company.office)) {
    const { status, text } = await send(caller, route, call);
    expect([200, 404], `${route.name}: ${text}`).toContain(status);
    if (texts.some((secret) => text.includes(secret))) showing.push(route.name);
  }
  return showing;
}

describe('a caller who may not be here', async () => {
  const company = await furnishedCompany(world, 'ours');
  const { scope, signIn, addMember } = company;
  const [signedOut, revoked, disabled, idle] = await Promise.all([
    signIn('sato'),
    ...['revoked', 'disabled', 'idle'].map((login) => addMember(login, login)),
  ]);
  await signedOut.post('/auth/sign-out');
  const revokedKey = await scope.write(async (write) => {
    await endSessions(write, revoked.id);
    await setEnabled(write, disabled.user, false);
    const lastUsedAt = new Date(Date.now() - 31 * DAY_MS).toISOString();
    await write.db
      .updateTable('sessions')
      .set({ lastUsedAt })
      .where('userId', '=', idle.id)
      .execute();
    const key = await addKey(write);
    await revokeKey(write, key);
    return key;
  });

  // The last two columns are the status on the app's routes and on the back office's.
  const callers = [
    ['no token', undefined, 401, 401],
    ['a made-up token', 'gs_made-up', 401, 401],
    ['a signed-out token', signedOut.token, 401, 401],
    ['a revoked token', revoked.token, 401, 401],
    ['a token unused for 31 days', idle.token, 401, 401],
    ["a disabled user's token", disabled.token, 403, 401],
    ['a revoked key', revokedKey, 401, 401],
    ['a back-office key', company.office.token, 401, null],
    ["an approver's token", company.tanaka.token, null, 401],
  ];

  it.each(callers)('is refused everywhere with %s', async (_what, token, inApp, inOffice) => {
    const answers = {};
    const expected = {};
    for (const route of guarded) {
      const status = route.forOffice ? inOffice : inApp;
      if (!status) continue;
      expected[route.name] = status;
      answers[route.name] = (await send({ token }, route, await validCall(route, company))).status;
    }
    expect(Object.keys(answers).length).toBeGreaterThan(5);
    expect(answers).toEqual(expected);
    if (!inApp) return;

    const { authenticate, closed, frames } = await openSocket(world.url);
    authenticate(token);
    const { sessionEnded, accountDisabled } = socketCloseCodes;
    expect([await closed, frames]).toEqual([inApp === 401 ? sessionEnded : accountDisabled, []]);
  });
});

describe('another company', async () => {
  const theirs = await furnishedCompany(world, 'THEIRS');

  it('keeps its photo, with the same property codes and logins, and the asker stays signed in', async () => {
    const { sato, office } = await furnishedCompany(world, 'ours');
    const path = `/media/${theirs.ids.photos}`;
    expect((await theirs.sato.get(path)).status).toBe(200);
    expect((await sato.get(path)).body).toMatchObject({ status: 404, code: 'not_found' });
    expect((await office.get(`/back-office${path}`)).status).toBe(404);
    expect((await sato.get('/me')).status).toBe(200);
  });

  it('shows in no list, export or feed', async () => {
    const ours = await furnishedCompany(world, 'ours');
    const traces = ['THEIRS', theirs.id, ...Object.values(theirs.ids)];
    for (const caller of [ours.sato, ours.tanaka, ours.office]) {
      expect(await readsShowing(traces, caller, ours)).toEqual([]);
    }
    expect((await readsShowing(traces, theirs.sato, theirs)).length).toBeGreaterThan(25);
    expect(await readsShowing(traces, theirs.office, theirs)).toEqual(
      expect.arrayContaining(['GET /back-office/changes', 'GET /back-office/exports/:kind']),
    );
  });

  it('has ids that work like unknown ones in every path, query and body', async () => {
    const ours = await furnishedCompany(world, 'ours');
    // Each of their ids has an unknown twin that goes through the same calls, so both gather one past.
    const twins = Object.fromEntries(Object.values(theirs.ids).map((id) => [id, randomUUID()]));
    const before = await everyRowOf(world, theirs.id);
    const tries = routes.flatMap((route) =>
      route.slots.filter(holdsId).flatMap((slot) => {
        const parents = route.slots.find(({ name }) => name === 'parentType')?.schema.enum;
        const variants = slot.name === 'parentId' ? parents : [parents?.[0]];
        return variants.map((parentType) => ({ route, slot, parentType }));
      }),
    );
    // A create under one of their ids is allowed, and makes that id ours too. So those come last.
    const creates = tries.filter(({ slot }) => isNewId(slot));
    const references = tries.filter(({ slot }) => !isNewId(slot));
    const attempt = async ({ route, slot, parentType }, id) => {
      const call = await validCall(route, ours, slot, { parentType });
      return send(callerFor(route, ours), route, id ? withValue(call, slot, id) : call);
    };

    const faults = [];
    for (const one of [...references, ...creates]) {
      const { route, slot, parentType } = one;
      const list = listOf(route, slot, theirs.ids, parentType);
      for (const id of list ? [theirs.ids[list]] : Object.values(theirs.ids)) {
        const unknown = await attempt(one, twins[id]);
        const { status, code, text } = await attempt(one, id);
        const alike = status === unknown.status && code === unknown.code;
        const fine = slot.way[0] === 'path' ? status === 404 : ![401, 403, 500].includes(status);
        if (!alike || !fine || text.includes('THEIRS')) {
          faults.push(`${route.name} ${slot.label}: ${status}, unknown id ${unknown.status}`);
        }
      }
    }
    expect(faults).toEqual([]);
    expect(await everyRowOf(world, theirs.id)).toEqual(before);

    // The same calls with our own ids are understood, so the refusals above were about the ids.
    const removalsLast = (one) => Number(one.route.method === 'DELETE');
    for (const one of references.toSorted((a, b) => removalsLast(a) - removalsLast(b))) {
      const { status, text } = await attempt(one);
      if (status >= 300 && status !== 409)
        faults.push(`${one.route.name} ${one.slot.label}: ${text}`);
    }
    expect(faults).toEqual([]);
    expect(references.length).toBeGreaterThan(80);
  });
});

describe('the wrong person in the right company', () => {
  it("changes nothing of a colleague's but shared work, and stays signed in", async () => {
    const company = await furnishedCompany(world, 'ours');
    const allowed = [];
    for (const route of routes) {
      if (route.forOffice || route.method === 'GET' || !route.url.includes(':')) continue;
      const { status } = await send(company.suzuki, route, await validCall(route, company));
      if (status !== 404 && status !== 409) allowed.push(route.name);
    }
    expect(allowed.sort()).toEqual(SHARED_WORK);
  });

  it('sees a request only as its applicant or, once it is submitted, as an approver or the office', async () => {
    const company = await furnishedCompany(world, 'ours');
    const { sato, suzuki, tanaka, office } = company;
    const phones = await Promise.all(
      [suzuki, tanaka].map(({ token }) => listenAs(world.url, token)),
    );
    const about = async (reason, options) => {
      const ids = await addRequest(sato, reason, options);
      return { ...company, ids: { ...company.ids, ...ids }, traces: [reason, ids.requests] };
    };
    const submitted = await about('SUBMITTED');
    const draft = await about('DRAFT', { submit: false });
    const sees = async (caller, view) => (await readsShowing(view.traces, caller, view)).length > 0;

    const seen = [];
    for (const caller of [sato, suzuki, tanaka, office]) {
      seen.push([await sees(caller, submitted), await sees(caller, draft)].join());
    }
    expect(seen).toEqual(['true,true', 'false,false', 'true,false', 'true,false']);

    const { id } = await sato.create('/posts', { body: 'the end' });
    await Promise.all(phones.map((phone) => phone.received({ id })));
    const heard = phones.map(({ frames }) =>
      [submitted, draft].map(({ traces }) => JSON.stringify(frames).includes(traces[1])).join(),
    );
    expect(heard).toEqual(['false,false', 'true,false']);
  });

  it("cannot open a colleague's notification", async () => {
    const company = await furnishedCompany(world, 'ours');
    const traces = [company.ids.notifications];
    for (const caller of [company.suzuki, company.tanaka, company.office]) {
      expect(await readsShowing(traces, caller, company)).toEqual([]);
    }
    expect(await readsShowing(traces, company.sato, company)).toContain('GET /notifications/:id');
  });
});
