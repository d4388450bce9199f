import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import { csvOf, filesOf } from '../../../server/test/support/files';
import { startWorld } from '../../../server/test/support/world';
import { ApiEditor, FileEditor, PhoneEditor, targets } from './edits/editors';
import { TypedWords } from './edits/typed-words';

vi.mock('@/services/device/ids', () => ({ newId: () => crypto.randomUUID() }));

const sabotage = vi.hoisted(() => ({ lastWriteWins: false }));
vi.mock('../../../server/src/scope/as-seen', async (original) => {
  const real = await original();
  return { requireAsSeen: (...given) => sabotage.lastWriteWins || real.requireAsSeen(...given) };
});

const numRuns = Number(process.env.GENBA_SCHEDULES ?? 30);
const seed = Number(process.env.GENBA_SEED ?? 1);

const world = await startWorld();
afterAll(() => world.stop());
const company = await world.addCompany();
const property = await company.addProperty();
// Only its assignee may change an imported event, so both phones are that person's.
const tokens = [company.sato.token, (await company.signIn('sato')).token];

const phone = fc.constantFrom('first', 'second');
const edit = fc.record({
  act: fc.constant('edit'),
  who: fc.constantFrom('first', 'second', 'first', 'second', 'api', 'file'),
  target: fc.constantFrom(...targets),
  how: fc.constantFrom('append', 'replace'),
});
const step = fc.oneof(
  { weight: 6, arbitrary: edit },
  {
    weight: 4,
    arbitrary: fc.record({
      act: fc.constant('send'),
      who: phone,
      fate: fc.constantFrom('delivered', 'delivered', 'reply lost', 'request lost'),
      meanwhile: fc.option(edit.filter(({ who }) => who === 'api' || who === 'file')),
    }),
  },
  { weight: 1, arbitrary: fc.constant({ act: 'send', who: 'file' }) },
  {
    weight: 3,
    arbitrary: fc.record({ act: fc.constant('read'), who: fc.oneof(phone, fc.constant('api')) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      act: fc.constant('settle'),
      who: phone,
      choice: fc.constantFrom('mine', 'theirs', 'both'),
    }),
  },
);

/** A repair that staff typed at intake, and an event that came in the office's file. */
async function setStage() {
  const words = new TypedWords();
  const repair = await company.sato.create('/repairs', {
    propertyId: property.id,
    category: 'water',
    urgency: 'normal',
    description: words.type('', 'replace'),
    contractor: words.type('', 'replace'),
  });
  const code = randomUUID();
  const title = words.type('', 'replace');
  const eventRow = { code, title, description: '', start: '2027/4/1', assignee: 'sato' };
  await filesOf(company).load('events', csvOf([eventRow]));
  const event = await company.scope.db
    .selectFrom('events')
    .select('id')
    .where('code', '=', code)
    .executeTakeFirst();

  const stage = { company, serverUrl: world.url, words, repairId: repair.id, eventId: event.id };
  const [first, second] = tokens.map((token) => new PhoneEditor(stage, token));
  const api = new ApiEditor(stage);
  await Promise.all([first.read(), second.read(), api.read()]);
  return {
    words,
    editors: { first, second, api, file: new FileEditor(stage, repair.number, eventRow) },
  };
}

async function lostWordsAfter(steps) {
  const { words, editors } = await setStage();
  function play({ act, who, target, how, fate, meanwhile, choice }) {
    if (act === 'edit') return editors[who].edit(target, how);
    if (act === 'send') return editors[who].send(fate, meanwhile && (() => play(meanwhile)));
    return editors[who][act](choice);
  }
  for (const one of steps) await play(one);
  for (const who of ['first', 'second', 'file']) await editors[who].send('delivered');

  await editors.api.read();
  const stored = targets.map(([record, field]) => editors.api.copy[record][field]);
  const shown = await Promise.all(Object.values(editors).map((one) => one.inConflict()));
  return words.missingFrom([...stored, ...shown.flat()]);
}

const losesNothing = fc.asyncProperty(
  fc.array(step, { minLength: 12, maxLength: 30, size: 'max' }),
  async (steps) => {
    expect(await lostWordsAfter(steps)).toEqual([]);
  },
);

it(
  'leaves each typed value in the record or in a visible conflict, unless someone who saw it replaced it',
  () => fc.assert(losesNothing, { seed, numRuns, endOnFailure: true }),
  60_000 + numRuns * 2000,
);

it('catches a server that lets a change slip in between a read and a write', async () => {
  const target = ['event', 'description'];
  const race = [
    { act: 'edit', who: 'first', target, how: 'append' },
    { act: 'send', who: 'first', meanwhile: { act: 'edit', who: 'file', target, how: 'append' } },
  ];
  expect(await lostWordsAfter(race)).toEqual([]);
  sabotage.lastWriteWins = true;
  const lost = await lostWordsAfter(race).finally(() => (sabotage.lastWriteWins = false));
  expect(lost).toHaveLength(1);
});
